from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from accounts.models import Site, User


@contextmanager
def lock_site(site_id: UUID) -> Iterator[Site]:
    """Opens a transaction that excludes every other lock_site transaction for site_id."""
    with transaction.atomic():
        yield Site.objects.select_for_update(no_key=True).get(id=site_id)


def lock_users() -> QuerySet[User]:
    """Returns a queryset that locks the users that it reads. Lock any sites first."""
    return User.objects.select_for_update(no_key=True)
