from datetime import timedelta

import httpx
import pytest
from django.core.handlers.wsgi import WSGIHandler

from dev_server.seed.accounts import seed_accounts
from dev_server.simulator.feed_simulator import FeedSimulator
from dev_server.simulator.ingest_client import IngestClient
from dev_server.simulator.scenarios import load_with_faults
from dev_server.sites import ROTTERDAM
from shipping.models import AssetEvent, Shipment

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def simulator():
    seed_accounts()
    transport = httpx.WSGITransport(WSGIHandler())
    http_client = httpx.Client(base_url="http://localhost", transport=transport)
    return FeedSimulator(IngestClient(http_client, ROTTERDAM.name), timedelta(milliseconds=10))


def list_outcomes():
    shipments = Shipment.objects.order_by("dock")
    return list(shipments.values_list("status", "loaded_asset_count", "expected_asset_count"))


def test_fault_scenario_corrects_a_wrong_truck_load_and_dispatches_one_truck_short(simulator):
    simulator.run_scenario(load_with_faults)

    misloaded_asset = AssetEvent.objects.get(type="unloaded").asset
    crossings = misloaded_asset.events.filter(source="vision").order_by("at")
    assert list(crossings.values_list("type", "dock")) == [
        ("loaded", "D2"),
        ("unloaded", "D2"),
        ("loaded", "D1"),
    ]
    assert list_outcomes() == [("dispatched", 10, 10), ("dispatched", 7, 8)]
