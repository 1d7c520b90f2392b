from dataclasses import dataclass
from typing import Any, cast

from django.contrib.auth.hashers import make_password
from django.db import transaction
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken

from accounts.locks import lock_users
from accounts.models import User, UserSession
from accounts.rate_limits import WRONG_PASSWORDS_PER_EMAIL, WRONG_PASSWORDS_PER_IP
from accounts.signals import send_access_changed


@dataclass(frozen=True)
class TokenPair:
    access_token: str
    refresh_token: str


def issue_tokens(session: UserSession) -> TokenPair:
    refresh_token = RefreshToken()
    refresh_token["user_id"] = str(session.user_id)
    refresh_token["session_id"] = str(session.id)
    refresh_token["generation"] = session.generation + 1
    return TokenPair(str(refresh_token.access_token), str(refresh_token))


def start_session(user: User) -> TokenPair:
    return issue_tokens(user.sessions.create())


def sign_in(email: str, password: str, ip_address: str) -> TokenPair:
    with transaction.atomic():
        # The lock keeps parallel guesses within the limit.
        user = lock_users().filter(email=email).first()
        WRONG_PASSWORDS_PER_EMAIL.check_attempts(email)
        WRONG_PASSWORDS_PER_IP.check_attempts(ip_address)
        if user is None:
            # Takes as long as check_password, so the response time reveals no account.
            make_password(password)
        elif user.check_password(password):
            if not user.is_active:
                raise AuthenticationFailed(
                    "This account is deactivated. Ask your administrator for access.",
                    "account_deactivated",
                )
            WRONG_PASSWORDS_PER_EMAIL.clear_attempts(email)
            return start_session(user)
        WRONG_PASSWORDS_PER_EMAIL.record_attempt(email)
        WRONG_PASSWORDS_PER_IP.record_attempt(ip_address)
    # Raised after the commit, so that the recorded attempts are not rolled back.
    raise AuthenticationFailed("Wrong e-mail or password.", "invalid_credentials")


def decode_refresh_token(encoded_token: str) -> RefreshToken | None:
    """Returns None if encoded_token is invalid or has expired."""
    try:
        return RefreshToken(cast(Any, encoded_token))
    except TokenError:
        return None


@transaction.atomic
def refresh_session(refresh_token: str) -> TokenPair:
    """refresh_token stays valid until its successor is used, so a lost response can be retried."""
    token = decode_refresh_token(refresh_token)
    if token is None:
        raise AuthenticationFailed("The refresh token is invalid or has expired.")
    session = (
        UserSession.objects.select_for_update(of=["self"])
        .filter(id=token["session_id"], generation__lte=token["generation"], user__is_active=True)
        .first()
    )
    if session is None:
        raise AuthenticationFailed("The refresh token has been revoked.")
    session.generation = token["generation"]
    session.save()
    return issue_tokens(session)


def sign_out(refresh_token: str) -> None:
    if token := decode_refresh_token(refresh_token):
        session = UserSession.objects.filter(id=token["session_id"]).first()
        if session is not None:
            session.delete()
            send_access_changed(session.user_id)
