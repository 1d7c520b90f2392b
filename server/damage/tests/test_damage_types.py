import pytest
from django.utils import timezone

from damage.services.damage_types import create_default_damage_types
from damage.tests.factories import DamageTypeFactory
from tests.support.queries import count_list_queries


def list_labels(client, **query):
    return [row["label"] for row in client.get("/damage-types", query).json()["results"]]


def post_type(client, site, label):
    return client.post("/damage-types", {"siteId": str(site.id), "label": label})


def patch_type(client, damage_type, **changes):
    return client.patch(f"/damage-types/{damage_type.id}", changes)


def test_default_types_include_crushed_corner(operator_client, site):
    create_default_damage_types(site)

    assert "Crushed corner" in list_labels(operator_client, active="true")


def test_list_is_sorted_by_label_ignoring_case(operator_client, site):
    for label in ["Wet", "bent", "Crushed"]:
        DamageTypeFactory(site=site, label=label)

    assert list_labels(operator_client) == ["bent", "Crushed", "Wet"]


@pytest.mark.parametrize(
    ("active", "expected"), [("", ["Old", "Wet"]), ("true", ["Wet"]), ("false", ["Old"])]
)
def test_list_filters_by_active(operator_client, site, active, expected):
    DamageTypeFactory(site=site, label="Wet")
    DamageTypeFactory(site=site, label="Old", retired_at=timezone.now())

    assert list_labels(operator_client, active=active) == expected


def test_list_omits_other_sites(operator_client, other_site):
    DamageTypeFactory(site=other_site)

    assert list_labels(operator_client) == []


def test_list_query_count_is_constant(operator_client, site, damage_type):
    single_row_count = count_list_queries(operator_client, "/damage-types", 1)
    DamageTypeFactory.create_batch(49, site=site)

    assert count_list_queries(operator_client, "/damage-types", 50) == single_row_count


def test_admin_adds_type(admin_client, site):
    response = post_type(admin_client, site, " Mould ")

    assert response.status_code == 201
    assert list_labels(admin_client, active="true") == ["Mould"]


@pytest.mark.parametrize("label", ["", "  ", "x" * 61, "CRUSHED CORNER"])
def test_blank_long_or_duplicate_label_is_refused(admin_client, site, damage_type, label):
    response = post_type(admin_client, site, label)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["label"])


def test_label_of_retired_type_suggests_restoring_it(admin_client, site, damage_type):
    patch_type(admin_client, damage_type, active=False)

    assert "Restore it" in post_type(admin_client, site, damage_type.label).json()["message"]


def test_two_sites_can_use_one_label(admin_client, site, other_site):
    DamageTypeFactory(site=other_site, label="Mould")

    assert post_type(admin_client, site, "Mould").status_code == 201


def test_admin_renames_type(admin_client, damage_type):
    patch_type(admin_client, damage_type, label="Crushed Corner")

    assert list_labels(admin_client) == ["Crushed Corner"]


def test_rename_to_existing_label_is_refused(admin_client, site, damage_type):
    DamageTypeFactory(site=site, label="Wet")

    assert patch_type(admin_client, damage_type, label="wet").status_code == 422


def test_admin_restores_retired_type(admin_client, site):
    retired_type = DamageTypeFactory(site=site, retired_at=timezone.now())

    assert patch_type(admin_client, retired_type, active=True).json()["active"] is True


def test_repeated_retirement_keeps_first_time(admin_client, site):
    retired_at = timezone.now()
    retired_type = DamageTypeFactory(site=site, retired_at=retired_at)

    patch_type(admin_client, retired_type, active=False)

    retired_type.refresh_from_db()
    assert retired_type.retired_at == retired_at


def test_retired_type_stays_on_old_reports(admin_client, damage_type, report):
    patch_type(admin_client, damage_type, active=False)

    assert list_labels(admin_client, active="true") == []
    assert admin_client.get(f"/damage-reports/{report['id']}").json() == report


def test_supervisor_cannot_add_or_change_types(supervisor_client, site, damage_type):
    assert post_type(supervisor_client, site, "Mould").status_code == 403
    assert patch_type(supervisor_client, damage_type, active=False).status_code == 403


def test_admin_cannot_reach_types_of_other_site(admin_client, other_site):
    other_type = DamageTypeFactory(site=other_site)

    assert post_type(admin_client, other_site, "Mould").status_code == 404
    assert patch_type(admin_client, other_type, active=False).status_code == 404
