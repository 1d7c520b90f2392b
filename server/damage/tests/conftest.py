import pytest

from damage.tests.factories import DamageTypeFactory
from damage.tests.report_requests import build_report_body, submit_report


@pytest.fixture
def asset(feed):
    feed.post_shipment("SH-1", assets=["LPN1"])
    return feed.get_asset("LPN1")


@pytest.fixture
def damage_type(site):
    return DamageTypeFactory(site=site, label="Crushed corner")


@pytest.fixture
def body(asset, damage_type):
    return build_report_body(asset, damage_type)


@pytest.fixture
def report(operator_client, body):
    return submit_report(operator_client, body)
