import pytest

from accounts.tests.api_requests import get_me, patch_user, post_login, post_refresh
from accounts.tests.factories import SiteFactory, UserFactory


class TestEdit:
    @pytest.mark.parametrize(
        ("field", "value"), [("displayName", "Nadia"), ("role", "supervisor"), ("active", False)]
    )
    def test_changes_only_the_given_field(self, admin_client, operator, field, value):
        user_before = admin_client.get(f"/users/{operator.id}").json()

        patch_user(admin_client, operator, **{field: value})

        assert admin_client.get(f"/users/{operator.id}").json() == user_before | {field: value}

    def test_replaces_the_sites(self, admin, admin_client, operator, other_site):
        admin.sites.add(other_site)

        response = patch_user(admin_client, operator, siteIds=[other_site.id])

        assert response.json()["siteIds"] == [str(other_site.id)]
        assert list(operator.sites.all()) == [other_site]

    def test_email_cannot_change(self, admin_client, operator):
        response = patch_user(admin_client, operator, email="new@example.com")

        assert response.status_code == 422
        assert list(response.json()["fields"]) == ["email"]

    def test_admin_cannot_grant_a_site_they_lack(self, admin_client, operator, site, other_site):
        response = patch_user(admin_client, operator, siteIds=[site.id, other_site.id])

        assert response.status_code == 404
        assert list(operator.sites.all()) == [site]

    def test_admin_cannot_attach_a_user_of_another_site(self, admin_client, site, other_site):
        user = UserFactory(sites=[other_site])

        assert patch_user(admin_client, user, siteIds=[site.id, other_site.id]).status_code == 404

    def test_supervisor_cannot_promote_themselves(self, supervisor, supervisor_client):
        assert patch_user(supervisor_client, supervisor, role="admin").status_code == 403

    @pytest.mark.parametrize("body", [{"role": "admin"}, {"active": False}, {"siteIds": []}])
    def test_access_change_is_signalled(
        self, transactional_db, admin_client, operator, access_changes, body
    ):
        patch_user(admin_client, operator, **body)

        assert access_changes == [operator.id]

    def test_rename_is_not_signalled(
        self, transactional_db, admin_client, operator, access_changes
    ):
        patch_user(admin_client, operator, displayName="Nadia", role=operator.role)

        assert access_changes == []


class TestUserSharedWithAnotherSite:
    @pytest.fixture
    def user(self, site, other_site):
        return UserFactory(sites=[site, other_site])

    @pytest.mark.parametrize(
        "body", [{"displayName": "Nadia"}, {"role": "admin"}, {"active": False}, {"siteIds": []}]
    )
    def test_edit_is_403(self, admin_client, user, body):
        assert patch_user(admin_client, user, **body).status_code == 403

    def test_admin_cannot_add_a_further_site(self, admin, admin_client, user, site, other_site):
        third_site = SiteFactory()
        admin.sites.add(third_site)

        response = patch_user(admin_client, user, siteIds=[site.id, other_site.id, third_site.id])

        assert response.status_code == 403

    def test_admin_can_remove_their_own_site(self, admin_client, user, other_site):
        response = patch_user(admin_client, user, role=user.role, siteIds=[other_site.id])

        assert response.status_code == 200
        assert list(user.sites.all()) == [other_site]


class TestDeactivation:
    @pytest.fixture
    def old_tokens(self, admin_client, operator):
        tokens = post_login(operator.email).json()
        patch_user(admin_client, operator, active=False)
        return tokens

    def test_access_token_is_refused_at_once(self, old_tokens):
        assert get_me(old_tokens).status_code == 401

    def test_refresh_is_401(self, old_tokens):
        assert post_refresh(old_tokens).status_code == 401

    def test_reactivated_user_can_sign_in(self, admin_client, operator, old_tokens):
        patch_user(admin_client, operator, active=True)

        assert post_login(operator.email).status_code == 200

    def test_reactivation_does_not_restore_old_tokens(self, admin_client, operator, old_tokens):
        patch_user(admin_client, operator, active=True)

        assert post_refresh(old_tokens).status_code == 401
