from typing import Any
from zoneinfo import available_timezones

from django.core.management.base import BaseCommand, CommandError, CommandParser
from rest_framework import serializers

from accounts.api.fields import NormalizedEmailField
from accounts.models import MAX_NAME_LENGTH, CodePurpose
from accounts.services.one_time_codes import CODE_LIFETIMES
from core.errors import flatten_errors
from core.serializers import validate_input
from provisioning.services import create_site

# The zone database holds these files too, but a phone rejects them as time zones.
PSEUDO_TIMEZONES = {"Factory", "localtime"}


class SiteOptionsSerializer(serializers.Serializer):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    timezone = serializers.CharField()
    admin_email = NormalizedEmailField()
    admin_name = serializers.CharField(max_length=MAX_NAME_LENGTH, allow_blank=True)

    def validate_timezone(self, timezone: str) -> str:
        if timezone not in available_timezones() - PSEUDO_TIMEZONES:
            raise serializers.ValidationError("Expected an IANA time zone such as Europe/London.")
        return timezone


class Command(BaseCommand):
    help = (
        "Creates a site with the default damage types and its first admin, and prints the admin's "
        "invitation link. An existing admin gets the site in addition to their others."
    )

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--name", required=True, help="The site's name, as users see it.")
        parser.add_argument("--timezone", required=True, help="For example Europe/London.")
        parser.add_argument("--admin-email", required=True, help="A new or an existing admin.")
        parser.add_argument(
            "--admin-name", default="", help="A new admin's name. Default: the text before the @."
        )

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            values = validate_input(SiteOptionsSerializer, options)
            link = create_site(**values)
        except serializers.ValidationError as error:
            messages = [
                f"--{name.replace('_', '-')} {options[name]!r}: {message}"
                for name, message in flatten_errors(error.detail)
            ]
            raise CommandError("\n".join(messages)) from error

        self.stdout.write(
            f"Created the site {values['name']} with the admin {values['admin_email']}."
        )
        if link:
            days = CODE_LIFETIMES[CodePurpose.INVITATION].days
            self.stdout.write(
                f"The admin sets a password at this link, within {days} days:\n{link}"
            )
