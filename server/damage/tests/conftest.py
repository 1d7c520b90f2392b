import pytest

from damage.tests.factories import DamageTypeFactory
from damage.tests.report_requests import build_report_body, submit_report
from shipping.models import Asset


@pytest.fixture
def post_manifest(wms_client):
    def post_shipment(number, wms_ids, at="2025-01-08T06:00:00Z"):
        shipment = {
            "wmsShipmentId": number,
            "number": number,
            "destination": "Leeds DC",
            "at": at,
            "assets": [{"wmsId": wms_id} for wms_id in wms_ids],
        }
        response = wms_client.post("/ingest/shipments", {"shipments": [shipment]})
        return response.json()["results"][0]["id"]

    return post_shipment


@pytest.fixture
def asset(post_manifest):
    post_manifest("SH-1", ["LPN1"])
    return Asset.objects.get(wms_id="LPN1")


@pytest.fixture
def damage_type(site):
    return DamageTypeFactory(site=site, label="Crushed corner")


@pytest.fixture
def body(asset, damage_type):
    return build_report_body(asset, damage_type)


@pytest.fixture
def report(operator_client, body):
    return submit_report(operator_client, body)
