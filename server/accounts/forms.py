from typing import Any

from django import forms
from django.contrib.auth.password_validation import validate_password

from accounts.models import MAX_PASSWORD_LENGTH, User


def create_password_field(label: str, help_text: str = "") -> forms.CharField:
    return forms.CharField(
        label=label,
        help_text=help_text,
        strip=False,
        max_length=MAX_PASSWORD_LENGTH,
        widget=forms.PasswordInput({"autocomplete": "new-password"}),
    )


class NewPasswordForm(forms.Form):
    password = create_password_field(
        "New password", "At least 8 characters. Not only numbers, your name or a common password."
    )
    repeated_password = create_password_field("Repeat password")

    def __init__(self, user: User, data: Any = None) -> None:
        super().__init__(data, label_suffix="")
        self.user = user

    def clean_password(self) -> str:
        validate_password(self.cleaned_data["password"], self.user)
        return self.cleaned_data["password"]

    def clean_repeated_password(self) -> str:
        if self.cleaned_data["repeated_password"] != self.data.get("password"):
            raise forms.ValidationError("The two passwords are not the same.")
        return self.cleaned_data["repeated_password"]
