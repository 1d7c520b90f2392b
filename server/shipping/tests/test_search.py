import pytest

from accounts.tests.factories import UserFactory
from ingest.batches import process_shipment_batch
from shipping.tests.feed import Feed, build_shipment
from tests.support.clients import create_user_client

SSCC = "395201230000010424"


@pytest.fixture(autouse=True)
def create_shipments(feed):
    feed.post_shipment(
        "SH-1042",
        0,
        [{"wmsId": "LPN77", "markerCode": SSCC, "sku": "Olive oil"}],
        wmsShipmentId="80009001",
        truckPlate="AB-123 CD",
        orderReference="PO-555",
    )
    feed.post_shipment("SH-2000", 1, ["LPN88"], status="picking")


def get_numbers(client, **query):
    return [row["number"] for row in client.get("/shipments", query).json()["results"]]


def get_wms_ids(client, **query):
    return [row["wmsId"] for row in client.get("/assets", query).json()["results"]]


def test_list_starts_with_the_latest_update(operator_client):
    assert get_numbers(operator_client) == ["SH-2000", "SH-1042"]


def test_empty_parameters_filter_nothing(operator_client):
    assert len(get_numbers(operator_client, q="", status="", cursor="")) == 2


@pytest.mark.parametrize(
    "text", ["1042", " sh-1042 ", "8000900", "ab123cd", "AB 123", "po-555", "lpn77"]
)
def test_search_finds_the_shipment(operator_client, text):
    assert get_numbers(operator_client, q=text) == ["SH-1042"]


@pytest.mark.parametrize("text", ["%", "_", "\\", "LPN7"])
def test_search_has_no_wildcards_and_needs_a_whole_pallet_id(operator_client, text):
    assert get_numbers(operator_client, q=text) == []


def test_status_filter(operator_client):
    assert get_numbers(operator_client, status="picking") == ["SH-2000"]


def test_unknown_status_is_refused(operator_client):
    assert operator_client.get("/shipments?status=lost").status_code == 422


def test_date_filter_includes_both_ends(feed, operator_client):
    feed.post_shipment("OLD", status="dispatched", at="2026-03-14T12:00:00Z")

    assert get_numbers(operator_client, dateFrom="2026-03-14", dateTo="2026-03-14") == ["OLD"]


def test_at_dock_filter_lists_trucks_in_dock_order(feed, operator_client):
    feed.post_shipment("AT-2", 2, status="loading", dock="D2")
    feed.post_shipment("AT-10", 3, status="loading", dock="D10")

    assert get_numbers(operator_client, atDock="true") == ["AT-2", "AT-10"]


def test_site_filter_narrows_the_list_of_a_user_with_two_sites(site, other_site):
    Feed(other_site).post_shipment("OTHER")
    client = create_user_client(UserFactory(sites=[site, other_site]))

    assert get_numbers(client, siteId=other_site.id) == ["OTHER"]


def test_user_with_no_site_gets_an_empty_list():
    assert get_numbers(create_user_client(UserFactory())) == []


def test_paging_returns_each_of_1500_shipments_with_one_update_time_once(site, operator_client):
    expected_numbers = [f"BULK-{index:04}" for index in range(1500)]
    process_shipment_batch(site, [build_shipment(number) for number in expected_numbers])

    numbers, cursor = [], ""
    while cursor is not None:
        page = operator_client.get("/shipments", {"q": "BULK", "cursor": cursor}).json()
        numbers += [row["number"] for row in page["results"]]
        cursor = page["nextCursor"]

    assert sorted(numbers) == expected_numbers


@pytest.mark.parametrize("cursor", ["x", "é", "e30=", "WyJhIiwgImIiXQ==", "WyJhIl0="])
def test_bad_cursor_is_refused(operator_client, cursor):
    response = operator_client.get("/shipments", {"cursor": cursor})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["cursor"])


@pytest.mark.parametrize("text", ["lpn7", "0010424", "olive", f"(00){SSCC}"])
def test_search_finds_the_asset(operator_client, text):
    assert get_wms_ids(operator_client, q=text) == ["LPN77"]


def test_wms_id_filter_matches_only_the_whole_id(feed, operator_client):
    feed.post_asset("LPN7")

    assert get_wms_ids(operator_client, wmsId="LPN7") == ["LPN7"]
