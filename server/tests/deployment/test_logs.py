import json

import pytest

from tests.deployment.truck import Truck
from tests.support.processes import wait_until

pytestmark = pytest.mark.services

RECORD_FIELDS = {"timestamp", "level", "logger", "message", "request_id"}
FAILED_REQUEST_ID = "request-without-postgresql"
LINK_CODE = "one-time-code-in-a-query-string"


@pytest.fixture(scope="module", autouse=True)
def load_truck_and_fail_request(deployment, warehouse):
    truck = Truck(warehouse)
    truck.post_everything()
    wait_until(truck.has_thumbnails)
    with deployment.stop_service("postgresql"), deployment.create_client() as client:
        client.get(f"/set-password?code={LINK_CODE}", headers={"X-Request-ID": FAILED_REQUEST_ID})


def find_records(log_text, substring=""):
    return [json.loads(line) for line in log_text.splitlines() if substring in line]


def test_each_line_of_the_server_is_a_json_record(deployment):
    records = find_records(deployment.read_log("server"))

    assert {record.keys() >= RECORD_FIELDS for record in records} == {True}


def test_worker_logs_its_tasks_as_json_records(deployment):
    records = find_records(deployment.read_log("worker"), "shipping.tasks.process_evidence[")

    assert records[0].keys() >= RECORD_FIELDS


def test_error_has_the_id_of_its_request(deployment):
    records = find_records(deployment.read_log("server"), FAILED_REQUEST_ID)

    assert any("OperationalError" in record.get("exc_info", "") for record in records)
    assert (records[-1]["path"], records[-1]["status"]) == ("/set-password", 503)


def test_logs_hold_no_secret(deployment, warehouse):
    log_text = deployment.read_log("server") + deployment.read_log("worker")
    secrets = [
        LINK_CODE,
        deployment.environment["SECRET_KEY"],
        deployment.environment["AWS_SECRET_ACCESS_KEY"],
        *warehouse.secrets,
    ]

    assert [secret for secret in secrets if secret in log_text] == []
