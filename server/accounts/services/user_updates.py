from typing import Any
from uuid import UUID

from rest_framework.exceptions import ValidationError

from accounts.models import User
from accounts.services.admin_access import (
    check_can_edit,
    check_can_grant,
    check_sites_have_admin,
    is_active_admin,
    lock_admin_sites,
    lock_site_user,
)
from accounts.signals import send_access_changed


def update_user(
    admin: User, user_id: UUID, site_ids: list[UUID] | None = None, **field_values: Any
) -> User:
    """field_values may hold email, display_name, role and is_active. An equal value is no edit."""
    with lock_admin_sites(admin) as admin_site_ids:
        user = lock_site_user(user_id, admin_site_ids)
        was_active_admin = is_active_admin(user)
        old_site_ids = set(user.site_ids)
        new_site_ids = old_site_ids if site_ids is None else set(site_ids)
        added_site_ids = new_site_ids - old_site_ids
        removed_site_ids = old_site_ids - new_site_ids
        changes = {
            name: value for name, value in field_values.items() if value != getattr(user, name)
        }

        if "email" in changes:
            raise ValidationError({"email": "An e-mail address cannot be changed."})
        # Removing the admin's own sites is the only change that is allowed for any user.
        if changes or added_site_ids or not admin_site_ids.issuperset(removed_site_ids):
            check_can_edit(user, admin_site_ids)
        check_can_grant(added_site_ids, admin_site_ids)

        for name, value in changes.items():
            setattr(user, name, value)
        user.save(update_fields=list(changes))
        user.set_sites(new_site_ids)
        if was_active_admin:
            check_sites_have_admin(old_site_ids)

        if not user.is_active:
            # Reactivation must not bring old tokens and links back.
            user.sessions.all().delete()
            user.one_time_codes.all().delete()
        if new_site_ids != old_site_ids or "role" in changes or "is_active" in changes:
            send_access_changed(user.id)
        return user
