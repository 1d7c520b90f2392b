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


def select_rounded_codes(codes: list[str]) -> set[str]:
    # One rounded code in ten has a valid check digit, but real codes do not all end in zeros.
    if len(codes) > 1 and all(map(ROUNDED_NUMBER_PATTERN.fullmatch, codes)):
        return set(codes)
    invalid_codes = {code for code in codes if not is_valid_sscc(code)}
    # An invalid code that is not rounded shows that the site has a numbering scheme of its own.
    return invalid_codes if all(map(ROUNDED_NUMBER_PATTERN.fullmatch, invalid_codes)) else set()


def find_rounded_codes(rows: list[SheetRow], column: Column) -> list[Fault]:
    cells = ((row.number, row.get_cell(column.index)) for row in rows)
    code_by_row = {
        row_number: cell
        for row_number, cell in cells
        if isinstance(cell, str) and LONG_NUMBER_PATTERN.fullmatch(cell)
    }
    rounded_codes = select_rounded_codes(list(code_by_row.values()))
    return [
        Fault(
            f"A spreadsheet has rounded the last digits of {quote_value(code)} to zeros.",
            TEXT_COLUMN_REMEDY,
            row_number,
            column.heading,
        )
        for row_number, code in code_by_row.items()
        if code in rounded_codes
    ]
