from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection

from accounts.locks import lock_site
from accounts.models import Site
from tests.support.processes import wait_until


@pytest.mark.django_db(transaction=True)
def test_more_writes_than_pooled_connections_can_wait_for_a_site(site):
    writer_count = 2 * connection.pool.max_size
    waiting_sites = []

    def query_then_lock():
        try:
            waiting_sites.append(Site.objects.get())
            with lock_site(site.id) as locked_site:
                return locked_site
        finally:
            connection.close()

    with ThreadPoolExecutor(writer_count) as executor, lock_site(site.id):
        futures = [executor.submit(query_then_lock) for _ in range(writer_count)]
        wait_until(lambda: len(waiting_sites) == writer_count)

    assert [future.result() for future in futures] == [site] * writer_count
