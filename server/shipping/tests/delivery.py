"""Delivers (source, item) messages to a site. The source of a shipment record is None."""

from itertools import groupby
from operator import itemgetter

from ingest.batches import process_event_batch, process_shipment_batch


def deliver_messages(site, messages):
    """Consecutive messages of one source form a batch."""
    for source, batch in groupby(messages, key=itemgetter(0)):
        items = [item for _source, item in batch]
        if source is None:
            results = process_shipment_batch(site, items)
        else:
            results = process_event_batch(site, source, items)
        assert [result.error for result in results] == [None] * len(items)


def shuffle_and_repeat(messages, random):
    repeated_messages = [*messages, *random.sample(messages, len(messages) // 5)]
    return random.sample(repeated_messages, len(repeated_messages))
