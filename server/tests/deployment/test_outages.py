"""A shift at one site, during which each service is killed in turn."""

from concurrent.futures import ThreadPoolExecutor

import psycopg
import pytest

from tests.deployment.truck import Truck
from tests.support.processes import wait_until

pytestmark = pytest.mark.services

BLOCKED_EVENT_WRITER_QUERY = """
    SELECT pid FROM pg_locks
    WHERE relation = 'shipping_assetevent'::regclass AND mode = 'RowExclusiveLock'
    AND pg_backend_pid() = ANY(pg_blocking_pids(pid))
"""


@pytest.mark.parametrize("service_name", ["server", "postgresql", "s3"])
def test_outage_loses_and_duplicates_no_write(deployment, warehouse, service_name):
    earlier_truck, interrupted_truck = Truck(warehouse), Truck(warehouse)
    earlier_truck.post_everything()
    earlier_failure_count = warehouse.count_failures()

    with ThreadPoolExecutor() as executor, deployment.stop_service(service_name):
        loading = executor.submit(interrupted_truck.post_everything)
        wait_until(lambda: warehouse.count_failures() > earlier_failure_count)
    loading.result()
    interrupted_truck.post_everything()

    assert earlier_truck.get_stored_state() == earlier_truck.get_expected_state()
    assert interrupted_truck.get_stored_state() == interrupted_truck.get_expected_state()


def test_batch_of_a_killed_server_is_stored_once_by_its_retry(deployment, warehouse):
    truck = Truck(warehouse, pallet_count=500)
    truck.post_shipment()
    database_url = deployment.environment["DATABASE_URL"]

    with ThreadPoolExecutor() as executor, psycopg.connect(database_url) as connection:
        # The batch inserts its events, and then waits for this lock to update the shipment.
        connection.execute("LOCK TABLE shipping_shipment IN SHARE MODE")
        batch = executor.submit(truck.post_loads)
        wait_until(lambda: connection.execute(BLOCKED_EVENT_WRITER_QUERY).fetchone())
        with deployment.stop_service("server"):
            connection.rollback()

    assert [result["status"] for result in batch.result().json()["results"]] == ["accepted"] * 500
    assert truck.get_shipment()["loadedAssetCount"] == 500


@pytest.mark.parametrize("service_name", ["redis", "worker"])
def test_loading_continues_during_the_outage(deployment, warehouse, service_name):
    truck = Truck(warehouse)

    with deployment.stop_service(service_name):
        truck.post_everything()

        assert truck.get_stored_state() == truck.get_expected_state()


@pytest.mark.parametrize("service_name", ["redis", "worker"])
def test_missed_thumbnails_are_made_up(deployment, warehouse, service_name):
    truck = Truck(warehouse)

    with deployment.stop_service(service_name):
        truck.post_everything()
        assert not truck.has_thumbnails()

    assert wait_until(truck.has_thumbnails)


@pytest.mark.parametrize("service_name", ["redis", "worker", "smtp"])
def test_missed_invitation_is_sent_afterwards(deployment, warehouse, service_name):
    email = f"invited-without-{service_name}@example.com"
    user = {"email": email, "displayName": "Ada", "role": "operator"}

    with deployment.stop_service(service_name):
        warehouse.phone.post("/users", json=user | {"siteIds": [warehouse.site_id]})
        if service_name == "smtp":
            wait_until(lambda: "Retry in" in deployment.read_log("worker"))

    assert wait_until(lambda: deployment.count_emails(email)) == 1


@pytest.mark.parametrize(("service_name", "reported_name"), [("redis", "Redis"), ("s3", "storage")])
def test_readiness_names_the_stopped_service(deployment, service_name, reported_name):
    with deployment.stop_service(service_name):
        response = deployment.create_client().get("/health/ready")

    assert response.status_code == 503
    assert response.json()["message"] == f"Unavailable: {reported_name}."


def test_requests_get_503_without_postgresql(deployment, warehouse):
    phone = deployment.create_client(warehouse.access_token)
    camera = deployment.create_client(warehouse.vision_key)

    with deployment.stop_service("postgresql"), ThreadPoolExecutor() as executor:
        requests = [
            executor.submit(phone.get, "/health/ready"),
            executor.submit(phone.get, "/shipments"),
            executor.submit(phone.get, "/set-password?code=any"),
            executor.submit(camera.post, "/ingest/evidence", files={"file": bytes(2_000_000)}),
        ]

    responses = [request.result() for request in requests]
    outcomes = [(response.status_code, response.json()["code"]) for response in responses]
    assert outcomes == [(503, "service_unavailable")] * len(requests)
