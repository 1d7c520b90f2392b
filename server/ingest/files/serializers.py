from typing import Any

import orjson
from django.core.files import File
from rest_framework import serializers

from core.fields import SiteDateTimeField
from core.serializers import CamelCaseSerializer, ErrorSerializer
from core.uploads import check_file_size
from ingest.files.fields import FIELD_NAMES
from ingest.files.limits import MAX_FILE_BYTES
from ingest.files.options import ColumnMapping, DateOrder, DecimalSeparator


class FileImportSerializer(CamelCaseSerializer):
    file = serializers.FileField(
        allow_empty_file=True, help_text="CSV or XLSX, one row per pallet."
    )
    exported_at = SiteDateTimeField()
    column_mapping = serializers.CharField(
        required=False,
        help_text="A JSON object from heading to field name, or to null to ignore the column.",
    )
    date_order = serializers.ChoiceField([order.value for order in DateOrder], required=False)
    decimal_separator = serializers.ChoiceField(
        [separator.value for separator in DecimalSeparator], required=False
    )
    dry_run = serializers.BooleanField(default=False)

    def validate_file(self, file: File) -> File:
        check_file_size(file, MAX_FILE_BYTES)
        return file

    # DRF finds a validator by the field's name in JSON.
    def validate_columnMapping(self, text: str) -> ColumnMapping:  # noqa: N802
        try:
            mapping = orjson.loads(text)
        except orjson.JSONDecodeError as error:
            raise serializers.ValidationError(f"Must be JSON: {error}.") from error
        allowed_values = [*FIELD_NAMES, None]
        if not isinstance(mapping, dict) or any(
            value not in allowed_values for value in mapping.values()
        ):
            raise serializers.ValidationError(
                f"Must map each heading to null or to one of {', '.join(FIELD_NAMES)}."
            )
        return mapping


class ChangeCountsSerializer(serializers.Serializer):
    created = serializers.IntegerField()
    updated = serializers.IntegerField()
    unchanged = serializers.IntegerField()


class ImportReportSerializer(CamelCaseSerializer):
    dry_run = serializers.BooleanField()
    row_count = serializers.IntegerField()
    shipments = ChangeCountsSerializer()
    assets = ChangeCountsSerializer()
    events = ChangeCountsSerializer()
    ignored_columns = serializers.ListField(child=serializers.CharField())


class FileFaultSerializer(serializers.Serializer):
    row = serializers.IntegerField(source="row_number", allow_null=True)
    column = serializers.CharField(source="heading", allow_null=True)
    cause = serializers.CharField()
    remedy = serializers.CharField()


class FileErrorSerializer(ErrorSerializer):
    """faults is present where the file is rejected, and fields where another parameter is."""

    def get_fields(self) -> dict[str, Any]:
        return {**super().get_fields(), "faults": FileFaultSerializer(many=True, required=False)}
