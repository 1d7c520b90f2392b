"""Derives the thumbnail, duration and playable copy of evidence. The original never changes."""

import logging
import tempfile
from pathlib import Path, PurePosixPath
from typing import IO
from uuid import UUID

import av
from django.core.files import File
from django.db import transaction
from django.utils import timezone

from accounts.locks import lock_site
from core.images import create_thumbnail, encode_thumbnail
from core.locks import try_advisory_lock
from realtime.publisher import publish_records_changed
from shipping.clips.conversion import write_playable_copy
from shipping.clips.playability import is_playable
from shipping.clips.reading import get_duration_sec, open_clip, read_middle_image
from shipping.models import EvidenceKind, LoadEvidence

logger = logging.getLogger(__name__)


def build_derived_name(evidence: LoadEvidence, suffix: str) -> str:
    return str(PurePosixPath(str(evidence.file.name)).with_suffix(suffix))


def store_thumbnail(evidence: LoadEvidence, thumbnail: File) -> None:
    evidence.thumbnail.save(build_derived_name(evidence, ".thumbnail.jpg"), thumbnail, save=False)


def store_playable_copy(evidence: LoadEvidence, original: IO[bytes]) -> None:
    with tempfile.TemporaryDirectory() as output_directory:
        output_path = Path(output_directory, "playable.mp4")
        write_playable_copy(original, output_path)
        with output_path.open("rb") as output:
            name = build_derived_name(evidence, ".playable.mp4")
            evidence.playable_file.save(name, File(output), save=False)


def process_clip(evidence: LoadEvidence, original: IO[bytes]) -> None:
    try:
        with open_clip(original) as clip:
            evidence.duration_sec = round(get_duration_sec(clip), 3)
            store_thumbnail(evidence, encode_thumbnail(read_middle_image(clip)))
        if not is_playable(original):
            store_playable_copy(evidence, original)
    except OSError:
        # A full disk is an FFmpegError too, but a later attempt may succeed.
        raise
    except av.FFmpegError:
        logger.exception("Evidence %s is corrupt; its original is served as it is", evidence.id)


def mark_processed(evidence: LoadEvidence) -> None:
    with lock_site(evidence.site_id):
        evidence.processed_at = timezone.now()
        evidence.save(update_fields=["thumbnail", "playable_file", "duration_sec", "processed_at"])
        # Pending evidence may have been linked since it was read.
        evidence.refresh_from_db(fields=["shipment", "asset"])
        publish_records_changed(
            evidence.site_id,
            shipment_ids=[evidence.shipment_id] if evidence.shipment_id else [],
            asset_ids=[evidence.asset_id] if evidence.asset_id else [],
        )


@transaction.atomic
def create_derived_media(evidence_id: UUID) -> None:
    """Does nothing if the evidence is processed, or another worker is processing it."""
    if not try_advisory_lock(evidence_id):
        return
    evidence = LoadEvidence.objects.get(id=evidence_id)
    if evidence.processed_at:
        return

    with evidence.file.open() as original:
        if evidence.kind == EvidenceKind.VIDEO:
            process_clip(evidence, original)
        else:
            store_thumbnail(evidence, create_thumbnail(original))
    mark_processed(evidence)
