import pytest
from django.db import transaction
from django.test import override_settings
from django.utils import timezone
from rest_framework.test import APIClient

from accounts.models import User
from damage.models import DamageReport
from dev_server.credentials import read_credentials
from dev_server.seed.database import seed_database
from shipping.models import AssetEvent, LoadEvidence, Shipment
from shipping.rules.statuses import ShipmentStatus
from tests.support.clients import create_user_client


@pytest.fixture(scope="module")
def seeded_database(django_db_setup, django_db_blocker, tmp_path_factory):
    """Seeds once for the module, in a transaction that is rolled back."""
    with django_db_blocker.unblock(), transaction.atomic():
        with override_settings(MEDIA_ROOT=tmp_path_factory.mktemp("media")):
            seed_database()
        yield
        transaction.set_rollback(True)


pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("seeded_database")]


def test_every_test_login_signs_in():
    for entry in read_credentials()["users"]:
        body = {"email": entry["email"], "password": entry["password"]}
        assert APIClient().post("/auth/login", body, format="json").status_code == 200


def test_shipments_cover_every_status():
    assert set(Shipment.objects.values_list("status", flat=True)) == set(ShipmentStatus)


def test_some_shipments_are_from_last_year():
    assert Shipment.objects.filter(shipping_date__year=timezone.now().year - 1).exists()


@pytest.mark.parametrize(("path", "expected_row_count"), [("/shipments", 1), ("/assets", 0)])
def test_search_for_1042_finds_only_the_shipment(path, expected_row_count):
    client = create_user_client(User.objects.get(email=read_credentials()["users"][0]["email"]))

    assert len(client.get(path, {"q": "1042"}).json()["results"]) == expected_row_count


def test_sh_1042_has_two_videos_and_three_stills():
    evidence = LoadEvidence.objects.filter(shipment__number="SH-1042")

    assert sorted(evidence.values_list("kind", flat=True)) == 3 * ["image"] + 2 * ["video"]


def test_first_pallet_of_sh_1042_has_four_events():
    assert AssetEvent.objects.filter(asset__wms_id="LPN504201").count() == 4


def test_damage_reports_cover_every_status_after_draft():
    statuses = set(DamageReport.objects.values_list("status", flat=True))

    assert statuses == {"submitted", "acknowledged", "resolved"}
