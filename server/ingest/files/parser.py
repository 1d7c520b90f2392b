"""Turns the bytes of a WMS export into manifests, without the database."""

from dataclasses import dataclass
from itertools import islice
from typing import Any
from zoneinfo import ZoneInfo

from ingest.files.contradictions import find_contradictions
from ingest.files.csv_reader import read_csv_table
from ingest.files.faults import raise_faults
from ingest.files.header import Header
from ingest.files.limits import MAX_FAULT_COUNT
from ingest.files.manifests import Manifest, build_manifests
from ingest.files.options import ParseOptions
from ingest.files.pallet_rows import parse_rows
from ingest.files.xlsx_reader import ZIP_SIGNATURE, read_xlsx_table


@dataclass(frozen=True)
class WmsExport:
    header: Header
    manifests: list[Manifest]

    @property
    def row_count(self) -> int:
        return sum(manifest.row_count for manifest in self.manifests)


def parse_export(content: bytes, zone: ZoneInfo, options: ParseOptions) -> WmsExport:
    """Raises FileRejectedError for a file that is ambiguous, damaged or past a limit."""
    read_table = read_xlsx_table if content.startswith(ZIP_SIGNATURE) else read_csv_table
    table = read_table(content, options.column_mapping)
    manifests = build_manifests(parse_rows(table, zone, options), table.header)
    raise_faults(list(islice(find_contradictions(manifests, table.header), MAX_FAULT_COUNT)))
    return WmsExport(table.header, manifests)


def parse_upload(upload: dict[str, Any], zone: ZoneInfo) -> WmsExport:
    """upload is the validated data of FileImportSerializer."""
    options = ParseOptions(
        column_mapping=upload.get("column_mapping", {}),
        date_order=upload.get("date_order"),
        decimal_separator=upload.get("decimal_separator"),
    )
    return parse_export(upload["file"].read(), zone, options)
