"""Validates feed items one by one, so that a bad item rejects only itself."""

from collections.abc import Callable
from functools import partial
from typing import Any

from rest_framework.exceptions import ValidationError
from rest_framework.serializers import Serializer

from accounts.models import Site
from ingest.serializers import EventInputSerializer, ShipmentInputSerializer, StockInputSerializer
from shipping.services.event_feed import ingest_events
from shipping.services.feed_results import FeedItem, IngestResult, reject_item
from shipping.services.shipment_feed import ingest_shipments
from shipping.services.stock_feed import ingest_stock


def process_batch(
    site: Site,
    items: list[Any],
    serializer_class: type[Serializer],
    ingest_items: Callable[[Site, list[FeedItem]], list[IngestResult]],
) -> list[IngestResult]:
    serializer = serializer_class(context={"site": site})
    results = {}
    valid_items = {}
    for index, item in enumerate(items):
        try:
            valid_items[index] = serializer.run_validation(item)
        except ValidationError as error:
            results[index] = reject_item(error)
    results.update(zip(valid_items, ingest_items(site, list(valid_items.values())), strict=True))
    return [results[index] for index in range(len(items))]


def process_shipment_batch(site: Site, items: list[Any]) -> list[IngestResult]:
    return process_batch(site, items, ShipmentInputSerializer, ingest_shipments)


def process_asset_batch(site: Site, items: list[Any]) -> list[IngestResult]:
    return process_batch(site, items, StockInputSerializer, ingest_stock)


def process_event_batch(site: Site, source: str, items: list[Any]) -> list[IngestResult]:
    return process_batch(site, items, EventInputSerializer, partial(ingest_events, source=source))
