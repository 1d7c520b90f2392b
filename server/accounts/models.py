from collections.abc import Iterable
from functools import cached_property
from uuid import UUID
from zoneinfo import ZoneInfo

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models

from core.models import UuidModel
from core.permissions import Role

MAX_NAME_LENGTH = 100
MAX_PASSWORD_LENGTH = 128


class Site(UuidModel):
    name = models.CharField(max_length=MAX_NAME_LENGTH, unique=True)
    timezone = models.CharField(max_length=64)

    @property
    def zone_info(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)


class User(UuidModel, AbstractBaseUser):
    # Stored in lower case, without outer spaces.
    email = models.EmailField(unique=True)
    display_name = models.CharField(max_length=MAX_NAME_LENGTH)
    role = models.CharField(max_length=16, choices=Role)
    sites = models.ManyToManyField(Site, related_name="users")
    is_active = models.BooleanField(default=True)
    created_at = models.DateTimeField(auto_now_add=True)

    objects = BaseUserManager()

    USERNAME_FIELD = "email"

    @cached_property
    def site_ids(self) -> list[UUID]:
        return [site.id for site in self.sites.all()]

    def set_sites(self, site_ids: Iterable[UUID]) -> None:
        self.site_ids = sorted(set(site_ids))
        self.sites.set(Site.objects.filter(id__in=self.site_ids))


class UserSession(UuidModel):
    """One sign-in. Deleting it revokes its access tokens and refresh tokens."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sessions")
    # The generation of the newest refresh token used so far. Older ones are refused.
    generation = models.PositiveIntegerField(default=0)
    refreshed_at = models.DateTimeField(auto_now=True)


class CodePurpose(models.TextChoices):
    INVITATION = "invitation"
    PASSWORD_RESET = "password_reset"


class OneTimeCode(UuidModel):
    """Authorizes setting the user's password. It is also the outbox row of its e-mail."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="one_time_codes")
    purpose = models.CharField(max_length=16, choices=CodePurpose)
    # Null until the link is issued.
    code_hash = models.CharField(max_length=64, unique=True, null=True)
    expires_at = models.DateTimeField()
    # When a worker may next try to send the e-mail. Null if there is nothing to send.
    email_due_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "purpose"], name="one_code_per_purpose")
        ]


class RateLimitEntry(models.Model):
    """One counted attempt."""

    key_hash = models.CharField(max_length=64)
    expires_at = models.DateTimeField()

    class Meta:
        indexes = [models.Index(fields=["key_hash", "expires_at"], name="rate_limit_entry_key")]


class FeedSource(models.TextChoices):
    WMS = "wms"
    VISION = "vision"


class IntegrationKey(UuidModel):
    site = models.ForeignKey(Site, on_delete=models.PROTECT, related_name="integration_keys")
    source = models.CharField(max_length=16, choices=FeedSource)
    key_hash = models.CharField(max_length=64, unique=True)
    created_at = models.DateTimeField(auto_now_add=True)
    revoked_at = models.DateTimeField(null=True)
