import pytest

from shipping.tests.feed import format_minute

pytestmark = pytest.mark.usefixtures("two_trucks")


@pytest.fixture
def put_dock(feed, supervisor_client):
    def put_shipment_dock(number, client=supervisor_client, **body):
        return client.put(f"/shipments/{feed.get_shipment(number).id}/dock", body)

    return put_shipment_dock


def test_supervisor_assigns_a_dock(feed, put_dock):
    feed.post_shipment("C")

    shipment = put_dock("C", dock="D3").json()

    assert (shipment["dock"], shipment["isAtDock"]) == ("D3", True)


def test_correcting_the_dock_counts_the_loads_made_there(feed, put_dock, get_check):
    feed.post_loads(["A1", "A2"], 5, dock="D3")

    put_dock("A", dock="D3", startedAt=format_minute(0))

    assert get_check("A")["isReady"] is True


def test_correcting_the_start_time_takes_the_loads_from_the_previous_truck(feed, put_dock):
    feed.post_shipment("C", 60, ["C1"], status="loading", dock="D1")
    feed.post_loads(["C1"], 50, dock="D1")

    put_dock("C", dock="D1", startedAt=format_minute(45))

    assert (feed.get_counts("C"), feed.get_shipment("A").has_discrepancy) == ((1, 1), False)


def test_correcting_a_wrong_dock_returns_it_to_the_displaced_truck(feed, put_dock):
    feed.post_shipment("C", 60, status="loading", dock="D1")

    put_dock("C", dock="D3", startedAt=format_minute(60))

    assert feed.get_shipment("A").is_at_dock is True


def test_correction_stands_when_the_wms_repeats_its_record(feed, put_dock):
    put_dock("A", dock="D3", startedAt=format_minute(0))
    repeated_at = feed.get_shipment("A").dock_commands.get().created_at.isoformat()

    shipment = feed.post_shipment(
        "A", status="loading", dock="D1", truckPlate="AA-1", at=repeated_at
    )

    assert shipment.dock == "D3"


def test_operator_cannot_assign_a_dock(put_dock, operator_client):
    assert put_dock("A", client=operator_client, dock="D3").status_code == 403


def test_dock_of_a_dispatched_shipment_cannot_change(feed, put_dock):
    feed.post_shipment("A", 10, status="dispatched")

    assert put_dock("A", dock="D3").status_code == 409


def test_start_time_in_the_future_is_refused(put_dock):
    response = put_dock("A", dock="D1", startedAt="2999-01-01T00:00:00Z")

    assert (response.status_code, list(response.json()["fields"])) == (422, ["startedAt"])
