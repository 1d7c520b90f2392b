from uuid import UUID

from django.db.models import Value
from django.db.models.functions import Lower
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from accounts.locks import lock_site
from accounts.models import Site
from damage.models import DamageType

DEFAULT_LABELS = [
    "Broken pallet",
    "Crushed corner",
    "Forklift puncture",
    "Leaking product",
    "Leaning or shifted load",
    "Missing cartons",
    "Other",
    "Torn wrap",
    "Water damage",
]


def create_default_damage_types(site: Site) -> list[DamageType]:
    return DamageType.objects.bulk_create(
        DamageType(site=site, label=label) for label in DEFAULT_LABELS
    )


def check_label_is_unique(damage_type: DamageType) -> None:
    duplicate = (
        DamageType.objects.alias(label_key=Lower("label"))
        .filter(site_id=damage_type.site_id, label_key=Lower(Value(damage_type.label)))
        .exclude(id=damage_type.id)
        .first()
    )
    if duplicate is None:
        return
    if duplicate.is_active:
        raise ValidationError({"label": "This site already has a damage type with this name."})
    raise ValidationError({"label": "A retired damage type has this name. Restore it instead."})


def create_damage_type(*, site_id: UUID, label: str) -> DamageType:
    with lock_site(site_id):
        damage_type = DamageType(site_id=site_id, label=label)
        check_label_is_unique(damage_type)
        damage_type.save()
        return damage_type


def update_damage_type(
    damage_type: DamageType, *, label: str | None = None, active: bool | None = None
) -> DamageType:
    """Renames, retires or restores damage_type. A repeated retirement keeps the first time."""
    with lock_site(damage_type.site_id):
        damage_type.refresh_from_db()
        if label is not None:
            damage_type.label = label
            check_label_is_unique(damage_type)
        if active is not None and active != damage_type.is_active:
            damage_type.retired_at = None if active else timezone.now()
        damage_type.save()
        return damage_type
