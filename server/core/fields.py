"""Field types of the feed. SiteDateTimeField needs the Site in the serializer's context["site"]."""

from datetime import UTC, datetime, timedelta, tzinfo
from typing import Any

from django.utils import timezone
from rest_framework import serializers

MAX_CLOCK_LEAD = timedelta(minutes=10)
MIN_YEAR = 2000
MAX_YEAR = 2999


class IdentifierField(serializers.CharField):
    default_error_messages = {
        "invalid": "Must be a string: a number loses leading zeros and digits."
    }

    def __init__(self, *, max_length: int = 100, **options: Any) -> None:
        super().__init__(max_length=max_length, **options)

    def to_internal_value(self, data: Any) -> str:
        if not isinstance(data, str):
            self.fail("invalid")
        return super().to_internal_value(data)


class OptionalTextField(serializers.CharField):
    """Null or "" clears the value; both validate to None."""

    def __init__(self, *, max_length: int = 200) -> None:
        super().__init__(max_length=max_length, required=False, allow_blank=True, allow_null=True)

    def run_validation(self, *args: Any, **kwargs: Any) -> Any:
        return super().run_validation(*args, **kwargs) or None


class SiteDateTimeField(serializers.DateTimeField):
    """Reads a time without an offset in the site's time zone, and returns UTC."""

    default_error_messages = {
        "invalid": "Must be an ISO 8601 time, such as 2027-01-08T06:14:09Z.",
        "make_aware": "A clock change makes this time ambiguous in {timezone}. Add a UTC offset.",
        "future": "{value} is more than 10 minutes in the future. Check the clock and time zone.",
        "year": f"{{value}} is outside the years {MIN_YEAR} to {MAX_YEAR}. Check the clock.",
    }

    def default_timezone(self) -> tzinfo:
        return self.context["site"].zone_info

    def enforce_timezone(self, value: datetime) -> datetime:
        # Outside these years, converting between time zones could overflow.
        if not MIN_YEAR <= value.year <= MAX_YEAR:
            self.fail("year", value=value.isoformat())
        return super().enforce_timezone(value)

    def to_internal_value(self, value: Any) -> datetime:
        time = super().to_internal_value(value)
        if time > timezone.now() + MAX_CLOCK_LEAD:
            self.fail("future", value=value)
        return time.astimezone(UTC)
