"""The page geometry, colours, text styles and building blocks of the proof of load."""

from collections.abc import Iterable, Sequence
from pathlib import Path
from typing import Any

from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import mm
from reportlab.platypus import CondPageBreak, Flowable, Image, Table

from documents.typography import BOLD_FONT, REGULAR_FONT, create_paragraph

PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 16 * mm
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
GUTTER = 4 * mm
ABSENT_VALUE = "\N{EN DASH}"

TEXT_COLOR = HexColor("#0A0A0A")
SECONDARY_COLOR = HexColor("#4B5563")
RULE_COLOR = HexColor("#D1D5DB")
INSET_FILL = HexColor("#F1F3F5")
SUCCESS_COLOR, SUCCESS_FILL = HexColor("#047857"), HexColor("#ECFDF5")
WARNING_COLOR, WARNING_FILL = HexColor("#B45309"), HexColor("#FFFBEB")
DANGER_COLOR = HexColor("#B91C1C")

BODY = ParagraphStyle("body", fontName=REGULAR_FONT, fontSize=9, leading=12, textColor=TEXT_COLOR)
STRONG = ParagraphStyle("strong", BODY, fontName=BOLD_FONT)
ALERT = ParagraphStyle("alert", STRONG, textColor=DANGER_COLOR)
NUMBER = ParagraphStyle("number", BODY, alignment=TA_RIGHT)
CAPTION = ParagraphStyle("caption", BODY, fontSize=7.5, leading=10, textColor=SECONDARY_COLOR)
FINE_PRINT = ParagraphStyle("fine print", BODY, fontSize=6.5, leading=8)
RIGHT_CAPTION = ParagraphStyle("right caption", CAPTION, alignment=TA_RIGHT)
TITLE = ParagraphStyle("title", STRONG, fontSize=22, leading=28)
SUBTITLE = ParagraphStyle("subtitle", CAPTION, fontSize=11, leading=14, spaceAfter=5 * mm)
HEADING = ParagraphStyle(
    "heading", STRONG, fontSize=12, leading=15, spaceBefore=7 * mm, spaceAfter=2 * mm
)

TABLE_STYLE = [
    ("FONTNAME", (0, 0), (-1, -1), REGULAR_FONT),
    ("VALIGN", (0, 0), (-1, -1), "TOP"),
    ("LEFTPADDING", (0, 0), (-1, -1), 0),
    ("RIGHTPADDING", (0, 0), (-1, -1), GUTTER),
    ("RIGHTPADDING", (-1, 0), (-1, -1), 0),
]

Cell = Flowable | list[Flowable]


def create_heading(title: str, min_content_height: float = 25 * mm) -> list[Flowable]:
    """Starts a new page unless min_content_height fits below the heading."""
    heading_height = HEADING.spaceBefore + HEADING.leading + HEADING.spaceAfter
    return [CondPageBreak(heading_height + min_content_height), create_paragraph(title, HEADING)]


def create_ruled_table(
    header: Sequence[Cell],
    rows: Sequence[Sequence[Cell]],
    column_widths_mm: Iterable[float],
    style: Sequence[Any] = (),
) -> Table:
    """Repeats header on each page. The widths add up to CONTENT_WIDTH."""
    return Table(
        [list(row) for row in (header, *rows)],
        [width * mm for width in column_widths_mm],
        repeatRows=1,
        splitInRow=True,
        style=[
            *TABLE_STYLE,
            ("LINEBELOW", (0, 0), (-1, 0), 0.8, TEXT_COLOR),
            ("LINEBELOW", (0, 1), (-1, -1), 0.4, RULE_COLOR),
            *style,
        ],
    )


def get_grid_cell_width(column_count: int) -> float:
    return (CONTENT_WIDTH + GUTTER) / column_count - GUTTER


def create_grid(
    cells: Sequence[Cell], column_count: int, *, can_split_cells: bool = False
) -> Table:
    """Spans the page with equal columns, filled row by row."""
    padded_cells = [*cells, *[""] * (-len(cells) % column_count)]
    cell_width = get_grid_cell_width(column_count)
    return Table(
        [
            padded_cells[start : start + column_count]
            for start in range(0, len(cells), column_count)
        ],
        [cell_width + GUTTER] * (column_count - 1) + [cell_width],
        splitInRow=can_split_cells,
        style=[
            *TABLE_STYLE,
            ("TOPPADDING", (0, 0), (-1, -1), 0),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 3 * mm),
        ],
    )


def create_picture(path: Path | None, max_width: float, max_height: float) -> Flowable:
    if path is None:
        return create_paragraph("Image not shown: the stored file is missing or altered.", ALERT)
    return Image(str(path), max_width, max_height, kind="proportional", hAlign="LEFT")
