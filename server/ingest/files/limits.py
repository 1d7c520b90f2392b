from core.uploads import MEGABYTE
from ingest.files.faults import Fault, FileRejectedError

MAX_FILE_BYTES = 20 * MEGABYTE
MAX_UNPACKED_BYTES = 100 * MEGABYTE
# Rows that hold a value, other than the header row.
MAX_ROW_COUNT = 50_000
# The last row of an Excel sheet. It bounds the time spent on empty rows.
MAX_ROW_NUMBER = 1_048_576
MAX_FAULT_COUNT = 50_000


def check_unpacked_size(size_bytes: int) -> None:
    if size_bytes > MAX_UNPACKED_BYTES:
        cause = f"The workbook unpacks to over the limit of {MAX_UNPACKED_BYTES // MEGABYTE} MB."
        remedy = "Delete the sheets and columns that are not imported, or save the table as CSV."
        raise FileRejectedError([Fault(cause, remedy)])


def check_row_count(filled_row_count: int) -> None:
    """filled_row_count includes the header row."""
    if filled_row_count - 1 > MAX_ROW_COUNT:
        cause = f"The file has more than the limit of {MAX_ROW_COUNT:,} rows."
        remedy = "Split the file, keeping each shipment's rows together."
        raise FileRejectedError([Fault(cause, remedy)])


def check_row_number(row_number: int) -> None:
    if row_number > MAX_ROW_NUMBER:
        cause = f"The file continues past row {MAX_ROW_NUMBER:,}."
        raise FileRejectedError([Fault(cause, "Delete the empty rows.")])
