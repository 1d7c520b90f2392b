import io
import subprocess
import tracemalloc
from pathlib import Path
from zipfile import ZipFile

import pytest

from core.uploads import MEGABYTE
from documents.tests.scenarios import create_report, post_crossing

CLIP = b"original clip"
CLIP_PATH = "clips/001-P1-loaded.mp4"


@pytest.fixture
def shipment(feed):
    shipment = feed.post_shipment("SH-1", 0, ["P1", "../Ł\\2"], status="loading", dock="D1")
    post_crossing(feed, "P1", 5, clip=CLIP)
    create_report(feed, "P1", 2)
    return shipment


@pytest.fixture
def unpack_proof(shipment, supervisor_client, tmp_path):
    def unpack_archive():
        response = supervisor_client.get(f"/shipments/{shipment.id}/proof.zip")
        ZipFile(io.BytesIO(response.getvalue())).extractall(tmp_path / "proof")
        return tmp_path / "proof"

    return unpack_archive


def list_files(directory):
    return {str(path.relative_to(directory)) for path in directory.rglob("*") if path.is_file()}


def verify_checksums(directory):
    """Returns sha256sum's verdict on each file."""
    command = ["sha256sum", "-c", "SHA256SUMS"]
    result = subprocess.run(command, cwd=directory, capture_output=True, text=True)
    return dict(line.split(": ") for line in result.stdout.splitlines())


def get_stored_clip_path(shipment):
    return Path(shipment.evidence.get(kind="video").file.path)


def test_archive_has_the_pdf_the_originals_and_the_checksums(unpack_proof):
    assert list_files(unpack_proof()) == {
        "proof.pdf",
        "SHA256SUMS",
        CLIP_PATH,
        "stills/001-P1-loaded.jpg",
        "damage-photos/001-P1.jpg",
    }


def test_sha256sum_verifies_every_file(unpack_proof):
    directory = unpack_proof()

    expected_paths = list_files(directory) - {"SHA256SUMS"}
    assert verify_checksums(directory) == dict.fromkeys(expected_paths, "OK")


def test_one_changed_byte_in_an_exported_clip_fails_the_checksum(unpack_proof):
    directory = unpack_proof()

    (directory / CLIP_PATH).write_bytes(b"O" + CLIP[1:])

    assert verify_checksums(directory)[CLIP_PATH] == "FAILED"


def test_clip_altered_in_storage_fails_the_checksum_from_its_receipt(shipment, unpack_proof):
    get_stored_clip_path(shipment).write_bytes(b"another, longer clip")

    assert verify_checksums(unpack_proof())[CLIP_PATH] == "FAILED"


def test_clip_lost_from_storage_stays_listed_in_the_checksums(shipment, unpack_proof):
    get_stored_clip_path(shipment).unlink()

    directory = unpack_proof()

    assert CLIP_PATH not in list_files(directory)
    assert CLIP_PATH in (directory / "SHA256SUMS").read_text()


def test_pallet_id_cannot_change_a_files_directory(feed, unpack_proof):
    post_crossing(feed, "../Ł\\2", 6)

    assert verify_checksums(unpack_proof())["clips/002-_-2-loaded.mp4"] == "OK"


def test_memory_stays_far_below_the_size_of_a_clip(feed, shipment, supervisor_client):
    clip_size = 64 * MEGABYTE
    post_crossing(feed, "P1", 6, clip=bytes(clip_size))

    tracemalloc.start()
    try:
        response = supervisor_client.get(f"/shipments/{shipment.id}/proof.zip")
        archive_size = sum(map(len, response))
        _, peak_size = tracemalloc.get_traced_memory()
    finally:
        tracemalloc.stop()

    assert peak_size * 4 < clip_size < archive_size
