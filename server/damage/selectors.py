from django.db.models import F, Prefetch, Q, QuerySet

from accounts.models import User
from damage.models import DamageReport, ReportStatus, ReportStatusChange


def filter_visible_reports(reports: QuerySet[DamageReport], user: User) -> QuerySet[DamageReport]:
    """Excludes the drafts of other authors than user."""
    return reports.filter(~Q(status=ReportStatus.DRAFT) | Q(created_by=user))


def get_reports_with_details() -> QuerySet[DamageReport]:
    """Returns reports with what DamageReportSerializer reads from their related rows."""
    history = ReportStatusChange.objects.annotate(user_name=F("user__display_name"))
    # django-stubs does not know that to_attr may name a cached_property.
    return DamageReport.objects.annotate(  # type: ignore[no-redef]
        wms_id=F("asset__wms_id"),
        shipment_number=F("shipment__number"),
        type_label=F("type__label"),
        created_by_name=F("created_by__display_name"),
    ).prefetch_related(
        Prefetch("photos", to_attr="stored_photos"),
        Prefetch("history", history, to_attr="status_changes"),
    )
