import csv
import io
from datetime import date, datetime

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from ingest.files.cells.numbers import parse_number
from ingest.files.cells.times import parse_timestamp
from ingest.files.faults import CellError, FileRejectedError
from ingest.files.fields import FIELD_NAMES
from ingest.files.tests.builders import SITE_ZONE, edit_sheet_xml, parse_pallets, read_sample

seeded = settings(derandomize=True, database=None, deadline=None, max_examples=150)

# Each edit replaces `length` bytes at `position`, a fraction of the content's size.
byte_edits = st.lists(
    st.tuples(
        st.floats(0, 1),
        st.integers(0, 8),
        st.binary(max_size=4) | st.text('",;\t\r\n0.9E+-:/<>', max_size=4).map(str.encode),
    ),
    min_size=1,
    max_size=4,
)
cell_texts = st.text(max_size=20) | st.text("0123456789.,:/-+ eETZ", max_size=25)
marker_codes = st.from_regex(r"[A-MŁЖ][A-Z0-9 ,;\t|\"'/]{0,12}[0-9]", fullmatch=True)


def apply_edits(content, edits):
    for position, length, replacement in edits:
        start = int(position * len(content))
        content = content[:start] + replacement + content[start + length :]
    return content


def write_csv(rows, encoding="utf-8", **dialect):
    output = io.StringIO()
    csv.writer(output, **dialect).writerows(rows)
    return output.getvalue().encode(encoding)


def assert_pallets_or_explained_faults(content):
    try:
        pallets, faults = parse_pallets(content), []
    except FileRejectedError as error:
        pallets, faults = [], error.faults
    assert pallets or faults
    assert all(fault.cause and fault.remedy for fault in faults)


@seeded
@given(content=st.binary())
def test_any_bytes_give_pallets_or_faults(content):
    assert_pallets_or_explained_faults(content)


@pytest.mark.parametrize("file_name", ["report-layout.csv", "load-times.csv", "workbook.xlsx"])
@seeded
@given(edits=byte_edits)
def test_corrupted_file_gives_pallets_or_faults(file_name, edits):
    assert_pallets_or_explained_faults(apply_edits(read_sample(file_name), edits))


@seeded
@given(edits=byte_edits)
def test_corrupted_sheet_gives_pallets_or_faults(edits):
    content = edit_sheet_xml(read_sample("workbook.xlsx"), lambda xml: apply_edits(xml, edits))

    assert_pallets_or_explained_faults(content)


@seeded
@given(cells=st.tuples(*[cell_texts] * len(FIELD_NAMES)))
def test_any_cells_give_pallets_or_faults(cells):
    assert_pallets_or_explained_faults(write_csv([FIELD_NAMES, cells]))


@seeded
@given(
    codes=st.lists(marker_codes, min_size=1, unique=True),
    delimiter=st.sampled_from(",;\t|"),
    line_end=st.sampled_from(["\n", "\r\n", "\r"]),
    encoding=st.sampled_from(["utf-8", "utf-8-sig"]),
)
def test_codes_survive_every_csv_dialect(codes, delimiter, line_end, encoding):
    rows = [["Outbound, dock; 3"], [], ["Shipment", "Barcode"], *(["S1", code] for code in codes)]
    content = write_csv(rows, encoding, delimiter=delimiter, lineterminator=line_end)

    assert [pallet["markerCode"] for pallet in parse_pallets(content)] == codes


def parse_or_get_remedy(parse, *arguments):
    try:
        return parse(*arguments)
    except CellError as error:
        return error.remedy


@seeded
@given(
    value=st.integers(0, 3).flatmap(lambda places: st.decimals(0, 99_999, places=places)),
    marks=st.sampled_from([("", "."), ("", ","), (",", "."), (".", ","), (" ", ",")]),
)
def test_number_is_read_exactly_or_asks_for_the_separator(value, marks):
    thousands_mark, decimal_mark = marks
    text = f"{value:,}".translate({ord(","): thousands_mark, ord("."): decimal_mark})

    result = parse_or_get_remedy(parse_number, text, None)

    assert result in (float(value), "Set decimalSeparator to point or comma.")


@seeded
@given(
    day=st.dates(date(2000, 1, 1), date(2099, 12, 31)),
    date_format=st.sampled_from(["%Y-%m-%d", "%d/%m/%Y", "%m/%d/%Y", "%d.%m.%Y", "%d %b %Y"]),
)
def test_date_is_read_exactly_or_asks_for_the_order(day, date_format):
    text = f"{day.strftime(date_format)} 14:30"

    result = parse_or_get_remedy(parse_timestamp, text, SITE_ZONE, None)

    expected_time = datetime(day.year, day.month, day.day, 14, 30, tzinfo=SITE_ZONE)
    assert result in (expected_time, "Set dateOrder to dmy or mdy.")
