from reportlab.lib.units import mm
from reportlab.platypus import Flowable, Spacer

from documents.proof import layout
from documents.proof.originals import list_original_files
from documents.proof.record import ProofRecord
from documents.typography import create_paragraph

WIDTH_MM_BY_COLUMN = {"File": 68, "Received": 24, "SHA-256": 86}
COMPACT_ROWS = [("TOPPADDING", (0, 1), (-1, -1), 2), ("BOTTOMPADDING", (0, 1), (-1, -1), 2)]
EXPLANATION = (
    "The ZIP version of this proof holds these files as they were received. Each checksum was "
    "taken on receipt, so a file that has been changed since no longer matches it."
)


def build_checksums_section(record: ProofRecord) -> list[Flowable]:
    text_rows = [
        [file.path, record.format_time(file.media.received_at), file.media.sha256]
        for file in list_original_files(record)
    ]
    if not text_rows:
        return []
    header = [create_paragraph(title, layout.CAPTION) for title in WIDTH_MM_BY_COLUMN]
    rows = [[create_paragraph(text, layout.FINE_PRINT) for text in texts] for texts in text_rows]
    return [
        *layout.create_heading("Original files"),
        create_paragraph(EXPLANATION, layout.BODY),
        Spacer(0, 2 * mm),
        layout.create_ruled_table(header, rows, WIDTH_MM_BY_COLUMN.values(), COMPACT_ROWS),
    ]
