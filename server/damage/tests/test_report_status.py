import pytest

from damage.tests.report_requests import patch_status, post_report


def test_history_records_user_and_note_of_each_step(
    operator, supervisor, admin, supervisor_client, admin_client, report
):
    patch_status(supervisor_client, report, "acknowledged", note="")

    history = patch_status(admin_client, report, "resolved", note="Rewrapped.").json()["history"]

    assert [(step["status"], step["userName"], step["note"]) for step in history] == [
        ("submitted", operator.display_name, ""),
        ("acknowledged", supervisor.display_name, ""),
        ("resolved", admin.display_name, "Rewrapped."),
    ]


def test_submitted_report_can_be_resolved_directly(supervisor_client, report):
    resolved_report = patch_status(supervisor_client, report, "resolved", note="Rewrapped.").json()

    assert resolved_report["status"] == "resolved"
    assert resolved_report["resolvedNote"] == "Rewrapped."
    assert resolved_report["note"] == report["note"]


def test_resolving_needs_note(supervisor_client, report):
    response = patch_status(supervisor_client, report, "resolved", note="  ")

    assert (response.status_code, list(response.json()["fields"])) == (422, ["note"])


def test_operator_cannot_change_status(operator_client, report):
    assert patch_status(operator_client, report, "resolved").status_code == 403


@pytest.mark.parametrize("status", ["draft", "queued", "submitted"])
def test_status_cannot_move_back(supervisor_client, report, status):
    patch_status(supervisor_client, report, "acknowledged")

    assert patch_status(supervisor_client, report, status).status_code == 422


@pytest.mark.parametrize("status", ["acknowledged", "resolved"])
def test_resolved_is_final(supervisor_client, report, status):
    patch_status(supervisor_client, report, "resolved")

    assert patch_status(supervisor_client, report, status, note="Another note").status_code == 409


def test_second_users_acknowledgement_is_conflict(supervisor_client, admin_client, report):
    patch_status(supervisor_client, report, "acknowledged")

    assert patch_status(admin_client, report, "acknowledged").status_code == 409


def test_repeating_change_after_lost_response_succeeds(supervisor_client, report):
    first_response = patch_status(supervisor_client, report, "resolved")

    response = patch_status(supervisor_client, report, "resolved")

    assert (response.status_code, response.json()) == (200, first_response.json())


def test_draft_cannot_be_resolved(supervisor_client, body):
    draft = post_report(supervisor_client, body).json()

    assert patch_status(supervisor_client, draft, "resolved").status_code == 409
