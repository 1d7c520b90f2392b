from collections.abc import Callable

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema

RANGE_PARAMETER = OpenApiParameter(
    "Range", location=OpenApiParameter.HEADER, description="One byte range, such as `bytes=0-1`."
)


def extend_media_schema(operation_id: str, *content_types: str) -> Callable:
    """Describes a view method that returns core.media.create_media_response."""
    return extend_schema(
        operation_id=operation_id,
        parameters=[RANGE_PARAMETER],
        responses={
            (status, content_type): OpenApiTypes.BINARY
            for status in (200, 206)
            for content_type in content_types
        },
    )
