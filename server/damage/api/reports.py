from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import get_request_user
from core.permissions import ALL_ROLES, SUPERVISOR_ROLES
from core.scoping import SiteScopedDetailView, SiteScopedListView, SiteScopedView
from core.serializers import validate_input
from damage.api.report_serializers import (
    DamageReportQuerySerializer,
    DamageReportSerializer,
    DamageReportStatusSerializer,
    NewDamageReportSerializer,
)
from damage.selectors import filter_visible_reports, get_reports_with_details
from damage.services.report_status import change_report_status
from damage.services.reports import create_report


def create_report_response(report_id: UUID, status: int = 200) -> Response:
    report = get_reports_with_details().get(id=report_id)
    return Response(DamageReportSerializer(report).data, status=status)


class VisibleReportView(SiteScopedView):
    queryset = get_reports_with_details()
    serializer_class = DamageReportSerializer

    def filter_queryset(self, queryset: QuerySet) -> QuerySet:
        return filter_visible_reports(queryset, get_request_user(self.request))


@extend_schema_view(get=extend_schema(operation_id="listDamageReports"))
class DamageReportListView(VisibleReportView, SiteScopedListView):
    query_serializer_class = DamageReportQuerySerializer
    ordering = ("-created_at", "-id")
    write_roles = ALL_ROLES

    def filter_queryset(self, queryset: QuerySet) -> QuerySet:
        return super().filter_queryset(queryset).filter(**self.query)

    @extend_schema(
        operation_id="createDamageReport",
        request=NewDamageReportSerializer,
        responses={200: DamageReportSerializer, 201: DamageReportSerializer},
    )
    def post(self, request: Request) -> Response:
        """Stores a draft, which its last photo submits.

        A repeated id answers 200. It replaces a draft, and leaves a submitted report unchanged.
        """
        fields = validate_input(NewDamageReportSerializer, request.data)
        self.check_site_access(fields["site_id"])
        report, is_new = create_report(get_request_user(request), **fields)
        return create_report_response(report.id, status=201 if is_new else 200)


@extend_schema_view(get=extend_schema(operation_id="getDamageReport"))
class DamageReportDetailView(VisibleReportView, SiteScopedDetailView):
    write_roles = SUPERVISOR_ROLES

    @extend_schema(operation_id="changeDamageReportStatus", request=DamageReportStatusSerializer)
    def patch(self, request: Request, id: UUID) -> Response:
        report = self.get_object()
        fields = validate_input(DamageReportStatusSerializer, request.data)
        change_report_status(report, get_request_user(request), **fields)
        return create_report_response(report.id)
