import hashlib
import logging

from zipstream import ZipStream

from core.media import read_chunks
from documents.proof.originals import list_original_files
from documents.proof.pdf import render_proof_pdf
from documents.proof.record import ProofRecord

logger = logging.getLogger(__name__)

PDF_PATH = "proof.pdf"
CHECKSUMS_PATH = "SHA256SUMS"


def build_proof_archive(record: ProofRecord) -> ZipStream:
    """Returns a ZIP of known length that reads each stored file only while it is iterated."""
    pdf = render_proof_pdf(record)
    original_files = list_original_files(record)
    checksum_lines = [
        f"{hashlib.sha256(pdf).hexdigest()}  {PDF_PATH}\n",
        *(f"{file.media.sha256}  {file.path}\n" for file in original_files),
    ]

    archive = ZipStream(sized=True)
    archive.add(pdf, PDF_PATH)
    archive.add("".join(checksum_lines), CHECKSUMS_PATH)
    for original_file in original_files:
        stored_file = original_file.media.file
        try:
            size = stored_file.size
        except FileNotFoundError:
            # The rest is still evidence, and SHA256SUMS reports this file as missing.
            logger.error("Stored file %s is missing from storage.", stored_file.name)
            continue
        archive.add(read_chunks(stored_file, range(size)), original_file.path, size=size)
    return archive
