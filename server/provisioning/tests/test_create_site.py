import pytest
from django.core.management import CommandError

from accounts.models import Site, User
from accounts.tests.api_requests import get_me, post_login
from accounts.tests.factories import SiteFactory, UserFactory
from accounts.tests.links import NEW_PASSWORD, find_link, submit_password
from damage.models import DamageType
from tests.support.commands import run_command

pytestmark = pytest.mark.django_db

ADMIN_EMAIL = "ada@example.com"


def run_create_site(*arguments, name="Leeds DC", timezone="Europe/London", email=ADMIN_EMAIL):
    return run_command(
        "create_site", "--name", name, "--timezone", timezone, "--admin-email", email, *arguments
    )


def test_printed_link_leads_to_a_signed_in_admin_of_the_site():
    submit_password(find_link(run_create_site()))

    user = get_me(post_login(ADMIN_EMAIL, NEW_PASSWORD).json()).json()

    [site] = user["sites"]
    assert (user["role"], site["name"], site["timezone"]) == ("admin", "Leeds DC", "Europe/London")


def test_sends_no_email(transactional_db, mailoutbox):
    run_create_site()

    assert mailoutbox == []


def test_site_starts_with_the_default_damage_types():
    run_create_site()

    assert DamageType.objects.filter(site__name="Leeds DC", label="Crushed corner").exists()


@pytest.mark.parametrize(
    ("arguments", "expected_name"), [([], "ada"), (["--admin-name", "Ada Obi"], "Ada Obi")]
)
def test_admin_name_comes_from_the_option_or_the_address(arguments, expected_name):
    run_create_site(*arguments)

    assert User.objects.get().display_name == expected_name


def test_existing_admin_gets_a_further_site(admin, site):
    run_create_site(email=f" {admin.email.upper()} ")

    assert set(admin.sites.values_list("name", flat=True)) == {site.name, "Leeds DC"}


def test_admin_with_a_password_gets_no_link(admin):
    assert "/set-password" not in run_create_site(email=admin.email)


@pytest.mark.parametrize(
    "attributes", [{"role": "operator"}, {"role": "admin", "is_active": False}]
)
def test_user_who_is_not_an_active_admin_is_refused(site, attributes):
    user = UserFactory(sites=[site], **attributes)

    with pytest.raises(CommandError, match="not an active admin"):
        run_create_site(email=user.email)

    assert list(Site.objects.all()) == [site]


def test_existing_name_is_refused_ignoring_case():
    SiteFactory(name="LEEDS DC")

    with pytest.raises(CommandError, match="--name 'Leeds DC': A site with this name exists"):
        run_create_site()


@pytest.mark.parametrize("timezone", ["Leeds", "europe/london", "localtime", "../UTC", ""])
def test_invalid_timezone_is_refused(timezone):
    with pytest.raises(CommandError, match="--timezone"):
        run_create_site(timezone=timezone)


def test_invalid_email_is_refused():
    with pytest.raises(CommandError, match="--admin-email 'ada'"):
        run_create_site(email="ada")
