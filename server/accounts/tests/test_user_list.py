import pytest

from accounts.tests.factories import UserFactory
from core.pagination import PAGE_SIZE
from tests.support.queries import count_list_queries


@pytest.fixture
def admin(site):
    return UserFactory(role="admin", display_name="Admin", sites=[site])


def list_names(client, **query):
    return [user["displayName"] for user in client.get("/users", query).json()["results"]]


def test_orders_by_name_ignoring_case(admin_client, site):
    UserFactory(display_name="Zoe", sites=[site])
    UserFactory(display_name="bea", sites=[site])

    assert list_names(admin_client) == ["Admin", "bea", "Zoe"]


def test_includes_deactivated_users(admin_client, site):
    UserFactory(display_name="Bea", is_active=False, sites=[site])

    assert list_names(admin_client) == ["Admin", "Bea"]


def test_omits_users_of_other_sites_and_of_none(admin_client, other_site):
    UserFactory(sites=[other_site])
    UserFactory()

    assert list_names(admin_client) == ["Admin"]


def test_lists_a_user_with_two_sites_once(admin, admin_client, other_site):
    admin.sites.add(other_site)

    assert list_names(admin_client) == ["Admin"]


def test_site_id_narrows_the_list(admin, admin_client, site, other_site):
    admin.sites.add(other_site)
    UserFactory(sites=[other_site])

    assert list_names(admin_client, siteId=site.id) == ["Admin"]


@pytest.mark.parametrize("search_text", ["OKAF", "okafor nadia", " n.o@depot "])
def test_search_matches_name_or_email(admin_client, site, search_text):
    UserFactory(display_name="Nadia Okafor", email="n.o@depot.example", sites=[site])

    assert list_names(admin_client, q=search_text) == ["Nadia Okafor"]


@pytest.mark.parametrize("search_text", ["%", "_"])
def test_search_has_no_wildcards(admin_client, search_text):
    assert list_names(admin_client, q=search_text) == []


def test_paging_returns_users_with_equal_names_once(admin_client, site):
    UserFactory.create_batch(PAGE_SIZE + 1, display_name="Sam", sites=[site])

    first_page = admin_client.get("/users").json()
    second_page = admin_client.get("/users", {"cursor": first_page["nextCursor"]}).json()

    listed_ids = [user["id"] for user in first_page["results"] + second_page["results"]]
    assert sorted(listed_ids) == sorted(str(user.id) for user in site.users.all())


def test_query_count_is_the_same_for_one_user_and_a_full_page(admin_client, site):
    one_row_query_count = count_list_queries(admin_client, "/users", 1)
    UserFactory.create_batch(PAGE_SIZE, sites=[site])

    assert count_list_queries(admin_client, "/users", PAGE_SIZE) == one_row_query_count == 3


def test_supervisor_is_refused(supervisor_client):
    assert supervisor_client.get("/users").status_code == 403


def test_detail_equals_the_list_row(admin, admin_client):
    [row] = admin_client.get("/users").json()["results"]

    assert admin_client.get(f"/users/{admin.id}").json() == row


def test_detail_of_another_sites_user_is_404(admin_client, other_site):
    assert admin_client.get(f"/users/{UserFactory(sites=[other_site]).id}").status_code == 404
