"""The form in which the CSV and XLSX readers hand over rows."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime

from ingest.files.limits import check_row_count, check_row_number

# An empty cell is "". Only a workbook has numbers and datetimes.
Cell = str | int | float | datetime


@dataclass(frozen=True, slots=True)
class SheetRow:
    number: int
    cells: list[Cell]

    def get_cell(self, column_index: int) -> Cell:
        return self.cells[column_index] if column_index < len(self.cells) else ""

    def get_filled_cells(self) -> list[Cell]:
        return [cell for cell in self.cells if cell != ""]


def trim_cell(cell: Cell) -> Cell:
    if not isinstance(cell, str):
        return cell
    text = cell.strip()
    # Database tools export an absent value as NULL.
    return "" if text == "NULL" else text


def iterate_filled_rows(raw_rows: Iterable[Sequence[Cell]]) -> Iterator[SheetRow]:
    """Numbers raw_rows, trims their cells, skips the empty rows and enforces the row limits."""
    filled_row_count = 0
    for row_number, raw_cells in enumerate(raw_rows, start=1):
        check_row_number(row_number)
        cells = [trim_cell(cell) for cell in raw_cells]
        if cells.count("") < len(cells):
            filled_row_count += 1
            check_row_count(filled_row_count)
            yield SheetRow(row_number, cells)
