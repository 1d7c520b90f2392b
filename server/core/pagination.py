import base64
import json
from typing import Any

from django.core.exceptions import ValidationError as DjangoValidationError
from django.db.models import Q, QuerySet
from rest_framework import serializers
from rest_framework.exceptions import ValidationError
from rest_framework.pagination import BasePagination
from rest_framework.request import Request
from rest_framework.response import Response

PAGE_SIZE = 50


def encode_cursor(row: Any, ordering: tuple[str, ...]) -> str:
    values = [str(getattr(row, field.lstrip("-"))) for field in ordering]
    return base64.urlsafe_b64encode(json.dumps(values).encode()).decode()


def decode_cursor(cursor: str) -> list[str]:
    values_field = serializers.ListField(
        child=serializers.CharField(allow_blank=True, trim_whitespace=False)
    )
    return values_field.run_validation(json.loads(base64.urlsafe_b64decode(cursor)))


def build_keyset_condition(ordering: tuple[str, ...], values: list[str]) -> Q:
    """Returns the condition for rows that sort after values.

    It has the form `a >= x AND (a > x OR ...)`, whose first term an index can seek to.
    """
    condition = Q()
    for field, value in reversed(list(zip(ordering, values, strict=True))):
        lookup = f"{field[1:]}__lt" if field.startswith("-") else f"{field}__gt"
        is_after = Q(**{lookup: value})
        condition = Q(**{f"{lookup}e": value}) & (is_after | condition) if condition else is_after
    return condition


class KeysetPagination(BasePagination):
    """Pages on all of view.get_ordering(). DRF's CursorPagination omits rows with equal keys."""

    next_cursor: str | None = None

    def paginate_queryset(self, queryset: Any, request: Request, view: Any = None) -> list[Any]:
        ordering = view.get_ordering()
        if cursor := request.query_params.get("cursor"):
            queryset = self.filter_after_cursor(queryset, ordering, cursor)
        rows = list(queryset.order_by(*ordering)[: PAGE_SIZE + 1])
        if len(rows) > PAGE_SIZE:
            self.next_cursor = encode_cursor(rows[PAGE_SIZE - 1], ordering)
        return rows[:PAGE_SIZE]

    def filter_after_cursor(
        self, queryset: QuerySet, ordering: tuple[str, ...], cursor: str
    ) -> QuerySet:
        try:
            return queryset.filter(build_keyset_condition(ordering, decode_cursor(cursor)))
        except (ValueError, RecursionError, ValidationError, DjangoValidationError) as error:
            raise ValidationError({"cursor": "Not a nextCursor value of this list."}) from error

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "nextCursor": self.next_cursor})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "nextCursor"],
            "properties": {"results": schema, "nextCursor": {"type": "string", "nullable": True}},
        }

    def get_schema_operation_parameters(self, view: Any) -> list[dict[str, Any]]:
        return [{"name": "cursor", "in": "query", "required": False, "schema": {"type": "string"}}]
