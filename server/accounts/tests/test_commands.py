import uuid

import pytest
from django.core.management import CommandError
from rest_framework.exceptions import AuthenticationFailed

from accounts.authentication import authenticate_integration_key
from accounts.management.site_option import get_site_by_name
from accounts.models import IntegrationKey
from accounts.services.integration_keys import create_integration_key
from accounts.tests.api_requests import post_login
from accounts.tests.factories import SiteFactory, UserFactory
from accounts.tests.links import NEW_PASSWORD, submit_password
from tests.support.commands import run_command

pytestmark = pytest.mark.django_db


class TestSiteOption:
    def test_ignores_case_and_outer_spaces(self):
        site = SiteFactory(name="Leeds DC")

        assert get_site_by_name(" leeds dc ") == site

    def test_unknown_name_lists_the_existing_sites(self):
        SiteFactory(name="Leeds DC")

        with pytest.raises(CommandError, match="Existing sites: 'Leeds DC'"):
            get_site_by_name("Leeds")


class TestIntegrationKeys:
    def test_printed_key_authenticates_its_site_and_source(self, site):
        secret = run_command("create_integration_key", "--site", site.name, "--source", "vision")

        key = authenticate_integration_key(secret)

        assert (key.site, key.source) == (site, "vision")

    def test_key_is_not_stored_in_clear(self, site):
        secret = run_command("create_integration_key", "--site", site.name, "--source", "wms")

        assert secret not in str(IntegrationKey.objects.values().get())

    def test_revoked_key_is_refused(self, site):
        key, secret = create_integration_key(site, "wms")

        run_command("revoke_integration_key", key.id)

        with pytest.raises(AuthenticationFailed):
            authenticate_integration_key(secret)

    def test_revoking_an_unknown_id_fails(self):
        with pytest.raises(CommandError, match="No integration key has the ID"):
            run_command("revoke_integration_key", uuid.uuid4())

    def test_list_shows_the_status_of_each_key(self, site):
        revoked_key, _ = create_integration_key(site, "wms")
        create_integration_key(site, "vision")
        run_command("revoke_integration_key", revoked_key.id)

        _, first_row, second_row = run_command("list_integration_keys").splitlines()

        assert {str(revoked_key.id), "wms", "revoked"} <= set(first_row.split())
        assert {"vision", "active"} <= set(second_row.split())

    def test_list_can_be_limited_to_one_site(self, site, other_site):
        key, _ = create_integration_key(site, "wms")
        create_integration_key(other_site, "wms")

        _, *rows = run_command("list_integration_keys", "--site", site.name).splitlines()

        assert [row.split()[0] for row in rows] == [str(key.id)]


class TestPasswordLink:
    def test_printed_link_sets_the_password(self, operator):
        submit_password(run_command("create_password_link", "--email", operator.email.upper()))

        assert post_login(operator.email, NEW_PASSWORD).status_code == 200

    def test_deactivated_user_gets_no_link(self):
        with pytest.raises(CommandError, match="matches no active user"):
            run_command("create_password_link", "--email", UserFactory(is_active=False).email)
