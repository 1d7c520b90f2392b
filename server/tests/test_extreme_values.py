"""Puts each extreme value in each position of an otherwise valid request."""

import json

import pytest
import yaml
from django.conf import settings
from django.db import transaction

from tests.route_cases import Call, build_ingest_calls, build_list_calls, build_record_calls

PLACEHOLDER = "placeholder"
EXTREME_JSON_VALUES = {
    "nul": '"a\\u0000b"',
    "lone_surrogate": '"\\ud800"',
    "long_text": json.dumps("é" * 5000),
    "huge_integer": "9" * 400,
    "64_bit_integer": str(2**64 - 1),
    "huge_float": "1e308",
    "not_a_number": '"NaN"',
    "first_time": '"0001-01-01T00:00:00+14:00"',
    "last_time": '"9999-12-31T23:59:59-12:00"',
    "last_local_time": '"9999-12-31T23:59:59"',
    "first_local_time": '"0001-01-01T00:00:00"',
    "nesting_below_the_parser_limit": "[" * 1000 + "]" * 1000,
    "nesting_above_the_parser_limit": "[" * 20_000 + "]" * 20_000,
    "object": '{"a": {}}',
    "null": "null",
}
EXTREME_TEXTS = ["a\0b", "9" * 400, "é" * 5000, "0001-01-01", "9999-12-31T23:59:59-12:00", " "]
AUTH_CALLS = {
    "POST auth/login": Call("/auth/login", {"email": "a@example.com", "password": "x"}),
    "POST auth/refresh": Call("/auth/refresh", {"refreshToken": "x"}),
    "POST auth/logout": Call("/auth/logout", {"refreshToken": "x"}),
    "POST auth/password-reset": Call("/auth/password-reset", {"email": "a@example.com"}),
    "POST auth/password": Call("/auth/password", {"currentPassword": "x", "newPassword": "y"}),
}


def generate_templates(value):
    """Yields value with PLACEHOLDER at its root, and at each position inside it."""
    yield PLACEHOLDER
    if isinstance(value, dict):
        for key, child in value.items():
            yield from ({**value, key: template} for template in generate_templates(child))
    elif isinstance(value, list):
        yield from ([template] for template in generate_templates(value[0]))


@pytest.fixture
def send_request(admin_client, wms_client, vision_client):
    def send_and_roll_back(route, path, data, **options):
        key_client = vision_client if route == "POST ingest/heartbeats" else wms_client
        client = key_client if path.startswith("/ingest/") else admin_client
        with transaction.atomic():
            response = getattr(client, route.split()[0].lower())(path, data, **options)
            transaction.set_rollback(True)
        return response

    return send_and_roll_back


@pytest.fixture
def calls(records):
    return {
        **build_list_calls(),
        **build_record_calls(records),
        **build_ingest_calls(),
        **AUTH_CALLS,
    }


@pytest.mark.parametrize("json_value", EXTREME_JSON_VALUES.values(), ids=EXTREME_JSON_VALUES)
def test_extreme_json_value_causes_no_server_error(calls, send_request, json_value):
    json_calls = {
        route: call for route, call in calls.items() if call.body and call.format == "json"
    }
    for route, call in json_calls.items():
        for template in generate_templates(call.body):
            body = json.dumps(template, default=str).replace(f'"{PLACEHOLDER}"', json_value)

            response = send_request(route, call.path, body, content_type="application/json")

            assert response.status_code < 500, (route, template)


@pytest.mark.parametrize("text", EXTREME_TEXTS, ids=range(len(EXTREME_TEXTS)))
def test_extreme_form_value_causes_no_server_error(calls, send_request, text):
    form_calls = {route: call for route, call in calls.items() if call.format == "multipart"}
    for route, call in form_calls.items():
        for name in call.body:
            call.body["file"].seek(0)

            response = send_request(route, call.path, {**call.body, name: text}, format="multipart")

            assert response.status_code < 500, (route, name)


@pytest.mark.parametrize("text", EXTREME_TEXTS, ids=range(len(EXTREME_TEXTS)))
def test_extreme_query_value_causes_no_server_error(records, send_request, text):
    paths = yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_bytes())["paths"]
    for route, call in build_list_calls().items():
        for parameter in paths[call.path]["get"].get("parameters", []):
            response = send_request(route, call.path, {parameter["name"]: text})

            assert response.status_code < 500, (route, parameter["name"])
