from typing import Any

from django.core.files import File
from rest_framework import serializers

from core.fields import IdentifierField, SiteDateTimeField
from core.images import validate_jpeg
from core.serializers import CamelCaseSerializer
from core.uploads import MEGABYTE, check_file_size
from shipping.clips.reading import validate_mp4
from shipping.models import EvidenceKind
from shipping.rules.identifiers import MAX_DOCK_LENGTH
from shipping.rules.statuses import IngestStatus

MAX_IMAGE_SIZE_BYTES = 10 * MEGABYTE
MAX_VIDEO_SIZE_BYTES = 200 * MEGABYTE


class EvidenceUploadSerializer(CamelCaseSerializer):
    evidence_id = IdentifierField(source="external_id", max_length=250)
    kind = serializers.ChoiceField(EvidenceKind.values)
    dock = serializers.CharField(max_length=MAX_DOCK_LENGTH)
    captured_at = SiteDateTimeField()
    file = serializers.FileField(help_text="A JPEG of up to 10 MB, or an MP4 of up to 200 MB.")
    event_id = IdentifierField(
        source="external_event_id",
        max_length=200,
        required=False,
        help_text="For one pallet: the eventId of an event from this key's source.",
    )
    wms_shipment_id = IdentifierField(required=False, help_text="For the whole truck.")

    def validate_file(self, file: File) -> File:
        kind = self.initial_data.get("kind")
        if kind == EvidenceKind.IMAGE:
            check_file_size(file, MAX_IMAGE_SIZE_BYTES)
            validate_jpeg(file)
        elif kind == EvidenceKind.VIDEO:
            check_file_size(file, MAX_VIDEO_SIZE_BYTES)
            validate_mp4(file)
        return file

    def validate(self, data: dict[str, Any]) -> dict[str, Any]:
        if ("external_event_id" in data) == ("wms_shipment_id" in data):
            raise serializers.ValidationError({"eventId": "Send either eventId or wmsShipmentId."})
        return data


class EvidenceResultSerializer(serializers.Serializer):
    status = serializers.ChoiceField(
        [value for value in IngestStatus.values if value != IngestStatus.REJECTED]
    )
    id = serializers.UUIDField()
