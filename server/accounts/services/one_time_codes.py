import secrets
from datetime import timedelta

from django.conf import settings
from django.urls import reverse
from django.utils import timezone

from accounts.hashing import hash_secret
from accounts.models import CodePurpose, OneTimeCode, User

CODE_LIFETIMES: dict[str, timedelta] = {
    CodePurpose.INVITATION: timedelta(days=7),
    CodePurpose.PASSWORD_RESET: timedelta(hours=1),
}
# How long an e-mail that cannot be sent is retried.
UNSENT_CODE_LIFETIME = timedelta(days=3)


def replace_code(user: User, purpose: CodePurpose, *, needs_email: bool) -> OneTimeCode:
    """Voids the user's previous code of that purpose. The caller holds the lock on user."""
    user.one_time_codes.filter(purpose=purpose).delete()
    now = timezone.now()
    return user.one_time_codes.create(
        purpose=purpose,
        expires_at=now + UNSENT_CODE_LIFETIME,
        email_due_at=now if needs_email else None,
    )


def issue_link(code: OneTimeCode) -> str:
    """Gives code a new secret and lifetime. The returned link is the only copy of the secret."""
    secret = secrets.token_hex(20)
    OneTimeCode.objects.filter(id=code.id).update(
        code_hash=hash_secret(secret), expires_at=timezone.now() + CODE_LIFETIMES[code.purpose]
    )
    return settings.PUBLIC_URL + reverse("set-password", query={"code": secret})


def create_password_link(user: User) -> str:
    """Returns a link without e-mailing it. The caller holds the lock on user."""
    purpose = CodePurpose.PASSWORD_RESET if user.has_usable_password() else CodePurpose.INVITATION
    return issue_link(replace_code(user, purpose, needs_email=False))


def find_valid_code(secret: str) -> OneTimeCode | None:
    return (
        OneTimeCode.objects.select_related("user")
        .filter(code_hash=hash_secret(secret), expires_at__gt=timezone.now(), user__is_active=True)
        .first()
    )
