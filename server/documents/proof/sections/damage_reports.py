from reportlab.lib.units import mm
from reportlab.platypus import Flowable, HRFlowable, KeepTogether, Spacer

from damage.models import DamageReport, ReportStatus
from documents.formatting import join_details
from documents.proof import layout
from documents.proof.print_copies import PrintCopies
from documents.proof.record import ProofRecord
from documents.proof.statements import describe_report_timing
from documents.typography import create_paragraph

COLUMN_COUNT = 3
PHOTO_WIDTH = layout.get_grid_cell_width(COLUMN_COUNT)
PHOTO_HEIGHT = PHOTO_WIDTH * 4 / 3


def describe_times(record: ProofRecord, report: DamageReport) -> str:
    """The report's own time is from the phone's clock, so the server's is stated with it."""
    entry = record.entry_by_asset_id.get(report.asset_id)
    load = entry.load_event if entry else None
    return join_details(
        f"Reported by {report.created_by.display_name}, {record.format_time(report.created_at)}",
        f"Received {record.format_time(report.received_at)}",
        f"Pallet loaded {record.format_time(load.at)}" if load else None,
    )


def list_notes(record: ProofRecord, report: DamageReport) -> list[str]:
    notes = [f"“{report.note}”"] if report.note else []
    for change in report.history.all():
        if change.status != ReportStatus.SUBMITTED:
            action = f"{change.status.capitalize()} by {change.user.display_name}"
            note = f": “{change.note}”" if change.note else "."
            notes.append(f"{action}, {record.format_time(change.at)}{note}")
    return notes


def build_report(record: ProofRecord, report: DamageReport, copies: PrintCopies) -> list[Flowable]:
    title = join_details(
        report.asset.wms_id, report.type.label, f"{report.severity.capitalize()} damage"
    )
    photos = [
        layout.create_picture(copies[photo.id], PHOTO_WIDTH, PHOTO_HEIGHT)
        for photo in report.received_photos
    ]
    return [
        HRFlowable(width="100%", thickness=0.8, color=layout.TEXT_COLOR, spaceAfter=2 * mm),
        create_paragraph(title, layout.STRONG),
        create_paragraph(describe_report_timing(record, report), layout.ALERT),
        create_paragraph(describe_times(record, report), layout.CAPTION),
        Spacer(0, 1.5 * mm),
        create_paragraph("\n".join(list_notes(record, report)), layout.BODY),
        Spacer(0, 2 * mm),
        layout.create_grid(photos, COLUMN_COUNT),
        Spacer(0, 3 * mm),
    ]


def build_damage_section(record: ProofRecord, copies: PrintCopies) -> list[Flowable]:
    blocks = [build_report(record, report, copies) for report in record.reports]
    if blocks:
        blocks[0].insert(0, create_paragraph("Damage reports", layout.HEADING))
    return [KeepTogether(block) for block in blocks]
