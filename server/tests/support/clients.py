import secrets

from rest_framework.test import APIClient
from rest_framework_simplejwt.tokens import AccessToken

from accounts.hashing import hash_secret
from accounts.models import IntegrationKey


def create_access_token(user):
    return str(AccessToken.for_user(user))


def create_key_secret(site, source):
    secret = secrets.token_urlsafe()
    IntegrationKey.objects.create(site=site, source=source, key_hash=hash_secret(secret))
    return secret


def create_bearer_client(token):
    client = APIClient()
    client.default_format = "json"
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {token}")
    return client


def create_user_client(user):
    return create_bearer_client(create_access_token(user))


def create_key_client(site, source):
    return create_bearer_client(create_key_secret(site, source))
