from typing import Any

from django.http import HttpResponseBase
from rest_framework.request import Request

from core.media import create_media_response
from core.media_schema import extend_media_schema
from core.scoping import SiteScopedView
from shipping.models import EvidenceKind, LoadEvidence


class EvidenceMediaView(SiteScopedView):
    """The still or the clip; for a clip that a phone cannot play, its playable copy."""

    queryset = LoadEvidence.objects.all()

    @extend_media_schema("getEvidenceMedia", "image/jpeg", "video/mp4")
    def get(self, request: Request, **path_parameters: Any) -> HttpResponseBase:
        evidence = self.get_object()
        content_type = "video/mp4" if evidence.kind == EvidenceKind.VIDEO else "image/jpeg"
        return create_media_response(request, evidence.playable_file or evidence.file, content_type)


class EvidenceThumbnailView(SiteScopedView):
    """A JPEG of at most 480 pixels a side. 404 until the background job has made it."""

    queryset = LoadEvidence.objects.exclude(thumbnail="")

    @extend_media_schema("getEvidenceThumbnail", "image/jpeg")
    def get(self, request: Request, **path_parameters: Any) -> HttpResponseBase:
        return create_media_response(request, self.get_object().thumbnail, "image/jpeg")
