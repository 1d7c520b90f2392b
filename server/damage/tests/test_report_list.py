from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.tests.factories import UserFactory
from damage.tests.factories import DamageReportFactory
from damage.tests.report_requests import patch_status, post_report
from tests.support.clients import create_user_client
from tests.support.queries import count_list_queries


def list_ids(client, **query):
    return [row["id"] for row in client.get("/damage-reports", query).json()["results"]]


def test_list_is_newest_first(operator_client, asset):
    newer_report = DamageReportFactory(asset=asset)
    older_report = DamageReportFactory(asset=asset, created_at=timezone.now() - timedelta(hours=1))

    assert list_ids(operator_client) == [str(newer_report.id), str(older_report.id)]


@pytest.mark.parametrize("name", ["status", "typeId", "assetId", "shipmentId", "createdBy"])
def test_filter_returns_only_matching_reports(operator_client, feed, report, name):
    shipment = feed.post_shipment("SH-2", assets=["LPN2"])
    expected_id = DamageReportFactory(
        asset=feed.get_asset("LPN2"), shipment=shipment, status="resolved"
    ).id
    value = operator_client.get(f"/damage-reports/{expected_id}").json()[name]

    assert list_ids(operator_client, **{name: value}) == [str(expected_id)]


def test_draft_is_visible_only_to_its_author(operator_client, supervisor_client, body):
    post_report(operator_client, body)

    assert list_ids(operator_client) == [body["id"]]
    assert list_ids(supervisor_client) == []
    assert supervisor_client.get(f"/damage-reports/{body['id']}").status_code == 404


def test_user_of_other_site_reaches_no_part_of_report(other_site, report):
    client = create_user_client(UserFactory(role="admin", sites=[other_site]))
    paths = [f"/damage-reports/{report['id']}", report["photoUrls"][0], report["thumbUrls"][0]]

    assert list_ids(client) == []
    assert [client.get(path).status_code for path in paths] == [404, 404, 404]
    assert patch_status(client, report, "resolved").status_code == 404


def test_list_query_count_is_constant(operator_client, asset, report):
    single_row_count = count_list_queries(operator_client, "/damage-reports", 1)
    for row in DamageReportFactory.create_batch(49, asset=asset, shipment=asset.shipment):
        row.history.create(status="submitted", user=row.created_by)

    assert count_list_queries(operator_client, "/damage-reports", 50) == single_row_count
