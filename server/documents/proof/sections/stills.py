from reportlab.lib.units import mm
from reportlab.platypus import Flowable, Spacer

from documents.formatting import format_dock, join_details
from documents.proof import layout
from documents.proof.print_copies import PrintCopies
from documents.proof.record import ProofRecord
from documents.proof.statements import SOURCE_LABELS, get_evidence_caveat, get_evidence_subject
from documents.typography import create_paragraph
from shipping.models import LoadEvidence

COLUMN_COUNT = 2
STILL_WIDTH = layout.get_grid_cell_width(COLUMN_COUNT)
STILL_HEIGHT = STILL_WIDTH * 9 / 16
CAPTION_HEIGHT = 16 * mm


def describe_moment(record: ProofRecord, still: LoadEvidence) -> str:
    event = still.event
    if event is None:
        return f"Taken {record.format_time(still.captured_at)}"
    return f"{(event.status or event.type).capitalize()} {record.format_time(event.at)}"


def create_figure(record: ProofRecord, still: LoadEvidence, copies: PrintCopies) -> layout.Cell:
    caveat = get_evidence_caveat(record, still)
    title = join_details(get_evidence_subject(still), caveat)
    details = join_details(
        describe_moment(record, still), format_dock(still.dock), SOURCE_LABELS[still.source]
    )
    return [
        layout.create_picture(copies[still.id], STILL_WIDTH, STILL_HEIGHT),
        Spacer(0, 1 * mm),
        create_paragraph(title, layout.ALERT if caveat else layout.STRONG),
        create_paragraph(details, layout.CAPTION),
    ]


def build_stills_section(record: ProofRecord, copies: PrintCopies) -> list[Flowable]:
    if not record.stills:
        return []
    figures = [create_figure(record, still, copies) for still in record.stills]
    return [
        *layout.create_heading("Stills, in time order", STILL_HEIGHT + CAPTION_HEIGHT),
        layout.create_grid(figures, COLUMN_COUNT),
    ]
