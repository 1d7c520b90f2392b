from rest_framework.exceptions import ValidationError

from core.errors import ConflictError, build_error_body


def test_nested_validation_error_names_the_path_of_the_field():
    error = ValidationError({"assets": [{}, {"sku": ["Too long."]}]})

    assert build_error_body(error) == {
        "code": "validation_failed",
        "message": "assets.1.sku: Too long.",
        "fields": {"assets.1.sku": ["Too long."]},
    }


def test_validation_error_without_a_field_has_only_a_message():
    body = build_error_body(ValidationError({"non_field_errors": ["Name the asset."]}))

    assert (body["message"], body["fields"]) == ("Name the asset.", {})


def test_conflict_keeps_its_code():
    body = build_error_body(ConflictError("Already dispatched.", code="shipment_closed"))

    assert body == {"code": "shipment_closed", "message": "Already dispatched."}


def test_unknown_path_gets_a_json_error(client):
    response = client.get("/no-such-route")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")
