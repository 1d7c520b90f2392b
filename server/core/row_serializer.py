from collections.abc import Callable
from functools import cache, partial
from operator import attrgetter
from typing import Any

from rest_framework import serializers

from core.serializers import CamelCaseSerializer

FieldReader = Callable[[Any], Any]

# The JSON renderer encodes the values of these fields as they are.
UNCONVERTED_FIELD_TYPES = (
    serializers.BooleanField,
    serializers.CharField,
    serializers.ChoiceField,
    serializers.DateField,
    serializers.DateTimeField,
    serializers.FloatField,
    serializers.IntegerField,
    serializers.JSONField,
    serializers.UUIDField,
)


def read_attribute_path(attributes: list[str], row: Any) -> Any:
    for attribute in attributes:
        row = None if row is None else getattr(row, attribute)
    return row


def read_converted_value(field: serializers.Field, row: Any) -> Any:
    value = field.get_attribute(row)
    return None if value is None else field.to_representation(value)


def create_field_reader(field: serializers.Field) -> FieldReader:
    if not isinstance(field, UNCONVERTED_FIELD_TYPES):
        return partial(read_converted_value, field)
    if len(field.source_attrs) == 1:
        return attrgetter(*field.source_attrs)
    return partial(read_attribute_path, field.source_attrs)


@cache
def get_field_readers(serializer_class: type[serializers.Serializer]) -> dict[str, FieldReader]:
    return {name: create_field_reader(field) for name, field in serializer_class().fields.items()}


# For responses whose sources are attributes (not keys or methods) and that need no context.
# DRF copies every field for each request and inspects it for each row; this does both once.
class RowSerializer(CamelCaseSerializer):
    def to_representation(self, row: Any) -> dict[str, Any]:
        readers = get_field_readers(self.__class__)
        return {name: read_field(row) for name, read_field in readers.items()}
