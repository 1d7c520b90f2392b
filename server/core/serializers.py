from functools import cache
from typing import Any

from rest_framework import serializers


@cache
def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


# Fields are snake_case in Python and camelCase in JSON, errors and the OpenAPI file. Renaming the
# fields once is cheaper than converting every key of every response row.
class CamelCaseSerializer(serializers.Serializer):
    def get_fields(self) -> dict[str, serializers.Field]:
        renamed_fields = {}
        for name, field in super().get_fields().items():
            json_name = convert_to_camel_case(name)
            if isinstance(field, serializers.SerializerMethodField):
                field.method_name = field.method_name or f"get_{name}"
            elif json_name != name:
                field.source = field.source or name
            renamed_fields[json_name] = field
        return renamed_fields


class SiteQuerySerializer(CamelCaseSerializer):
    site_id = serializers.UUIDField(required=False)


class ErrorSerializer(serializers.Serializer):
    def get_fields(self) -> dict[str, serializers.Field]:
        # "fields" cannot be a class attribute: Serializer has a property of that name.
        return {
            "code": serializers.CharField(),
            "message": serializers.CharField(),
            "fields": serializers.DictField(
                child=serializers.ListField(child=serializers.CharField()), required=False
            ),
        }


def validate_input(
    serializer_class: type[serializers.Serializer], data: Any, **context: Any
) -> dict[str, Any]:
    """Returns data as validated by serializer_class, or raises ValidationError."""
    serializer = serializer_class(data=data, context=context)
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data
