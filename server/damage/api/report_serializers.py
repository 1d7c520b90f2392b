from typing import Any

from django.core.files import File
from rest_framework import serializers

from core.images import validate_jpeg
from core.row_serializer import RowSerializer
from core.serializers import CamelCaseSerializer, SiteQuerySerializer
from core.uploads import MEGABYTE, check_file_size
from damage.models import ReportStatus, Severity

MAX_NOTE_LENGTH = 500
MAX_PHOTO_COUNT = 6
MAX_PHOTO_SIZE_BYTES = 2 * MEGABYTE


class DamageReportHistorySerializer(RowSerializer):
    status = serializers.ChoiceField(ReportStatus.values)
    user_name = serializers.CharField()
    at = serializers.DateTimeField()
    note = serializers.CharField()


class DamagePhotoSerializer(RowSerializer):
    id = serializers.UUIDField(source="external_id")
    sha256 = serializers.CharField()


class DamageReportSerializer(RowSerializer):
    id = serializers.UUIDField()
    site_id = serializers.UUIDField()
    asset_id = serializers.UUIDField()
    wms_id = serializers.CharField()
    shipment_id = serializers.UUIDField(allow_null=True)
    shipment_number = serializers.CharField(allow_null=True)
    type_id = serializers.UUIDField()
    type_label = serializers.CharField()
    severity = serializers.ChoiceField(Severity.values)
    note = serializers.CharField()
    photos = DamagePhotoSerializer(
        source="received_photos",
        many=True,
        help_text="The photos that have arrived, in the order of photoUrls and thumbUrls.",
    )
    photo_urls = serializers.ListField(child=serializers.CharField())
    thumb_urls = serializers.ListField(child=serializers.CharField())
    status = serializers.ChoiceField(ReportStatus.values)
    created_by = serializers.UUIDField(source="created_by_id")
    created_by_name = serializers.CharField()
    created_at = serializers.DateTimeField()
    received_at = serializers.DateTimeField()
    resolved_note = serializers.CharField(allow_null=True)
    history = DamageReportHistorySerializer(source="status_changes", many=True)


class DamageReportQuerySerializer(SiteQuerySerializer):
    # Each field has the name of the DamageReport field that it filters.
    status = serializers.ChoiceField(ReportStatus.values, required=False)
    type_id = serializers.UUIDField(required=False)
    asset_id = serializers.UUIDField(required=False)
    shipment_id = serializers.UUIDField(required=False)
    created_by = serializers.UUIDField(required=False)


class NewDamageReportSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    site_id = serializers.UUIDField()
    wms_id = serializers.CharField()
    shipment_id = serializers.UUIDField(allow_null=True, default=None)
    type_id = serializers.UUIDField()
    severity = serializers.ChoiceField(Severity.values)
    note = serializers.CharField(max_length=MAX_NOTE_LENGTH, allow_blank=True, default="")
    photo_ids = serializers.ListField(
        child=serializers.UUIDField(),
        min_length=1,
        max_length=MAX_PHOTO_COUNT,
        error_messages={
            "min_length": "Add at least one photo.",
            "max_length": "Add at most {max_length} photos.",
        },
    )
    created_at = serializers.DateTimeField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if len(set(attrs["photo_ids"])) < len(attrs["photo_ids"]):
            raise serializers.ValidationError({"photoIds": "Each photo needs its own id."})
        return attrs


class DamageReportStatusSerializer(CamelCaseSerializer):
    status = serializers.ChoiceField([ReportStatus.ACKNOWLEDGED.value, ReportStatus.RESOLVED.value])
    note = serializers.CharField(max_length=MAX_NOTE_LENGTH, allow_blank=True, default="")


class NewDamagePhotoSerializer(CamelCaseSerializer):
    photo_id = serializers.UUIDField()
    file = serializers.FileField(help_text="A JPEG of at most 2 MB.")

    def validate_file(self, file: File) -> File:
        check_file_size(file, MAX_PHOTO_SIZE_BYTES)
        validate_jpeg(file)
        return file
