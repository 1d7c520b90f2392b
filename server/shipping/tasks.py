from uuid import UUID

from celery import shared_task

from shipping.models import LoadEvidence
from shipping.services.evidence_processing import create_derived_media


@shared_task
def process_evidence(evidence_id: str) -> None:
    create_derived_media(UUID(evidence_id))


@shared_task
def enqueue_unprocessed_evidence() -> None:
    """Makes up for tasks that failed, or were lost while Redis or the worker was down."""
    for evidence_id in LoadEvidence.objects.filter(processed_at=None).values_list("id", flat=True):
        process_evidence.delay(str(evidence_id))
