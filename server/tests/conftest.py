import pytest

from tests.route_cases import create_records


@pytest.fixture
def records(feed, admin):
    return create_records(feed, admin)
