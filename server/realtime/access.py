from dataclasses import dataclass
from uuid import UUID

from rest_framework.exceptions import AuthenticationFailed

from accounts.authentication import authenticate_access_token


@dataclass(frozen=True)
class SocketAccess:
    user_id: UUID
    role: str
    site_ids: frozenset[UUID]
    expiry_timestamp: int


def get_socket_access(encoded_token: str) -> SocketAccess | None:
    """Returns what encoded_token grants now, or None if it grants nothing."""
    try:
        user, token = authenticate_access_token(encoded_token)
    except AuthenticationFailed:
        return None
    return SocketAccess(user.id, user.role, frozenset(user.site_ids), token["exp"])
