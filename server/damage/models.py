from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.db.models.functions import Lower
from django.utils.functional import cached_property

from accounts.models import Site, User
from core.models import UuidModel
from shipping.models import Asset, Shipment

MAX_LABEL_LENGTH = 60


class Severity(models.TextChoices):
    MINOR = "minor"
    MAJOR = "major"
    TOTAL = "total"


class ReportStatus(models.TextChoices):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    ACKNOWLEDGED = "acknowledged"
    RESOLVED = "resolved"


# A report in one of these statuses marks its asset as damaged.
OPEN_STATUSES = [ReportStatus.SUBMITTED, ReportStatus.ACKNOWLEDGED]


class DamageType(UuidModel):
    site = models.ForeignKey(Site, on_delete=models.PROTECT, db_index=False)
    label = models.CharField(max_length=MAX_LABEL_LENGTH)
    retired_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [models.UniqueConstraint("site", Lower("label"), name="damage_type_label")]

    @property
    def is_active(self) -> bool:
        return self.retired_at is None


class DamageReport(UuidModel):
    """The phone generates id and photo_ids, which makes every upload request repeatable."""

    site = models.ForeignKey(Site, on_delete=models.PROTECT, db_index=False)
    asset = models.ForeignKey(Asset, on_delete=models.PROTECT, related_name="+")
    shipment = models.ForeignKey(Shipment, on_delete=models.PROTECT, null=True, related_name="+")
    type = models.ForeignKey(DamageType, on_delete=models.PROTECT, related_name="+")
    severity = models.TextField(choices=Severity)
    note = models.TextField(default="")
    # The declared photos in display order. The report is a draft until each has a DamagePhoto.
    photo_ids = ArrayField(models.UUIDField())
    status = models.TextField(choices=ReportStatus, default=ReportStatus.DRAFT)
    created_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    # When the report was made on the phone. Never later than received_at.
    created_at = models.DateTimeField()
    received_at = models.DateTimeField()

    class Meta:
        indexes = [
            models.Index(fields=["created_at", "id"], name="report_created"),
            models.Index(fields=["site", "created_at", "id"], name="report_site_created"),
            models.Index(fields=["site", "status", "created_at", "id"], name="report_status"),
        ]

    # Lists prefetch into these two properties, which saves building two querysets for each row.
    @cached_property
    def stored_photos(self) -> list["DamagePhoto"]:
        return list(self.photos.all())

    @cached_property
    def status_changes(self) -> list["ReportStatusChange"]:
        return list(self.history.all())

    @cached_property
    def received_photos(self) -> list["DamagePhoto"]:
        """The declared photos that have arrived, in the order of photo_ids."""
        photos_by_id = {photo.external_id: photo for photo in self.stored_photos}
        return [photos_by_id[photo_id] for photo_id in self.photo_ids if photo_id in photos_by_id]

    @cached_property
    def photo_urls(self) -> list[str]:
        return [
            f"/damage-reports/{self.id}/photos/{photo.external_id}"
            for photo in self.received_photos
        ]

    @property
    def thumb_urls(self) -> list[str]:
        return [f"{url}/thumbnail" for url in self.photo_urls]

    @property
    def resolved_note(self) -> str | None:
        notes_by_status = {change.status: change.note for change in self.status_changes}
        return notes_by_status.get(ReportStatus.RESOLVED)


class DamagePhoto(UuidModel):
    report = models.ForeignKey(
        DamageReport, on_delete=models.PROTECT, related_name="photos", db_index=False
    )
    # The phone's photoId.
    external_id = models.UUIDField()
    received_at = models.DateTimeField(auto_now_add=True)

    # The bytes as received. They are never changed or deleted.
    file = models.FileField(max_length=200)
    size_bytes = models.PositiveIntegerField()
    sha256 = models.CharField(max_length=64)

    thumbnail = models.FileField(max_length=200, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["report", "external_id"], name="photo_external_id")
        ]
        indexes = [
            models.Index(
                fields=["received_at"], condition=Q(thumbnail=""), name="photo_without_thumbnail"
            )
        ]


class ReportStatusChange(models.Model):
    report = models.ForeignKey(
        DamageReport, on_delete=models.PROTECT, related_name="history", db_index=False
    )
    status = models.TextField(choices=ReportStatus)
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    at = models.DateTimeField(auto_now_add=True)
    note = models.TextField(default="")

    class Meta:
        ordering = ["id"]
        constraints = [
            models.UniqueConstraint(fields=["report", "status"], name="report_status_change")
        ]
