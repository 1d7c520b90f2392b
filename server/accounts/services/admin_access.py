"""What an admin may do to other users."""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from uuid import UUID

from django.db import transaction
from rest_framework.exceptions import NotFound, PermissionDenied

from accounts.locks import lock_users
from accounts.models import Site, User
from core.errors import ConflictError
from core.permissions import Role


@contextmanager
def lock_admin_sites(admin: User) -> Iterator[set[UUID]]:
    """Opens a transaction that locks the admin's sites, and yields those that they still hold.

    Two admins who remove each other therefore run in turn, and the second is refused.
    """
    with transaction.atomic():
        sites = Site.objects.filter(id__in=admin.site_ids)
        locked_site_ids = {site.id for site in sites.order_by("id").select_for_update(no_key=True)}
        current_admin = User.objects.get(id=admin.id)
        if not is_active_admin(current_admin):
            raise PermissionDenied("You are no longer an admin.")
        yield locked_site_ids.intersection(current_admin.site_ids)


def is_active_admin(user: User) -> bool:
    """An admin who has not accepted the invitation does not count: it may never arrive."""
    return user.role == Role.ADMIN and user.is_active and user.has_usable_password()


def lock_site_user(user_id: UUID, admin_site_ids: set[UUID]) -> User:
    """Returns the locked user, or raises NotFound if they have none of admin_site_ids."""
    user = lock_users().get(id=user_id)
    if admin_site_ids.isdisjoint(user.site_ids):
        raise NotFound
    return user


def check_can_grant(site_ids: Iterable[UUID], admin_site_ids: set[UUID]) -> None:
    if not admin_site_ids.issuperset(site_ids):
        raise NotFound("You can only give access to your own sites.")


def check_can_edit(user: User, admin_site_ids: set[UUID]) -> None:
    if not admin_site_ids.issuperset(user.site_ids):
        raise PermissionDenied(
            "This person also works at a site that you do not manage. "
            "You can only remove them from your own sites."
        )


def check_sites_have_admin(site_ids: Iterable[UUID]) -> None:
    for site in Site.objects.filter(id__in=site_ids).order_by("name"):
        if not any(is_active_admin(user) for user in site.users.filter(role=Role.ADMIN)):
            raise ConflictError(
                f"{site.name} would have no admin who can sign in. "
                "Make someone else an admin first.",
                "last_admin",
            )
