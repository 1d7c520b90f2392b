import pytest
from django.core.cache import cache

from accounts.tests.factories import SiteFactory, UserFactory
from shipping.tests.feed import Feed
from tests.support.clients import create_key_client, create_user_client


@pytest.fixture(autouse=True)
def isolate_media_and_cache(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    cache.clear()


@pytest.fixture
def site(db):
    return SiteFactory()


@pytest.fixture
def other_site(db):
    return SiteFactory()


@pytest.fixture
def operator(site):
    return UserFactory(role="operator", sites=[site])


@pytest.fixture
def supervisor(site):
    return UserFactory(role="supervisor", sites=[site])


@pytest.fixture
def admin(site):
    return UserFactory(role="admin", sites=[site])


@pytest.fixture
def operator_client(operator):
    return create_user_client(operator)


@pytest.fixture
def supervisor_client(supervisor):
    return create_user_client(supervisor)


@pytest.fixture
def admin_client(admin):
    return create_user_client(admin)


@pytest.fixture
def wms_client(site):
    return create_key_client(site, "wms")


@pytest.fixture
def vision_client(site):
    return create_key_client(site, "vision")


@pytest.fixture
def feed(site):
    return Feed(site)
