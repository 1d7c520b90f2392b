"""Parsers for cells that hold names, identifiers and statuses."""

import re
import unicodedata
from datetime import datetime

from ingest.files.faults import CellError, quote_value
from ingest.files.sheet_rows import Cell
from shipping.rules.statuses import ShipmentStatus

REPLACEMENT_CHARACTER = "\N{REPLACEMENT CHARACTER}"
ENCODING_REMEDY = "Save the file as CSV UTF-8 or as an Excel workbook (.xlsx)."
TEXT_COLUMN_REMEDY = "Export the file again with this column formatted as text."
# A spreadsheet keeps 15 significant digits of a number.
MAX_EXACT_NUMBER = 10**15 - 1

SPREADSHEET_ERROR_PATTERN = re.compile(r"#N/A|#NV|#[A-Z/0]+[!?]|#{3,}")
# GS1 and ISO 15434 markers separate their fields with the control characters EOT, GS and RS.
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x03\x05-\x08\x0e-\x1b\x7f]")
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d([.,]\d+E\+?|E\+)\d+", re.IGNORECASE)
FORMATTED_NUMBER_PATTERN = re.compile(r"\d+[.,]00?|\d{1,3}(,\d{3})+")
# ="00123" and '00123 both make a spreadsheet keep leading zeros.
TEXT_GUARD_PATTERN = re.compile(r'="(.+)"|\'(\d+)')


def convert_to_text(cell: Cell) -> str:
    if isinstance(cell, datetime):
        raise CellError(
            f"A spreadsheet has turned the value into the date {cell.date()}.", TEXT_COLUMN_REMEDY
        )
    if not isinstance(cell, str):
        if abs(cell) > MAX_EXACT_NUMBER or not float(cell).is_integer():
            raise CellError(
                f"The value is stored as the number {quote_value(cell)}, which drops digits.",
                TEXT_COLUMN_REMEDY,
            )
        return str(int(cell))
    if REPLACEMENT_CHARACTER in cell:
        raise CellError(f"{quote_value(cell)} is not UTF-8 text.", ENCODING_REMEDY)
    if SPREADSHEET_ERROR_PATTERN.fullmatch(cell):
        raise CellError(f"{quote_value(cell)} is a spreadsheet error.", "Enter the value.")
    if CONTROL_CHARACTER_PATTERN.search(cell):
        raise CellError(f"{quote_value(cell)} holds a control character.", "Remove it.")
    guard_match = TEXT_GUARD_PATTERN.fullmatch(cell)
    return unicodedata.normalize("NFC", guard_match[1] or guard_match[2] if guard_match else cell)


def parse_text(cell: Cell) -> str:
    """Line breaks, tabs and no-break spaces become single spaces."""
    return " ".join(convert_to_text(cell).split())


def parse_code(cell: Cell) -> str:
    """For a value such as a SKU, which a spreadsheet may have taken for a number."""
    text = convert_to_text(cell)
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
        raise CellError(
            f"{quote_value(text)} is in scientific notation: a spreadsheet has dropped digits.",
            TEXT_COLUMN_REMEDY,
        )
    return text


def parse_identifier(cell: Cell) -> str:
    """For a code that identifies a record, where another spelling would create a second one."""
    text = parse_code(cell)
    if FORMATTED_NUMBER_PATTERN.fullmatch(text):
        raise CellError(
            f"The identifier {quote_value(text)} has been formatted as a number.",
            TEXT_COLUMN_REMEDY,
        )
    return text


def parse_status(cell: Cell) -> str:
    status = parse_text(cell).lower()
    if status not in ShipmentStatus:
        raise CellError(
            f"{quote_value(cell)} is not a shipment status.",
            f"Use one of {', '.join(ShipmentStatus.values)}, "
            "or map the column to null in columnMapping.",
        )
    return status
