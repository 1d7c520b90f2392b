import pytest
from django.utils import timezone

from shipping.tests.feed import format_minute, get_time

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


class TestSharedTruck:
    @pytest.fixture(autouse=True)
    def share_truck(self, feed, two_trucks):
        feed.post_shipment("C", 10, ["C1"], status="loading", dock="D1", truckPlate="AA-1")

    def test_correction_applies_to_every_shipment_on_the_truck(self, feed, put_dock):
        put_dock("A", dock="D3", startedAt=format_minute(0))

        assert (feed.get_shipment("A").dock, feed.get_shipment("C").dock) == ("D3", "D3")

    def test_correction_keeps_the_start_time_of_the_other_shipment(self, feed, put_dock):
        put_dock("A", dock="D3", startedAt=format_minute(5))

        assert feed.get_shipment("C").dock_started_at == get_time(10)

    def test_correction_keeps_the_loads_made_at_the_previous_dock(self, feed, put_dock):
        feed.post_loads(["A1"], -25, dock="D1")
        feed.post_shipment("C", 60, dock="D4")

        put_dock("A", dock="D3", startedAt=format_minute(60))

        assert (feed.get_shipment("A").dock, feed.get_counts("A")) == ("D3", (1, 2))

    def test_moved_truck_stays_at_its_dock_after_the_first_dispatch(self, feed, put_dock):
        put_dock("A", dock="D3")

        feed.post_shipment("A", status="dispatched", at=timezone.now().isoformat())

        assert feed.get_shipment("C").is_at_dock is True
