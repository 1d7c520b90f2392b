"""The server's ingest API."""

from datetime import datetime
from pathlib import Path
from typing import Any, Literal, TypeVar

import httpx
from pydantic import AwareDatetime, BaseModel, Field, ValidationError

from dock_camera.upload.spool import CLIP_FILE, STILL_FILE, CrossingRecord

REQUEST_TIMEOUT = httpx.Timeout(30, connect=5)
EVIDENCE_KINDS = {STILL_FILE: "image", CLIP_FILE: "video"}


class IngestError(Exception):
    """The request failed, and may succeed later."""


class AuthenticationError(IngestError):
    """The server does not accept the integration key."""


class InternalServerError(IngestError):
    """The server failed on this request, and may still accept others."""


class RejectionError(IngestError):
    """The server will never accept this request."""


ERRORS_BY_STATUS: dict[int, type[IngestError]] = {
    401: AuthenticationError,
    403: AuthenticationError,
    409: RejectionError,
    413: RejectionError,
    422: RejectionError,
    500: InternalServerError,
}


class ItemResult(BaseModel):
    status: Literal["accepted", "duplicate", "pending", "rejected"]
    error: dict[str, Any] | None = None


class BatchResult(BaseModel):
    results: tuple[ItemResult]


class HeartbeatResult(BaseModel):
    server_time: AwareDatetime = Field(alias="serverTime")


Result = TypeVar("Result", bound=BaseModel)


def create_http_client(server_url: str, integration_key: str) -> httpx.Client:
    headers = {"Authorization": f"Bearer {integration_key}"}
    return httpx.Client(base_url=server_url, headers=headers, timeout=REQUEST_TIMEOUT)


class IngestClient:
    def __init__(self, http_client: httpx.Client) -> None:
        self.http_client = http_client

    def post_heartbeat(self, dock: str, is_streaming: bool) -> datetime:
        """Returns the server's time."""
        body = {"dock": dock, "isStreaming": is_streaming}
        return self.send_request("/ingest/heartbeats", HeartbeatResult, json=body).server_time

    def post_event(self, record: CrossingRecord, at: datetime) -> None:
        event = {
            "eventId": record.event_id,
            "markerCode": record.marker_code,
            "type": record.type,
            "at": at.isoformat(),
            "dock": record.dock,
        }
        (result,) = self.send_request(
            "/ingest/events", BatchResult, json={"events": [event]}
        ).results
        if result.status == "rejected":
            raise RejectionError(f"/ingest/events rejected the event: {result.error}")

    def post_evidence(self, record: CrossingRecord, at: datetime, path: Path) -> None:
        kind = EVIDENCE_KINDS[path.name]
        fields = {
            "evidenceId": f"{record.event_id}-{kind}",
            "eventId": record.event_id,
            "kind": kind,
            "dock": record.dock,
            "capturedAt": at.isoformat(),
        }
        with path.open("rb") as file:
            self.send_request("/ingest/evidence", ItemResult, data=fields, files={"file": file})

    def send_request(self, route: str, result_class: type[Result], **content: Any) -> Result:
        try:
            response = self.http_client.post(route, **content)
        except httpx.RequestError as error:
            raise IngestError(f"cannot reach the server: {error}") from None
        if response.status_code != httpx.codes.OK:
            error_class = ERRORS_BY_STATUS.get(response.status_code, IngestError)
            body = " ".join(response.text.split())[:300]
            raise error_class(f"{route} answered {response.status_code}: {body}")
        try:
            return result_class.model_validate_json(response.content)
        except ValidationError:
            raise IngestError(f"{route} answered 200, but not as a Docktally server") from None
