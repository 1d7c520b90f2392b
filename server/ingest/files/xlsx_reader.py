import io
import re
from collections.abc import Iterator
from contextlib import closing
from datetime import datetime, time
from itertools import islice
from typing import Any
from zipfile import ZipFile

from openpyxl import Workbook, load_workbook
from openpyxl.styles.numbers import is_datetime
from openpyxl.utils.escape import unescape

from ingest.files.faults import Fault, FileRejectedError, quote_value
from ingest.files.header import HEADER_SEARCH_ROW_COUNT, Table, build_table, find_header
from ingest.files.limits import check_row_count, check_unpacked_size
from ingest.files.options import ColumnMapping
from ingest.files.sheet_rows import Cell, SheetRow, iterate_filled_rows

ZIP_SIGNATURE = b"PK\x03\x04"
# In a sheet's XML, from the end of a row's first non-empty value to the end of the row.
FILLED_ROW_PATTERN = re.compile(rb"[^>]</[vt]>.*?(?:</row>|\Z)", re.DOTALL)
ZERO_PADDED_FORMAT_PATTERN = re.compile(r"00+")


def check_archive_limits(content: bytes) -> None:
    """Rejects an oversized workbook without parsing its XML, which takes seconds."""
    with ZipFile(io.BytesIO(content)) as archive:
        check_unpacked_size(sum(member.file_size for member in archive.infolist()))
        for member in archive.infolist():
            if member.filename.startswith("xl/worksheets/"):
                with archive.open(member) as sheet_file:
                    sheet_xml = sheet_file.read(member.file_size)
                check_row_count(sum(1 for _ in FILLED_ROW_PATTERN.finditer(sheet_xml)))


def convert_cell(workbook_cell: Any) -> Cell:
    value = workbook_cell.value
    if value is None:
        return ""
    if isinstance(value, str):
        return unescape(value)
    if isinstance(value, datetime):
        is_date_only = value.time() == time() and is_datetime(workbook_cell.number_format) == "date"
        return value.date().isoformat() if is_date_only else value
    if isinstance(value, bool) or not isinstance(value, int | float):
        return str(value)
    # The format 0000000000 shows the leading zeros of an identifier stored as a number.
    if isinstance(value, int) and ZERO_PADDED_FORMAT_PATTERN.fullmatch(workbook_cell.number_format):
        return str(value).zfill(len(workbook_cell.number_format))
    return value


def iterate_sheet_rows(sheet: Any) -> Iterator[SheetRow]:
    # Some systems declare a wrong sheet size, at which openpyxl would stop reading.
    sheet.reset_dimensions()
    return iterate_filled_rows([convert_cell(cell) for cell in row] for row in sheet.iter_rows())


def choose_sheet(workbook: Workbook, column_mapping: ColumnMapping) -> Any:
    """Returns the visible sheet with the best header."""
    header_by_sheet = {
        sheet: find_header(
            list(islice(iterate_sheet_rows(sheet), HEADER_SEARCH_ROW_COUNT)), column_mapping
        )
        for sheet in workbook.worksheets
        if sheet.sheet_state == "visible"
    }
    titles = [sheet.title for sheet, header in header_by_sheet.items() if header.has_key_fields]
    if len(titles) > 1:
        cause = f"Several sheets list pallets: {', '.join(map(quote_value, titles))}."
        raise FileRejectedError([Fault(cause, "Merge them, or hide all but one.")])
    return max(header_by_sheet, key=lambda sheet: header_by_sheet[sheet].match_score)


def read_xlsx_table(content: bytes, column_mapping: ColumnMapping) -> Table:
    try:
        check_archive_limits(content)
        workbook = load_workbook(io.BytesIO(content), read_only=True, data_only=True)
        with closing(workbook):
            rows = list(iterate_sheet_rows(choose_sheet(workbook, column_mapping)))
    except FileRejectedError:
        raise
    except Exception as error:
        # openpyxl has no error type for a damaged workbook: it raises KeyError, ValueError,
        # TypeError, IndexError, and the errors of zipfile, zlib and the XML parser.
        cause = "The file is not a readable XLSX workbook."
        remedy = "Save it again as an Excel workbook (.xlsx) or as CSV UTF-8."
        raise FileRejectedError([Fault(cause, remedy)]) from error
    return build_table(rows, column_mapping)
