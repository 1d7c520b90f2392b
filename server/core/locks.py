from uuid import UUID

from django.db import connection


def try_advisory_lock(lock_id: UUID) -> bool:
    """Takes a lock until the end of the current transaction, or returns False if it is held.

    Unlike a row lock it blocks no write, and unlike a cache key it ends with a killed process.
    """
    with connection.cursor() as cursor:
        key = int.from_bytes(lock_id.bytes[:8], signed=True)
        cursor.execute("SELECT pg_try_advisory_xact_lock(%s)", [key])
        return cursor.fetchone()[0]
