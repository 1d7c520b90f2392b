import pytest

from accounts.locks import lock_site
from shipping.services.damage_state import set_open_report_count


@pytest.fixture(autouse=True)
def load_all_but_b2(feed, two_trucks):
    feed.post_loads(["A1", "A2"], 5, dock="D1")
    feed.post_loads(["B1"], 5, dock="D2")


def test_fully_loaded_truck_is_ready(get_check):
    assert get_check("A")["isReady"] is True


def test_pallet_not_yet_loaded_is_missing(get_faults):
    assert get_faults("B") == [("missing", "B2")]


def test_unload_makes_a_loaded_truck_not_ready(feed, get_check):
    feed.post_event("A2", "unloaded", 10, dock="D1")

    assert get_check("A")["isReady"] is False


def test_truck_with_pallets_still_being_built_is_not_ready(feed, get_check):
    feed.post_shipment("A", 6, expectedAssetCount=3)

    assert get_check("A")["isReady"] is False


def test_load_at_the_wrong_dock_raises_no_count(feed):
    feed.post_loads(["B2"], 10, dock="D1")

    assert (feed.get_counts("A"), feed.get_counts("B")) == ((2, 2), (1, 2))


def test_load_at_the_wrong_dock_is_a_fault_for_both_shipments(feed, get_faults):
    feed.post_loads(["B2"], 10, dock="D1")

    assert get_faults("A") == get_faults("B") == [("wrong_truck", "B2")]


def test_load_at_the_wrong_dock_marks_both_shipments(feed):
    feed.post_loads(["B2"], 10, dock="D1")

    assert feed.get_shipment("A").has_discrepancy
    assert feed.get_shipment("B").has_discrepancy


def test_wrong_truck_fault_names_the_pallet_its_shipment_and_its_frame(feed, get_check):
    load = feed.post_event("B2", "loaded", 10, dock="D1", location="Dock 1")
    still = feed.post_evidence(external_event_id=load.external_id)

    (fault,) = get_check("A")["discrepancies"]

    assert (fault["wmsId"], fault["shipmentNumber"], fault["isAboard"]) == ("B2", "B", True)
    assert (fault["location"], fault["frameUrl"]) == ("Dock 1", still.media_url)


def test_unloading_the_wrong_pallet_clears_the_fault(feed, get_check):
    feed.post_loads(["B2"], 10, dock="D1")
    feed.post_event("B2", "unloaded", 12, dock="D1")

    assert get_check("A")["isReady"] is True


def test_wms_load_without_a_dock_does_not_clear_a_wrong_truck(feed, get_faults):
    feed.post_loads(["B2"], 10, dock="D1")
    feed.post_loads(["B2"], 11, source="wms")

    assert get_faults("B") == [("wrong_truck", "B2")]


def test_load_at_the_right_dock_clears_a_wrong_truck_whose_unload_was_missed(feed, get_check):
    feed.post_loads(["B2"], 10, dock="D1")
    feed.post_loads(["B2"], 15, dock="D2")

    assert (get_check("A")["isReady"], get_check("B")["isReady"]) == (True, True)


def test_loaded_pallet_that_the_wms_moves_to_another_shipment_is_a_fault_for_both(feed, get_faults):
    feed.post_shipment("B", 10, ["B1", "A2"])

    assert get_faults("A") == get_faults("B") == [("wrong_truck", "A2")]


def test_loaded_pallet_that_the_wms_removes_is_on_the_wrong_truck(feed, get_faults):
    feed.post_shipment("A", 10, ["A1"])

    assert get_faults("A") == [("wrong_truck", "A2")]


def test_wrong_pallet_counts_once_the_wms_adds_it_to_the_manifest(feed):
    feed.post_loads(["B2"], 10, dock="D1")
    feed.post_shipment("A", 12, ["A1", "A2", "B2"])

    assert feed.get_counts("A") == (3, 3)


def test_stock_on_no_manifest_is_on_the_wrong_truck(feed, get_faults):
    feed.post_asset("STOCK")
    feed.post_loads(["STOCK"], 10, dock="D1")

    assert get_faults("A") == [("wrong_truck", "STOCK")]


def test_loaded_pallet_that_is_moved_to_a_rack_is_missing(feed, get_faults):
    feed.post_event("A2", "moved", 10, source="wms", location="R-04-2")

    assert get_faults("A") == [("missing", "A2")]


def test_unknown_marker_is_a_fault(feed, get_faults):
    feed.post_event(None, "loaded", 10, markerCode="X1", dock="D1")

    assert get_faults("A") == [("unknown_marker", "X1")]


def test_unloading_an_unknown_marker_clears_the_fault(feed, get_faults):
    feed.post_event(None, "loaded", 10, markerCode="X1", dock="D1")
    feed.post_event(None, "unloaded", 11, markerCode="X1", dock="D1")

    assert get_faults("A") == []


def test_unknown_marker_becomes_a_wrong_truck_when_its_pallet_arrives(feed, get_faults):
    feed.post_event(None, "loaded", 10, markerCode="X1", dock="D1")
    feed.post_shipment("C", 1, ["X1"])

    assert get_faults("A") == [("wrong_truck", "X1")]


def test_damaged_pallet_is_a_fault_and_still_counts(feed, get_faults):
    with lock_site(feed.site.id):
        set_open_report_count(feed.get_asset("A1"), 1)

    assert (get_faults("A"), feed.get_counts("A")) == ([("damaged", "A1")], (2, 2))


def test_fault_at_dispatch_stays_with_the_dispatched_shipment(feed, get_faults):
    feed.post_loads(["B2"], 10, dock="D1")
    feed.post_shipment("A", 20, status="dispatched")

    feed.post_event("B2", "received", 600, source="wms")

    assert get_faults("A") == [("wrong_truck", "B2")]


def test_loaded_pallet_without_evidence_is_a_warning(feed, get_check):
    feed.post_evidence(external_event_id="A1-loaded-5")

    warnings = get_check("A")["warnings"]

    assert [(row["type"], row["wmsId"]) for row in warnings] == [("no_evidence", "A2")]


def test_alerts_hold_one_row_for_a_load_naming_the_truck_with_the_pallet(feed, operator_client):
    feed.post_loads(["B2"], 10, dock="D1")

    alerts = operator_client.get("/load-alerts").json()["results"]

    assert [(row["wmsId"], row["shipmentNumber"]) for row in alerts] == [("B2", "A")]
