from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from django.db import transaction

from accounts.models import Site


@contextmanager
def lock_site(site_id: UUID) -> Iterator[Site]:
    """Opens a transaction that excludes every other lock_site transaction for site_id."""
    with transaction.atomic():
        yield Site.objects.select_for_update(no_key=True).get(id=site_id)
