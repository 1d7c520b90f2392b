"""The frame and the footer of each page."""

from functools import partial

from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, PageTemplate

from documents.formatting import format_date, join_details
from documents.proof import layout
from documents.proof.record import ProofRecord
from documents.typography import create_paragraph

CONTENT_BOTTOM = 21 * mm
FOOTER_TOP = 17 * mm
PAGE_NUMBER_WIDTH = 25 * mm


def get_page_number_form(page_number: int) -> str:
    return f"pageNumber{page_number}"


class PageCountingCanvas(Canvas):
    """Defines each page's "Page 1 of 7" form last, when the number of pages is known."""

    def save(self) -> None:
        page_count = self.getPageNumber() - 1
        for page_number in range(1, page_count + 1):
            self.beginForm(get_page_number_form(page_number))
            text = create_paragraph(f"Page {page_number} of {page_count}", layout.RIGHT_CAPTION)
            draw_in_footer(self, text, layout.CONTENT_WIDTH)
            self.endForm()
        super().save()


def draw_in_footer(canvas: Canvas, flowable: Flowable, width: float) -> None:
    _, height = flowable.wrapOn(canvas, width, FOOTER_TOP)
    flowable.drawOn(canvas, layout.MARGIN, FOOTER_TOP - height)


def draw_footer(record: ProofRecord, canvas: Canvas, document: BaseDocTemplate) -> None:
    shipment = record.shipment
    created_at = record.created_at.astimezone(shipment.site.zone_info)
    lines = [
        join_details(shipment.number, shipment.site.name, format_date(shipment.shipping_date)),
        join_details(
            f"All times are site time ({shipment.site.timezone})",
            f"Created by Docktally, {format_date(created_at)} {created_at:%H:%M}",
        ),
    ]
    text = create_paragraph("\n".join(lines), layout.CAPTION)
    draw_in_footer(canvas, text, layout.CONTENT_WIDTH - PAGE_NUMBER_WIDTH)
    canvas.doForm(get_page_number_form(canvas.getPageNumber()))


def create_page_template(record: ProofRecord) -> PageTemplate:
    frame = Frame(
        layout.MARGIN,
        CONTENT_BOTTOM,
        layout.CONTENT_WIDTH,
        layout.PAGE_HEIGHT - layout.MARGIN - CONTENT_BOTTOM,
        leftPadding=0,
        rightPadding=0,
        topPadding=0,
        bottomPadding=0,
    )
    return PageTemplate(frames=[frame], onPageEnd=partial(draw_footer, record))
