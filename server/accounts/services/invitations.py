from uuid import UUID

from django.contrib.auth.hashers import make_password

from accounts.locks import lock_users
from accounts.models import CodePurpose, User
from accounts.rate_limits import INVITATIONS_PER_EMAIL
from accounts.services.admin_access import (
    check_can_edit,
    check_can_grant,
    lock_admin_sites,
    lock_site_user,
)
from accounts.services.one_time_codes import replace_code
from accounts.signals import send_access_changed
from accounts.tasks import send_code_email
from core.errors import ConflictError
from core.task_queue import enqueue_on_commit


def lock_or_create_user(email: str) -> User:
    """A new user has no password, role or site until grant_first_access."""
    user, _ = lock_users().get_or_create(email=email, defaults={"password": make_password(None)})
    return user


def grant_first_access(user: User, display_name: str, role: str, site_ids: list[UUID]) -> None:
    """Sets up a user who has no site: a new one, or one who was removed from every site."""
    user.display_name = display_name
    user.role = role
    user.is_active = True
    user.save()
    user.set_sites(site_ids)
    send_access_changed(user.id)


def send_invitation(user: User) -> None:
    INVITATIONS_PER_EMAIL.consume_attempt(user.email)
    code = replace_code(user, CodePurpose.INVITATION, needs_email=True)
    enqueue_on_commit(send_code_email, code.id)


def invite_user(
    admin: User, email: str, display_name: str, role: str, site_ids: list[UUID]
) -> User:
    with lock_admin_sites(admin) as admin_site_ids:
        check_can_grant(site_ids, admin_site_ids)
        user = lock_or_create_user(email)
        if admin_site_ids.intersection(user.site_ids):
            raise ConflictError(
                "This person is already a user at one of your sites.", "email_taken"
            )
        if user.site_ids:
            raise ConflictError(
                "This person is a user at another site. Its admin must remove them first.",
                "email_taken",
            )
        grant_first_access(user, display_name, role, site_ids)
        send_invitation(user)
        return user


def resend_invitation(admin: User, user_id: UUID) -> None:
    with lock_admin_sites(admin) as admin_site_ids:
        user = lock_site_user(user_id, admin_site_ids)
        check_can_edit(user, admin_site_ids)
        if not user.is_active:
            raise ConflictError("This account is deactivated. Reactivate it first.")
        if user.has_usable_password():
            raise ConflictError(
                "This person has already set a password. They can reset it on the sign-in screen."
            )
        send_invitation(user)
