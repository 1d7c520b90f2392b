from pydantic import ValidationError


class CameraError(Exception):
    """A fault that the operator can correct. Its message is one line and holds no secret."""


class VideoError(CameraError):
    """The video could not be opened or read. For a stream, reconnecting may help."""


def format_validation_error(error: ValidationError) -> str:
    """Returns one line without the input values, which may be secret."""
    messages = dict.fromkeys(
        ": ".join([*map(str, fault["loc"][:1]), fault["msg"].removeprefix("Value error, ")])
        for fault in error.errors()
    )
    return "; ".join(messages)
