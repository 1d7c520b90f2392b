"""The clips, stills and photos of a proof, with their names in the ZIP."""

import re
from dataclasses import dataclass

from damage.models import DamagePhoto
from documents.file_names import build_file_name
from documents.proof.record import ProofRecord
from documents.proof.statements import get_evidence_caveat, get_evidence_subject
from shipping.models import LoadEvidence

StoredMedia = LoadEvidence | DamagePhoto


@dataclass(frozen=True)
class OriginalFile:
    path: str
    media: StoredMedia


def build_path(directory: str, number: int, name_parts: list[str], extension: str) -> str:
    file_name = build_file_name([f"{number:03}", *name_parts], extension)
    # Some unzip programs rename files with other characters, and sha256sum then misses them.
    ascii_file_name = re.sub(r"[^\x00-\x7f]", "_", file_name)
    return f"{directory}/{ascii_file_name}"


def list_evidence_files(
    record: ProofRecord, items: list[LoadEvidence], directory: str, extension: str
) -> list[OriginalFile]:
    files = []
    for number, evidence in enumerate(items, start=1):
        event_type = evidence.event.type if evidence.event else ""
        description = get_evidence_caveat(record, evidence) or event_type
        name_parts = [get_evidence_subject(evidence), description.lower()]
        path = build_path(directory, number, name_parts, extension)
        files.append(OriginalFile(path, evidence))
    return files


def list_photo_files(record: ProofRecord) -> list[OriginalFile]:
    photos = [(report, photo) for report in record.reports for photo in report.received_photos]
    return [
        OriginalFile(build_path("damage-photos", number, [report.asset.wms_id], "jpg"), photo)
        for number, (report, photo) in enumerate(photos, start=1)
    ]


def list_original_files(record: ProofRecord) -> list[OriginalFile]:
    return [
        *list_evidence_files(record, record.clips, "clips", "mp4"),
        *list_evidence_files(record, record.stills, "stills", "jpg"),
        *list_photo_files(record),
    ]
