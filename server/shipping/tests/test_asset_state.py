from datetime import timedelta

import pytest
from django.utils import timezone

from shipping.tests.feed import format_minute


def get_status_and_location(feed, wms_id):
    asset = feed.get_asset(wms_id)
    return asset.status, asset.location


def test_asset_with_no_event_is_received_where_the_wms_put_it(feed):
    feed.post_asset("P1", location="A-01-03")

    assert get_status_and_location(feed, "P1") == ("received", "A-01-03")


@pytest.mark.parametrize(
    ("event_type", "expected_status"),
    [
        ("received", "received"),
        ("moved", "stored"),
        ("staged", "staged"),
        ("loaded", "loaded"),
        ("unloaded", "staged"),
        ("dispatched", "dispatched"),
    ],
)
def test_event_sets_status_and_location(feed, event_type, expected_status):
    feed.post_asset("P1", location="A-01-03")
    feed.post_event("P1", event_type, 5, location="Lane 4")

    assert get_status_and_location(feed, "P1") == (expected_status, "Lane 4")


def test_status_changed_sets_the_status_that_it_carries(feed):
    feed.post_asset("P1")
    feed.post_event("P1", "status_changed", 5, source="wms", status="delivered")

    assert feed.get_asset("P1").status == "delivered"


def test_event_without_a_location_keeps_the_last_one(feed):
    feed.post_asset("P1")
    feed.post_event("P1", "moved", 5, location="B-02")
    feed.post_event("P1", "staged", 6)

    assert get_status_and_location(feed, "P1") == ("staged", "B-02")


def test_load_that_arrives_after_a_later_unload_does_not_load(feed):
    feed.post_shipment("A", 0, ["P1"])
    feed.post_event("P1", "unloaded", 15)
    feed.post_event("P1", "loaded", 10)

    assert (feed.get_asset("P1").status, feed.get_counts("A")) == ("staged", (0, 1))


def test_load_that_arrives_before_the_manifest_is_counted_later(feed):
    feed.post_event("P1", "loaded", 10)
    feed.post_shipment("A", 0, ["P1"])

    assert feed.get_counts("A") == (1, 1)


@pytest.mark.parametrize("position", [{"dock": " d1"}, {"location": "D1"}])
def test_move_at_the_dock_of_the_load_changes_nothing(feed, position):
    feed.post_asset("P1")
    feed.post_event("P1", "loaded", 10, dock="D1")
    feed.post_event("P1", "moved", 11, **position)

    assert feed.get_asset("P1").status == "loaded"


@pytest.mark.parametrize(("delay_sec", "expected_status"), [(90, "staged"), (91, "loaded")])
def test_wms_load_just_after_a_camera_unload_changes_nothing(feed, delay_sec, expected_status):
    feed.post_asset("P1")
    feed.post_event("P1", "unloaded", 10, dock="D1")
    feed.post_event("P1", "loaded", 10 + delay_sec / 60, source="wms")

    assert feed.get_asset("P1").status == expected_status


def test_stock_update_keeps_omitted_fields(feed):
    feed.post_asset("P1", sku="A-100", quantity=48)

    asset = feed.post_asset("P1", quantity=40)

    assert (asset.sku, asset.quantity) == ("A-100", 40)


def test_older_stock_record_does_not_undo_a_newer_one(feed):
    feed.post_asset("P1", quantity=40, at=format_minute(10))

    assert feed.post_asset("P1", quantity=48, at=format_minute(5)).quantity == 40


def test_manifest_overrides_a_first_stock_record_without_a_time(feed):
    feed.post_asset("P1", quantity=48)
    feed.post_shipment("A", 0, [{"wmsId": "P1", "quantity": 40}])

    assert feed.get_asset("P1").quantity == 40


def test_stock_update_without_a_time_applies_when_the_wms_clock_is_ahead(feed):
    wms_time = timezone.now() + timedelta(minutes=5)
    feed.post_shipment("A", assets=[{"wmsId": "P9", "quantity": 48}], at=wms_time.isoformat())

    assert feed.post_asset("P9", quantity=12).quantity == 12
