from django.conf import settings
from django.core.files.uploadedfile import SimpleUploadedFile

from tests.support.images import create_jpeg

DEFAULT_JPEG = create_jpeg()
EVIDENCE_FIELDS = {
    "evidenceId": "evidence-1",
    "kind": "image",
    "dock": "D1",
    "capturedAt": "2026-12-01T06:05:00Z",
    "eventId": "load-1",
}


def upload_evidence(client, content=DEFAULT_JPEG, **fields):
    data = {**EVIDENCE_FIELDS, "file": SimpleUploadedFile("upload", content), **fields}
    return client.post("/ingest/evidence", data, format="multipart")


def list_stored_files(pattern="*.*"):
    return sorted(str(path) for path in settings.MEDIA_ROOT.rglob(pattern))
