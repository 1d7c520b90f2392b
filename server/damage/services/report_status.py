from rest_framework.exceptions import ValidationError

from accounts.locks import lock_site
from accounts.models import User
from core.errors import ConflictError
from damage.models import OPEN_STATUSES, DamageReport, ReportStatus
from realtime.publisher import publish_records_changed
from shipping.models import Asset
from shipping.services.damage_state import add_damage_event, set_open_report_count


def record_status(report: DamageReport, status: str, user: User, note: str = "") -> None:
    """Sets report.status and updates its asset. The caller holds lock_site."""
    report.status = status
    report.save(update_fields=["status"])
    report.history.create(status=status, user=user, note=note)

    asset = Asset.objects.get(id=report.asset_id)
    open_reports = DamageReport.objects.filter(asset=asset, status__in=OPEN_STATUSES)
    set_open_report_count(asset, open_reports.count())
    publish_records_changed(report.site_id, damage_report_ids=[report.id])


def submit_if_complete(report: DamageReport) -> None:
    """Submits a draft whose declared photos have all arrived. The caller holds lock_site."""
    received_count = report.photos.filter(external_id__in=report.photo_ids).count()
    if report.status == ReportStatus.DRAFT and received_count == len(report.photo_ids):
        add_damage_event(report.asset, report.id, report.created_at, report.shipment_id)
        record_status(report, ReportStatus.SUBMITTED, report.created_by)


def change_report_status(report: DamageReport, user: User, *, status: str, note: str) -> None:
    """Acknowledges or resolves report. Repeating a change with the same note has no effect."""
    if status == ReportStatus.RESOLVED and not note:
        raise ValidationError({"note": "Say how the damage was resolved."})

    with lock_site(report.site_id):
        report.refresh_from_db()
        is_recorded = report.history.filter(status=status, user=user, note=note).exists()
        if report.status == status and is_recorded:
            return
        if report.status == ReportStatus.DRAFT:
            raise ConflictError("This report's photos have not all arrived yet.")
        if report.status in (status, ReportStatus.RESOLVED):
            raise ConflictError(f"This report has already been {report.status}.")
        record_status(report, status, user, note)
