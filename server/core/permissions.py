from typing import TYPE_CHECKING

from django.db import models
from rest_framework.permissions import BasePermission
from rest_framework.request import Request

if TYPE_CHECKING:
    from rest_framework.views import APIView


class Role(models.TextChoices):
    OPERATOR = "operator"
    SUPERVISOR = "supervisor"
    ADMIN = "admin"


ALL_ROLES = frozenset(Role)
SUPERVISOR_ROLES = frozenset({Role.SUPERVISOR, Role.ADMIN})
ADMIN_ROLES = frozenset({Role.ADMIN})


class DenyAll(BasePermission):
    """The default permission, so a view that declares none is closed."""

    def has_permission(self, request: Request, view: "APIView") -> bool:
        return False
