import pytest

from tests.deployment.deployment import Deployment
from tests.deployment.warehouse import Warehouse
from tests.support.postgresql import create_cluster


@pytest.fixture(scope="package")
def deployment(tmp_path_factory):
    with create_cluster() as cluster_directory:
        deployment = Deployment(tmp_path_factory.mktemp("deployment"), cluster_directory)
        try:
            deployment.start_all_services()
            yield deployment
        finally:
            deployment.stop_all_services()


@pytest.fixture(scope="package")
def warehouse(deployment):
    return Warehouse(deployment)
