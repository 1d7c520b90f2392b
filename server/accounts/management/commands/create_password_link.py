from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import transaction

from accounts.locks import lock_users
from accounts.services.one_time_codes import create_password_link


class Command(BaseCommand):
    help = "Prints a one-time link where a user sets their password. It needs no SMTP server."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--email", required=True, help="The user's e-mail address.")

    def handle(self, *args: Any, email: str, **options: Any) -> None:
        with transaction.atomic():
            user = lock_users().filter(email__iexact=email.strip(), is_active=True).first()
            if user is None:
                raise CommandError(f"--email {email!r} matches no active user.")
            link = create_password_link(user)
        self.stdout.write(link)
