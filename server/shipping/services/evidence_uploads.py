from typing import Any

from django.core.files import File
from django.utils import timezone

from accounts.locks import lock_site
from accounts.models import Site
from core.errors import ConflictError
from core.task_queue import enqueue_on_commit
from core.uploads import compute_sha256
from shipping.models import EvidenceKind, LoadEvidence
from shipping.services.evidence_links import link_evidence
from shipping.tasks import process_evidence


def find_duplicate(evidence: LoadEvidence) -> LoadEvidence | None:
    """Returns the stored row with the same external id, or raises if its file differs."""
    stored_evidence = LoadEvidence.objects.filter(
        site=evidence.site, source=evidence.source, external_id=evidence.external_id
    ).first()
    if stored_evidence and stored_evidence.sha256 != evidence.sha256:
        raise ConflictError(
            f"evidenceId {evidence.external_id} is stored with a different file.",
            code="evidence_id_reused",
        )
    return stored_evidence


def build_file_name(evidence: LoadEvidence) -> str:
    extension = "mp4" if evidence.kind == EvidenceKind.VIDEO else "jpg"
    return f"evidence/{evidence.site_id}/{timezone.now():%Y/%m/%d}/{evidence.id}.{extension}"


def record_evidence(
    site: Site, source: str, *, file: File, **fields: Any
) -> tuple[LoadEvidence, bool]:
    """Returns the evidence, and whether this call created it. fields are LoadEvidence fields."""
    evidence = LoadEvidence(
        site=site, source=source, size_bytes=file.size, sha256=compute_sha256(file), **fields
    )
    if duplicate := find_duplicate(evidence):
        return duplicate, False

    # Storing a clip takes seconds, which the site's other writes must not wait for.
    evidence.file.save(build_file_name(evidence), file, save=False)
    try:
        with lock_site(site.id):
            if duplicate := find_duplicate(evidence):
                return duplicate, False
            evidence.save()
            link_evidence(evidence)
            enqueue_on_commit(process_evidence, str(evidence.id))
    finally:
        # After an INSERT the file stays, even on an error: a lost COMMIT may have succeeded.
        if evidence._state.adding:
            evidence.file.delete(save=False)
    return evidence, True
