from django.db.models import Prefetch, Q, QuerySet

from accounts.models import User
from damage.models import DamageReport, ReportStatus, ReportStatusChange


def filter_visible_reports(reports: QuerySet[DamageReport], user: User) -> QuerySet[DamageReport]:
    """Excludes the drafts of other authors than user."""
    return reports.filter(~Q(status=ReportStatus.DRAFT) | Q(created_by=user))


def get_reports_with_details() -> QuerySet[DamageReport]:
    history = Prefetch("history", ReportStatusChange.objects.select_related("user"))
    return DamageReport.objects.select_related(
        "asset", "shipment", "type", "created_by"
    ).prefetch_related("photos", history)
