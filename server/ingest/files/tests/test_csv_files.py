import unicodedata

import pytest

from ingest.files.tests.builders import (
    build_csv,
    get_faults,
    get_only_fault,
    parse_pallets,
    read_sample,
)

CLEAN_TEXT = read_sample("clean.csv").decode()
SEMICOLON_TEXT = read_sample("european-excel.csv").decode("utf-8-sig")
HEADER_LINE, *PALLET_LINES = CLEAN_TEXT.splitlines()

EQUIVALENT_TEXTS = {
    "tabs": SEMICOLON_TEXT.replace(";", "\t"),
    "pipes": SEMICOLON_TEXT.replace(";", "|"),
    "carriage returns": CLEAN_TEXT.replace("\n", "\r"),
    "no final line end": CLEAN_TEXT.rstrip(),
    "spaces around values": SEMICOLON_TEXT.replace(";", " ; "),
    "separator line": f"sep=;\n{SEMICOLON_TEXT}",
    "title with another delimiter": f"Pallets, outbound, week 2\n{SEMICOLON_TEXT}",
    "title that names a field": f"Carrier,any\n{CLEAN_TEXT}",
    "trailing delimiter": CLEAN_TEXT.replace("\n", ",\n"),
    "trailing delimiter below the header": "\n".join([HEADER_LINE, ",\n".join(PALLET_LINES) + ","]),
    "repeated header": "\n".join([HEADER_LINE, PALLET_LINES[0], HEADER_LINE, *PALLET_LINES[1:]]),
    "total row": f"{CLEAN_TEXT}Total,,,,,,,1296,1476.75\n",
    "decomposed accents": unicodedata.normalize("NFD", CLEAN_TEXT),
    "no-break spaces": CLEAN_TEXT.replace(" ", "\N{NO-BREAK SPACE}"),
    "line break in a name": CLEAN_TEXT.replace(", Hala", ",\nHala"),
    "thousands comma": CLEAN_TEXT.replace(",1200,", ',"1,200",'),
    "thousands point": SEMICOLON_TEXT.replace(";1200;", ";1.200;"),
    "formula that keeps zeros": CLEAN_TEXT.replace(",0000012345,", ',="0000012345",'),
    "apostrophe that keeps zeros": CLEAN_TEXT.replace(",0000012345,", ",'0000012345,"),
}


@pytest.mark.parametrize("text", EQUIVALENT_TEXTS.values(), ids=EQUIVALENT_TEXTS)
def test_saved_form_reads_like_clean_file(text):
    assert parse_pallets(text.encode()) == parse_pallets(CLEAN_TEXT.encode())


def test_null_is_an_empty_cell():
    content = build_csv("Shipment,LPN,SSCC", "S1,P1,NULL")

    assert parse_pallets(content) == [{"number": "S1", "wmsId": "P1"}]


def test_customer_named_total_is_not_a_total_row():
    content = build_csv("Ship To,Shipment,LPN", "Total,S1,P1")

    assert parse_pallets(content) == [{"destination": "Total", "number": "S1", "wmsId": "P1"}]


def test_legacy_encoding_is_rejected_in_each_affected_cell():
    faults = get_faults(CLEAN_TEXT.encode("cp1250"))

    assert [(fault.row_number, fault.heading) for fault in faults] == [
        (2, "destination"),
        (3, "destination"),
        (4, "destination"),
    ]
    assert "CSV UTF-8" in faults[0].remedy


def test_utf16_is_rejected_for_its_encoding():
    assert "CSV UTF-8" in get_only_fault(CLEAN_TEXT.encode("utf-16")).remedy


def test_unclosed_quote_does_not_swallow_later_rows():
    fault = get_only_fault(build_csv("Shipment,LPN,Ship To", 'S1,P1,"Leeds', "S1,P2,Leeds"))

    assert str(fault).startswith("Row 2: The row is not valid CSV")


@pytest.mark.parametrize(
    "line",
    ["S1,Leeds, North,P2,5", "S1,Leeds, North,P2,", "S1,Leeds,P"],
    ids=["unquoted delimiter", "unquoted delimiter before an empty cell", "cut short"],
)
def test_row_that_does_not_align_with_header_is_rejected(line):
    fault = get_only_fault(build_csv("Shipment,Ship To,LPN,Qty", "S1,Leeds,P1,5", line))

    assert str(fault).startswith("Row 3: The header has 4 cells")


def test_row_number_counts_title_rows_and_empty_rows():
    content = build_csv("Outbound", "", "Shipment,LPN,Ship To", 'S1,P1,"Leeds\nDC"', "", "S1,,")

    assert get_only_fault(content).row_number == 6


def test_every_faulty_row_is_reported():
    faults = get_faults(build_csv("Shipment,LPN,Qty", "S1,P1,x", "S1,P2,1", ",P3,1", "S1,,1.5"))

    assert [(fault.row_number, fault.heading) for fault in faults] == [
        (2, "Qty"),
        (4, "Shipment"),
        (5, "LPN"),
        (5, "Qty"),
    ]


def test_empty_file_is_rejected():
    assert get_only_fault(b"").cause == "The file is empty."


def test_header_without_rows_is_rejected():
    assert "No pallet is listed" in get_only_fault(build_csv(HEADER_LINE)).cause
