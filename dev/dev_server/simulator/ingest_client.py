from typing import Any

import httpx

from accounts.models import FeedSource
from dev_server.credentials import get_integration_key
from dev_server.feed.messages import EventMessage, EvidenceMessage, FeedMessage, ShipmentMessage


class MessageRejectedError(Exception):
    pass


class IngestClient:
    """Posts feed messages with the development integration keys of one site."""

    def __init__(self, http_client: httpx.Client, site_name: str) -> None:
        self.http_client = http_client
        self.keys = {source: get_integration_key(site_name, source) for source in FeedSource}

    def send_message(self, message: FeedMessage) -> None:
        match message:
            case ShipmentMessage():
                self._post_item("shipments", FeedSource.WMS, message.body)
            case EventMessage():
                self._post_item("events", message.source, message.body)
            case EvidenceMessage():
                files = {"file": (message.file_path.name, message.file_path.read_bytes())}
                self._post_request("evidence", FeedSource.VISION, data=message.body, files=files)

    def send_heartbeat(self, dock: str) -> None:
        body = {"dock": dock, "isStreaming": True}
        self._post_request("heartbeats", FeedSource.VISION, json=body)

    def _post_item(self, resource: str, source: FeedSource, item: dict[str, Any]) -> None:
        [result] = self._post_request(resource, source, json={resource: [item]})["results"]
        if result["status"] == "rejected":
            raise MessageRejectedError(f"/ingest/{resource} rejected an item: {result['error']}")

    def _post_request(self, resource: str, source: FeedSource, **options: Any) -> Any:
        headers = {"Authorization": f"Bearer {self.keys[source]}"}
        response = self.http_client.post(f"/ingest/{resource}", headers=headers, **options)
        if response.is_client_error:
            raise MessageRejectedError(
                f"/ingest/{resource} answered {response.status_code}: {response.text}"
            )
        return response.raise_for_status().json()
