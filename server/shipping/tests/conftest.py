import pytest


@pytest.fixture
def two_trucks(feed):
    """A (A1, A2) is at D1 and B (B1, B2) at D2, from minute 0."""
    feed.post_shipment("A", 0, ["A1", "A2"], status="loading", dock="D1", truckPlate="AA-1")
    feed.post_shipment("B", 0, ["B1", "B2"], status="loading", dock="D2", truckPlate="BB-2")


@pytest.fixture
def get_check(feed, operator_client):
    def get_load_check(number):
        return operator_client.get(f"/shipments/{feed.get_shipment(number).id}/load-check").json()

    return get_load_check


@pytest.fixture
def get_faults(get_check):
    def get_types_and_markers(number):
        return [(row["type"], row["markerCode"]) for row in get_check(number)["discrepancies"]]

    return get_types_and_markers
