"""Parsers for numbers written with a decimal point or a decimal comma."""

import math
import re
import unicodedata
from collections.abc import Iterable

from ingest.files.faults import CellError, quote_value
from ingest.files.options import DecimalSeparator
from ingest.files.sheet_rows import Cell


def compile_number_pattern(decimal_mark: str, thousands_mark: str) -> re.Pattern[str]:
    grouped_digits = rf"[1-9]\d{{0,2}}(?:[{thousands_mark} '\u2019]\d{{3}})+"
    return re.compile(
        rf"(?P<whole>\d+|{grouped_digits})"
        rf"(?:[{decimal_mark}](?P<fraction>\d+))?"
        r"(?:[eE](?P<exponent>[+-]?\d+))?"
    )


NUMBER_PATTERNS = {
    DecimalSeparator.POINT: compile_number_pattern(decimal_mark=".", thousands_mark=","),
    DecimalSeparator.COMMA: compile_number_pattern(decimal_mark=",", thousands_mark="."),
}


def interpret_number(text: str) -> dict[DecimalSeparator, float]:
    """Returns the value of text under each decimal separator with which it is a number."""
    normalized_text = unicodedata.normalize("NFKC", text)
    value_by_separator = {}
    for separator, pattern in NUMBER_PATTERNS.items():
        if match := pattern.fullmatch(normalized_text):
            whole, fraction, exponent = match.groups(default="0")
            whole_digits = "".join(filter(str.isdigit, whole))
            value_by_separator[separator] = float(f"{whole_digits}.{fraction}e{exponent}")
    return value_by_separator


def infer_decimal_separator(cells: Iterable[Cell]) -> DecimalSeparator | None:
    """Returns the separator on which all unambiguous cells, such as "412,5", agree."""
    separators: set[DecimalSeparator] = set()
    for cell in set(cells):
        if isinstance(cell, str) and len(value_by_separator := interpret_number(cell)) == 1:
            separators.update(value_by_separator)
    return separators.pop() if len(separators) == 1 else None


def parse_number(cell: Cell, decimal_separator: DecimalSeparator | None) -> float:
    """decimal_separator decides only where the cell has two values, as "1,200" has."""
    # str() of a workbook's number has a decimal point.
    separator = decimal_separator if isinstance(cell, str) else DecimalSeparator.POINT
    value_by_separator = interpret_number(str(cell))
    values = sorted(set(value_by_separator.values()))
    if not values or not math.isfinite(values[-1]):
        raise CellError(
            f"{quote_value(cell)} is not a number of zero or more.",
            "Enter the number without a unit, or leave the cell empty.",
        )
    if len(values) == 1:
        return values[0]
    if separator is None:
        raise CellError(
            f"{quote_value(cell)} can mean {values[0]:g} or {values[1]:g}.",
            "Set decimalSeparator to point or comma.",
        )
    return value_by_separator[separator]


def parse_count(cell: Cell, decimal_separator: DecimalSeparator | None) -> int:
    value = parse_number(cell, decimal_separator)
    if not value.is_integer():
        raise CellError(
            f"{quote_value(cell)} is not a whole number.",
            "Enter a count, or map the column to null in columnMapping.",
        )
    return int(value)
