import pytest


@pytest.fixture(autouse=True)
def dispatch_one_of_two(feed):
    feed.post_shipment("A", 0, ["P1", "P2"])
    feed.post_loads(["P1"], 10)
    feed.post_shipment("A", 20, status="dispatched")


def get_event_types(feed, wms_id):
    return [event.type for event in feed.get_asset(wms_id).events.order_by("at", "is_derived")]


def test_dispatch_adds_an_event_only_to_the_pallets_on_the_truck(feed):
    assert get_event_types(feed, "P1") == ["loaded", "dispatched"]
    assert get_event_types(feed, "P2") == []


def test_delivery_moves_the_pallets_on_the_truck_to_the_destination(feed):
    feed.post_shipment("A", 300, status="delivered")

    asset = feed.get_asset("P1")
    assert (asset.status, asset.location) == ("delivered", "Leeds DC")


def test_late_load_stamped_before_dispatch_is_counted_and_dispatched(feed):
    feed.post_loads(["P2"], 15)

    assert (feed.get_counts("A"), feed.get_asset("P2").status) == ((2, 2), "dispatched")


def test_load_stamped_at_the_time_of_dispatch_is_counted_and_dispatched(feed):
    feed.post_loads(["P2"], 20)

    assert (feed.get_counts("A"), feed.get_asset("P2").status) == ((2, 2), "dispatched")


def test_late_unload_stamped_before_dispatch_removes_the_dispatch_event(feed):
    feed.post_event("P1", "unloaded", 15)

    assert (feed.get_counts("A"), get_event_types(feed, "P1")) == ((0, 2), ["loaded", "unloaded"])


def test_load_stamped_after_dispatch_is_not_counted(feed):
    feed.post_loads(["P2"], 25)

    assert feed.get_counts("A") == (1, 2)


def test_unload_stamped_after_dispatch_keeps_the_count(feed):
    feed.post_event("P1", "unloaded", 25)

    assert feed.get_counts("A") == (1, 2)
