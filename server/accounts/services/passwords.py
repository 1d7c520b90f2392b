from collections.abc import Iterable

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.db import transaction

from accounts.locks import lock_users
from accounts.models import CodePurpose, OneTimeCode, User
from accounts.rate_limits import (
    RESET_REQUESTS_PER_EMAIL,
    RESET_REQUESTS_PER_IP,
    WRONG_PASSWORDS_PER_EMAIL,
)
from accounts.services.one_time_codes import replace_code
from accounts.signals import send_access_changed
from accounts.tasks import send_code_email
from core.task_queue import enqueue_on_commit


def replace_password(user: User, password: str, kept_session_ids: Iterable[str] = ()) -> None:
    """Also voids the user's links and ends their sessions. The caller holds the lock on user."""
    user.set_password(password)
    user.save(update_fields=["password"])
    user.one_time_codes.all().delete()
    user.sessions.exclude(id__in=kept_session_ids).delete()
    WRONG_PASSWORDS_PER_EMAIL.clear_attempts(user.email)
    send_access_changed(user.id)


def change_password(user: User, session_id: str, current_password: str, new_password: str) -> None:
    try:
        validate_password(new_password, user)
    except ValidationError as error:
        raise ValidationError({"newPassword": error.messages}) from error

    with transaction.atomic():
        user = lock_users().get(id=user.id)
        WRONG_PASSWORDS_PER_EMAIL.check_attempts(user.email)
        if user.check_password(current_password):
            replace_password(user, new_password, kept_session_ids=[session_id])
            return
        WRONG_PASSWORDS_PER_EMAIL.record_attempt(user.email)
    # Raised after the commit, so that the recorded attempt is not rolled back.
    raise ValidationError({"currentPassword": "This is not your current password."})


@transaction.atomic
def request_password_reset(email: str, ip_address: str) -> None:
    user = lock_users().filter(email=email, is_active=True).first()
    RESET_REQUESTS_PER_EMAIL.consume_attempt(email)
    RESET_REQUESTS_PER_IP.consume_attempt(ip_address)
    if user is not None:
        code = replace_code(user, CodePurpose.PASSWORD_RESET, needs_email=True)
        enqueue_on_commit(send_code_email, code.id)


@transaction.atomic
def redeem_code(code: OneTimeCode, password: str) -> bool:
    """Sets the password. Returns False if code has been used or voided since it was read."""
    user = lock_users().get(id=code.user_id)
    if not user.one_time_codes.filter(code_hash=code.code_hash).exists():
        return False
    replace_password(user, password)
    return True
