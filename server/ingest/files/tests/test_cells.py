from datetime import UTC, datetime

import pytest

from ingest.files.cells.numbers import infer_decimal_separator, parse_count, parse_number
from ingest.files.cells.text import parse_identifier, parse_status
from ingest.files.cells.times import parse_timestamp
from ingest.files.faults import CellError
from ingest.files.tests.builders import SITE_ZONE


@pytest.mark.parametrize("text", ["00123", "PAL/26/001", "12E34", "1042.1", "10ABC\x1d21X", "#42"])
def test_identifier_is_kept_as_written(text):
    assert parse_identifier(text) == text


@pytest.mark.parametrize(
    ("text", "expected_cause"),
    [
        ("3.95201E+17", "scientific notation"),
        ("3,95201E+17", "scientific notation"),
        ("4e+17", "scientific notation"),
        ("80002001.0", "formatted as a number"),
        ("80,002,001", "formatted as a number"),
        ("#REF!", "spreadsheet error"),
        ("########", "spreadsheet error"),
        ("LPN1\x00", "control character"),
    ],
)
def test_damaged_identifier_is_rejected(text, expected_cause):
    with pytest.raises(CellError, match=expected_cause):
        parse_identifier(text)


def test_status_ignores_case():
    assert parse_status("Loading") == "loading"


def test_unknown_status_is_rejected_with_the_known_ones():
    with pytest.raises(CellError, match="planned, picking, loading"):
        parse_status("Shipped")


@pytest.mark.parametrize(
    "text", ["1234.5", "1234,5", "1,234.5", "1.234,50", "1\u202f234,5", "1'234.5", "1.2345E+03"]
)
def test_number_is_read_in_any_unambiguous_spelling(text):
    assert parse_number(text, None) == 1234.5


@pytest.mark.parametrize("text", ["NaN", "inf", "1e999", "-4", "412 kg", "n/a", "1,2,3", "1_000"])
def test_text_that_is_no_weight_is_rejected(text):
    with pytest.raises(CellError, match="not a number"):
        parse_number(text, None)


def test_number_with_two_values_asks_for_decimal_separator():
    with pytest.raises(CellError, match=r"can mean 48 or 48000\. Set decimalSeparator"):
        parse_count("48.000", None)


@pytest.mark.parametrize(("separator", "expected"), [("point", 48), ("comma", 48_000)])
def test_decimal_separator_decides_between_two_values(separator, expected):
    assert parse_count("48.000", separator) == expected


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        (["1,200", "412.5"], "point"),
        (["1.200", "412,5"], "comma"),
        (["412.5", "409,5"], None),
        (["48", "1,200", 412.5], None),
    ],
)
def test_decimal_separator_is_inferred_only_from_agreeing_text(cells, expected):
    assert infer_decimal_separator(cells) == expected


def test_fractional_count_is_rejected():
    with pytest.raises(CellError, match="not a whole number"):
        parse_count("4.5", None)


@pytest.mark.parametrize(
    "text",
    [
        "2026-01-15 06:14",
        "2026-01-15T06:14:00.000",
        "2026-01-15T05:14Z",
        "2026-01-15 05:14:00 UTC",
        "2026-01-15 00:14 -05:00",
        "2026/01/15 6:14",
        "15.01.2026, 06:14",
        "15/01/2026 06:14",
        "1/15/2026 6:14 AM",
        "15-JAN-2026 06:14",
        "January 15, 2026 6:14:00\u202fam",
    ],
)
def test_time_is_read_in_any_unambiguous_spelling(text):
    assert parse_timestamp(text, SITE_ZONE, None) == datetime(2026, 1, 15, 5, 14, tzinfo=UTC)


@pytest.mark.parametrize("text", ["03/04/2026 6:14 PM", "3/4/26 18:14"])
@pytest.mark.parametrize(("date_order", "expected_month"), [("dmy", 4), ("mdy", 3)])
def test_date_order_decides_between_two_dates(text, date_order, expected_month):
    assert parse_timestamp(text, SITE_ZONE, date_order).month == expected_month


def test_date_against_date_order_is_rejected():
    with pytest.raises(CellError, match="not a date with dateOrder mdy"):
        parse_timestamp("15/01/2026 06:14", SITE_ZONE, "mdy")


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("03-04-2026 06:14", "Set dateOrder"),
        ("26/01/15 06:14", "four-digit year"),
        ("2026-02-30 06:14", "not a date"),
        ("2026-01-15", "time of day"),
        ("2026-01-15 25:00", "not a time of day"),
        ("2026-01-15 06:14 EST", "not a time of day"),
        ("1900-01-01 00:00", "year 1900"),
        ("2026-10-25 02:30", "clock change"),
        ("2026-03-29 02:30", "clock change"),
    ],
)
def test_time_without_exactly_one_value_is_rejected(text, expected_message):
    with pytest.raises(CellError, match=expected_message):
        parse_timestamp(text, SITE_ZONE, None)
