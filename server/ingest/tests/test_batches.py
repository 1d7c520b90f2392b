from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from ingest.batches import process_event_batch, process_shipment_batch
from shipping.models import AssetEvent, Shipment
from shipping.tests.feed import build_event, build_shipment
from tests.support.concurrency import run_concurrently


def post_batch(client, name, items):
    return client.post(f"/ingest/{name}", {name: items})


def get_statuses(response):
    return [result["status"] for result in response.json()["results"]]


def get_error_fields(response):
    (result,) = response.json()["results"]
    return list(result["error"]["fields"])


@pytest.mark.parametrize(
    ("name", "item"),
    [
        ("shipments", build_shipment("A", 0, ["P2"])),
        ("assets", {"wmsId": "P2", "sku": "A-100"}),
        ("events", build_event("P1", "loaded", 5)),
    ],
)
def test_repeated_item_is_a_duplicate(feed, wms_client, name, item):
    feed.post_asset("P1")

    assert get_statuses(post_batch(wms_client, name, [item, item])) == ["accepted", "duplicate"]
    assert get_statuses(post_batch(wms_client, name, [item])) == ["duplicate"]


@pytest.mark.django_db(transaction=True)
def test_same_batches_sent_concurrently_apply_once(feed):
    def send_batches():
        process_shipment_batch(feed.site, [build_shipment("A", 0, ["P1", "P2"])])
        process_event_batch(feed.site, "vision", [build_event("P1", "loaded", 5)])

    run_concurrently(send_batches, send_batches, send_batches)

    assert (feed.get_counts("A"), AssetEvent.objects.count()) == ((1, 2), 1)


@pytest.mark.django_db(transaction=True)
def test_concurrent_loads_of_one_shipment_all_count(feed):
    wms_ids = [f"P{index}" for index in range(6)]
    feed.post_shipment("A", 0, wms_ids)

    run_concurrently(*(partial(feed.post_loads, [wms_id], 5) for wms_id in wms_ids))

    assert feed.get_counts("A") == (6, 6)


def test_bad_item_rejects_only_itself(wms_client):
    items = [build_shipment("A"), {"number": "B"}, None, "text", build_shipment("C")]

    statuses = get_statuses(post_batch(wms_client, "shipments", items))

    assert statuses == ["accepted", "rejected", "rejected", "rejected", "accepted"]


def test_new_shipment_needs_a_number_and_a_destination(wms_client):
    item = {"wmsShipmentId": "A", "at": "2026-12-01T06:00:00Z"}

    assert get_error_fields(post_batch(wms_client, "shipments", [item])) == [
        "number",
        "destination",
    ]


def test_numeric_identifier_is_rejected_with_its_path(wms_client):
    item = build_shipment("A", 0, [{"wmsId": "P1", "markerCode": 395201230000010424}])

    assert get_error_fields(post_batch(wms_client, "shipments", [item])) == ["assets.0.markerCode"]


@pytest.mark.parametrize(
    "fields", [{"weightKg": "NaN"}, {"quantity": 10**12}, {"sku": "A\0"}, {"wmsId": ""}]
)
def test_unstorable_value_is_rejected(wms_client, fields):
    response = post_batch(wms_client, "assets", [{"wmsId": "P1", **fields}])

    assert get_error_fields(response) == list(fields)


def test_event_for_an_unknown_asset_is_pending(vision_client):
    response = post_batch(vision_client, "events", [build_event("P1", "loaded", 5)])

    assert get_statuses(response) == ["pending"]


def test_event_needs_an_asset(vision_client):
    item = build_event("P1", "loaded", 5, wmsId=None)

    assert get_error_fields(post_batch(vision_client, "events", [item])) == ["wmsId"]


def test_status_changed_needs_a_status(wms_client):
    item = build_event("P1", "status_changed", 5)

    assert get_error_fields(post_batch(wms_client, "events", [item])) == ["status"]


def test_event_ids_are_separate_for_each_source(wms_client, vision_client):
    for client in (wms_client, vision_client):
        post_batch(client, "events", [build_event("P1", "loaded", 5)])

    assert sorted(AssetEvent.objects.values_list("source", flat=True)) == ["vision", "wms"]


def test_time_without_an_offset_is_in_the_site_time_zone(wms_client):
    post_batch(wms_client, "shipments", [build_shipment("A", at="2026-07-01T08:00:00")])

    assert Shipment.objects.get().updated_at.isoformat() == "2026-07-01T06:00:00+00:00"


@pytest.mark.parametrize(("lead_minutes", "expected_status"), [(9, "accepted"), (12, "rejected")])
def test_time_may_be_at_most_10_minutes_in_the_future(wms_client, lead_minutes, expected_status):
    at = timezone.now() + timedelta(minutes=lead_minutes)

    response = post_batch(wms_client, "shipments", [build_shipment("A", at=at.isoformat())])

    assert get_statuses(response) == [expected_status]


def test_batch_of_more_than_1000_items_is_refused_whole(wms_client):
    response = post_batch(wms_client, "shipments", [build_shipment("A")] * 1001)

    assert (response.status_code, Shipment.objects.count()) == (422, 0)


def test_malformed_json_is_a_400(wms_client):
    response = wms_client.post("/ingest/events", "{", content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "parse_error")


@pytest.mark.parametrize("name", ["shipments", "assets"])
def test_vision_key_cannot_change_shipments_or_stock(vision_client, name):
    assert post_batch(vision_client, name, []).status_code == 403
