"""The --site option of management commands."""

from django.core.management.base import CommandError, CommandParser

from accounts.models import Site


def add_site_option(parser: CommandParser, required: bool = True) -> None:
    parser.add_argument("--site", required=required, metavar="NAME", help="The site's name.")


def get_site_by_name(name: str) -> Site:
    """Ignores case and outer spaces. Raises a CommandError that lists the existing sites."""
    try:
        return Site.objects.get(name__iexact=name.strip())
    except Site.DoesNotExist as error:
        site_names = ", ".join(repr(site.name) for site in Site.objects.order_by("name"))
        hint = f"Existing sites: {site_names}." if site_names else "Run create_site first."
        raise CommandError(f"--site {name!r} matches no site. {hint}") from error
