from collections.abc import Iterator
from contextlib import ExitStack, contextmanager, nullcontext
from threading import Lock
from uuid import UUID

from django.db import connection, transaction
from django.db.models import QuerySet

from accounts.models import Site, User

thread_locks_by_site: dict[UUID, Lock] = {}


@contextmanager
def acquire_thread_lock(site_id: UUID) -> Iterator[None]:
    """Lets one thread wait in PostgreSQL. The others return their connections to the pool."""
    lock = thread_locks_by_site.setdefault(site_id, Lock())
    if lock.locked():
        connection.close()
    with lock:
        yield


@contextmanager
def lock_site(site_id: UUID) -> Iterator[Site]:
    """Opens a transaction that excludes every other lock_site transaction for site_id."""
    # An open transaction must keep its connection, and waits in PostgreSQL alone.
    thread_lock = nullcontext() if connection.in_atomic_block else acquire_thread_lock(site_id)
    with ExitStack() as stack:
        with thread_lock:
            stack.enter_context(transaction.atomic())
            site = Site.objects.select_for_update(no_key=True).get(id=site_id)
        yield site


def lock_users() -> QuerySet[User]:
    """Returns a queryset that locks the users that it reads. Lock any sites first."""
    return User.objects.select_for_update(no_key=True)
