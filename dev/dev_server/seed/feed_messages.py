from django.core.files.base import ContentFile

from accounts.models import FeedSource, Site
from dev_server.feed.messages import EventMessage, EvidenceMessage, FeedMessage, ShipmentMessage
from ingest.batches import process_event_batch, process_shipment_batch
from shipping.services.evidence_uploads import record_evidence


def store_messages(site: Site, messages: list[FeedMessage]) -> None:
    """Passes messages to the services behind the ingest API, and raises the first rejection."""
    shipments = [message.body for message in messages if isinstance(message, ShipmentMessage)]
    events = [message for message in messages if isinstance(message, EventMessage)]
    results = process_shipment_batch(site, shipments)
    for source in FeedSource:
        items = [event.body for event in events if event.source == source]
        results += process_event_batch(site, source, items)
    for result in results:
        if result.error:
            raise result.error

    for message in messages:
        if isinstance(message, EvidenceMessage):
            store_evidence(site, message)


def store_evidence(site: Site, message: EvidenceMessage) -> None:
    record_evidence(
        site,
        FeedSource.VISION,
        file=ContentFile(message.file_path.read_bytes()),
        external_id=message.body["evidenceId"],
        external_event_id=message.body["eventId"],
        kind=message.body["kind"],
        dock=message.body["dock"],
        captured_at=message.at,
    )
