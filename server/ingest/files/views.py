from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import FeedSource
from core.serializers import validate_input
from ingest.base_view import IngestView
from ingest.files.faults import FileRejectedError
from ingest.files.importer import apply_export
from ingest.files.parser import parse_upload
from ingest.files.serializers import (
    FileErrorSerializer,
    FileImportSerializer,
    ImportReportSerializer,
)


def create_rejection_response(error: FileRejectedError) -> Response:
    body = {
        "code": "validation_failed",
        "message": f"{error} {error.faults[0]}",
        "faults": error.faults,
    }
    return Response(FileErrorSerializer(body).data, status=422)


class FileImportView(IngestView):
    """Imports all of a WMS export, or none of it. A shipment's rows are its whole manifest."""

    allowed_sources = frozenset({FeedSource.WMS})
    parser_classes = [MultiPartParser]

    @extend_schema(
        operation_id="ingestFile",
        request=FileImportSerializer,
        responses={200: ImportReportSerializer, 422: FileErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        site = self.integration_key.site
        upload = validate_input(FileImportSerializer, request.data, site=site)
        try:
            export = parse_upload(upload, site.zone_info)
            report = apply_export(site, export, upload["exported_at"], dry_run=upload["dry_run"])
        except FileRejectedError as error:
            return create_rejection_response(error)
        return Response(ImportReportSerializer(report).data)
