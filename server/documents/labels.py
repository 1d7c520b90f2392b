"""Pallet labels with a marker that a dock camera can read, one on each A4 page."""

import textwrap
from io import BytesIO
from typing import Any

import zxingcpp
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Flowable, KeepInFrame

from documents.formatting import format_weight, join_details
from documents.typography import BOLD_FONT, REGULAR_FONT, create_paragraph, lock_reportlab
from shipping.models import Asset, Shipment

PAGE_WIDTH, PAGE_HEIGHT = A4
MARKER_SIZE = 170 * mm
# Also the quiet zone. It is wider than one module of the smallest symbol, which has 10 a side.
MARGIN = (PAGE_WIDTH - MARKER_SIZE) / 2
TEXT_TOP = PAGE_HEIGHT - MARKER_SIZE - 2 * MARGIN
TEXT_BOTTOM = 12 * mm
MAX_SKU_LENGTH = 70

PALLET_STYLE = ParagraphStyle("pallet", fontName=BOLD_FONT, fontSize=42, leading=50)
SHIPMENT_STYLE = ParagraphStyle(
    "shipment", fontName=BOLD_FONT, fontSize=26, leading=33, spaceBefore=7 * mm
)
DETAIL_STYLE = ParagraphStyle("detail", fontName=REGULAR_FONT, fontSize=18, leading=24)


def draw_marker(canvas: Canvas, marker_code: str) -> None:
    """Data Matrix needs fewer modules than QR, so a camera reads it from further away."""
    barcode = zxingcpp.create_barcode(
        marker_code, zxingcpp.BarcodeFormat.DataMatrix, force_square=True
    )
    # The image is a buffer of one byte for each module, which its type stub omits.
    image: Any = barcode.to_image(add_quiet_zones=False)
    module_count, _ = image.shape
    # One path for all modules leaves no hairlines between them.
    path = canvas.beginPath()
    for index, luminance in enumerate(bytes(image)):
        if luminance == 0:
            path.rect(index % module_count, index // module_count, 1, 1)
    module_size = MARKER_SIZE / module_count
    canvas.saveState()
    canvas.translate(MARGIN, PAGE_HEIGHT - MARGIN)
    canvas.scale(module_size, -module_size)
    canvas.drawPath(path, stroke=False, fill=True)
    canvas.restoreState()


def draw_text(canvas: Canvas, shipment: Shipment, asset: Asset, position_text: str) -> None:
    contents = join_details(
        textwrap.shorten(asset.sku, MAX_SKU_LENGTH, placeholder="…"),
        f"Qty {asset.quantity:,}" if asset.quantity else None,
        format_weight(asset.weight_kg),
    )
    lines = [
        (asset.wms_id, PALLET_STYLE),
        (asset.marker_code if asset.marker_code != asset.wms_id else "", DETAIL_STYLE),
        (contents, DETAIL_STYLE),
        (join_details(shipment.number, position_text), SHIPMENT_STYLE),
        (shipment.destination, DETAIL_STYLE),
    ]
    paragraphs: list[Flowable] = [create_paragraph(text, style) for text, style in lines]
    block = KeepInFrame(MARKER_SIZE, TEXT_TOP - TEXT_BOTTOM, paragraphs, mode="shrink")
    _, height = block.wrapOn(canvas, MARKER_SIZE, TEXT_TOP - TEXT_BOTTOM)
    block.drawOn(canvas, MARGIN, TEXT_TOP - height)


def render_labels_pdf(shipment: Shipment, assets: list[Asset]) -> bytes:
    output = BytesIO()
    with lock_reportlab():
        canvas = Canvas(output, pagesize=A4)
        canvas.setTitle(f"Pallet labels {shipment.number}")
        canvas.setAuthor(shipment.site.name)
        for number, asset in enumerate(assets, start=1):
            draw_marker(canvas, asset.marker_code)
            draw_text(canvas, shipment, asset, f"{number} of {shipment.expected_asset_count}")
            canvas.showPage()
        canvas.save()
    return output.getvalue()
