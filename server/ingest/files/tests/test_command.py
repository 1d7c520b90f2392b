import os
from datetime import UTC, datetime

import pytest
from django.core.management import CommandError, call_command

from ingest.files.tests.builders import EXPORTS_DIRECTORY, read_sample
from shipping.models import AssetEvent, Shipment


def run_import(site, path, *arguments):
    call_command("import_wms_file", "--site", site.name, str(path), *arguments)


def test_command_prints_the_counts(site, capsys):
    run_import(site, EXPORTS_DIRECTORY / "workbook.xlsx")

    assert "Pallets: 3 created, 0 updated, 0 unchanged" in capsys.readouterr().out


def test_command_shows_progress(site, capsys):
    run_import(site, EXPORTS_DIRECTORY / "clean.csv")

    assert "3/3" in capsys.readouterr().err


def test_export_time_defaults_to_the_modification_time(site, tmp_path):
    modified_at = datetime(2026, 12, 1, 6, 0, tzinfo=UTC)
    path = tmp_path / "export.csv"
    path.write_bytes(read_sample("clean.csv"))
    os.utime(path, (0, modified_at.timestamp()))

    run_import(site, path)

    assert Shipment.objects.first().updated_at == modified_at


def test_dry_run_saves_nothing(site, capsys):
    run_import(site, EXPORTS_DIRECTORY / "clean.csv", "--dry-run")

    assert "Dry run, nothing was saved" in capsys.readouterr().out
    assert not Shipment.objects.exists()


def test_date_order_option_reaches_the_parser(site):
    run_import(site, EXPORTS_DIRECTORY / "rejected-ambiguous-date.csv", "--date-order", "mdy")

    assert AssetEvent.objects.get().at.month == 3


def test_rejected_file_fails_with_its_faults(site):
    with pytest.raises(CommandError, match="Row 3, column 'markerCode'"):
        run_import(site, EXPORTS_DIRECTORY / "rejected-scientific-notation.csv")


def test_invalid_option_fails_with_its_name(site):
    with pytest.raises(CommandError, match="exportedAt: Must be an ISO 8601 time"):
        run_import(site, EXPORTS_DIRECTORY / "clean.csv", "--exported-at", "yesterday")


def test_missing_file_fails_with_its_path(site, tmp_path):
    with pytest.raises(CommandError, match=r"Cannot read .*absent\.csv: No such file"):
        run_import(site, tmp_path / "absent.csv")
