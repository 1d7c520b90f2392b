from uuid import UUID

from django.core.files import File
from rest_framework.exceptions import ValidationError

from accounts.locks import lock_site
from core.task_queue import enqueue_on_commit
from core.uploads import compute_sha256
from damage.models import DamagePhoto, DamageReport
from damage.services.report_status import submit_if_complete
from damage.tasks import create_photo_thumbnail


def add_photo(report: DamageReport, photo_id: UUID, file: File) -> None:
    """Stores a validated JPEG; the last one submits report. A repeated photo_id has no effect."""
    if photo_id not in report.photo_ids:
        raise ValidationError({"photoId": "The report's photoIds do not include this photoId."})
    stored_photos = DamagePhoto.objects.filter(report=report, external_id=photo_id)
    if stored_photos.exists():
        return

    photo = DamagePhoto(
        report=report, external_id=photo_id, size_bytes=file.size, sha256=compute_sha256(file)
    )
    # Storage can be slow, so the file is written before the site's other writes are blocked.
    photo.file.save(f"damage/{report.site_id}/{report.id}/{photo.id}.jpg", file, save=False)

    with lock_site(report.site_id):
        if stored_photos.exists():
            return
        photo.save()
        enqueue_on_commit(create_photo_thumbnail, str(photo.id))
        report.refresh_from_db()
        submit_if_complete(report)
