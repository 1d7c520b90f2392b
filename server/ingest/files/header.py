"""Finds the header row and decides which column supplies which field."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from functools import cached_property

from ingest.files.cells.text import ENCODING_REMEDY, REPLACEMENT_CHARACTER
from ingest.files.faults import Fault, FileRejectedError, quote_value, raise_faults
from ingest.files.fields import (
    COMMON_HEADINGS,
    FIELD_BY_HEADING,
    PALLET_KEY_FIELDS,
    SHIPMENT_KEY_FIELDS,
    normalize_heading,
)
from ingest.files.options import ColumnMapping
from ingest.files.sheet_rows import SheetRow

# The header is among this many filled rows at the top of the sheet.
HEADER_SEARCH_ROW_COUNT = 50
MAX_LISTED_HEADING_COUNT = 50


@dataclass(frozen=True)
class Column:
    index: int
    heading: str
    # None for a column that is not imported.
    field_name: str | None


@dataclass(frozen=True)
class Header:
    row: SheetRow
    columns: list[Column]

    @cached_property
    def column_by_field(self) -> dict[str, Column]:
        return {column.field_name: column for column in self.columns if column.field_name}

    @cached_property
    def shipment_key_field(self) -> str:
        """The field that identifies a row's shipment, or "" if the header has none."""
        return next((name for name in SHIPMENT_KEY_FIELDS if name in self.column_by_field), "")

    @cached_property
    def pallet_key_field(self) -> str:
        """The field that identifies a row's pallet, or "" if the header has none."""
        return next((name for name in PALLET_KEY_FIELDS if name in self.column_by_field), "")

    @cached_property
    def key_columns(self) -> list[Column]:
        return self.get_columns([self.shipment_key_field, self.pallet_key_field])

    @property
    def has_key_fields(self) -> bool:
        return bool(self.shipment_key_field and self.pallet_key_field)

    @property
    def match_score(self) -> tuple[bool, int, int]:
        """Orders candidate rows: the most likely header has the highest score."""
        return self.has_key_fields, len(self.column_by_field), len(self.columns)

    @property
    def ignored_headings(self) -> list[str]:
        return [column.heading for column in self.columns if column.field_name is None]

    def get_columns(self, field_names: Iterable[str]) -> list[Column]:
        """Returns the columns of those field_names that the file has."""
        return [self.column_by_field[name] for name in field_names if name in self.column_by_field]

    def get_heading(self, field_name: str) -> str | None:
        column = self.column_by_field.get(field_name)
        return column.heading if column else None


@dataclass(frozen=True)
class Table:
    header: Header
    rows: list[SheetRow]


def match_header(row: SheetRow, column_mapping: ColumnMapping) -> Header:
    # A field that column_mapping assigns is not also taken from a common heading.
    mapped_fields = set(column_mapping.values())
    field_by_heading = {
        **{key: name for key, name in FIELD_BY_HEADING.items() if name not in mapped_fields},
        **{normalize_heading(heading): name for heading, name in column_mapping.items()},
    }
    columns = [
        Column(index, str(cell), field_by_heading.get(normalize_heading(str(cell))))
        for index, cell in enumerate(row.cells)
        if cell != ""
    ]
    return Header(row, columns)


def find_header(rows: list[SheetRow], column_mapping: ColumnMapping) -> Header:
    """Returns the best candidate, which build_table may reject. Without rows it is empty."""
    candidates = [match_header(row, column_mapping) for row in rows[:HEADER_SEARCH_ROW_COUNT]]
    empty_header = Header(SheetRow(1, []), [])
    return max(candidates, key=lambda header: header.match_score, default=empty_header)


def find_missing_key_columns(header: Header) -> Iterator[Fault]:
    listed_columns = header.columns[:MAX_LISTED_HEADING_COUNT]
    found_headings = ", ".join(quote_value(column.heading) for column in listed_columns)
    for noun, key_field, (id_field, alternative_field) in [
        ("shipment", header.shipment_key_field, SHIPMENT_KEY_FIELDS),
        ("pallet", header.pallet_key_field, PALLET_KEY_FIELDS),
    ]:
        if not key_field:
            yield Fault(
                f"No column identifies the {noun} ({id_field} or {alternative_field}). "
                f"The headings found are {found_headings}.",
                f"Add a column headed {id_field} or {COMMON_HEADINGS[id_field][0]}, "
                f"or map a heading to {id_field} in columnMapping.",
                header.row.number,
            )


def find_repeated_fields(header: Header) -> Iterator[Fault]:
    for column in header.columns:
        if column.field_name and column != header.column_by_field[column.field_name]:
            other_heading = quote_value(header.get_heading(column.field_name))
            yield Fault(
                f"This column and {other_heading} both give {column.field_name}.",
                "Delete or rename one of them, or map it to null in columnMapping.",
                header.row.number,
                column.heading,
            )


def find_unused_mappings(header: Header, column_mapping: ColumnMapping) -> Iterator[Fault]:
    for heading, field_name in column_mapping.items():
        if field_name and field_name not in header.column_by_field:
            yield Fault(
                f"columnMapping names the heading {quote_value(heading)}, which the file lacks.",
                "Correct the heading in columnMapping, or remove it.",
                header.row.number,
            )


def check_heading_encoding(rows: list[SheetRow], header: Header) -> None:
    """Names the encoding as the cause where it has made the headings unreadable."""
    for row in [header.row] if header.column_by_field else rows[:HEADER_SEARCH_ROW_COUNT]:
        if any(REPLACEMENT_CHARACTER in str(cell) for cell in row.cells):
            cause = "The file is neither UTF-8 text nor an XLSX workbook."
            raise FileRejectedError([Fault(cause, ENCODING_REMEDY, row.number)])


def build_table(rows: list[SheetRow], column_mapping: ColumnMapping) -> Table:
    """Splits rows at the header, dropping the title rows above it."""
    if not rows:
        raise FileRejectedError([Fault("The file is empty.", "Export it again.")])
    header = find_header(rows, column_mapping)
    check_heading_encoding(rows, header)
    raise_faults(
        [
            *find_missing_key_columns(header),
            *find_repeated_fields(header),
            *find_unused_mappings(header, column_mapping),
        ]
    )
    return Table(header, [row for row in rows if row.number > header.row.number])
