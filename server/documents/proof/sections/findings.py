from reportlab.platypus import Flowable

from documents.proof import layout
from documents.proof.record import ProofRecord
from documents.proof.statements import list_findings
from documents.typography import create_paragraph

WIDTH_MM_BY_COLUMN = {"Finding": 33, "Pallet": 38, "What was recorded": 107}


def build_findings_section(record: ProofRecord) -> list[Flowable]:
    rows = [
        [
            create_paragraph(finding.label, layout.ALERT),
            create_paragraph(finding.pallet_name, layout.BODY),
            create_paragraph(finding.description, layout.BODY),
        ]
        for finding in list_findings(record)
    ]
    if not rows:
        return []
    header = [create_paragraph(title, layout.CAPTION) for title in WIDTH_MM_BY_COLUMN]
    return [
        *layout.create_heading("Discrepancies"),
        layout.create_ruled_table(header, rows, WIDTH_MM_BY_COLUMN.values()),
    ]
