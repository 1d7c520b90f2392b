from functools import cached_property
from uuid import UUID
from zoneinfo import ZoneInfo

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models

from core.models import UuidModel
from core.permissions import Role


class Site(UuidModel):
    name = models.CharField(max_length=100, unique=True)
    timezone = models.CharField(max_length=64)

    @property
    def zone_info(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)


class User(UuidModel, AbstractBaseUser):
    # Stored in lower case, without outer spaces.
    email = models.EmailField(unique=True)
    display_name = models.CharField(max_length=100)
    role = models.CharField(max_length=16, choices=Role)
    sites = models.ManyToManyField(Site, related_name="users")
    is_active = models.BooleanField(default=True)
    created_at = models.DateTimeField(auto_now_add=True)

    objects = BaseUserManager()

    USERNAME_FIELD = "email"

    @cached_property
    def site_ids(self) -> list[UUID]:
        return [site.id for site in self.sites.all()]


class FeedSource(models.TextChoices):
    WMS = "wms"
    VISION = "vision"


class IntegrationKey(UuidModel):
    site = models.ForeignKey(Site, on_delete=models.PROTECT, related_name="integration_keys")
    source = models.CharField(max_length=16, choices=FeedSource)
    key_hash = models.CharField(max_length=64, unique=True)
    created_at = models.DateTimeField(auto_now_add=True)
    revoked_at = models.DateTimeField(null=True)
