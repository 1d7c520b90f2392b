from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from accounts.management.site_option import add_site_option, get_site_by_name
from accounts.models import IntegrationKey

ROW_FORMAT = "{:36}  {:6}  {:16}  {:7}  {}"


class Command(BaseCommand):
    help = "Lists the integration keys, without their secrets."

    def add_arguments(self, parser: CommandParser) -> None:
        add_site_option(parser, required=False)

    def handle(self, *args: Any, **options: Any) -> None:
        keys = IntegrationKey.objects.select_related("site").order_by("site__name", "created_at")
        if options["site"] is not None:
            keys = keys.filter(site=get_site_by_name(options["site"]))

        self.stdout.write(ROW_FORMAT.format("ID", "SOURCE", "CREATED (UTC)", "STATUS", "SITE"))
        for key in keys:
            created_at = f"{key.created_at:%Y-%m-%d %H:%M}"
            status = "revoked" if key.revoked_at else "active"
            self.stdout.write(
                ROW_FORMAT.format(str(key.id), key.source, created_at, status, key.site.name)
            )
