from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import Q
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from accounts.locks import lock_site
from accounts.models import User
from core.errors import ConflictError
from damage.models import DamageReport, DamageType, ReportStatus
from damage.services.report_status import submit_if_complete
from shipping.models import Asset, ManifestEntry

RETIRED_TYPE_GRACE_PERIOD = timedelta(days=7)


def get_reported_asset(site_id: UUID, wms_id: str) -> Asset:
    try:
        return Asset.objects.get(site_id=site_id, wms_id=wms_id)
    except Asset.DoesNotExist as error:
        raise ValidationError({"wmsId": "No pallet on this site has this WMS ID."}) from error


def check_shipment_lists_asset(shipment_id: UUID, asset: Asset, created_at: datetime) -> None:
    """Also accepts an entry that ended after created_at, while the report waited on a phone."""
    entries = ManifestEntry.objects.filter(shipment_id=shipment_id, asset=asset)
    if not entries.filter(Q(ended_at=None) | Q(ended_at__gt=created_at)).exists():
        raise ValidationError({"shipmentId": "This pallet is not on this shipment."})


def get_reported_type(
    site_id: UUID, type_id: UUID, created_at: datetime, received_at: datetime
) -> DamageType:
    try:
        damage_type = DamageType.objects.get(site_id=site_id, id=type_id)
    except DamageType.DoesNotExist as error:
        raise ValidationError({"typeId": "Choose one of this site's damage types."}) from error

    retired_at = damage_type.retired_at
    if retired_at and (
        created_at >= retired_at or received_at > retired_at + RETIRED_TYPE_GRACE_PERIOD
    ):
        raise ValidationError({"typeId": "This damage type has been retired. Choose another."})
    return damage_type


def create_report(
    user: User,
    *,
    id: UUID,
    site_id: UUID,
    wms_id: str,
    shipment_id: UUID | None,
    type_id: UUID,
    severity: str,
    note: str,
    photo_ids: list[UUID],
    created_at: datetime,
) -> tuple[DamageReport, bool]:
    """Stores a draft, and returns it and whether it is new.

    A repeated id replaces the content of a draft, so that its author can correct it, and leaves
    a submitted report unchanged.
    """
    with lock_site(site_id):
        stored_report = DamageReport.objects.filter(id=id).first()
        if stored_report:
            if stored_report.created_by_id != user.id or stored_report.site_id != site_id:
                raise ConflictError("Another report has this id.")
            if stored_report.status != ReportStatus.DRAFT:
                return stored_report, False

        received_at = stored_report.received_at if stored_report else timezone.now()
        created_at = min(created_at, received_at)
        asset = get_reported_asset(site_id, wms_id)
        if shipment_id:
            check_shipment_lists_asset(shipment_id, asset, created_at)
        report, is_new = DamageReport.objects.update_or_create(
            id=id,
            defaults={
                "site_id": site_id,
                "asset": asset,
                "shipment_id": shipment_id,
                "type": get_reported_type(site_id, type_id, created_at, received_at),
                "severity": severity,
                "note": note,
                "photo_ids": photo_ids,
                "created_by": user,
                "created_at": created_at,
                "received_at": received_at,
            },
        )
        submit_if_complete(report)
        return report, is_new
