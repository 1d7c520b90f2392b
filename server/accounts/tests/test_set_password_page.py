import pytest
from django.utils import timezone
from pytest_django.asserts import assertContains, assertNotContains

from accounts.models import OneTimeCode
from accounts.services.one_time_codes import create_password_link, find_valid_code
from accounts.services.passwords import redeem_code
from accounts.tests.api_requests import post_login
from accounts.tests.factories import UserFactory
from accounts.tests.links import NEW_PASSWORD, get_secret, submit_password

pytestmark = pytest.mark.django_db


@pytest.fixture
def user():
    return UserFactory(password=None, display_name="Nadia Okafor")


@pytest.fixture
def link(user):
    return create_password_link(user)


def test_page_names_the_account(client, user, link):
    assertContains(client.get(link), user.email)


def test_opening_the_link_does_not_use_it_up(client, link):
    client.head(link)
    client.get(link)

    assertContains(submit_password(link), "Password saved")


def test_used_code_is_refused(user, link):
    submit_password(link)

    assert submit_password(link, password="second-attempt-phrase").status_code == 410
    assert post_login(user.email, NEW_PASSWORD).status_code == 200


def test_code_used_by_a_parallel_request_is_refused(link):
    code = find_valid_code(get_secret(link))
    submit_password(link)

    assert redeem_code(code, "second-attempt-phrase") is False


def test_expired_code_is_refused(link):
    OneTimeCode.objects.update(expires_at=timezone.now())

    assert submit_password(link).status_code == 410


@pytest.mark.parametrize("query", ["", "?code=", "?code=unknown", "?code=%00", "?code=%ff%fe"])
def test_unknown_code_explains_how_to_get_a_new_link(client, link, query):
    assertContains(client.get(f"/set-password{query}"), "Need a new link?", status_code=410)


@pytest.mark.parametrize(
    ("password", "expected_message"),
    [
        ("x7#kq", "too short"),
        ("password123", "too common"),
        ("9081726354", "entirely numeric"),
        ("nadiaokafor", "too similar"),
        ("x" * 129, "at most 128 characters"),
    ],
)
def test_unacceptable_password_shows_the_reason(link, password, expected_message):
    assertContains(submit_password(link, password=password), expected_message, status_code=422)


def test_different_repetition_is_refused(link):
    response = submit_password(link, repeated_password="something-else")

    assertContains(response, "The two passwords are not the same.", status_code=422)


def test_refused_password_leaves_the_link_valid(link):
    submit_password(link, password="short")

    assert submit_password(link).status_code == 200


def test_refused_password_is_not_echoed(link):
    response = submit_password(link, repeated_password="something-else")

    assertNotContains(response, NEW_PASSWORD, status_code=422)


def test_name_is_escaped():
    link = create_password_link(UserFactory(display_name="<b>Nadia</b>"))

    assertContains(submit_password(link), "&lt;b&gt;Nadia&lt;/b&gt;")


@pytest.mark.parametrize(
    ("header", "expected_value"),
    [
        ("Referrer-Policy", "no-referrer"),
        ("Content-Security-Policy", "default-src 'none'"),
        ("Content-Security-Policy", "frame-ancestors 'none'"),
    ],
)
def test_security_header_is_set(client, link, header, expected_value):
    assert expected_value in client.get(link)[header]
