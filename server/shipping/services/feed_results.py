from dataclasses import dataclass
from typing import Any
from uuid import UUID

from rest_framework.exceptions import APIException

from shipping.rules.statuses import IngestStatus

# One validated feed message, with snake_case keys for only the fields that it supplied.
FeedItem = dict[str, Any]


@dataclass(frozen=True)
class IngestResult:
    status: IngestStatus
    id: UUID | None = None
    error: APIException | None = None


def reject_item(error: APIException) -> IngestResult:
    return IngestResult(IngestStatus.REJECTED, error=error)
