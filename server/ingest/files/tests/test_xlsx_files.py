import re
from datetime import UTC, date, datetime

import pytest

from ingest.files.tests.builders import (
    create_workbook,
    edit_sheet_xml,
    get_only_fault,
    parse_pallets,
    read_sample,
    save_workbook,
)

ROWS = [["Shipment", "LPN"], ["S1", "P1"]]
PALLETS = [{"number": "S1", "wmsId": "P1"}]


def build_cell_workbook(heading, value, number_format=None):
    workbook = create_workbook(["Shipment", "LPN", heading], ["S1", "P1", value])
    if number_format:
        workbook.active["C2"].number_format = number_format
    return save_workbook(workbook)


def test_table_is_found_after_a_notes_sheet():
    workbook = create_workbook(*ROWS)
    workbook.create_sheet("Notes", 0).append(["Shipment", "list for Monday"])

    assert parse_pallets(save_workbook(workbook)) == PALLETS


def test_two_sheets_of_pallets_are_rejected():
    workbook = create_workbook(*ROWS)
    workbook.copy_worksheet(workbook.active).title = "Tuesday"

    assert "'Sheet', 'Tuesday'" in get_only_fault(save_workbook(workbook)).cause


def test_hidden_sheet_is_not_read():
    workbook = create_workbook(*ROWS)
    workbook.copy_worksheet(workbook.active).sheet_state = "hidden"

    assert parse_pallets(save_workbook(workbook)) == PALLETS


def test_fault_in_offset_table_has_the_row_number_of_the_sheet():
    content = save_workbook(create_workbook([], [], [None, "Shipment", "LPN"], [None, "S1"]))

    assert get_only_fault(content).row_number == 4


def test_rows_past_a_wrongly_declared_sheet_size_are_read():
    content = edit_sheet_xml(
        read_sample("workbook.xlsx"),
        lambda xml: re.sub(rb'<dimension ref="[^"]+"', b'<dimension ref="A1:I2"', xml),
    )

    assert len(parse_pallets(content)) == 3


def test_number_format_restores_leading_zeros():
    [pallet] = parse_pallets(build_cell_workbook("Barcode", 12345, "0000000000"))

    assert pallet["markerCode"] == "0000012345"


def test_number_cell_with_three_decimals_is_not_ambiguous():
    [pallet] = parse_pallets(build_cell_workbook("weightKg", 412.125), decimal_separator="comma")

    assert pallet["weightKg"] == 412.125


def test_escaped_line_break_becomes_a_space():
    [pallet] = parse_pallets(build_cell_workbook("Ship To", "Leeds_x000D_\nDC"))

    assert pallet["destination"] == "Leeds DC"


def test_datetime_cell_is_in_site_time():
    local_time = datetime.fromisoformat("2026-04-03T06:14")

    [pallet] = parse_pallets(build_cell_workbook("loadedAt", local_time))

    assert pallet["loadedAt"] == datetime(2026, 4, 3, 4, 14, tzinfo=UTC)


@pytest.mark.parametrize(
    ("heading", "value", "expected_cause"),
    [
        ("dispatchedAt", date(2027, 1, 5), "not a date with a time of day"),
        ("loadedAt", 46392.26, "not a date with a time of day"),
        ("location", datetime.fromisoformat("2027-01-03"), "turned the value into the date"),
        ("SSCC", 395201230000010424, "drops digits"),
        ("sku", 12.1, "drops digits"),
        ("Ship To", "#N/A", "spreadsheet error"),
        ("Qty", True, "not a number"),
    ],
)
def test_cell_of_the_wrong_type_is_rejected(heading, value, expected_cause):
    assert expected_cause in get_only_fault(build_cell_workbook(heading, value)).cause


def test_truncated_workbook_is_rejected():
    assert "not a readable XLSX" in get_only_fault(read_sample("workbook.xlsx")[:2000]).cause
