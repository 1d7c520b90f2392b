from uuid import UUID

from django.http import HttpResponseBase
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import get_request_user
from core.media import create_media_response
from core.media_schema import extend_media_schema
from core.permissions import ALL_ROLES
from core.serializers import validate_input
from damage.api.report_serializers import NewDamagePhotoSerializer
from damage.api.reports import VisibleReportView, create_report_response
from damage.models import DamagePhoto, DamageReport
from damage.services.photos import add_photo


class DamagePhotoUploadView(VisibleReportView):
    queryset = DamageReport.objects.all()
    parser_classes = [MultiPartParser]
    write_roles = ALL_ROLES

    @extend_schema(operation_id="uploadDamagePhoto", request=NewDamagePhotoSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        """Stores one of the report's photoIds. A repeated photoId keeps its first file."""
        report = self.get_object()
        if report.created_by_id != get_request_user(request).id:
            self.permission_denied(request, "Only a report's author can add its photos.")
        add_photo(report, **validate_input(NewDamagePhotoSerializer, request.data))
        return create_report_response(report.id)


class PhotoMediaView(VisibleReportView):
    queryset = DamageReport.objects.all()

    def get_photo(self, photo_id: UUID) -> DamagePhoto:
        return get_object_or_404(DamagePhoto, report=self.get_object(), external_id=photo_id)


class DamagePhotoView(PhotoMediaView):
    @extend_media_schema("getDamagePhoto", "image/jpeg")
    def get(self, request: Request, id: UUID, photo_id: UUID) -> HttpResponseBase:
        return create_media_response(request, self.get_photo(photo_id).file, "image/jpeg")


class DamageThumbnailView(PhotoMediaView):
    @extend_media_schema("getDamageThumbnail", "image/jpeg")
    def get(self, request: Request, id: UUID, photo_id: UUID) -> HttpResponseBase:
        """Answers with the photo itself until the background job has made its thumbnail."""
        photo = self.get_photo(photo_id)
        return create_media_response(request, photo.thumbnail or photo.file, "image/jpeg")
