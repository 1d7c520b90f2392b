from functools import partial

import pytest
from rest_framework.exceptions import NotFound, PermissionDenied

from accounts.authentication import authenticate_access_token
from accounts.services.user_updates import update_user
from accounts.tests.api_requests import patch_user
from accounts.tests.factories import UserFactory
from tests.support.clients import create_access_token, create_user_client
from tests.support.concurrency import run_concurrently


@pytest.fixture(params=[{"role": "operator"}, {"active": False}, {"siteIds": []}], ids=str)
def removal(request):
    """Each request body that takes an admin away from a site."""
    return request.param


@pytest.fixture
def second_admin(site):
    return UserFactory(role="admin", sites=[site])


def count_admins(site):
    return site.users.filter(role="admin", is_active=True).count()


def test_last_admin_cannot_be_removed(admin, admin_client, site, removal):
    response = patch_user(admin_client, admin, **removal)

    assert (response.status_code, response.json()["code"]) == (409, "last_admin")
    assert count_admins(site) == 1


def test_one_of_two_admins_can_be_removed(admin, admin_client, second_admin, removal):
    assert patch_user(admin_client, admin, **removal).status_code == 200


def test_last_admin_can_be_renamed(admin, admin_client):
    assert patch_user(admin_client, admin, displayName="Nadia").status_code == 200


@pytest.mark.parametrize("attributes", [{"is_active": False}, {"password": None}])
def test_admin_who_cannot_sign_in_does_not_count(admin, admin_client, site, attributes):
    UserFactory(role="admin", sites=[site], **attributes)

    assert patch_user(admin_client, admin, role="operator").status_code == 409


def test_refusal_names_the_site_without_an_admin(admin, admin_client, second_admin, other_site):
    admin.sites.add(other_site)

    response = patch_user(admin_client, admin, role="operator")

    assert response.json()["message"].startswith(f"{other_site.name} would have no admin")


def test_two_admins_leaving_concurrently_keep_one(
    transactional_db, admin, second_admin, site, removal
):
    run_concurrently(
        partial(patch_user, create_user_client(admin), admin, **removal),
        partial(patch_user, create_user_client(second_admin), second_admin, **removal),
    )

    assert count_admins(site) == 1


def test_two_admins_removing_each_other_keep_one(
    transactional_db, admin, second_admin, site, removal
):
    run_concurrently(
        partial(patch_user, create_user_client(admin), second_admin, **removal),
        partial(patch_user, create_user_client(second_admin), admin, **removal),
    )

    assert count_admins(site) == 1


def test_admin_removed_after_authentication_cannot_edit(
    admin_client, second_admin, operator, removal
):
    authenticated_admin, _ = authenticate_access_token(create_access_token(second_admin))
    patch_user(admin_client, second_admin, **removal)

    with pytest.raises((PermissionDenied, NotFound)):
        update_user(authenticated_admin, operator.id, role="admin")
