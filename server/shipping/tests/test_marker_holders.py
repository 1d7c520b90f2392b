from urllib.parse import quote

import pytest

from core.errors import build_error_body
from ingest.batches import process_shipment_batch
from shipping.tests.feed import build_shipment

SSCC = "395201230000010424"


def build_pallet(wms_id, marker_code=SSCC):
    return {"wmsId": wms_id, "markerCode": marker_code}


def scan_marker(client, marker_code):
    return client.get(f"/assets/by-marker/{quote(marker_code, safe='')}")


@pytest.mark.parametrize("marker_code", ["12345678", "00123", "PAL/26/001", "a?b#c%", "A\x1dB\nC"])
def test_each_marker_opens_its_own_asset(feed, operator_client, marker_code):
    feed.post_asset("OTHER", markerCode="123")
    feed.post_asset("P1", markerCode=marker_code)

    assert scan_marker(operator_client, marker_code).json()["wmsId"] == "P1"


def test_marker_defaults_to_the_wms_id(feed):
    assert feed.post_asset("0000012345").marker_code == "0000012345"


def test_scan_matches_the_normalized_form(feed, operator_client):
    feed.post_asset("P1", markerCode=SSCC)

    assert scan_marker(operator_client, f"]C100{SSCC}").json()["wmsId"] == "P1"


def test_exact_match_outranks_the_normalized_form(feed, operator_client):
    feed.post_asset("P1", markerCode=SSCC)
    feed.post_asset("P2", markerCode=f"00{SSCC}")

    assert scan_marker(operator_client, f"00{SSCC}").json()["wmsId"] == "P2"


@pytest.mark.parametrize("marker_code", ["X1", "X\0"])
def test_unknown_marker_is_not_registered(operator_client, marker_code):
    response = scan_marker(operator_client, marker_code)

    assert (response.status_code, response.json()["message"]) == (404, "Marker not registered")


def test_marker_of_an_undispatched_pallet_cannot_be_reused(feed):
    feed.post_shipment("A", 0, [build_pallet("P1")])

    (result,) = process_shipment_batch(feed.site, [build_shipment("B", 5, [build_pallet("P2")])])

    assert list(build_error_body(result.error)["fields"]) == ["assets.0.markerCode"]


def test_two_pallets_of_one_manifest_cannot_share_a_marker(site):
    item = build_shipment("A", 0, [build_pallet("P1"), build_pallet("P2")])

    assert process_shipment_batch(site, [item])[0].status == "rejected"


def test_two_pallets_of_one_manifest_can_swap_markers(feed):
    feed.post_shipment("A", 0, [build_pallet("P1", "M1"), build_pallet("P2", "M2")])
    feed.post_shipment("A", 1, [build_pallet("P1", "M2"), build_pallet("P2", "M1")])

    assert feed.get_asset("P1").marker_code == "M2"


def test_dispatch_frees_a_marker_for_an_earlier_item_of_the_batch(feed):
    feed.post_shipment("A", 0, [build_pallet("P1")])
    items = [
        build_shipment("B", 30, [build_pallet("P2")]),
        build_shipment("A", 20, status="dispatched"),
    ]

    results = process_shipment_batch(feed.site, items)

    assert [result.status for result in results] == ["accepted", "accepted"]


def test_scan_of_a_reused_marker_opens_its_newest_holder(feed, operator_client):
    feed.post_shipment("A", 20, [build_pallet("P1")], status="dispatched")
    feed.post_shipment("B", 30, [build_pallet("P2")])

    assert scan_marker(operator_client, SSCC).json()["wmsId"] == "P2"


def test_late_event_goes_to_the_holder_at_its_time(feed):
    feed.post_shipment("A", 20, [build_pallet("P1")], status="dispatched")
    feed.post_shipment("B", 30, [build_pallet("P2")])

    feed.post_event(None, "loaded", 10, markerCode=SSCC)

    assert (feed.get_counts("A"), feed.get_counts("B")) == ((1, 1), (0, 1))


def test_event_moves_to_a_new_holder_that_arrives_after_it(feed):
    feed.post_shipment("A", 20, [build_pallet("P1")], status="dispatched")
    feed.post_event(None, "loaded", 40, markerCode=SSCC)

    feed.post_shipment("B", 30, [build_pallet("P2")])

    assert (feed.get_asset("P1").status, feed.get_asset("P2").status) == ("received", "loaded")


def test_relabelled_pallet_keeps_the_events_of_its_old_marker(feed):
    feed.post_asset("P1", markerCode="M1")
    feed.post_event(None, "staged", 10, markerCode="M1")
    feed.post_asset("P1", markerCode="M2")

    feed.post_asset("P2", markerCode="M1")

    assert (feed.get_asset("P1").status, feed.get_asset("P2").status) == ("staged", "received")


def test_event_stamped_after_a_late_relabelling_moves_to_the_new_holder(feed):
    feed.post_shipment("A", 0, [build_pallet("P1", "M1")])
    feed.post_event(None, "loaded", 30, markerCode="M1")
    feed.post_shipment("A", 10, [build_pallet("P1", "M2")])

    feed.post_shipment("B", 20, [build_pallet("P2", "M1")])

    assert (feed.get_counts("A"), feed.get_counts("B")) == ((0, 1), (1, 1))


def test_returned_pallet_keeps_the_load_of_its_dispatched_shipment(feed):
    feed.post_shipment("A", 20, [build_pallet("P1")], status="dispatched")
    feed.post_event(None, "loaded", 10, markerCode=SSCC)
    feed.post_shipment("B", 40, [build_pallet("P2")], status="dispatched")

    feed.post_shipment("C", 60, ["P1"])

    assert feed.get_counts("A") == (1, 1)
