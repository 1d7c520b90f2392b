from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory

from reportlab.platypus import BaseDocTemplate, Flowable

from documents.proof import layout
from documents.proof.pages import PageCountingCanvas, create_page_template
from documents.proof.print_copies import PrintCopies, write_print_copies
from documents.proof.record import ProofRecord
from documents.proof.sections.checksums import build_checksums_section
from documents.proof.sections.damage_reports import build_damage_section
from documents.proof.sections.findings import build_findings_section
from documents.proof.sections.pallets import build_pallets_section
from documents.proof.sections.stills import build_stills_section
from documents.proof.sections.summary import build_summary_section
from documents.typography import REGULAR_FONT, lock_reportlab


def build_story(record: ProofRecord, copies: PrintCopies) -> list[Flowable]:
    return [
        *build_summary_section(record),
        *build_findings_section(record),
        *build_pallets_section(record),
        *build_damage_section(record, copies),
        *build_stills_section(record, copies),
        *build_checksums_section(record),
    ]


def render_proof_pdf(record: ProofRecord) -> bytes:
    output = BytesIO()
    document = BaseDocTemplate(
        output,
        pagesize=(layout.PAGE_WIDTH, layout.PAGE_HEIGHT),
        pageTemplates=[create_page_template(record)],
        initialFontName=REGULAR_FONT,
        title=f"Proof of load {record.shipment.number}",
        author=record.shipment.site.name,
        subject=record.shipment.destination,
        creator="Docktally",
        lang="en",
    )
    with TemporaryDirectory() as directory:
        copies = write_print_copies(record, Path(directory))
        with lock_reportlab():
            document.build(build_story(record, copies), canvasmaker=PageCountingCanvas)
    return output.getvalue()
