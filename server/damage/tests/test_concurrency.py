from functools import partial

import pytest

from damage.models import DamagePhoto, DamageReport
from damage.tests.report_requests import (
    build_report_body,
    patch_status,
    post_photo,
    post_report,
    submit_report,
)
from tests.support.clients import create_user_client
from tests.support.concurrency import run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)


def bind_request(send_request, user, *arguments):
    return partial(send_request, create_user_client(user), *arguments)


def get_status_codes(responses):
    return sorted(response.status_code for response in responses)


def test_simultaneous_creations_store_one_report(operator, body):
    responses = run_concurrently(*(bind_request(post_report, operator, body) for _ in range(2)))

    assert get_status_codes(responses) == [200, 201]
    assert DamageReport.objects.count() == 1


def test_simultaneous_last_photos_submit_report_once(operator, operator_client, asset, body):
    post_report(operator_client, body)

    run_concurrently(*(bind_request(post_photo, operator, body, index) for index in (0, 1)))

    assert DamageReport.objects.get().status == "submitted"
    assert asset.events.count() == 1


def test_simultaneous_copies_of_one_photo_store_it_once(operator, operator_client, asset, body):
    post_report(operator_client, body)
    post_photo(operator_client, body, 0)

    responses = run_concurrently(*(bind_request(post_photo, operator, body, 1) for _ in range(2)))

    assert [response.json()["status"] for response in responses] == ["submitted", "submitted"]
    assert (DamagePhoto.objects.count(), asset.events.count()) == (2, 1)


def test_one_of_two_simultaneous_resolutions_succeeds(supervisor, admin, report):
    responses = run_concurrently(
        *(bind_request(patch_status, user, report, "resolved") for user in (supervisor, admin))
    )

    assert get_status_codes(responses) == [200, 409]


def test_resolving_both_reports_simultaneously_clears_damage(
    supervisor, supervisor_client, asset, damage_type, report
):
    reports = [report, submit_report(supervisor_client, build_report_body(asset, damage_type))]

    run_concurrently(*(bind_request(patch_status, supervisor, row, "resolved") for row in reports))

    asset.refresh_from_db()
    assert asset.status == "received"
