import pytest

from accounts.models import OneTimeCode, User
from accounts.tests.api_requests import (
    INVITED_EMAIL,
    patch_user,
    post_invitation,
    post_login,
    post_password_reset,
    post_user,
)
from accounts.tests.factories import UserFactory
from accounts.tests.links import NEW_PASSWORD, find_link, get_secret, submit_password

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def invited_user(admin_client, site, mailoutbox):
    return User.objects.get(id=post_user(admin_client, site).json()["id"])


@pytest.fixture
def link(invited_user, mailoutbox):
    return find_link(mailoutbox[0].body)


class TestInvite:
    def test_returns_an_active_user_without_a_password(self, admin_client, site):
        response = post_user(admin_client, site, role="supervisor")

        assert response.status_code == 201
        assert response.json() == response.json() | {
            "email": INVITED_EMAIL,
            "displayName": "Nadia Okafor",
            "role": "supervisor",
            "siteIds": [str(site.id)],
            "active": True,
            "hasPassword": False,
        }

    def test_sends_one_email_to_the_user(self, invited_user, mailoutbox):
        assert [message.to for message in mailoutbox] == [[INVITED_EMAIL]]

    def test_link_lets_the_user_sign_in(self, link):
        submit_password(link)

        assert post_login(INVITED_EMAIL, NEW_PASSWORD).status_code == 200

    def test_code_is_not_stored_in_clear(self, link):
        assert get_secret(link) not in str(OneTimeCode.objects.values().get())

    def test_email_keeps_the_name_as_typed(self, admin_client, site, mailoutbox):
        post_user(admin_client, site, displayName="Seán O'Neill <night & day>")

        assert "Hello Seán O'Neill <night & day>," in mailoutbox[0].body

    def test_link_ignores_the_host_header(self, admin_client, site, mailoutbox, settings):
        settings.PUBLIC_URL = "https://docktally.example.com"
        admin_client.defaults["HTTP_HOST"] = "other.example.com"

        post_user(admin_client, site)

        assert find_link(mailoutbox[0].body).startswith("https://docktally.example.com/")

    def test_normalizes_the_address(self, admin_client, site):
        response = post_user(admin_client, site, email=" Nadia@Example.COM ")

        assert response.json()["email"] == "nadia@example.com"

    @pytest.mark.parametrize(
        ("field", "value"),
        [
            ("email", "not-an-address"),
            ("email", "a@example.com\nBcc: b@example.com"),
            ("displayName", "  "),
            ("displayName", "x" * 101),
            ("displayName", "a\x00b"),
            ("role", "owner"),
            ("siteIds", []),
        ],
    )
    def test_invalid_field_is_422(self, admin_client, site, field, value):
        response = post_user(admin_client, site, **{field: value})

        assert response.status_code == 422
        assert list(response.json()["fields"]) == [field]

    def test_supervisor_is_refused(self, supervisor_client, site):
        assert post_user(supervisor_client, site).status_code == 403

    def test_admin_cannot_grant_a_site_they_lack(self, admin_client, site, other_site):
        response = post_user(admin_client, site, siteIds=[site.id, other_site.id])

        assert response.status_code == 404
        assert not User.objects.filter(email=INVITED_EMAIL).exists()

    def test_user_of_the_same_site_is_409(self, admin_client, site, operator):
        assert post_user(admin_client, site, email=operator.email.upper()).status_code == 409

    def test_admin_cannot_attach_a_user_of_another_site(self, admin_client, site, other_site):
        other_user = UserFactory(sites=[other_site])

        response = post_user(admin_client, site, email=other_user.email)

        assert response.status_code == 409
        assert list(other_user.sites.all()) == [other_site]

    def test_user_without_a_site_gets_the_site(self, admin_client, site):
        user = UserFactory()

        post_user(admin_client, site, email=user.email)

        assert list(user.sites.all()) == [site]

    def test_user_without_a_site_keeps_their_password(self, admin_client, site):
        user = UserFactory(is_active=False)

        post_user(admin_client, site, email=user.email)

        assert post_login(user.email).status_code == 200

    def test_deactivation_voids_the_link_for_good(self, admin_client, invited_user, link):
        patch_user(admin_client, invited_user, active=False)
        patch_user(admin_client, invited_user, active=True)

        assert submit_password(link).status_code == 410

    def test_anonymous_reset_request_does_not_void_the_link(self, link):
        post_password_reset(INVITED_EMAIL)

        assert submit_password(link).status_code == 200


class TestResend:
    def test_sends_a_working_link(self, admin_client, invited_user, mailoutbox):
        assert post_invitation(admin_client, invited_user).status_code == 204
        assert submit_password(find_link(mailoutbox[1].body)).status_code == 200

    def test_superseded_link_is_refused(self, admin_client, invited_user, link):
        post_invitation(admin_client, invited_user)

        assert submit_password(link).status_code == 410

    def test_user_with_a_password_is_409(self, admin_client, operator):
        assert post_invitation(admin_client, operator).status_code == 409

    def test_deactivated_user_is_409(self, admin_client, site):
        user = UserFactory(password=None, is_active=False, sites=[site])

        assert post_invitation(admin_client, user).status_code == 409

    def test_user_of_another_site_is_404(self, admin_client, other_site):
        user = UserFactory(password=None, sites=[other_site])

        assert post_invitation(admin_client, user).status_code == 404

    def test_user_shared_with_another_site_is_403(self, admin_client, site, other_site):
        user = UserFactory(password=None, sites=[site, other_site])

        assert post_invitation(admin_client, user).status_code == 403
