import pytest


def start_loading(feed, number, minute, **fields):
    return feed.post_shipment(number, minute, [f"{number}1"], status="loading", **fields)


def test_shipment_with_no_dock_is_loaded_but_not_ready(feed, get_faults):
    feed.post_shipment("A", 0, ["A1"])
    feed.post_loads(["A1"], 5, dock="D1")

    assert feed.get_shipment("A").status == "loaded"
    assert get_faults("A") == [("dock_not_assigned", None)]


def test_planned_dock_starts_no_assignment(feed):
    assert feed.post_shipment("A", 0, status="planned", dock="D1").is_at_dock is False


def test_planned_dock_is_assigned_when_loading_starts(feed):
    feed.post_shipment("A", 0, status="planned", dock="D1")

    assert start_loading(feed, "A", 10).dock == "D1"


def test_record_with_a_null_dock_keeps_the_assignment(feed):
    start_loading(feed, "A", 0, dock="D1")

    assert start_loading(feed, "A", 10, dock=None).is_at_dock is True


def test_dock_names_ignore_case_and_outer_spaces(feed, get_check):
    start_loading(feed, "A", 0, dock="D1")
    feed.post_loads(["A1"], 5, dock=" d1 ")

    assert get_check("A")["isReady"] is True


def test_load_a_minute_before_the_assignment_is_on_that_truck(feed, get_faults):
    start_loading(feed, "B", 0, dock="D2")
    feed.post_loads(["B1"], 59, dock="D1")

    start_loading(feed, "A", 60, dock="D1")

    assert ("wrong_truck", "B1") in get_faults("A")


def test_assignment_reaches_back_at_most_30_minutes(feed):
    feed.post_event(None, "loaded", 29, markerCode="X1", dock="D1")

    assert start_loading(feed, "A", 60, dock="D1").has_discrepancy is False


def test_assignment_does_not_reach_back_into_the_previous_one(feed):
    start_loading(feed, "A", 0, dock="D1")
    feed.post_loads(["A1"], 10, dock="D1")

    assert start_loading(feed, "B", 15, dock="D1").has_discrepancy is False


def test_another_truck_taking_the_dock_ends_the_assignment(feed):
    start_loading(feed, "A", 0, dock="D1")
    start_loading(feed, "B", 15, dock="D1")

    assert feed.get_shipment("A").is_at_dock is False


def test_late_assignment_takes_the_loads_stamped_after_it(feed):
    start_loading(feed, "A", 0, dock="D1")
    feed.post_loads(["A1"], 20, dock="D1")

    start_loading(feed, "B", 15, dock="D1")

    assert feed.get_counts("A") == (0, 1)


def test_load_at_an_unassigned_dock_is_wrong_for_a_shipment_assigned_elsewhere(feed, get_faults):
    feed.post_shipment("A", 0, ["A1"])
    feed.post_loads(["A1"], 5, dock="D9")

    start_loading(feed, "A", 10, dock="D1")

    assert get_faults("A") == [("wrong_truck", "A1")]


def test_new_plate_and_dock_make_a_loaded_shipment_not_ready(feed, get_faults):
    start_loading(feed, "A", 0, dock="D1", truckPlate="AA-1")
    feed.post_loads(["A1"], 5, dock="D1")

    start_loading(feed, "A", 10, dock="D3", truckPlate="CC-3")

    assert get_faults("A") == [("wrong_truck", "A1")]


def test_truck_that_takes_another_dock_keeps_its_pallets(feed, get_check):
    start_loading(feed, "A", 0, dock="D1", truckPlate="AA-1")
    feed.post_loads(["A1"], 5, dock="D1")

    start_loading(feed, "A", 10, dock="D3", truckPlate="aa 1")

    assert get_check("A")["isReady"] is True


def test_first_plate_only_fills_in_the_assignment(feed, get_check):
    start_loading(feed, "A", 0, dock="D1")
    feed.post_loads(["A1"], 5, dock="D1")

    start_loading(feed, "A", 10, dock="D1", truckPlate="AA-1")

    assert get_check("A")["isReady"] is True


def test_plate_that_returns_after_dispatch_is_another_truck(feed):
    start_loading(feed, "A", 0, dock="D1", truckPlate="AA-1")
    feed.post_event(None, "loaded", 5, markerCode="X1", dock="D1")
    feed.post_shipment("A", 10, status="dispatched")

    assert start_loading(feed, "B", 20, dock="D1", truckPlate="AA-1").has_discrepancy is False


class TestSharedTruck:
    @pytest.fixture(autouse=True)
    def share_truck(self, feed):
        start_loading(feed, "A", 0, dock="D1", truckPlate="AA-1")
        start_loading(feed, "B", 1, dock="D1", truckPlate="AA-1")
        feed.post_loads(["A1"], 5, dock="D1")

    def test_is_ready_when_both_shipments_are_loaded(self, feed, get_check):
        feed.post_loads(["B1"], 6, dock="D1")

        assert (get_check("A")["isReady"], get_check("B")["isReady"]) == (True, True)

    def test_is_not_ready_while_the_other_shipment_is_short(self, get_faults):
        assert get_faults("A") == [("missing", "B1")]

    def test_is_not_ready_with_the_pallets_of_a_cancelled_shipment_aboard(self, feed, get_faults):
        feed.post_loads(["B1"], 6, dock="D1")
        feed.post_shipment("B", 10, status="cancelled")

        assert get_faults("A") == [("wrong_truck", "B1")]

    def test_stays_ready_when_the_other_shipment_is_dispatched_first(self, feed, get_check):
        feed.post_loads(["B1"], 6, dock="D1")
        feed.post_shipment("B", 10, status="dispatched")

        assert get_check("A")["isReady"] is True

    def test_both_shipments_follow_the_truck_to_another_dock(self, feed):
        start_loading(feed, "B", 10, dock="D2")

        assert feed.get_shipment("A").dock == "D2"
