import uuid

from django.utils import timezone

from tests.support.images import create_jpeg_upload


def create_ids(count):
    return [str(uuid.uuid4()) for _ in range(count)]


def build_report_body(asset, damage_type, **overrides):
    return {
        "id": str(uuid.uuid4()),
        "siteId": str(asset.site_id),
        "wmsId": asset.wms_id,
        "typeId": str(damage_type.id),
        "severity": "major",
        "note": "Two cartons are crushed.",
        "photoIds": create_ids(2),
        "createdAt": timezone.now().isoformat(),
        **overrides,
    }


def post_report(client, body, **overrides):
    return client.post("/damage-reports", {**body, **overrides})


def post_photo(client, body, photo_index, file=None):
    return client.post(
        f"/damage-reports/{body['id']}/photos",
        {"photoId": body["photoIds"][photo_index], "file": file or create_jpeg_upload()},
        format="multipart",
    )


def submit_report(client, body, **overrides):
    """Posts the report and all its photos, and returns the submitted report."""
    body = {**body, **overrides}
    post_report(client, body)
    for photo_index in range(len(body["photoIds"])):
        response = post_photo(client, body, photo_index)
    assert response.status_code == 200, response.json()
    return response.json()


def patch_status(client, report, status, note="Repacked."):
    return client.patch(f"/damage-reports/{report['id']}", {"status": status, "note": note})
