import pytest

pytestmark = pytest.mark.usefixtures("two_trucks")


@pytest.fixture
def get_evidence_markers(feed, operator_client):
    def get_markers(number):
        response = operator_client.get(f"/shipments/{feed.get_shipment(number).id}/evidence")
        return [row["markerCode"] for row in response.json()["results"]]

    return get_markers


def test_evidence_that_arrives_before_its_event_is_pending(feed):
    assert feed.post_evidence(external_event_id="E1").is_pending


def test_pending_evidence_joins_the_shipment_when_its_event_arrives(feed, get_evidence_markers):
    feed.post_evidence(external_event_id="E1")
    feed.post_event("A1", "loaded", 5, dock="D1", eventId="E1")

    assert (get_evidence_markers("A"), feed.get_shipment("A").has_evidence) == (["A1"], True)


def test_evidence_of_a_pending_event_joins_the_shipment_with_the_manifest(
    feed, get_evidence_markers
):
    feed.post_event("C1", "loaded", 5, eventId="E1")
    feed.post_evidence(external_event_id="E1")

    feed.post_shipment("C", 0, ["C1"])

    assert get_evidence_markers("C") == ["C1"]


def test_whole_truck_evidence_joins_a_shipment_that_arrives_later(feed):
    feed.post_evidence(kind="video", wms_shipment_id="C")

    assert feed.post_shipment("C").has_evidence is True


def test_evidence_of_a_wrong_load_belongs_to_the_truck_that_it_shows(feed, get_evidence_markers):
    feed.post_event("B1", "loaded", 5, dock="D1", eventId="E1")
    feed.post_evidence(external_event_id="E1")

    assert (get_evidence_markers("A"), get_evidence_markers("B")) == (["B1"], [])


def test_first_still_of_an_event_is_its_frame(feed, operator_client):
    event = feed.post_event("A1", "loaded", 5, dock="D1", eventId="E1")
    feed.post_evidence(kind="video", external_event_id="E1")
    still = feed.post_evidence(external_event_id="E1")

    (row,) = operator_client.get(f"/assets/{event.asset_id}/events").json()["results"]

    assert row["frameUrl"] == still.media_url
