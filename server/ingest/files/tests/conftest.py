import pytest
from django.core.files.uploadedfile import SimpleUploadedFile


@pytest.fixture
def post_file(wms_client):
    def post(content, client=wms_client, **parameters):
        data = {
            "file": SimpleUploadedFile("export", content),
            "exportedAt": "2027-01-06T08:00:00Z",
            **parameters,
        }
        return client.post("/ingest/files", data, format="multipart")

    return post
