from datetime import UTC, datetime
from pathlib import Path
from typing import Any

from django.core.files import File
from django.core.management.base import BaseCommand, CommandError, CommandParser
from rest_framework.exceptions import APIException
from tqdm import tqdm

from accounts.management.site_option import add_site_option, get_site_by_name
from accounts.models import Site
from core.errors import build_error_body
from core.serializers import validate_input
from ingest.files.faults import FileRejectedError
from ingest.files.importer import ImportReport, apply_export
from ingest.files.options import DateOrder, DecimalSeparator
from ingest.files.parser import parse_upload
from ingest.files.serializers import FileImportSerializer

# The options that have the name and the validation of a parameter of POST /ingest/files.
REQUEST_PARAMETERS = ("exportedAt", "columnMapping", "dateOrder", "decimalSeparator", "dryRun")


def format_report(report: ImportReport) -> str:
    outcome = "Dry run, nothing was saved" if report.dry_run else "Imported"
    lines = [f"{outcome}. Rows: {report.row_count:,}"]
    for label, counts in [
        ("Shipments", report.shipments),
        ("Pallets", report.assets),
        ("Load events", report.events),
    ]:
        lines.append(
            f"{label}: {counts.created:,} created, {counts.updated:,} updated, "
            f"{counts.unchanged:,} unchanged"
        )
    if report.ignored_columns:
        lines.append(f"Ignored columns: {', '.join(map(repr, report.ignored_columns))}")
    return "\n".join(lines)


class Command(BaseCommand):
    help = "Imports a WMS export (CSV or XLSX, one row per pallet), as POST /ingest/files does."

    def add_arguments(self, parser: CommandParser) -> None:
        add_site_option(parser)
        parser.add_argument("path", type=Path, metavar="FILE")
        parser.add_argument(
            "--dry-run", dest="dryRun", action="store_true", help="Report what would change."
        )
        parser.add_argument(
            "--exported-at",
            dest="exportedAt",
            metavar="TIME",
            help="An ISO 8601 time. The default is the file's modification time.",
        )
        parser.add_argument(
            "--column-mapping",
            dest="columnMapping",
            metavar="JSON",
            help='From heading to field name or null, as in {"HU": "wmsId", "Status": null}.',
        )
        parser.add_argument(
            "--date-order",
            dest="dateOrder",
            choices=[order.value for order in DateOrder],
            help="How to read a date such as 03/04/2026.",
        )
        parser.add_argument(
            "--decimal-separator",
            dest="decimalSeparator",
            choices=[separator.value for separator in DecimalSeparator],
            help="How to read a number such as 1,200.",
        )

    def import_file(self, site: Site, path: Path, parameters: dict[str, Any]) -> ImportReport:
        modified_at = datetime.fromtimestamp(path.stat().st_mtime, UTC)
        with path.open("rb") as file:
            data = {"file": File(file, path.name), "exportedAt": modified_at, **parameters}
            upload = validate_input(FileImportSerializer, data, site=site)
            self.stdout.write(f"Reading {path}")
            export = parse_upload(upload, site.zone_info)
        with tqdm(total=export.row_count, desc="Importing", unit=" rows") as progress_bar:
            return apply_export(
                site,
                export,
                upload["exported_at"],
                dry_run=upload["dry_run"],
                report_progress=progress_bar.update,
            )

    def handle(self, *args: Any, **options: Any) -> None:
        site = get_site_by_name(options["site"])
        parameters = {name: options[name] for name in REQUEST_PARAMETERS if options[name]}
        try:
            report = self.import_file(site, options["path"], parameters)
        except OSError as error:
            raise CommandError(f"Cannot read {options['path']}: {error.strerror}.") from error
        except APIException as error:
            raise CommandError(build_error_body(error)["message"]) from error
        except FileRejectedError as error:
            raise CommandError("\n".join(map(str, [error, *error.faults]))) from error
        self.stdout.write(format_report(report))
