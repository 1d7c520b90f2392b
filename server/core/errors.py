"""Every error response is {"code", "message", "fields"?}."""

from collections.abc import Iterator
from typing import Any

from django.core.exceptions import ValidationError as DjangoValidationError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.serializers import as_serializer_error
from rest_framework.settings import api_settings
from rest_framework.views import exception_handler


class ConflictError(exceptions.APIException):
    status_code = 409
    default_code = "conflict"
    default_detail = "The request conflicts with the record's current state."


def flatten_errors(detail: Any, path: str = "") -> Iterator[tuple[str, str]]:
    """Yields (path, message) for a nested DRF error detail, with paths such as "assets.2.sku"."""
    if isinstance(detail, str):
        yield path, str(detail)
        return
    for key, child in detail.items() if isinstance(detail, dict) else enumerate(detail):
        is_message_index = isinstance(detail, list) and isinstance(child, str)
        if is_message_index or key == api_settings.NON_FIELD_ERRORS_KEY:
            yield from flatten_errors(child, path)
        else:
            yield from flatten_errors(child, f"{path}.{key}" if path else str(key))


def build_error_body(error: exceptions.APIException) -> dict[str, Any]:
    if not isinstance(error, exceptions.ValidationError):
        return {"code": error.get_codes(), "message": str(error.detail)}

    errors = list(flatten_errors(error.detail))
    fields: dict[str, list[str]] = {}
    for path, message in errors:
        if path:
            fields.setdefault(path, []).append(message)
    first_path, first_message = errors[0]
    return {
        "code": "validation_failed",
        "message": f"{first_path}: {first_message}" if first_path else first_message,
        "fields": fields,
    }


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, Http404):
        error = exceptions.NotFound()
    elif isinstance(error, RecursionError):
        # The JSON parser accepts 1,024 levels, which is more than a field's str(value) does.
        error = exceptions.ParseError("The JSON is nested too deeply.")
    elif isinstance(error, DjangoValidationError):
        error = exceptions.ValidationError(as_serializer_error(error))

    response = exception_handler(error, context)
    if response is not None and isinstance(error, exceptions.APIException):
        response.data = build_error_body(error)
        if isinstance(error, exceptions.ValidationError):
            response.status_code = 422
    return response


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "bad_request", "message": "The request is malformed."}, status=400)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(build_error_body(exceptions.NotFound()), status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"code": "server_error", "message": "A server error occurred."}, status=500)
