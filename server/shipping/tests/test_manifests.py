from shipping.models import ManifestItem
from shipping.selectors.manifests import get_manifest
from shipping.tests.feed import format_minute

PALLETS = ["P1", "P2", "P3"]


def get_listed_assets(feed, number):
    return {entry.wms_id: entry.listed_asset for entry in get_manifest(feed.get_shipment(number))}


def dispatch_two_of_three(feed):
    feed.post_shipment("A", 0, PALLETS)
    feed.post_event("P3", "staged", 5, location="Lane 4")
    feed.post_loads(["P1", "P2"], 10)
    feed.post_shipment("A", 20, status="dispatched")


def test_pallet_listed_twice_is_expected_once(feed):
    feed.post_shipment("A", 0, ["P1", "P2", "P1"])

    assert feed.get_counts("A") == (0, 2)


def test_listing_a_pallet_on_a_second_shipment_moves_it(feed):
    feed.post_shipment("A", 0, ["P1", "P2"])
    second_shipment = feed.post_shipment("B", 1, ["P2"])

    assert feed.get_asset("P2").shipment == second_shipment
    assert (feed.get_counts("A"), feed.get_counts("B")) == ((0, 1), (0, 1))


def test_older_listing_that_arrives_late_does_not_move_the_pallet_back(feed):
    feed.post_shipment("B", 1, ["P2"])
    feed.post_shipment("A", 0, ["P1", "P2"])

    assert list(get_listed_assets(feed, "A")) == ["P1"]


def test_new_manifest_removes_the_pallets_that_it_omits(feed):
    feed.post_shipment("A", 0, ["P1", "P2"])
    feed.post_shipment("A", 1, ["P1"])

    assert feed.get_asset("P2").shipment is None


def test_record_without_assets_keeps_the_manifest(feed):
    feed.post_shipment("A", 0, PALLETS)
    feed.post_shipment("A", 1, status="picking")

    assert list(get_listed_assets(feed, "A")) == PALLETS


def test_late_manifest_applies_behind_a_newer_status(feed):
    feed.post_shipment("A", 0)
    feed.post_shipment("A", 2, status="picking")
    shipment = feed.post_shipment("A", 1, PALLETS, status="planned")

    assert (shipment.status, shipment.expected_asset_count) == ("picking", 3)


def test_expected_count_is_the_wms_figure_where_that_is_larger(feed):
    feed.post_shipment("A", 0, PALLETS, expectedAssetCount=26)

    assert feed.get_counts("A") == (0, 26)


def test_expected_count_is_the_manifest_size_where_that_is_larger(feed):
    feed.post_shipment("A", 0, PALLETS, expectedAssetCount=1)

    assert feed.get_counts("A") == (0, 3)


def test_manifest_without_a_figure_resets_the_expected_count(feed):
    feed.post_shipment("A", 0, ["P1"], expectedAssetCount=26)
    feed.post_shipment("A", 1, PALLETS)

    assert feed.get_counts("A") == (0, 3)


def test_pallet_left_behind_stays_staged(feed):
    dispatch_two_of_three(feed)

    assert feed.get_asset("P3").status == "staged"


def test_pallet_left_behind_can_be_loaded_for_another_shipment(feed):
    dispatch_two_of_three(feed)

    feed.post_shipment("B", 30, ["P3"])
    feed.post_loads(["P3"], 40)

    assert (feed.get_counts("A"), feed.get_counts("B")) == ((2, 3), (1, 1))


def test_dispatched_manifest_keeps_the_outcome_of_a_pallet_left_behind(feed):
    dispatch_two_of_three(feed)

    feed.post_shipment("B", 30, ["P3"])
    feed.post_loads(["P3"], 40, dock="D2")

    asset = get_listed_assets(feed, "A")["P3"]
    assert (asset.status, asset.location) == ("staged", "Lane 4")


def test_dispatched_manifest_keeps_the_data_of_its_pallets(feed):
    feed.post_shipment("A", 0, [{"wmsId": "P1", "quantity": 48}], status="dispatched")
    feed.post_shipment("B", 10, [{"wmsId": "P1", "quantity": 12}])

    assert get_listed_assets(feed, "A")["P1"].quantity == 48


def test_late_dispatch_restores_a_pallet_that_joined_another_shipment(feed):
    feed.post_shipment("A", 0, PALLETS)
    feed.post_loads(["P1", "P2"], 10)
    feed.post_shipment("B", 30, ["P3"])

    feed.post_shipment("A", 20, status="dispatched")

    assert (feed.get_counts("A"), feed.get_counts("B")) == ((2, 3), (0, 1))


def test_manifest_stamped_after_dispatch_changes_nothing(feed):
    dispatch_two_of_three(feed)

    feed.post_shipment("A", 30, ["P1", "P2"])

    assert feed.get_counts("A") == (2, 3)


def test_pallet_that_left_on_one_shipment_is_not_loaded_for_the_next(feed):
    dispatch_two_of_three(feed)

    shipment = feed.post_shipment("B", 600, ["P1"])

    assert (shipment.loaded_asset_count, shipment.has_discrepancy) == (0, False)


def test_cancellation_that_repeats_its_manifest_takes_no_pallet_from_an_open_shipment(feed):
    feed.post_shipment("A", 0, ["P1"])
    feed.post_shipment("B", 10, ["P1", "P2"])

    feed.post_shipment("A", 20, ["P1"], status="cancelled")

    assert feed.get_counts("B") == (0, 2)


def test_repeated_manifest_is_stored_once(feed):
    for minute in range(3):
        feed.post_shipment("A", minute, PALLETS)

    assert ManifestItem.objects.count() == len(PALLETS)


def test_repeated_manifest_takes_its_pallet_back_from_a_late_listing(feed):
    feed.post_shipment("A", 0, ["P1"])
    feed.post_shipment("A", 20, ["P1"])
    feed.post_shipment("B", 10, ["P1"])

    assert (feed.get_counts("A"), feed.get_counts("B")) == ((0, 1), (0, 0))


def test_repeated_manifest_overrides_an_earlier_stock_record(feed):
    manifest = [{"wmsId": "P1", "quantity": 48}]
    feed.post_shipment("A", 0, manifest)
    feed.post_asset("P1", quantity=40, at=format_minute(10))
    feed.post_shipment("A", 20, manifest)

    assert feed.get_asset("P1").quantity == 48


def test_manifest_repeated_after_dispatch_does_not_change_the_dispatched_data(feed):
    manifest = [{"wmsId": "P1", "quantity": 48}]
    feed.post_shipment("A", 0, manifest)
    feed.post_asset("P1", quantity=40, at=format_minute(10))
    feed.post_shipment("A", 20, status="dispatched")
    feed.post_shipment("A", 30, manifest)

    assert get_listed_assets(feed, "A")["P1"].quantity == 40
