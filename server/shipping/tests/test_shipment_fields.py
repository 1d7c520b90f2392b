from datetime import date

from shipping.tests.feed import Feed, get_time


def test_omitted_field_keeps_its_value(feed):
    feed.post_shipment("A", 0, carrier="Nordfracht")

    assert feed.post_shipment("A", 1, sealNumber="S1").carrier == "Nordfracht"


def test_null_clears_a_field(feed):
    feed.post_shipment("A", 0, carrier="Nordfracht")

    assert feed.post_shipment("A", 1, carrier=None).carrier is None


def test_older_record_does_not_undo_a_newer_one(feed):
    feed.post_shipment("A", 5, destination="York")

    assert feed.post_shipment("A", 1, destination="Hull").destination == "York"


def test_records_with_one_time_give_the_same_result_in_either_order(feed, other_site):
    other_feed = Feed(other_site)
    feed.post_shipment("A", 0, destination="York")
    other_feed.post_shipment("A", 0, destination="Hull")

    shipment = feed.post_shipment("A", 0, destination="Hull")
    other_shipment = other_feed.post_shipment("A", 0, destination="York")

    assert shipment.destination == other_shipment.destination


def test_record_that_changes_nothing_keeps_the_update_time(feed):
    feed.post_shipment("A", 0, ["P1"])

    assert feed.post_shipment("A", 15, ["P1"]).updated_at == get_time(0)


def test_load_sets_the_update_time(feed):
    feed.post_shipment("A", 0, ["P1"])
    feed.post_loads(["P1"], 15)

    assert feed.get_shipment("A").updated_at == get_time(15)


def test_shipping_date_is_the_date_of_dispatch_at_the_site(feed):
    feed.post_shipment("A", status="dispatched", at="2026-11-02T23:30:00Z")

    shipment = feed.post_shipment("A", status="delivered", at="2026-11-05T10:00:00Z")

    assert shipment.shipping_date == date(2026, 11, 3)
