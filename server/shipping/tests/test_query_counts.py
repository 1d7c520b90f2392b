"""Each function adds the row numbered `index` to a list, and returns the list's path."""

import pytest

from core.pagination import PAGE_SIZE
from shipping.services.feed_status import record_heartbeat
from tests.support.queries import count_list_queries


def add_loaded_shipment(feed, index):
    feed.post_shipment(f"S{index}", 0, [f"P{index}"])
    feed.post_loads([f"P{index}"], 5)


def add_load_with_still(feed, index):
    feed.post_shipment("A", 0, ["P1"])
    event = feed.post_event("P1", "loaded", index)
    feed.post_evidence(external_event_id=event.external_id)
    return event


def add_shipment_row(feed, index):
    add_loaded_shipment(feed, index)
    return "/shipments"


def add_open_shipment_row(feed, index):
    add_loaded_shipment(feed, index)
    return "/open-shipments"


def add_asset_row(feed, index):
    feed.post_shipment(f"S{index}", 0, [f"P{index}"])
    return "/assets?q=P"


def add_manifest_row(feed, index):
    shipment = feed.post_shipment("A", index, [f"P{number}" for number in range(index + 1)])
    feed.post_loads([f"P{index}"], index)
    return f"/shipments/{shipment.id}/assets"


def add_event_row(feed, index):
    return f"/assets/{add_load_with_still(feed, index).asset_id}/events"


def add_evidence_row(feed, index):
    return f"/shipments/{add_load_with_still(feed, index).shipment_id}/evidence"


def add_alert_row(feed, index):
    feed.post_shipment("A", 0, status="loading", dock="D1")
    feed.post_asset(f"P{index}")
    feed.post_loads([f"P{index}"], 5, dock="D1")
    return "/load-alerts"


def add_feed_status_row(feed, index):
    record_heartbeat(feed.site, f"D{index}", is_streaming=True)
    return "/feed-status"


@pytest.mark.parametrize(
    ("add_row", "expected_query_count"),
    [
        (add_shipment_row, 2),
        (add_open_shipment_row, 3),
        (add_asset_row, 2),
        (add_manifest_row, 2),
        (add_event_row, 2),
        (add_evidence_row, 2),
        (add_alert_row, 5),
        (add_feed_status_row, 2),
    ],
)
def test_query_count_is_the_same_for_one_row_and_a_full_page(
    feed, operator_client, add_row, expected_query_count
):
    path = add_row(feed, 0)
    one_row_query_count = count_list_queries(operator_client, path, expected_row_count=1)
    for index in range(1, PAGE_SIZE):
        add_row(feed, index)

    full_page_query_count = count_list_queries(operator_client, path, expected_row_count=PAGE_SIZE)

    assert one_row_query_count == full_page_query_count == expected_query_count
