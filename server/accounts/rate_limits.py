"""Sliding-window limits. The counts are in PostgreSQL, so they also hold while Redis is down."""

import math
from dataclasses import dataclass
from datetime import timedelta

from django.db.models import QuerySet
from django.template.defaultfilters import pluralize
from django.utils import timezone
from rest_framework.exceptions import APIException

from accounts.hashing import hash_secret
from accounts.models import RateLimitEntry


class RateLimitError(APIException):
    status_code = 429
    default_code = "throttled"

    def __init__(self, retry_after: timedelta) -> None:
        # DRF sends `wait` as the Retry-After header.
        self.wait = math.ceil(retry_after.total_seconds())
        minutes = math.ceil(self.wait / 60)
        super().__init__(f"Too many attempts. Try again in {minutes} minute{pluralize(minutes)}.")


@dataclass(frozen=True)
class RateLimit:
    """Allows max_attempts within window for each key, such as an e-mail or an IP address."""

    scope: str
    max_attempts: int
    window: timedelta

    def check_attempts(self, key: str) -> None:
        """Raises RateLimitError if key has no attempt left."""
        now = timezone.now()
        entries = self.get_entries(key).filter(expires_at__gt=now).order_by("-expires_at")
        if blocking_entry := entries[self.max_attempts - 1 :].first():
            raise RateLimitError(blocking_entry.expires_at - now)

    def record_attempt(self, key: str) -> None:
        RateLimitEntry.objects.create(
            key_hash=self.hash_key(key), expires_at=timezone.now() + self.window
        )

    def consume_attempt(self, key: str) -> None:
        self.check_attempts(key)
        self.record_attempt(key)

    def clear_attempts(self, key: str) -> None:
        self.get_entries(key).delete()

    def get_entries(self, key: str) -> QuerySet[RateLimitEntry]:
        return RateLimitEntry.objects.filter(key_hash=self.hash_key(key))

    def hash_key(self, key: str) -> str:
        return hash_secret(f"{self.scope}:{key}")


# A whole warehouse shares one IP address, so the limits per IP address are only a ceiling.
WRONG_PASSWORDS_PER_EMAIL = RateLimit("password_email", 10, timedelta(minutes=15))
WRONG_PASSWORDS_PER_IP = RateLimit("password_ip", 300, timedelta(minutes=15))
RESET_REQUESTS_PER_EMAIL = RateLimit("reset_email", 5, timedelta(hours=1))
RESET_REQUESTS_PER_IP = RateLimit("reset_ip", 100, timedelta(hours=1))
INVITATIONS_PER_EMAIL = RateLimit("invitation_email", 10, timedelta(hours=1))
