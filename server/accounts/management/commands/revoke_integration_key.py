from typing import Any
from uuid import UUID

from django.core.management.base import BaseCommand, CommandError, CommandParser

from accounts.models import IntegrationKey
from accounts.services.integration_keys import revoke_integration_key


class Command(BaseCommand):
    help = "Revokes an integration key. Its next request is refused."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("id", type=UUID, metavar="ID", help="See list_integration_keys.")

    def handle(self, *args: Any, **options: Any) -> None:
        key = IntegrationKey.objects.filter(id=options["id"]).first()
        if key is None:
            raise CommandError(f"No integration key has the ID {options['id']}.")
        revoke_integration_key(key)
        self.stdout.write(f"Revoked the {key.source} key {key.id} of {key.site.name}.")
