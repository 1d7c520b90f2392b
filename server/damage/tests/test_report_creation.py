from datetime import timedelta

import pytest
from django.utils import timezone

from damage.models import DamageReport
from damage.tests.factories import DamageTypeFactory
from damage.tests.report_requests import create_ids, post_photo, post_report, submit_report
from shipping.tests.feed import get_time


def get_refused_fields(response):
    assert response.status_code == 422
    return list(response.json()["fields"])


def test_new_report_is_draft_of_its_sender(operator_client, operator, asset, body):
    response = post_report(operator_client, body, shipmentId=str(asset.shipment_id))

    expected = {
        "id": body["id"],
        "status": "draft",
        "assetId": str(asset.id),
        "shipmentNumber": "SH-1",
        "typeLabel": "Crushed corner",
        "severity": "major",
        "note": body["note"],
        "createdBy": str(operator.id),
        "createdByName": operator.display_name,
    }
    assert response.status_code == 201
    assert {name: response.json()[name] for name in expected} == expected


def test_shipment_is_optional(report):
    assert (report["shipmentId"], report["shipmentNumber"]) == (None, None)


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("photoIds", []),
        ("photoIds", create_ids(7)),
        ("photoIds", create_ids(1) * 2),
        ("typeId", None),
        ("wmsId", ""),
        ("wmsId", "UNKNOWN"),
        ("severity", "catastrophic"),
        pytest.param("note", "x" * 501, id="note-501-characters"),
        ("createdAt", "yesterday"),
        ("id", "1"),
    ],
)
def test_invalid_field_is_refused(operator_client, body, field_name, value):
    response = post_report(operator_client, body, **{field_name: value})

    assert get_refused_fields(response) == [field_name]
    assert not DamageReport.objects.exists()


def test_six_photos_and_500_characters_are_accepted(operator_client, body):
    report = submit_report(operator_client, body, photoIds=create_ids(6), note="x" * 500)

    assert (report["status"], len(report["photoUrls"])) == ("submitted", 6)


def test_site_outside_scope_is_not_found(operator_client, other_site, body):
    assert post_report(operator_client, body, siteId=str(other_site.id)).status_code == 404


def test_asset_of_other_site_is_refused(operator_client, operator, other_site, body):
    operator.sites.add(other_site)

    response = post_report(operator_client, body, siteId=str(other_site.id))

    assert get_refused_fields(response) == ["wmsId"]


def test_type_of_other_site_is_refused(operator_client, other_site, body):
    response = post_report(operator_client, body, typeId=str(DamageTypeFactory(site=other_site).id))

    assert get_refused_fields(response) == ["typeId"]


def test_shipment_without_the_asset_is_refused(operator_client, feed, body):
    other_shipment = feed.post_shipment("SH-2", assets=["LPN2"])

    response = post_report(operator_client, body, shipmentId=str(other_shipment.id))

    assert get_refused_fields(response) == ["shipmentId"]


@pytest.mark.parametrize(
    ("created_at", "expected_status"), [(get_time(9), 201), (get_time(11), 422)]
)
def test_former_shipment_is_accepted_only_for_report_made_before_asset_moved(
    operator_client, feed, asset, body, created_at, expected_status
):
    former_id = str(asset.shipment_id)
    feed.post_shipment("SH-2", minute=10, assets=[asset.wms_id])

    response = post_report(operator_client, body, shipmentId=former_id, createdAt=created_at)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("report_age", "retirement_age", "expected_status"),
    [
        (timedelta(days=10), timedelta(days=6, hours=23), 201),
        (timedelta(days=10), timedelta(days=7, hours=1), 422),
        (timedelta(minutes=1), timedelta(minutes=2), 422),
    ],
)
def test_retired_type_needs_report_made_before_retirement_and_received_within_7_days(
    operator_client, damage_type, body, report_age, retirement_age, expected_status
):
    damage_type.retired_at = timezone.now() - retirement_age
    damage_type.save()

    response = post_report(operator_client, body, createdAt=timezone.now() - report_age)

    assert response.status_code == expected_status


def test_report_keeps_the_time_it_was_made(operator_client, body):
    report = post_report(operator_client, body, createdAt="2025-01-08T09:30:00+01:00").json()

    assert report["createdAt"] == "2025-01-08T08:30:00Z"


def test_future_creation_time_becomes_time_of_receipt(operator_client, body):
    report = post_report(operator_client, body, createdAt=timezone.now() + timedelta(days=1)).json()

    assert report["createdAt"] == report["receivedAt"]


def test_repeated_creation_returns_same_draft(operator_client, body):
    first_response = post_report(operator_client, body)

    response = post_report(operator_client, body)

    assert (response.status_code, response.json()) == (200, first_response.json())


def test_repeated_creation_leaves_submitted_report_unchanged(operator_client, body, report):
    response = post_report(operator_client, body, wmsId="UNKNOWN", note="Changed")

    assert (response.status_code, response.json()) == (200, report)


def test_author_corrects_draft(operator_client, body):
    post_report(operator_client, body)

    assert post_report(operator_client, body, note="Corrected").json()["note"] == "Corrected"


def test_removing_the_only_missing_photo_submits_draft(operator_client, body):
    post_report(operator_client, body)
    post_photo(operator_client, body, 0)

    response = post_report(operator_client, body, photoIds=body["photoIds"][:1])

    assert response.json()["status"] == "submitted"


def test_id_of_another_users_report_is_conflict(operator_client, supervisor_client, body):
    post_report(operator_client, body)

    assert post_report(supervisor_client, body).status_code == 409
