import time
from datetime import timedelta

import pytest
from rest_framework_simplejwt.tokens import RefreshToken

from accounts.authentication import authenticate_access_token
from accounts.models import User
from accounts.tests.api_requests import get_me, post_login, post_logout, post_refresh
from accounts.tests.factories import USER_PASSWORD, SiteFactory, UserFactory
from tests.support.clients import create_access_token, create_bearer_client, create_user_client

pytestmark = pytest.mark.django_db


@pytest.fixture
def tokens(operator):
    return post_login(operator.email).json()


class TestLogin:
    def test_returns_an_access_token_for_the_user(self, operator, tokens):
        assert get_me(tokens).json()["id"] == str(operator.id)

    def test_ignores_case_and_outer_spaces_of_the_email(self, operator):
        assert post_login(f"  {operator.email.upper()} ").status_code == 200

    def test_keeps_outer_spaces_of_the_password(self):
        user = UserFactory(password=" padded password ")

        assert post_login(user.email, " padded password ").status_code == 200

    def test_wrong_password_is_401(self, operator):
        response = post_login(operator.email, "wrong")

        assert response.status_code == 401
        assert response.json()["code"] == "invalid_credentials"

    def test_unknown_email_gets_the_same_answer_as_a_wrong_password(self, operator):
        assert post_login("nobody@example.com").json() == post_login(operator.email, "x").json()

    def test_deactivated_user_is_told_why(self):
        response = post_login(UserFactory(is_active=False).email)

        assert response.status_code == 401
        assert response.json()["code"] == "account_deactivated"

    def test_deactivation_is_not_revealed_without_the_password(self):
        response = post_login(UserFactory(is_active=False).email, "wrong")

        assert response.json()["code"] == "invalid_credentials"

    def test_invited_user_without_a_password_is_refused(self):
        assert post_login(UserFactory(password=None).email).status_code == 401

    @pytest.mark.parametrize("password", ["", None, "a\x00b", "x" * 129, ["list"]])
    def test_malformed_password_is_422(self, operator, password):
        response = post_login(operator.email, password)

        assert response.status_code == 422
        assert list(response.json()["fields"]) == ["password"]

    def test_ignores_an_invalid_bearer_token(self, operator):
        body = {"email": operator.email, "password": USER_PASSWORD}

        assert create_bearer_client("stale").post("/auth/login", body).status_code == 200


class TestRefresh:
    def test_returns_a_working_access_token(self, tokens):
        assert get_me(post_refresh(tokens).json()).status_code == 200

    def test_can_be_repeated_after_a_lost_response(self, tokens):
        post_refresh(tokens)

        successor = post_refresh(tokens).json()

        assert post_refresh(successor).status_code == 200

    def test_token_is_refused_once_its_successor_is_used(self, tokens):
        post_refresh(post_refresh(tokens).json())

        assert post_refresh(tokens).status_code == 401

    def test_refused_token_leaves_the_newest_token_valid(self, tokens):
        newest_tokens = post_refresh(post_refresh(tokens).json()).json()

        post_refresh(tokens)

        assert post_refresh(newest_tokens).status_code == 200

    def test_expired_token_is_401(self, tokens):
        refresh_token = RefreshToken(tokens["refreshToken"])
        refresh_token.set_exp(lifetime=timedelta(seconds=-1))

        assert post_refresh({"refreshToken": str(refresh_token)}).status_code == 401

    @pytest.mark.parametrize("refresh_token", ["not-a-token", "a.b.c", "żółć"])
    def test_malformed_token_is_401(self, refresh_token):
        assert post_refresh({"refreshToken": refresh_token}).status_code == 401

    def test_access_token_is_not_accepted(self, tokens):
        assert post_refresh({"refreshToken": tokens["accessToken"]}).status_code == 401

    def test_inactive_user_is_401(self, tokens):
        User.objects.update(is_active=False)

        assert post_refresh(tokens).status_code == 401

    def test_deleted_user_is_401(self, operator, tokens):
        operator.delete()

        assert post_refresh(tokens).status_code == 401


class TestLogout:
    def test_revokes_the_refresh_token(self, tokens):
        post_logout(tokens)

        assert post_refresh(tokens).status_code == 401

    def test_revokes_the_access_token(self, tokens):
        post_logout(tokens)

        assert get_me(tokens).status_code == 401

    def test_keeps_other_sessions_of_the_user(self, operator, tokens):
        post_logout(post_login(operator.email).json())

        assert get_me(tokens).status_code == 200

    def test_can_be_repeated(self, tokens):
        assert [post_logout(tokens).status_code for _ in range(2)] == [204, 204]


class TestAccessToken:
    def test_request_without_a_token_is_401(self, client):
        assert client.get("/me").status_code == 401

    def test_token_expires_after_it_has_been_used(self, operator):
        tokens = {"accessToken": create_access_token(operator, lifetime=timedelta(seconds=3))}
        assert get_me(tokens).status_code == 200

        time.sleep(3)

        assert get_me(tokens).status_code == 401

    def test_expired_token_is_401(self, operator):
        access_token = create_access_token(operator, timedelta(seconds=-1))

        assert get_me({"accessToken": access_token}).status_code == 401

    def test_refresh_token_is_not_accepted(self, tokens):
        assert get_me({"accessToken": tokens["refreshToken"]}).status_code == 401

    def test_integration_key_is_not_accepted(self, wms_client):
        assert wms_client.get("/me").status_code == 401

    def test_active_flag_is_read_on_every_request(self, tokens):
        User.objects.update(is_active=False)

        assert get_me(tokens).status_code == 401

    def test_role_is_read_on_every_request(self, tokens):
        User.objects.update(role="supervisor")

        assert get_me(tokens).json()["role"] == "supervisor"

    def test_user_and_sites_take_one_query(self, site, other_site, django_assert_num_queries):
        access_token = create_access_token(UserFactory(sites=[site, other_site]))

        with django_assert_num_queries(1):
            user, _ = authenticate_access_token(access_token)
            assert set(user.site_ids) == {site.id, other_site.id}


class TestMe:
    def test_returns_the_user_and_their_sites(self, site, other_site, operator, operator_client):
        assert operator_client.get("/me").json() == {
            "id": str(operator.id),
            "email": operator.email,
            "displayName": operator.display_name,
            "role": "operator",
            "siteIds": [str(site.id)],
            "active": True,
            "createdAt": operator.created_at.isoformat().replace("+00:00", "Z"),
            "hasPassword": True,
            "sites": [{"id": str(site.id), "name": site.name, "timezone": "Europe/Berlin"}],
        }

    def test_orders_sites_by_name(self):
        user = UserFactory(sites=[SiteFactory(name="Venlo"), SiteFactory(name="Leeds")])

        sites = create_user_client(user).get("/me").json()["sites"]

        assert [site["name"] for site in sites] == ["Leeds", "Venlo"]

    def test_user_without_a_site_gets_empty_lists(self):
        body = create_user_client(UserFactory()).get("/me").json()

        assert (body["siteIds"], body["sites"]) == ([], [])
