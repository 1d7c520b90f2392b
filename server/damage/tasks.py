from pathlib import PurePosixPath

from celery import shared_task
from django.db import transaction

from core.images import create_thumbnail
from damage.models import DamagePhoto


@shared_task
@transaction.atomic
def create_photo_thumbnail(photo_id: str) -> None:
    photo = DamagePhoto.objects.select_for_update().get(id=photo_id)
    if photo.thumbnail:
        return
    with photo.file.open() as file:
        thumbnail = create_thumbnail(file)
    thumbnail_path = PurePosixPath(str(photo.file.name)).with_suffix(".thumbnail.jpg")
    photo.thumbnail.save(str(thumbnail_path), thumbnail)


@shared_task
def enqueue_missing_thumbnails() -> None:
    """Makes up for tasks that were lost while Redis or the worker was down."""
    for photo_id in DamagePhoto.objects.filter(thumbnail="").values_list("id", flat=True):
        create_photo_thumbnail.delay(str(photo_id))
