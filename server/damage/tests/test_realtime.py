import asyncio

import pytest
from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer

from damage.tests.report_requests import patch_status, submit_report
from realtime.groups import get_site_group


@pytest.fixture
def receive_report_ids(site):
    """Joins the site's group, and returns a function that waits for changed report ids."""
    layer = get_channel_layer()
    channel_name = async_to_sync(layer.new_channel)()
    async_to_sync(layer.group_add)(get_site_group(site.id), channel_name)

    async def receive_ids():
        while True:
            message = await asyncio.wait_for(layer.receive(channel_name), timeout=10)
            if report_ids := message["payload"].get("damageReportIds"):
                return report_ids

    return async_to_sync(receive_ids)


def test_submission_is_published(
    operator_client, body, receive_report_ids, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        submit_report(operator_client, body)

    assert receive_report_ids() == [body["id"]]


def test_status_change_is_published(
    supervisor_client, report, receive_report_ids, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        patch_status(supervisor_client, report, "acknowledged")

    assert receive_report_ids() == [report["id"]]
