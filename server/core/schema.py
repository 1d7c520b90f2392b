from typing import Any

from drf_spectacular.openapi import AutoSchema
from rest_framework.mixins import ListModelMixin

from core.serializers import ErrorSerializer


class DocktallySchema(AutoSchema):
    """Adds what the base views imply: list envelopes, query parameters and the error body."""

    view: Any

    def is_list_operation(self) -> bool:
        return self.method == "GET" and isinstance(self.view, ListModelMixin)

    def get_response_serializers(self) -> Any:
        if self.is_list_operation():
            return self.view.get_serializer_class()(many=True)
        return super().get_response_serializers()

    def get_override_parameters(self) -> list[Any]:
        return [self.view.query_serializer_class] if self.is_list_operation() else []

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            error_schema = self.resolve_serializer(ErrorSerializer(), "response").ref
            operation["responses"]["default"] = {
                "description": "An error",
                "content": {"application/json": {"schema": error_schema}},
            }
        return operation
