import pytest
from django.contrib.admindocs.views import simplify_regex
from django.urls import URLResolver, get_resolver
from rest_framework.test import APIClient

from accounts.tests.factories import UserFactory
from tests.route_cases import (
    UNSCOPED_ROUTES,
    Call,
    build_ingest_calls,
    build_list_calls,
    build_record_calls,
)
from tests.support.clients import create_key_client, create_user_client


def list_routes(patterns, prefix=""):
    """Yields "METHOD path" for each route of the URL configuration."""
    for pattern in patterns:
        path = prefix + simplify_regex(str(pattern.pattern)).lstrip("/").replace("uuid:", "")
        if isinstance(pattern, URLResolver):
            yield from list_routes(pattern.url_patterns, path)
        elif hasattr(pattern.callback, "view_class"):
            methods = set(pattern.callback.view_class().allowed_methods) - {"HEAD", "OPTIONS"}
            yield from (f"{method} {path}" for method in methods)
        else:
            yield f"ANY {path}"


def send_calls(client, calls):
    responses = {}
    for route, call in calls.items():
        send_request = getattr(client, route.split()[0].lower())
        responses[route] = send_request(call.path, call.body, format=call.format)
    return responses


def get_status_codes(client, calls):
    return {route: response.status_code for route, response in send_calls(client, calls).items()}


def get_routes_naming(site, responses):
    return [route for route, response in responses.items() if str(site.id) in response.text]


@pytest.fixture
def other_admin_client(other_site):
    return create_user_client(UserFactory(role="admin", sites=[other_site]))


def test_every_route_has_a_scoping_case(records):
    scoped_routes = {*build_list_calls(), *build_record_calls(records), *build_ingest_calls()}

    assert set(list_routes(get_resolver().url_patterns)) == scoped_routes | UNSCOPED_ROUTES


def test_record_routes_serve_the_admin_of_the_site(records, admin_client):
    status_codes = get_status_codes(admin_client, build_record_calls(records))

    assert {route: code for route, code in status_codes.items() if code >= 300} == {}


def test_record_routes_are_not_found_for_the_admin_of_another_site(records, other_admin_client):
    calls = build_record_calls(records)

    assert get_status_codes(other_admin_client, calls) == dict.fromkeys(calls, 404)


def test_lists_show_the_records_of_the_own_site(site, records, admin_client):
    calls = build_list_calls()

    assert get_routes_naming(site, send_calls(admin_client, calls)) == list(calls)


def test_lists_show_no_record_of_another_site(site, records, other_admin_client):
    assert get_routes_naming(site, send_calls(other_admin_client, build_list_calls())) == []


def test_site_id_of_another_site_is_not_found(site, other_admin_client):
    calls = {
        route: Call(f"{call.path}?siteId={site.id}")
        for route, call in build_list_calls().items()
        if route != "GET me"
    }

    assert get_status_codes(other_admin_client, calls) == dict.fromkeys(calls, 404)


def test_scoped_routes_need_credentials(records):
    calls = {**build_list_calls(), **build_record_calls(records), **build_ingest_calls()}

    assert get_status_codes(APIClient(), calls) == dict.fromkeys(calls, 401)


def test_integration_key_cannot_call_user_routes(records, wms_client):
    calls = {**build_list_calls(), **build_record_calls(records)}

    assert get_status_codes(wms_client, calls) == dict.fromkeys(calls, 401)


def test_access_token_cannot_call_ingest_routes(admin_client):
    calls = build_ingest_calls()

    assert get_status_codes(admin_client, calls) == dict.fromkeys(calls, 401)


@pytest.mark.parametrize("source", ["wms", "vision"])
def test_key_of_another_site_changes_nothing_here(records, admin_client, other_site, source):
    def read_lists():
        return [
            response.json() for response in send_calls(admin_client, build_list_calls()).values()
        ]

    lists_before = read_lists()

    status_codes = get_status_codes(create_key_client(other_site, source), build_ingest_calls())

    assert set(status_codes.values()) == {200, 403}
    assert read_lists() == lists_before
