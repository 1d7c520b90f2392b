import pytest

from accounts.signals import access_changed


@pytest.fixture
def access_changes():
    """The user_id of each access_changed signal."""
    user_ids = []

    def record_user_id(user_id, **signal_arguments):
        user_ids.append(user_id)

    access_changed.connect(record_user_id)
    yield user_ids
    access_changed.disconnect(record_user_id)
