from collections import Counter
from functools import partial

import pytest
from django.utils import timezone

from accounts.models import RateLimitEntry
from accounts.rate_limits import (
    INVITATIONS_PER_EMAIL,
    RESET_REQUESTS_PER_EMAIL,
    RESET_REQUESTS_PER_IP,
    WRONG_PASSWORDS_PER_EMAIL,
    WRONG_PASSWORDS_PER_IP,
)
from accounts.services.one_time_codes import create_password_link
from accounts.tests.api_requests import (
    post_invitation,
    post_login,
    post_password_change,
    post_password_reset,
    post_refresh,
)
from accounts.tests.factories import UserFactory
from accounts.tests.links import NEW_PASSWORD, submit_password
from tests.support.concurrency import run_concurrently

pytestmark = pytest.mark.django_db

TEST_CLIENT_IP = "127.0.0.1"
MAX_GUESSES = WRONG_PASSWORDS_PER_EMAIL.max_attempts


def guess_passwords(email, count=MAX_GUESSES):
    return [post_login(email, "wrong").status_code for _ in range(count)]


def leave_one_attempt(rate_limit, key):
    for _ in range(rate_limit.max_attempts - 1):
        rate_limit.record_attempt(key)


class TestLoginPerEmail:
    def test_eleventh_guess_is_429(self, operator):
        assert guess_passwords(operator.email, 11) == [401] * 10 + [429]

    def test_unknown_address_has_the_same_limit(self):
        assert guess_passwords("nobody@example.com", 11) == [401] * 10 + [429]

    def test_correct_password_is_refused_from_any_ip_address(self, operator):
        guess_passwords(operator.email.upper())

        assert post_login(operator.email, REMOTE_ADDR="192.0.2.7").status_code == 429

    def test_refusal_says_how_long_to_wait(self, operator):
        guess_passwords(operator.email)

        response = post_login(operator.email)

        assert response.json()["message"] == "Too many attempts. Try again in 15 minutes."
        assert 840 < int(response["Retry-After"]) <= 900

    def test_limit_ends_with_the_window(self, operator):
        guess_passwords(operator.email)
        RateLimitEntry.objects.update(expires_at=timezone.now())

        assert post_login(operator.email).status_code == 200

    def test_successful_login_restarts_the_count(self, operator):
        guess_passwords(operator.email, MAX_GUESSES - 1)
        post_login(operator.email)

        assert guess_passwords(operator.email, 2) == [401, 401]

    def test_password_reset_lifts_the_limit(self, operator):
        guess_passwords(operator.email)

        submit_password(create_password_link(operator))

        assert post_login(operator.email, NEW_PASSWORD).status_code == 200

    def test_other_user_at_the_same_ip_address_can_sign_in(self, operator, supervisor):
        guess_passwords(operator.email, MAX_GUESSES + 1)

        assert post_login(supervisor.email).status_code == 200

    def test_existing_session_is_unaffected(self, operator):
        tokens = post_login(operator.email).json()

        guess_passwords(operator.email)

        assert post_refresh(tokens).status_code == 200

    def test_parallel_guesses_do_not_exceed_the_limit(self, transactional_db, operator):
        leave_one_attempt(WRONG_PASSWORDS_PER_EMAIL, operator.email)

        responses = run_concurrently(*[partial(post_login, operator.email, "wrong")] * 4)

        assert Counter(response.status_code for response in responses) == {401: 1, 429: 3}

    def test_wrong_current_password_counts_as_a_guess(self, operator, operator_client):
        leave_one_attempt(WRONG_PASSWORDS_PER_EMAIL, operator.email)

        post_password_change(operator_client, current_password="wrong")

        assert post_password_change(operator_client).status_code == 429


class TestLoginPerIpAddress:
    @pytest.fixture(autouse=True)
    def leave_one_guess(self):
        leave_one_attempt(WRONG_PASSWORDS_PER_IP, TEST_CLIENT_IP)

    def test_guesses_across_accounts_reach_the_ceiling(self):
        assert post_login("first@example.com").status_code == 401
        assert post_login("second@example.com").status_code == 429

    def test_successful_logins_do_not_count(self, operator):
        assert [post_login(operator.email).status_code for _ in range(2)] == [200, 200]

    def test_other_ip_address_is_unaffected(self, operator):
        post_login("nobody@example.com")

        assert post_login(operator.email, REMOTE_ADDR="192.0.2.7").status_code == 200

    def test_only_the_forwarded_entry_of_the_proxy_counts(self, operator, settings):
        settings.REST_FRAMEWORK = settings.REST_FRAMEWORK | {"NUM_PROXIES": 1}
        post_login("nobody@example.com")

        response = post_login(operator.email, HTTP_X_FORWARDED_FOR=f"192.0.2.7, {TEST_CLIENT_IP}")

        assert response.status_code == 429


def test_reset_requests_are_limited_per_email():
    leave_one_attempt(RESET_REQUESTS_PER_EMAIL, "nobody@example.com")

    assert [post_password_reset("nobody@example.com").status_code for _ in range(2)] == [204, 429]


def test_reset_requests_are_limited_per_ip_address():
    leave_one_attempt(RESET_REQUESTS_PER_IP, TEST_CLIENT_IP)

    assert post_password_reset("first@example.com").status_code == 204
    assert post_password_reset("second@example.com").status_code == 429


def test_invitations_are_limited_per_email(admin_client, site):
    user = UserFactory(password=None, sites=[site])
    leave_one_attempt(INVITATIONS_PER_EMAIL, user.email)

    assert [post_invitation(admin_client, user).status_code for _ in range(2)] == [204, 429]
