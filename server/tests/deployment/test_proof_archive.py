from io import BytesIO
from zipfile import ZipFile

import pytest

from tests.deployment.truck import Truck
from tests.support.evidence import DEFAULT_JPEG

pytestmark = pytest.mark.services


def test_archive_holds_the_originals_from_the_s3_bucket(warehouse):
    truck = Truck(warehouse, pallet_count=2)
    truck.post_everything()

    response = warehouse.phone.get(f"/shipments/{truck.get_shipment()['id']}/proof.zip")

    archive = ZipFile(BytesIO(response.content))
    originals = [archive.read(path) for path in archive.namelist() if "/" in path]
    assert originals == [truck.clip, truck.clip, DEFAULT_JPEG]
