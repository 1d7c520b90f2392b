from damage.tests.report_requests import (
    build_report_body,
    patch_status,
    post_photo,
    post_report,
    submit_report,
)
from shipping.tests.feed import get_time


def get_asset_status(client, asset):
    return client.get(f"/assets/{asset.id}").json()["status"]


def list_events(client, asset):
    return client.get(f"/assets/{asset.id}/events").json()["results"]


def test_draft_does_not_change_asset(operator_client, asset, body):
    post_report(operator_client, body)
    post_photo(operator_client, body, 0)

    assert get_asset_status(operator_client, asset) == "received"
    assert list_events(operator_client, asset) == []


def test_submitted_report_marks_asset_damaged(operator_client, asset, report):
    assert get_asset_status(operator_client, asset) == "damaged"


def test_repeated_upload_adds_one_event_at_creation_time(operator_client, asset, body):
    for _ in range(2):
        submit_report(operator_client, body, createdAt="2025-01-08T07:00:00Z")

    events = list_events(operator_client, asset)

    assert [(event["type"], event["source"], event["at"]) for event in events] == [
        ("damage_reported", "user", "2025-01-08T07:00:00Z")
    ]


def test_acknowledged_report_keeps_asset_damaged(supervisor_client, asset, report):
    patch_status(supervisor_client, report, "acknowledged")

    assert get_asset_status(supervisor_client, asset) == "damaged"


def test_resolving_last_report_restores_asset_status(supervisor_client, feed, asset, body):
    feed.post_event(asset.wms_id, "staged", minute=10)
    report = submit_report(supervisor_client, body)

    patch_status(supervisor_client, report, "resolved")

    assert get_asset_status(supervisor_client, asset) == "staged"


def test_resolving_one_of_two_reports_leaves_asset_damaged(
    supervisor_client, asset, damage_type, report
):
    submit_report(supervisor_client, build_report_body(asset, damage_type))

    assert patch_status(supervisor_client, report, "resolved").status_code == 200
    assert get_asset_status(supervisor_client, asset) == "damaged"


def test_asset_loaded_while_damaged_returns_to_loaded(supervisor_client, feed, asset, body):
    report = submit_report(supervisor_client, body, createdAt=get_time(5))
    feed.post_event(asset.wms_id, "loaded", minute=10)
    assert get_asset_status(supervisor_client, asset) == "damaged"

    patch_status(supervisor_client, report, "resolved")

    assert get_asset_status(supervisor_client, asset) == "loaded"
