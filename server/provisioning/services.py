from django.db import transaction
from rest_framework.exceptions import ValidationError

from accounts.models import MAX_NAME_LENGTH, Site
from accounts.services.invitations import grant_first_access, lock_or_create_user
from accounts.services.one_time_codes import create_password_link
from accounts.signals import send_access_changed
from core.permissions import Role
from damage.services.damage_types import create_default_damage_types


@transaction.atomic
def create_site(name: str, timezone: str, admin_email: str, admin_name: str) -> str | None:
    """Returns the admin's invitation link, or None if they already have a password."""
    if Site.objects.filter(name__iexact=name).exists():
        raise ValidationError({"name": "A site with this name exists."})
    site = Site.objects.create(name=name, timezone=timezone)
    create_default_damage_types(site)

    admin = lock_or_create_user(admin_email)
    if not admin.site_ids:
        default_name = admin.display_name or admin_email.partition("@")[0][:MAX_NAME_LENGTH]
        grant_first_access(admin, admin_name or default_name, Role.ADMIN, [site.id])
    elif admin.role == Role.ADMIN and admin.is_active:
        admin.set_sites([*admin.site_ids, site.id])
        send_access_changed(admin.id)
    else:
        # A user has one role, so a promotion would also apply at their other sites.
        raise ValidationError({"admin_email": "This user exists and is not an active admin."})
    return None if admin.has_usable_password() else create_password_link(admin)
