from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from accounts.management.site_option import add_site_option, get_site_by_name
from accounts.models import FeedSource
from accounts.services.integration_keys import create_integration_key


class Command(BaseCommand):
    help = "Creates a key for a WMS or a vision system and prints it. It cannot be shown again."

    def add_arguments(self, parser: CommandParser) -> None:
        add_site_option(parser)
        parser.add_argument(
            "--source", required=True, choices=FeedSource.values, help="The system that sends data."
        )

    def handle(self, *args: Any, **options: Any) -> None:
        _, secret = create_integration_key(get_site_by_name(options["site"]), options["source"])
        self.stdout.write(secret)
