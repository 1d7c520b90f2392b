from ingest.batches import process_event_batch
from shipping.tests.feed import build_event, get_time

PALLETS = ["P1", "P2", "P3"]


def test_new_shipment_is_planned(feed):
    assert feed.post_shipment("A").status_times == {"planned": get_time(0)}


def test_first_counted_load_starts_loading(feed):
    feed.post_shipment("A", 0, PALLETS)
    feed.post_loads(["P1"], 10)

    assert feed.get_shipment("A").status == "loading"


def test_shipment_is_loaded_at_the_time_of_its_last_load(feed):
    feed.post_shipment("A", 0, PALLETS)
    feed.post_loads(["P3"], 12)
    feed.post_loads(["P1", "P2"], 10)

    assert feed.get_shipment("A").status_times == {
        "planned": get_time(0),
        "loading": get_time(10),
        "loaded": get_time(12),
    }


def test_shipment_with_no_pallets_never_becomes_loaded(feed):
    assert feed.post_shipment("A", 0, [], status="loading").status == "loading"


def test_shipment_with_pallets_still_being_built_is_not_loaded(feed):
    feed.post_shipment("A", 0, ["P1"], expectedAssetCount=2)
    feed.post_loads(["P1"], 10)

    assert feed.get_shipment("A").status == "loading"


def test_unload_lowers_the_count_and_keeps_the_status(feed):
    feed.post_shipment("A", 0, PALLETS)
    feed.post_loads(PALLETS, 10)
    feed.post_event("P3", "unloaded", 15)

    assert (feed.get_shipment("A").status, feed.get_counts("A")) == ("loaded", (2, 3))


def test_full_load_and_unload_in_one_batch_still_reach_loaded(feed):
    feed.post_shipment("A", 0, ["P1"])
    events = [build_event("P1", "loaded", 10), build_event("P1", "unloaded", 15)]

    process_event_batch(feed.site, "vision", events)

    assert feed.get_shipment("A").status == "loaded"


def test_status_out_of_order_is_recorded_without_moving_the_status_back(feed):
    feed.post_shipment("A", 20, status="dispatched")

    shipment = feed.post_shipment("A", 30, status="picking")

    assert (shipment.status, list(shipment.status_times)) == (
        "dispatched",
        ["picking", "dispatched"],
    )


def test_history_holds_a_status_once_at_its_earliest_time(feed):
    feed.post_shipment("A", 9, status="picking")

    assert feed.post_shipment("A", 4, status="picking").status_times == {"picking": get_time(4)}


def test_cancellation_is_final(feed):
    feed.post_shipment("A", 10, status="cancelled")

    assert feed.post_shipment("A", 20, status="dispatched").status == "cancelled"


def test_cancellation_after_dispatch_is_ignored(feed):
    feed.post_shipment("A", 10, status="dispatched")

    assert list(feed.post_shipment("A", 20, status="cancelled").status_times) == ["dispatched"]


def test_late_dispatch_stamped_before_the_cancellation_stands(feed):
    feed.post_shipment("A", 20, status="cancelled")

    assert feed.post_shipment("A", 10, status="dispatched").status == "dispatched"


def test_shipment_is_loaded_at_the_removal_of_its_last_missing_pallet(feed):
    feed.post_shipment("A", 0, ["P1", "P2"])
    feed.post_loads(["P1"], 10)

    shipment = feed.post_shipment("A", 30, ["P1"])

    assert shipment.status_times["loaded"] == get_time(30)


def test_smaller_manifest_is_not_compared_with_an_earlier_loaded_count(feed):
    feed.post_shipment("A", 0, ["P1", "P2", "P3"])
    feed.post_loads(["P1", "P2"], 10)
    feed.post_event("P2", "unloaded", 20)

    assert feed.post_shipment("A", 30, ["P1", "P2"]).status == "loading"
