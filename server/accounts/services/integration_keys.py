import secrets

from django.utils import timezone

from accounts.hashing import hash_secret
from accounts.models import IntegrationKey, Site

# Lets people and secret scanners recognize a key.
KEY_PREFIX = "dtk_"


def create_integration_key(site: Site, source: str) -> tuple[IntegrationKey, str]:
    """Returns the key and its secret, which cannot be read again."""
    secret = KEY_PREFIX + secrets.token_hex(32)
    return site.integration_keys.create(source=source, key_hash=hash_secret(secret)), secret


def revoke_integration_key(key: IntegrationKey) -> None:
    if key.revoked_at is None:
        key.revoked_at = timezone.now()
        key.save(update_fields=["revoked_at"])
