from typing import Any

from django.http import HttpResponse, HttpResponseBase
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from core.errors import ConflictError
from core.permissions import SUPERVISOR_ROLES
from core.scoping import SiteScopedView
from core.streaming import ChunkedResponse
from documents.file_names import build_file_name
from documents.labels import render_labels_pdf
from documents.proof.archive import build_proof_archive
from documents.proof.pdf import render_proof_pdf
from documents.proof.record import get_proof_record
from shipping.models import Shipment
from shipping.selectors.manifests import get_manifest

PDF_TYPE = "application/pdf"
ZIP_TYPE = "application/zip"


def build_download_headers(file_name: str, size_bytes: int) -> dict[str, Any]:
    return {
        "Content-Disposition": content_disposition_header(as_attachment=True, filename=file_name),
        "Content-Length": size_bytes,
    }


def create_pdf_response(pdf: bytes, name_parts: list[str]) -> HttpResponse:
    headers = build_download_headers(build_file_name(name_parts, "pdf"), len(pdf))
    return HttpResponse(pdf, content_type=PDF_TYPE, headers=headers)


class ShipmentDocumentView(SiteScopedView):
    queryset = Shipment.objects.select_related("site")


class ProofPdfView(ShipmentDocumentView):
    """The proof of load: pallets, discrepancies, damage reports and stills."""

    read_roles = SUPERVISOR_ROLES

    @extend_schema(operation_id="getProofPdf", responses={(200, PDF_TYPE): OpenApiTypes.BINARY})
    def get(self, request: Request, **path_parameters: Any) -> HttpResponseBase:
        shipment = self.get_object()
        pdf = render_proof_pdf(get_proof_record(shipment))
        return create_pdf_response(pdf, ["proof-of-load", shipment.number])


class ProofZipView(ShipmentDocumentView):
    """proof.pdf with the original clips, stills and photos, and their SHA256SUMS."""

    read_roles = SUPERVISOR_ROLES

    @extend_schema(operation_id="getProofZip", responses={(200, ZIP_TYPE): OpenApiTypes.BINARY})
    def get(self, request: Request, **path_parameters: Any) -> HttpResponseBase:
        shipment = self.get_object()
        archive = build_proof_archive(get_proof_record(shipment))
        file_name = build_file_name(["proof-of-load", shipment.number], "zip")
        headers = build_download_headers(file_name, len(archive))
        return ChunkedResponse(iter(archive), content_type=ZIP_TYPE, headers=headers)


class LabelsPdfView(ShipmentDocumentView):
    """One A4 page for each pallet, with a 170 mm Data Matrix of its markerCode."""

    @extend_schema(operation_id="getLabelsPdf", responses={(200, PDF_TYPE): OpenApiTypes.BINARY})
    def get(self, request: Request, **path_parameters: Any) -> HttpResponseBase:
        shipment = self.get_object()
        assets = [entry.listed_asset for entry in get_manifest(shipment)]
        if not assets:
            raise ConflictError("This shipment has no pallets yet.", code="manifest_empty")
        return create_pdf_response(render_labels_pdf(shipment, assets), ["labels", shipment.number])
