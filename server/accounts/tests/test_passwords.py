from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import OneTimeCode
from accounts.tests.api_requests import (
    get_me,
    post_login,
    post_password_change,
    post_password_reset,
    post_refresh,
)
from accounts.tests.factories import UserFactory
from accounts.tests.links import NEW_PASSWORD, find_link, submit_password
from config import settings as production_settings
from tests.support.clients import create_bearer_client

pytestmark = pytest.mark.django_db


@pytest.fixture
def reset_link(transactional_db, operator, mailoutbox):
    post_password_reset(f" {operator.email.upper()} ")
    return find_link(mailoutbox[0].body)


class TestReset:
    def test_link_sets_a_new_password(self, operator, reset_link):
        submit_password(reset_link)

        assert post_login(operator.email, NEW_PASSWORD).status_code == 200

    def test_request_alone_keeps_the_old_password(self, operator, reset_link):
        assert post_login(operator.email).status_code == 200

    def test_new_password_ends_every_session(self, operator, reset_link):
        tokens = post_login(operator.email).json()

        submit_password(reset_link)

        assert (get_me(tokens).status_code, post_refresh(tokens).status_code) == (401, 401)

    def test_link_expires_after_one_hour(self, reset_link):
        lifetime = OneTimeCode.objects.get().expires_at - timezone.now()

        assert timedelta(minutes=55) < lifetime <= timedelta(hours=1)

    def test_superseded_link_is_refused(self, operator, reset_link):
        post_password_reset(operator.email)

        assert submit_password(reset_link).status_code == 410

    def test_unknown_address_is_also_204(self):
        assert post_password_reset("nobody@example.com").status_code == 204

    def test_deactivated_user_gets_no_email(self, transactional_db, mailoutbox):
        assert post_password_reset(UserFactory(is_active=False).email).status_code == 204
        assert mailoutbox == []


class TestChange:
    def test_replaces_the_password(self, operator, operator_client):
        assert post_password_change(operator_client).status_code == 204
        assert post_login(operator.email).status_code == 401
        assert post_login(operator.email, NEW_PASSWORD).status_code == 200

    def test_keeps_the_current_session(self, operator):
        tokens = post_login(operator.email).json()

        post_password_change(create_bearer_client(tokens["accessToken"]))

        assert (get_me(tokens).status_code, post_refresh(tokens).status_code) == (200, 200)

    def test_ends_other_sessions(self, operator, operator_client):
        tokens = post_login(operator.email).json()

        post_password_change(operator_client)

        assert (get_me(tokens).status_code, post_refresh(tokens).status_code) == (401, 401)

    def test_signals_an_access_change(
        self, transactional_db, operator, operator_client, access_changes
    ):
        post_password_change(operator_client)

        assert access_changes == [operator.id]

    def test_voids_a_pending_reset_link(self, operator_client, reset_link):
        post_password_change(operator_client)

        assert submit_password(reset_link).status_code == 410

    def test_wrong_current_password_is_a_field_error(self, operator_client):
        response = post_password_change(operator_client, current_password="wrong")

        assert response.status_code == 422
        assert list(response.json()["fields"]) == ["currentPassword"]

    def test_common_password_is_a_field_error(self, operator_client):
        response = post_password_change(operator_client, new_password="password123")

        assert response.json()["fields"] == {"newPassword": ["This password is too common."]}

    def test_production_hashes_with_argon2(self, operator, operator_client, settings):
        settings.PASSWORD_HASHERS = production_settings.PASSWORD_HASHERS + settings.PASSWORD_HASHERS

        post_password_change(operator_client)

        operator.refresh_from_db()
        assert operator.password.startswith("argon2$argon2id$")
