"""Answers 503 while PostgreSQL, Redis or the object store is unavailable, so clients retry."""

import logging

from botocore.exceptions import BotoCoreError, ClientError
from django.db import InterfaceError, OperationalError
from django.http import HttpRequest, JsonResponse
from django.utils.deprecation import MiddlewareMixin
from redis import RedisError
from rest_framework.exceptions import APIException

from core.errors import build_error_body

logger = logging.getLogger(__name__)

OUTAGE_ERRORS = (OperationalError, InterfaceError, RedisError, BotoCoreError, ClientError)


class ServiceUnavailableError(APIException):
    status_code = 503
    default_code = "service_unavailable"
    default_detail = "The server is unavailable for a moment. Try again shortly."


class OutageMiddleware(MiddlewareMixin):
    def process_exception(self, request: HttpRequest, exception: Exception) -> JsonResponse | None:
        if not isinstance(exception, OUTAGE_ERRORS):
            return None
        logger.error("A backing service is unavailable", exc_info=exception)
        return JsonResponse(build_error_body(ServiceUnavailableError()), status=503)
