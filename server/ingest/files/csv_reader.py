import csv
import io
from collections.abc import Iterator
from itertools import islice

from ingest.files.faults import Fault, FileRejectedError, raise_faults
from ingest.files.header import HEADER_SEARCH_ROW_COUNT, Table, build_table, find_header
from ingest.files.options import ColumnMapping
from ingest.files.sheet_rows import iterate_filled_rows

DELIMITERS = ",;\t|"


def split_records(text: str, delimiter: str, *, is_strict: bool) -> Iterator[list[str]]:
    lines = io.StringIO(text, newline="")
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=is_strict)
    record_count = 0
    try:
        for cells in reader:
            record_count += 1
            yield cells
    except csv.Error as error:
        cause = f"The row is not valid CSV ({error})."
        remedy = "Close each quoted value, and double every quotation mark inside it."
        raise FileRejectedError([Fault(cause, remedy, record_count + 1)]) from error


def choose_delimiter(text: str, column_mapping: ColumnMapping) -> str:
    """Returns the delimiter that gives the best header. Title rows mislead csv.Sniffer."""

    def score_delimiter(delimiter: str) -> tuple[bool, int, int]:
        rows = iterate_filled_rows(split_records(text, delimiter, is_strict=False))
        return find_header(list(islice(rows, HEADER_SEARCH_ROW_COUNT)), column_mapping).match_score

    return max(DELIMITERS, key=score_delimiter)


def find_misaligned_rows(table: Table) -> Iterator[Fault]:
    """Finds the rows that are cut short, or that an unquoted delimiter has shifted."""
    header_width = len(table.header.row.cells)
    min_width = max(column.index for column in table.header.column_by_field.values()) + 1
    # Some systems end every row but the header with a delimiter.
    has_trailing_delimiter = all(row.cells[header_width:] == [""] for row in table.rows)
    max_width = header_width + 1 if has_trailing_delimiter else header_width
    for row in table.rows:
        if not min_width <= len(row.cells) <= max_width:
            yield Fault(
                f"The header has {header_width} cells, but this row has {len(row.cells)}.",
                "Give the row a cell for each column, and quote values that hold the delimiter.",
                row.number,
            )


def read_csv_table(content: bytes, column_mapping: ColumnMapping) -> Table:
    # Invalid bytes become U+FFFD, which is rejected later with its row and column.
    text = content.decode("utf-8-sig", errors="replace")
    records = split_records(text, choose_delimiter(text, column_mapping), is_strict=True)
    table = build_table(list(iterate_filled_rows(records)), column_mapping)
    raise_faults(list(find_misaligned_rows(table)))
    return table
