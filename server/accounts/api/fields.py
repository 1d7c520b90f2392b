from typing import Any

from rest_framework import serializers

from accounts.models import MAX_PASSWORD_LENGTH


class NormalizedEmailField(serializers.EmailField):
    """An address in lower case without outer spaces, as User.email stores it."""

    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=254, **options)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class PasswordField(serializers.CharField):
    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False, **options)
