from typing import Any

from django.core.files import File
from rest_framework import serializers

from core.images import validate_jpeg
from core.serializers import CamelCaseSerializer, SiteQuerySerializer
from core.uploads import MEGABYTE, check_file_size
from damage.models import DamageReport, ReportStatus, Severity

MAX_NOTE_LENGTH = 500
MAX_PHOTO_COUNT = 6
MAX_PHOTO_SIZE_BYTES = 2 * MEGABYTE


class DamageReportHistorySerializer(CamelCaseSerializer):
    status = serializers.ChoiceField(ReportStatus.values)
    user_name = serializers.CharField(source="user.display_name")
    at = serializers.DateTimeField()
    note = serializers.CharField()


class DamagePhotoSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(source="external_id")
    sha256 = serializers.CharField()


class DamageReportSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    site_id = serializers.UUIDField()
    asset_id = serializers.UUIDField()
    wms_id = serializers.CharField(source="asset.wms_id")
    shipment_id = serializers.UUIDField(allow_null=True)
    shipment_number = serializers.CharField(source="shipment.number", allow_null=True)
    type_id = serializers.UUIDField()
    type_label = serializers.CharField(source="type.label")
    severity = serializers.ChoiceField(Severity.values)
    note = serializers.CharField()
    photos = DamagePhotoSerializer(
        source="received_photos",
        many=True,
        help_text="The photos that have arrived, in the order of photoUrls and thumbUrls.",
    )
    photo_urls = serializers.SerializerMethodField()
    thumb_urls = serializers.SerializerMethodField()
    status = serializers.ChoiceField(ReportStatus.values)
    created_by = serializers.UUIDField(source="created_by_id")
    created_by_name = serializers.CharField(source="created_by.display_name")
    created_at = serializers.DateTimeField()
    received_at = serializers.DateTimeField()
    resolved_note = serializers.CharField(allow_null=True)
    history = DamageReportHistorySerializer(many=True)

    def get_photo_urls(self, report: DamageReport) -> list[str]:
        return [photo.url for photo in report.received_photos]

    def get_thumb_urls(self, report: DamageReport) -> list[str]:
        return [f"{photo.url}/thumbnail" for photo in report.received_photos]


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
