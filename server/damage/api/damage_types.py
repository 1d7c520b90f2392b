from uuid import UUID

from django.db.models import QuerySet
from django.db.models.functions import Lower
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from core.permissions import ADMIN_ROLES
from core.scoping import SiteScopedListView, SiteScopedView
from core.serializers import CamelCaseSerializer, SiteQuerySerializer, validate_input
from damage.models import MAX_LABEL_LENGTH, DamageType
from damage.services.damage_types import create_damage_type, update_damage_type


class DamageTypeSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    site_id = serializers.UUIDField()
    label = serializers.CharField()  # type: ignore[assignment]
    active = serializers.BooleanField(source="is_active")


class DamageTypeQuerySerializer(SiteQuerySerializer):
    active = serializers.BooleanField(required=False)


class NewDamageTypeSerializer(CamelCaseSerializer):
    site_id = serializers.UUIDField()
    label = serializers.CharField(max_length=MAX_LABEL_LENGTH)  # type: ignore[assignment]


class DamageTypeChangeSerializer(CamelCaseSerializer):
    label = serializers.CharField(max_length=MAX_LABEL_LENGTH, required=False)  # type: ignore[assignment]
    active = serializers.BooleanField(required=False)


@extend_schema_view(get=extend_schema(operation_id="listDamageTypes"))
class DamageTypeListView(SiteScopedListView):
    queryset = DamageType.objects.annotate(label_key=Lower("label"))
    serializer_class = DamageTypeSerializer
    query_serializer_class = DamageTypeQuerySerializer
    ordering = ("label_key", "id")
    write_roles = ADMIN_ROLES

    def filter_queryset(self, queryset: QuerySet) -> QuerySet:
        if "active" in self.query:
            return queryset.filter(retired_at__isnull=self.query["active"])
        return queryset

    @extend_schema(
        operation_id="createDamageType",
        request=NewDamageTypeSerializer,
        responses={201: DamageTypeSerializer},
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(NewDamageTypeSerializer, request.data)
        self.check_site_access(fields["site_id"])
        return Response(DamageTypeSerializer(create_damage_type(**fields)).data, status=201)


class DamageTypeDetailView(SiteScopedView):
    queryset = DamageType.objects.all()
    write_roles = ADMIN_ROLES

    @extend_schema(
        operation_id="updateDamageType",
        request=DamageTypeChangeSerializer,
        responses=DamageTypeSerializer,
    )
    def patch(self, request: Request, id: UUID) -> Response:
        damage_type = self.get_object()
        changes = validate_input(DamageTypeChangeSerializer, request.data)
        return Response(DamageTypeSerializer(update_damage_type(damage_type, **changes)).data)
