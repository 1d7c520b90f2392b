from rest_framework.test import APIClient
from rest_framework_simplejwt.tokens import AccessToken

from accounts.services.integration_keys import create_integration_key
from accounts.services.sessions import start_session


def create_access_token(user, lifetime=None):
    """Signs user in. lifetime is a timedelta, negative for an expired token."""
    token = AccessToken(start_session(user).access_token)
    token.set_exp(lifetime=lifetime)
    return str(token)


def create_key_secret(site, source):
    _, secret = create_integration_key(site, source)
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
