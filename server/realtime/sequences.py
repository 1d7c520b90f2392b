"""Numbers each site's messages in PostgreSQL, so that a socket can tell when it has missed one.

Redis pub/sub loses messages silently: during an outage, while a subscriber reconnects, or when a
process dies between its commit and its send.
"""

from collections.abc import Collection
from uuid import UUID

from django.db import transaction

from realtime.models import MessageSequence


@transaction.atomic(savepoint=False)
def allocate_sequence_number(site_id: UUID) -> int:
    sequence, _ = MessageSequence.objects.select_for_update().get_or_create(site_id=site_id)
    sequence.last_number += 1
    sequence.save(update_fields=["last_number"])
    return sequence.last_number


def get_last_sequence_numbers(site_ids: Collection[UUID]) -> dict[UUID, int]:
    rows = MessageSequence.objects.filter(site__in=site_ids).values_list("site_id", "last_number")
    return dict.fromkeys(site_ids, 0) | dict(rows)


class SequenceTracker:
    """The numbers that a socket has received from one site, in any order."""

    def __init__(self, last_number_before_subscription: int) -> None:
        self._last_contiguous_number = last_number_before_subscription
        self._numbers_after_gap: set[int] = set()

    def add_number(self, number: int) -> None:
        self._numbers_after_gap.add(number)
        while self._last_contiguous_number + 1 in self._numbers_after_gap:
            self._last_contiguous_number += 1
            self._numbers_after_gap.remove(self._last_contiguous_number)

    def has_all_numbers_through(self, last_number: int) -> bool:
        return self._last_contiguous_number >= last_number
