"""Sends valid and invalid requests generated from openapi.yaml, with a fixed seed."""

import pytest
import schemathesis
from django.conf import settings
from django.core.handlers.wsgi import WSGIHandler
from django.core.signals import request_finished, request_started
from django.db import close_old_connections, transaction
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from tests.support.clients import create_access_token, create_key_secret

schema = schemathesis.openapi.from_path(
    settings.BASE_DIR / "openapi.yaml",
    config=schemathesis.Config.from_dict(
        {"seed": 1, "generation": {"mode": "all"}, "phases": {"coverage": {"enabled": False}}}
    ),
)


@pytest.fixture(autouse=True)
def keep_connection_open():
    """As in Django's test client, a request must not close the test's transaction."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


def create_token(path, site, admin):
    if path.startswith("/ingest/"):
        return create_key_secret(site, "vision" if path == "/ingest/heartbeats" else "wms")
    return create_access_token(admin)


def get_record_id(path, records):
    """A generated id would only ever reach the 404."""
    return {
        "assets": records.asset_id,
        "damage-reports": records.report_id,
        "damage-types": records.type_id,
        "evidence": records.evidence_id,
        "shipments": records.shipment_id,
        "users": records.user_id,
    }[path.split("/")[1]]


@schema.parametrize()
@hypothesis_settings(
    max_examples=20, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
def test_response_matches_the_schema_and_is_no_server_error(case, site, admin, records):
    if "id" in case.path_parameters:
        case.path_parameters["id"] = str(get_record_id(case.path, records))

    with transaction.atomic():
        case.call_and_validate(
            app=WSGIHandler(),
            base_url="http://localhost",
            headers={"Authorization": f"Bearer {create_token(case.path, site, admin)}"},
            checks=[not_a_server_error, content_type_conformance, response_schema_conformance],
        )
        transaction.set_rollback(True)
