import pytest


@pytest.mark.django_db
def test_health_makes_no_query(client, django_assert_num_queries):
    with django_assert_num_queries(0):
        response = client.get("/health")

    assert response.json() == {"status": "ok"}


@pytest.mark.django_db
def test_server_with_all_its_services_is_ready(client):
    response = client.get("/health/ready")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


@pytest.mark.django_db
def test_server_that_cannot_write_to_storage_is_not_ready(client, settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "regular-file"
    settings.MEDIA_ROOT.touch()

    response = client.get("/health/ready")

    assert response.status_code == 503
    assert response.json() == {"code": "service_unavailable", "message": "Unavailable: storage."}
