from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import FeedSource
from core.serializers import validate_input
from ingest.base_view import IngestView
from ingest.evidence.serializers import EvidenceResultSerializer, EvidenceUploadSerializer
from shipping.rules.statuses import IngestStatus
from shipping.services.evidence_uploads import record_evidence


class EvidenceUploadView(IngestView):
    """Idempotent on evidenceId; the same evidenceId with a different file gets 409.

    Evidence for an event or shipment not yet received is stored as pending, and linked later.
    """

    allowed_sources = frozenset(FeedSource)
    parser_classes = [MultiPartParser]

    @extend_schema(
        operation_id="ingestEvidence",
        request=EvidenceUploadSerializer,
        responses=EvidenceResultSerializer,
    )
    def post(self, request: Request) -> Response:
        key = self.integration_key
        upload = validate_input(EvidenceUploadSerializer, request.data, site=key.site)
        evidence, is_created = record_evidence(key.site, key.source, **upload)
        if not is_created:
            status = IngestStatus.DUPLICATE
        elif evidence.is_pending:
            status = IngestStatus.PENDING
        else:
            status = IngestStatus.ACCEPTED
        return Response({"status": status, "id": evidence.id})
