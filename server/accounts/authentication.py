from functools import lru_cache
from typing import Any, cast

from django.utils import timezone
from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from accounts.hashing import hash_secret
from accounts.models import IntegrationKey, User

# Every request runs this query. As raw SQL it takes half the CPU time of the equivalent queryset.
SESSION_USER_SQL = """
    SELECT account.*,
        ARRAY(SELECT site_id FROM accounts_user_sites WHERE user_id = account.id) AS site_ids
    FROM accounts_user AS account
    JOIN accounts_usersession AS session ON session.user_id = account.id
    WHERE session.id = %s AND account.is_active
"""


def parse_bearer_token(authorization_header: str) -> str:
    """Returns the token of a Bearer header, or "" for any other header."""
    scheme, _, token = authorization_header.partition(" ")
    return token.strip() if scheme.lower() == "bearer" else ""


@lru_cache(maxsize=1024)
def decode_access_token(encoded_token: str) -> AccessToken:
    """Verifies the signature once for a token's requests. A cached token may have expired."""
    return AccessToken(cast(Any, encoded_token))


def authenticate_access_token(encoded_token: str) -> tuple[User, AccessToken]:
    """Reads the token's user, role and sites from the database, or raises AuthenticationFailed."""
    try:
        token = decode_access_token(encoded_token)
        token.check_exp(current_time=timezone.now())
    except TokenError as error:
        raise AuthenticationFailed("The access token is invalid or has expired.") from error

    users = list(User.objects.raw(SESSION_USER_SQL, [token.get("session_id")]))
    if not users:
        raise AuthenticationFailed("The access token has been revoked.")
    return users[0], token


def authenticate_integration_key(secret: str) -> IntegrationKey:
    try:
        return IntegrationKey.objects.select_related("site").get(
            key_hash=hash_secret(secret), revoked_at=None
        )
    except IntegrationKey.DoesNotExist as error:
        raise AuthenticationFailed("The integration key is unknown or revoked.") from error


def get_request_user(request: Request) -> User:
    """Returns request.user with its type, for a view that requires authentication."""
    return cast(User, request.user)


class BearerAuthentication(BaseAuthentication):
    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


class AccessTokenAuthentication(BearerAuthentication):
    def authenticate(self, request: Request) -> tuple[User, AccessToken] | None:
        encoded_token = parse_bearer_token(request.META.get("HTTP_AUTHORIZATION", ""))
        return authenticate_access_token(encoded_token) if encoded_token else None


class IntegrationKeyAuthentication(BearerAuthentication):
    """Sets request.auth to the IntegrationKey. The request has no user."""

    def authenticate(self, request: Request) -> tuple[None, IntegrationKey] | None:
        secret = parse_bearer_token(request.META.get("HTTP_AUTHORIZATION", ""))
        return (None, authenticate_integration_key(secret)) if secret else None


class AccessTokenScheme(OpenApiAuthenticationExtension):
    target_class = AccessTokenAuthentication
    name = "accessToken"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}


class IntegrationKeyScheme(OpenApiAuthenticationExtension):
    target_class = IntegrationKeyAuthentication
    name = "integrationKey"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer"}
