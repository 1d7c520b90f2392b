import shutil
from typing import Any

import psycopg
from django.conf import settings
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError, CommandParser

from accounts.models import Site
from dev_server.database import create_database_if_missing, drop_database
from dev_server.seed.database import seed_database

POSTGRESQL_REMEDY = (
    "Start PostgreSQL and give your user a role (sudo -u postgres createuser --createdb $USER), "
    "or set DATABASE_URL in .env."
)


class Command(BaseCommand):
    help = "Creates the database of DATABASE_URL if it is missing, migrates it and seeds it once."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--reset", action="store_true", help="Delete the database and MEDIA_ROOT first."
        )

    def handle(self, reset: bool, **options: Any) -> None:
        try:
            if reset:
                drop_database()
                shutil.rmtree(settings.MEDIA_ROOT, ignore_errors=True)
            create_database_if_missing()
        except psycopg.errors.ObjectInUse as error:
            raise CommandError("The database is in use. Stop the server first.") from error
        except psycopg.Error as error:
            reason = str(error).splitlines()[0]
            raise CommandError(f"PostgreSQL: {reason}\n{POSTGRESQL_REMEDY}") from error

        call_command("migrate", verbosity=0)
        if not Site.objects.exists():
            self.stdout.write("Seeding the development database.")
            seed_database()
