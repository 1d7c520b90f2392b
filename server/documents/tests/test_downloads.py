import pytest


@pytest.mark.parametrize("document", ["proof.pdf", "proof.zip"])
def test_operator_cannot_download_the_proof(feed, operator_client, document):
    shipment = feed.post_shipment("SH-1")

    assert operator_client.get(f"/shipments/{shipment.id}/{document}").status_code == 403


@pytest.mark.parametrize("document", ["proof.pdf", "proof.zip", "labels.pdf"])
def test_download_declares_its_length(feed, admin_client, document):
    shipment = feed.post_shipment("SH-1", 0, ["P1"])

    response = admin_client.get(f"/shipments/{shipment.id}/{document}")

    assert response.status_code == 200
    assert int(response["Content-Length"]) == len(response.getvalue())


@pytest.mark.parametrize(
    ("number", "expected_parameter"),
    [
        ("WH/OUT/00042", 'filename="proof-of-load-WH-OUT-00042.pdf"'),
        ('1"\r\nX-Header: 2', 'filename="proof-of-load-1-X-Header-2.pdf"'),
        ("Ł-1", "filename*=utf-8''proof-of-load-%C5%81-1.pdf"),
    ],
)
def test_file_name_is_safe_for_any_shipment_number(feed, admin_client, number, expected_parameter):
    shipment = feed.post_shipment(number)

    response = admin_client.get(f"/shipments/{shipment.id}/proof.pdf")

    assert response["Content-Disposition"] == f"attachment; {expected_parameter}"
