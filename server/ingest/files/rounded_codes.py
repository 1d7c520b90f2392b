"""Finds SSCCs that a spreadsheet rounded to 15 digits and then saved without an exponent."""

import re

from ingest.files.cells.text import TEXT_COLUMN_REMEDY
from ingest.files.faults import Fault, quote_value
from ingest.files.header import Column
from ingest.files.sheet_rows import SheetRow
from shipping.rules.markers import compute_check_digit

SSCC_LENGTH = 18
LONG_NUMBER_PATTERN = re.compile(r"[0-9]{16,20}")
ROUNDED_NUMBER_PATTERN = re.compile(r"[1-9][0-9]{14}0{2,3}")


def is_valid_sscc(digits: str) -> bool:
    return len(digits) >= SSCC_LENGTH and compute_check_digit(digits[:-1]) == digits[-1]


def find_rounded_codes(rows: list[SheetRow], column: Column) -> list[Fault]:
    codes = ((row.number, row.get_cell(column.index)) for row in rows)
    invalid_code_by_row = {
        row_number: code
        for row_number, code in codes
        if isinstance(code, str) and LONG_NUMBER_PATTERN.fullmatch(code) and not is_valid_sscc(code)
    }
    # One that is not rounded shows that the site numbers its pallets in a scheme of its own.
    if not all(map(ROUNDED_NUMBER_PATTERN.fullmatch, invalid_code_by_row.values())):
        return []
    return [
        Fault(
            f"{quote_value(code)} is not a valid SSCC: a spreadsheet has rounded its last digits.",
            TEXT_COLUMN_REMEDY,
            row_number,
            column.heading,
        )
        for row_number, code in invalid_code_by_row.items()
    ]
