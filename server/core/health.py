import logging

from django.core.cache import cache
from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.outages import OUTAGE_ERRORS, ServiceUnavailableError
from core.storage.base import get_media_storage

logger = logging.getLogger(__name__)


def check_postgresql() -> None:
    with connection.cursor() as cursor:
        cursor.execute("SELECT 1")


def check_redis() -> None:
    cache.set("readiness-check", True, timeout=1)


def check_storage() -> None:
    get_media_storage().check_access()


SERVICE_CHECKS = {"PostgreSQL": check_postgresql, "Redis": check_redis, "storage": check_storage}


def find_unavailable_services() -> list[str]:
    service_names = []
    for service_name, check_service in SERVICE_CHECKS.items():
        try:
            check_service()
        except (*OUTAGE_ERRORS, OSError) as error:
            logger.error("The readiness check of %s failed: %s", service_name, error)
            service_names.append(service_name)
    return service_names


class HealthSerializer(serializers.Serializer):
    status = serializers.CharField()


class HealthView(APIView):
    """Answers while the process runs. It makes no database query."""

    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(operation_id="getHealth", responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        return Response({"status": "ok"})


class ReadinessView(APIView):
    """Answers 503, with their names, while PostgreSQL, Redis or storage is unavailable."""

    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(operation_id="getReadiness", responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        if service_names := find_unavailable_services():
            raise ServiceUnavailableError(f"Unavailable: {', '.join(service_names)}.")
        return Response({"status": "ok"})
