from ingest.files.limits import MAX_ROW_COUNT, MAX_ROW_NUMBER, MAX_UNPACKED_BYTES
from ingest.files.tests.builders import (
    build_csv,
    edit_sheet_xml,
    get_only_fault,
    parse_content,
    read_sample,
)


def build_long_csv(row_count):
    return build_csv("Shipment,LPN", *(f"S{index // 25},P{index}" for index in range(row_count)))


def test_csv_at_the_row_limit_is_read():
    assert parse_content(build_long_csv(MAX_ROW_COUNT)).row_count == MAX_ROW_COUNT


def test_csv_past_the_row_limit_is_rejected():
    assert "limit of 50,000 rows" in get_only_fault(build_long_csv(MAX_ROW_COUNT + 1)).cause


def test_workbook_past_the_row_limit_is_rejected_before_its_xml_is_parsed():
    unparsable_rows = b"<row><c><v>1</v></c></row>" * (MAX_ROW_COUNT + 2)
    content = edit_sheet_xml(read_sample("workbook.xlsx"), lambda xml: unparsable_rows)

    assert "limit of 50,000 rows" in get_only_fault(content).cause


def test_formatted_empty_rows_do_not_count_toward_the_row_limit():
    empty_rows = b'<row><c s="0"/></row>' * (MAX_ROW_COUNT + 2)
    content = edit_sheet_xml(
        read_sample("workbook.xlsx"),
        lambda xml: xml.replace(b"</sheetData>", empty_rows + b"</sheetData>"),
    )

    assert parse_content(content).row_count == 3


def test_workbook_past_the_unpacked_size_limit_is_rejected():
    content = edit_sheet_xml(
        read_sample("workbook.xlsx"), lambda xml: xml.ljust(MAX_UNPACKED_BYTES)
    )

    assert "limit of 100 MB" in get_only_fault(content).cause


def test_file_with_more_lines_than_a_sheet_is_rejected():
    assert "past row 1,048,576" in get_only_fault(b"\n" * (MAX_ROW_NUMBER + 1)).cause
