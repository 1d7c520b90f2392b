"""Reduced copies of stills and photos, which keep the PDF small enough for e-mail."""

import hashlib
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from io import BytesIO
from pathlib import Path
from uuid import UUID

from core.images import decode_jpeg, encode_thumbnail
from core.media import read_chunks
from documents.proof.originals import StoredMedia
from documents.proof.record import ProofRecord

# Half of a 1080p frame, which the JPEG decoder produces without a resize.
LONG_EDGE_PX, SHORT_EDGE_PX = 960, 540
WORKER_COUNT = 4

# From the id of a still or photo to its copy, or to None where the original is lost or altered.
PrintCopies = dict[UUID, Path | None]


def write_print_copy(media: StoredMedia, output_directory: Path) -> Path | None:
    try:
        content = b"".join(read_chunks(media.file))
    except FileNotFoundError:
        return None
    if hashlib.sha256(content).hexdigest() != media.sha256:
        return None
    image = decode_jpeg(BytesIO(content), min_edge_px=SHORT_EDGE_PX)
    # ReportLab embeds a .jpg path as it is, but decodes a buffer and keeps its pixels in memory.
    path = output_directory / f"{media.id}.jpg"
    path.write_bytes(encode_thumbnail(image, max_edge_px=LONG_EDGE_PX).read())
    return path


def write_print_copies(record: ProofRecord, output_directory: Path) -> PrintCopies:
    photos = [photo for report in record.reports for photo in report.received_photos]
    images: list[StoredMedia] = [*record.stills, *photos]
    with ThreadPoolExecutor(WORKER_COUNT) as executor:
        paths = executor.map(partial(write_print_copy, output_directory=output_directory), images)
        return {image.id: path for image, path in zip(images, paths, strict=True)}
