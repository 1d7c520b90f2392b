from unittest.mock import patch

import pytest

from realtime.sender import GroupSender
from shipping.tests.feed import build_event, build_shipment, format_minute

pytestmark = pytest.mark.usefixtures("two_trucks")

RIGHT_LOAD = build_event("A1", "loaded", 5, dock="D1")
WRONG_LOAD = build_event("B1", "loaded", 5, dock="D1")


@pytest.fixture
def post_item(wms_client, django_capture_on_commit_callbacks):
    """Returns a function that posts one item, and returns the published payloads of one type."""

    def post_and_get_payloads(resource, item, message_type):
        with (
            patch.object(GroupSender, "send_message") as send_message,
            django_capture_on_commit_callbacks(execute=True),
        ):
            response = wms_client.post(f"/ingest/{resource}", {resource: [item]})
        assert response.json()["results"][0]["status"] != "rejected"
        payloads = [call.args[-1]["payload"] for call in send_message.call_args_list]
        return [payload for payload in payloads if payload["type"] == message_type]

    return post_and_get_payloads


def get_shipment_ids(feed, *numbers):
    return sorted(str(feed.get_shipment(number).id) for number in numbers)


def test_shipment_record_publishes_the_shipment_and_its_assets(feed, post_item):
    (payload,) = post_item("shipments", build_shipment("C", 0, ["C1"]), "records_changed")

    assert payload["shipmentIds"] == get_shipment_ids(feed, "C")
    assert payload["assetIds"] == [str(feed.get_asset("C1").id)]


def test_stock_record_publishes_the_asset(feed, post_item):
    (payload,) = post_item("assets", {"wmsId": "P1"}, "records_changed")

    assert payload["assetIds"] == [str(feed.get_asset("P1").id)]


def test_load_publishes_the_asset_and_its_shipment(feed, post_item):
    (payload,) = post_item("events", RIGHT_LOAD, "records_changed")

    assert payload["shipmentIds"] == get_shipment_ids(feed, "A")
    assert payload["assetIds"] == [str(feed.get_asset("A1").id)]


def test_load_publishes_every_shipment_on_the_truck(feed, post_item):
    feed.post_shipment("C", 1, status="loading", dock="D1", truckPlate="AA-1")

    (payload,) = post_item("events", RIGHT_LOAD, "records_changed")

    assert payload["shipmentIds"] == get_shipment_ids(feed, "A", "C")


def test_unloading_a_wrong_pallet_publishes_both_shipments(feed, post_item):
    feed.post_loads(["B1"], 5, dock="D1")

    (payload,) = post_item("events", build_event("B1", "unloaded", 10), "records_changed")

    assert payload["shipmentIds"] == get_shipment_ids(feed, "A", "B")


def test_truck_that_takes_a_dock_publishes_the_displaced_shipment(feed, post_item):
    item = build_shipment("C", 10, status="loading", dock="D1")

    (payload,) = post_item("shipments", item, "records_changed")

    assert payload["shipmentIds"] == get_shipment_ids(feed, "A", "C")


def test_repeated_event_publishes_no_change(post_item):
    post_item("events", RIGHT_LOAD, "records_changed")

    assert post_item("events", RIGHT_LOAD, "records_changed") == []


def test_wrong_load_publishes_one_alert_for_the_truck_with_the_pallet(feed, post_item, get_check):
    (payload,) = post_item("events", WRONG_LOAD, "load_discrepancy")

    assert payload == {
        "type": "load_discrepancy",
        "discrepancyId": get_check("A")["discrepancies"][0]["id"],
        "discrepancyType": "wrong_truck",
        "siteId": str(feed.site.id),
        "shipmentId": str(feed.get_shipment("A").id),
        "shipmentNumber": "A",
        "isAboard": True,
        "assetId": str(feed.get_asset("B1").id),
        "wmsId": "B1",
        "markerCode": "B1",
        "dock": "D1",
        "at": format_minute(5),
    }


def test_load_of_an_unknown_marker_publishes_an_alert(post_item):
    item = build_event(None, "loaded", 5, markerCode="X1", dock="D1")

    (payload,) = post_item("events", item, "load_discrepancy")

    assert (payload["discrepancyType"], payload["markerCode"]) == ("unknown_marker", "X1")


def test_removing_a_loaded_pallet_from_the_manifest_publishes_an_alert(feed, post_item):
    feed.post_loads(["A1"], 5, dock="D1")

    (payload,) = post_item("shipments", build_shipment("A", 10, ["A2"]), "load_discrepancy")

    assert (payload["discrepancyType"], payload["wmsId"]) == ("wrong_truck", "A1")


def test_right_load_publishes_no_alert(post_item):
    assert post_item("events", RIGHT_LOAD, "load_discrepancy") == []


def test_repeated_manifest_does_not_repeat_an_alert(feed, post_item):
    feed.post_loads(["B1"], 5, dock="D1")

    assert post_item("shipments", build_shipment("B", 10, ["B1", "B2"]), "load_discrepancy") == []
