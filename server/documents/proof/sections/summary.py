from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import mm
from reportlab.platypus import Flowable, HRFlowable, Table

from documents.formatting import format_date, format_weight, join_details
from documents.proof import layout
from documents.proof.record import ProofRecord
from documents.proof.statements import describe_outcome, list_problem_counts, list_qualifications
from documents.typography import REGULAR_FONT, create_paragraph

FACT_COLUMN_COUNT = 3
STATUS_COLUMN_COUNT = 6


def create_outcome_box(record: ProofRecord) -> Table:
    problem_text = join_details(*list_problem_counts(record))
    if problem_text:
        color, fill = layout.WARNING_COLOR, layout.WARNING_FILL
    elif record.is_loading_recorded:
        color, fill = layout.SUCCESS_COLOR, layout.SUCCESS_FILL
        problem_text = "The records show no shortage, no damage and no wrong pallet aboard."
    else:
        color, fill = layout.SECONDARY_COLOR, layout.INSET_FILL
    outcome_style = ParagraphStyle(
        "outcome", layout.STRONG, fontSize=15, leading=21, textColor=color
    )
    paragraphs = [
        create_paragraph(describe_outcome(record), outcome_style),
        create_paragraph("\n".join([problem_text, *list_qualifications(record)]), layout.BODY),
    ]
    return Table(
        [[paragraphs]],
        [layout.CONTENT_WIDTH],
        spaceAfter=5 * mm,
        style=[
            ("FONTNAME", (0, 0), (0, 0), REGULAR_FONT),
            ("BACKGROUND", (0, 0), (0, 0), fill),
            ("BOX", (0, 0), (0, 0), 0.6, color),
            ("LEFTPADDING", (0, 0), (0, 0), 4 * mm),
            ("TOPPADDING", (0, 0), (0, 0), 2.5 * mm),
            ("BOTTOMPADDING", (0, 0), (0, 0), 3 * mm),
        ],
    )


def create_fact_grid(value_by_label: dict[str, str | None], column_count: int) -> Table:
    cells: list[layout.Cell] = [
        [
            create_paragraph(label, layout.CAPTION),
            create_paragraph(value or layout.ABSENT_VALUE, layout.STRONG),
        ]
        for label, value in value_by_label.items()
    ]
    return layout.create_grid(cells, column_count, can_split_cells=True)


def get_loaded_weight(record: ProofRecord) -> float | None:
    """Returns None unless every loaded pallet has a weight."""
    weights = [entry.listed_asset.weight_kg for entry in record.entries if entry.is_loaded]
    return sum(filter(None, weights)) if weights and None not in weights else None


def build_summary_section(record: ProofRecord) -> list[Flowable]:
    shipment = record.shipment
    facts = {
        "From": shipment.site.name,
        "To": shipment.destination,
        "Order reference": shipment.order_reference,
        "Carrier": shipment.carrier,
        "Truck": shipment.truck_plate,
        "Seal": shipment.seal_number,
        "WMS shipment ID": shipment.wms_shipment_id,
        "Dock": shipment.dock,
        "Weight loaded": format_weight(get_loaded_weight(record)),
    }
    status_times: dict[str, str | None] = {
        status.capitalize(): record.format_time(at) for status, at in shipment.status_times.items()
    }
    date_label = "Dispatched" if shipment.dispatched_at else shipment.status.capitalize()
    return [
        create_paragraph(f"Proof of load {shipment.number}", layout.TITLE),
        create_paragraph(f"{date_label} {format_date(shipment.shipping_date)}", layout.SUBTITLE),
        create_outcome_box(record),
        create_fact_grid(facts, FACT_COLUMN_COUNT),
        HRFlowable(width="100%", thickness=0.4, color=layout.RULE_COLOR, spaceAfter=2.5 * mm),
        create_fact_grid(status_times, STATUS_COLUMN_COUNT),
    ]
