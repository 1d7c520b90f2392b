import pytest
import zxingcpp

from documents.tests.pdf_reading import read_pdf_text, render_pages

SSCC = "395201230000010424"


@pytest.fixture
def download_labels(feed, operator_client):
    def download_pdf(assets):
        shipment = feed.post_shipment("SH-1", 0, assets, destination="Łódź <b>2</b>")
        return operator_client.get(f"/shipments/{shipment.id}/labels.pdf")

    return download_pdf


def decode_markers(pdf):
    return [zxingcpp.read_barcode(page) for page in render_pages(pdf, pixels_per_mm=1)]


def test_each_page_decodes_to_its_pallets_marker_code(download_labels):
    marker_codes = [SSCC, "7", "00123", "PAL/26/001", "ŁÓDŹ-Київ", "10ABC\x1d21X"]
    assets = [{"wmsId": f"P{index}", "markerCode": code} for index, code in enumerate(marker_codes)]

    markers = decode_markers(download_labels(assets).content)

    assert [marker.bytes.decode() for marker in markers] == marker_codes


def test_marker_is_170_mm_wide(download_labels):
    [marker] = decode_markers(download_labels([SSCC]).content)

    assert marker.position.top_right.x - marker.position.top_left.x == pytest.approx(170, abs=2)


def test_label_names_pallet_and_shipment(download_labels):
    asset = {"wmsId": "P1", "markerCode": SSCC, "sku": "A-100", "quantity": 48, "weightKg": 410}

    text = read_pdf_text(download_labels([asset]).content)

    assert text == f"P1 {SSCC} A-100 · Qty 48 · 410 kg SH-1 · 1 of 1 Łódź <b>2</b>"


def test_shipment_without_pallets_has_no_labels(download_labels):
    assert download_labels([]).status_code == 409
