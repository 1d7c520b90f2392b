from typing import Any

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import FeedSource
from core.errors import build_error_body
from core.serializers import validate_input
from ingest.base_view import IngestView
from ingest.batches import process_asset_batch, process_event_batch, process_shipment_batch
from ingest.serializers import (
    AssetBatchSerializer,
    BatchResultSerializer,
    EventBatchSerializer,
    HeartbeatSerializer,
    ServerTimeSerializer,
    ShipmentBatchSerializer,
)
from shipping.services.feed_results import IngestResult
from shipping.services.feed_status import record_heartbeat, record_wms_contact


def serialize_result(result: IngestResult) -> dict[str, Any]:
    if result.error:
        return {"status": result.status, "error": build_error_body(result.error)}
    return {"status": result.status, "id": result.id}


class BatchView(IngestView):
    def acknowledge_batch(self, results: list[IngestResult]) -> Response:
        if self.integration_key.source == FeedSource.WMS:
            record_wms_contact(self.integration_key.site)
        return Response({"results": [serialize_result(result) for result in results]})


class ShipmentBatchView(BatchView):
    """Upserts by wmsShipmentId. An omitted field keeps its value; assets is the whole manifest."""

    allowed_sources = frozenset({FeedSource.WMS})

    @extend_schema(
        operation_id="ingestShipments",
        request=ShipmentBatchSerializer,
        responses=BatchResultSerializer,
    )
    def post(self, request: Request) -> Response:
        items = validate_input(ShipmentBatchSerializer, request.data)["shipments"]
        return self.acknowledge_batch(process_shipment_batch(self.integration_key.site, items))


class AssetBatchView(BatchView):
    """Upserts stock by wmsId. An omitted field keeps its value."""

    allowed_sources = frozenset({FeedSource.WMS})

    @extend_schema(
        operation_id="ingestAssets", request=AssetBatchSerializer, responses=BatchResultSerializer
    )
    def post(self, request: Request) -> Response:
        items = validate_input(AssetBatchSerializer, request.data)["assets"]
        return self.acknowledge_batch(process_asset_batch(self.integration_key.site, items))


class EventBatchView(BatchView):
    """Idempotent on eventId, for each site and source."""

    allowed_sources = frozenset(FeedSource)

    @extend_schema(
        operation_id="ingestEvents", request=EventBatchSerializer, responses=BatchResultSerializer
    )
    def post(self, request: Request) -> Response:
        items = validate_input(EventBatchSerializer, request.data)["events"]
        key = self.integration_key
        return self.acknowledge_batch(process_event_batch(key.site, key.source, items))


class HeartbeatView(IngestView):
    """A camera that sends no heartbeat for 60 seconds is offline."""

    allowed_sources = frozenset({FeedSource.VISION})

    @extend_schema(
        operation_id="ingestHeartbeat", request=HeartbeatSerializer, responses=ServerTimeSerializer
    )
    def post(self, request: Request) -> Response:
        heartbeat = validate_input(HeartbeatSerializer, request.data)
        record_heartbeat(self.integration_key.site, **heartbeat)
        return Response(ServerTimeSerializer({"server_time": timezone.now()}).data)
