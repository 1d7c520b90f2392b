from enum import IntEnum


class CloseCode(IntEnum):
    """4000 plus the nearest HTTP status."""

    INVALID_MESSAGE = 4400
    INVALID_TOKEN = 4401
    ACCESS_CHANGED = 4403
    AUTHENTICATION_TIMEOUT = 4408
    MESSAGE_LOST = 4410
    UNAVAILABLE = 4503
