from functools import cache
from itertools import cycle

from django.contrib.auth.hashers import make_password

from accounts.hashing import hash_secret
from accounts.models import IntegrationKey, Site, User
from damage.services.damage_types import create_default_damage_types
from dev_server.credentials import read_credentials
from dev_server.sites import SAMPLE_SITES

DISPLAY_NAMES = [
    "Sanne de Vries",
    "Marek Kowalski",
    "Fatima El Amrani",
    "Aroha Ngata",
    "Sione Taufa",
    "Grace Chen",
    "Luis Ortega",
    "Priya Raman",
    "Tom Becker",
]


def seed_accounts() -> None:
    """Creates the sites, and the users and integration keys of dev/credentials.json."""
    sites = {}
    for sample_site in SAMPLE_SITES:
        site = Site.objects.create(name=sample_site.name, timezone=sample_site.timezone)
        create_default_damage_types(site)
        sites[site.name] = site

    credentials = read_credentials()
    # Argon2 is slow by design, and the users share a password.
    hash_password = cache(make_password)
    for entry, display_name in zip(credentials["users"], cycle(DISPLAY_NAMES)):
        user = User.objects.create(
            email=entry["email"],
            password=hash_password(entry["password"]),
            display_name=display_name,
            role=entry["role"],
        )
        user.sites.set(sites[name] for name in entry["sites"])
    for entry in credentials["integrationKeys"]:
        IntegrationKey.objects.create(
            site=sites[entry["site"]], source=entry["source"], key_hash=hash_secret(entry["key"])
        )
