from datetime import timedelta

from django.db import models
from django.utils import timezone

from accounts.models import FeedSource, Site
from core.models import UuidModel

CAMERA_TIMEOUT = timedelta(seconds=60)


class FeedStatus(UuidModel):
    """When a site's WMS, or the camera of one dock, last sent data."""

    site = models.ForeignKey(Site, on_delete=models.PROTECT, db_index=False)
    source = models.TextField(choices=FeedSource)
    dock = models.TextField(null=True)
    dock_key = models.TextField(default="")
    is_streaming = models.BooleanField(default=False)
    last_seen_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["site", "source", "dock_key"], name="feed_status_feed")
        ]

    @property
    def is_online(self) -> bool | None:
        """None for the WMS, which sends no heartbeats."""
        if self.source == FeedSource.WMS:
            return None
        return self.is_streaming and timezone.now() - self.last_seen_at < CAMERA_TIMEOUT
