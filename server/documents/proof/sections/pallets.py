from reportlab.platypus import Flowable

from documents.formatting import format_weight
from documents.proof import layout
from documents.proof.record import ProofRecord
from documents.proof.statements import SOURCE_LABELS
from documents.typography import create_paragraph
from shipping.models import ManifestEntry

WIDTH_MM_BY_COLUMN = {
    "No.": 12,
    "Pallet and marker": 41,
    "SKU": 28,
    "Qty": 17,
    "Weight": 24,
    "Loaded": 28,
    "Dock": 16,
    "Source": 12,
}
NUMBER_COLUMNS = ("Qty", "Weight")
LOADED_COLUMN_INDEX = list(WIDTH_MM_BY_COLUMN).index("Loaded")
# Separates the left-aligned load columns from the right-aligned weight.
LOAD_COLUMNS_GAP = ("LEFTPADDING", (LOADED_COLUMN_INDEX, 0), (LOADED_COLUMN_INDEX, -1), 6)


def create_load_cells(record: ProofRecord, entry: ManifestEntry) -> list[layout.Cell]:
    if load := entry.load_event:
        texts = [record.format_time(load.at), load.dock, SOURCE_LABELS[load.source]]
        return [create_paragraph(text or layout.ABSENT_VALUE, layout.BODY) for text in texts]
    if record.is_loading_recorded:
        return [create_paragraph("Not loaded", layout.ALERT), [], []]
    return [create_paragraph(layout.ABSENT_VALUE, layout.BODY), [], []]


def create_row(record: ProofRecord, number: int, entry: ManifestEntry) -> list[layout.Cell]:
    asset = entry.listed_asset
    marker_code = asset.marker_code if asset.marker_code != asset.wms_id else ""
    quantity = f"{asset.quantity:,}" if asset.quantity else layout.ABSENT_VALUE
    return [
        create_paragraph(str(number), layout.BODY),
        [
            create_paragraph(asset.wms_id, layout.STRONG),
            create_paragraph(marker_code, layout.CAPTION),
        ],
        create_paragraph(asset.sku or layout.ABSENT_VALUE, layout.BODY),
        create_paragraph(quantity, layout.NUMBER),
        create_paragraph(format_weight(asset.weight_kg) or layout.ABSENT_VALUE, layout.NUMBER),
        *create_load_cells(record, entry),
    ]


def build_pallets_section(record: ProofRecord) -> list[Flowable]:
    heading = layout.create_heading("Pallets")
    if not record.entries:
        return [*heading, create_paragraph("The WMS has listed no pallets.", layout.BODY)]
    header = [
        create_paragraph(title, layout.RIGHT_CAPTION if title in NUMBER_COLUMNS else layout.CAPTION)
        for title in WIDTH_MM_BY_COLUMN
    ]
    rows = [create_row(record, number, entry) for number, entry in enumerate(record.entries, 1)]
    return [
        *heading,
        layout.create_ruled_table(header, rows, WIDTH_MM_BY_COLUMN.values(), [LOAD_COLUMNS_GAP]),
    ]
