"""Parses each row of a table into the values of the feed's fields."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from typing import Any
from zoneinfo import ZoneInfo

from ingest.files.cells.numbers import infer_decimal_separator, parse_count, parse_number
from ingest.files.cells.text import parse_code, parse_identifier, parse_status, parse_text
from ingest.files.cells.times import parse_timestamp
from ingest.files.faults import CellError, Fault, FileRejectedError, raise_faults
from ingest.files.fields import DIMENSION_FIELDS, PALLET_KEY_FIELDS, SHIPMENT_KEY_FIELDS
from ingest.files.header import Header, Table
from ingest.files.limits import MAX_FAULT_COUNT
from ingest.files.options import ParseOptions
from ingest.files.rounded_codes import find_rounded_codes
from ingest.files.sheet_rows import Cell, SheetRow

CellParser = Callable[[Cell], Any]

TEXT_FIELDS = ("destination", "truckPlate", "carrier", "dock", "location")
CODE_FIELDS = ("orderReference", "sealNumber", "sku")
COUNT_FIELDS = ("expectedAssetCount", "quantity")
MEASURE_FIELDS = ("weightKg", *DIMENSION_FIELDS)
TIME_FIELDS = ("dispatchedAt", "loadedAt")

TOTAL_LABEL_PATTERN = re.compile(r"((grand |sub-?)?totals?|sum|summe|gesamt):?", re.IGNORECASE)


@dataclass(frozen=True, slots=True)
class PalletRow:
    number: int
    # By field name. An empty cell has no entry.
    values: dict[str, Any]


def is_report_row(row: SheetRow, header: Header) -> bool:
    """Returns whether row is a repeated header or a total, as printed reports have."""
    if row.cells == header.row.cells:
        return True
    first_cell = row.get_filled_cells()[0]
    if not TOTAL_LABEL_PATTERN.fullmatch(str(first_cell)):
        return False
    # With both a shipment and a pallet, "Total" is the name of a customer or a product.
    return any(row.get_cell(column.index) in ("", first_cell) for column in header.key_columns)


def build_cell_parsers(
    table: Table, zone: ZoneInfo, options: ParseOptions
) -> dict[str, CellParser]:
    separator = options.decimal_separator or infer_decimal_separator(
        row.get_cell(column.index)
        for column in table.header.get_columns(COUNT_FIELDS + MEASURE_FIELDS)
        for row in table.rows
    )
    parser_by_fields: dict[tuple[str, ...], CellParser] = {
        SHIPMENT_KEY_FIELDS + PALLET_KEY_FIELDS: parse_identifier,
        TEXT_FIELDS: parse_text,
        CODE_FIELDS: parse_code,
        COUNT_FIELDS: partial(parse_count, decimal_separator=separator),
        MEASURE_FIELDS: partial(parse_number, decimal_separator=separator),
        TIME_FIELDS: partial(parse_timestamp, zone=zone, date_order=options.date_order),
        ("status",): parse_status,
    }
    return {name: parser for names, parser in parser_by_fields.items() for name in names}


def parse_row(
    row: SheetRow, header: Header, parser_by_field: dict[str, CellParser]
) -> tuple[PalletRow, list[Fault]]:
    values = {}
    faults = []
    for field_name, column in header.column_by_field.items():
        cell = row.get_cell(column.index)
        if cell != "":
            try:
                values[field_name] = parser_by_field[field_name](cell)
            except CellError as error:
                faults.append(Fault(error.cause, error.remedy, row.number, column.heading))
        elif column in header.key_columns:
            cause = "The cell is empty, but every row must name its shipment and its pallet."
            remedy = "Fill it in, or delete the row if it lists no pallet."
            faults.append(Fault(cause, remedy, row.number, column.heading))
    return PalletRow(row.number, values), faults


def parse_rows(table: Table, zone: ZoneInfo, options: ParseOptions) -> list[PalletRow]:
    """Raises FileRejectedError with the faults of all rows."""
    header = table.header
    sheet_rows = [row for row in table.rows if not is_report_row(row, header)]
    if not sheet_rows:
        cause = "No pallet is listed below this header."
        raise FileRejectedError([Fault(cause, "Check the export's filter.", header.row.number)])

    parser_by_field = build_cell_parsers(table, zone, options)
    pallet_rows = []
    faults = []
    for sheet_row in sheet_rows:
        pallet_row, row_faults = parse_row(sheet_row, header, parser_by_field)
        pallet_rows.append(pallet_row)
        faults += row_faults
        if len(faults) >= MAX_FAULT_COUNT:
            break
    for column in header.get_columns(PALLET_KEY_FIELDS):
        faults += find_rounded_codes(sheet_rows, column)
    raise_faults(faults[:MAX_FAULT_COUNT])
    return pallet_rows
