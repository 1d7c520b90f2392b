import pytest


@pytest.fixture(autouse=True)
def load_b1_on_a(feed, two_trucks):
    feed.post_loads(["A1", "A2", "B1"], 5, dock="D1")


@pytest.fixture
def dismiss_fault(feed, get_check, supervisor_client):
    path = f"/shipments/{feed.get_shipment('A').id}/load-check/dismissals"
    body = {"discrepancyId": get_check("A")["discrepancies"][0]["id"], "note": "Camera misread"}

    def post_dismissal(client=supervisor_client, **overrides):
        return client.post(path, {**body, **overrides})

    return post_dismissal


def test_dismissal_makes_the_truck_ready(dismiss_fault):
    assert dismiss_fault().json()["isReady"] is True


def test_dismissal_is_recorded_with_its_user_and_note(dismiss_fault, supervisor):
    (dismissal,) = dismiss_fault().json()["dismissals"]

    assert (dismissal["dismissedByName"], dismissal["note"], dismissal["wmsId"]) == (
        supervisor.display_name,
        "Camera misread",
        "B1",
    )


def test_dismissal_changes_no_count(feed, dismiss_fault):
    dismiss_fault()

    assert (feed.get_counts("A"), feed.get_counts("B")) == ((2, 2), (0, 2))


def test_dismissal_leaves_the_fault_of_the_other_truck(dismiss_fault, get_faults):
    dismiss_fault()

    assert ("wrong_truck", "B1") in get_faults("B")


def test_repeated_dismissal_is_recorded_once(dismiss_fault):
    dismiss_fault()

    assert len(dismiss_fault().json()["dismissals"]) == 1


def test_second_wrong_load_of_the_pallet_is_a_new_fault(feed, dismiss_fault, get_faults):
    dismiss_fault()

    feed.post_event("B1", "unloaded", 10, dock="D1")
    feed.post_loads(["B1"], 15, dock="D1")

    assert get_faults("A") == [("wrong_truck", "B1")]


def test_dismissal_needs_a_note(dismiss_fault):
    assert dismiss_fault(note=" ").status_code == 422


def test_missing_pallet_cannot_be_dismissed(feed, dismiss_fault, get_check):
    feed.post_event("A1", "unloaded", 10, dock="D1")
    missing_id = get_check("A")["discrepancies"][-1]["id"]

    assert dismiss_fault(discrepancyId=missing_id).status_code == 422


def test_operator_cannot_dismiss(dismiss_fault, operator_client):
    assert dismiss_fault(client=operator_client).status_code == 403
