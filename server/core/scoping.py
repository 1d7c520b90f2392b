"""Base views whose queryset holds only the rows of the user's sites."""

from functools import cache, cached_property
from typing import Any, Protocol, cast, final
from uuid import UUID

from django.db.models import Model, QuerySet
from django.shortcuts import get_object_or_404
from rest_framework.exceptions import NotFound
from rest_framework.generics import GenericAPIView
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.permissions import SAFE_METHODS, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response

from core.permissions import ALL_ROLES, Role
from core.serializers import SiteQuerySerializer


class SiteMember(Protocol):
    role: str
    site_ids: list[UUID]


@cache
def get_query_serializer(serializer_class: type[SiteQuerySerializer]) -> SiteQuerySerializer:
    """run_validation keeps no state, so one instance serves every request."""
    return serializer_class()


class SiteScopedView(GenericAPIView):
    """Subclasses set queryset and narrow it in filter_queryset. Writes need write_roles."""

    permission_classes = [IsAuthenticated]
    read_roles: frozenset[Role] = ALL_ROLES
    write_roles: frozenset[Role] = frozenset()
    query_serializer_class: type[SiteQuerySerializer] = SiteQuerySerializer
    lookup_field = "id"
    # The ORM path from the queryset's model to its site.
    site_lookup = "site"

    def check_permissions(self, request: Request) -> None:
        super().check_permissions(request)
        allowed_roles = self.read_roles if request.method in SAFE_METHODS else self.write_roles
        if cast(SiteMember, request.user).role not in allowed_roles:
            self.permission_denied(request, "Your role does not allow this action.")

    @cached_property
    def query(self) -> dict[str, Any]:
        """The validated query parameters. An empty parameter counts as omitted."""
        parameters = {name: value for name, value in self.request.query_params.items() if value}
        return get_query_serializer(self.query_serializer_class).run_validation(parameters)

    def get_site_ids(self) -> list[UUID]:
        """Returns the user's sites, or the one of them that the siteId parameter names."""
        if "site_id" not in self.query:
            return cast(SiteMember, self.request.user).site_ids
        self.check_site_access(self.query["site_id"])
        return [self.query["site_id"]]

    def check_site_access(self, site_id: UUID) -> None:
        if site_id not in cast(SiteMember, self.request.user).site_ids:
            raise NotFound

    @final
    def get_queryset(self) -> QuerySet:
        return super().get_queryset().filter(**{f"{self.site_lookup}__in": self.get_site_ids()})


class SiteScopedDetailView(RetrieveModelMixin, SiteScopedView):
    def get(self, request: Request, **path_parameters: Any) -> Response:
        return self.retrieve(request)


class SiteScopedListView(ListModelMixin, SiteScopedView):
    # Non-null fields or annotations that together are unique; "-" means descending.
    ordering: tuple[str, ...]
    # For a nested list, the model of the id in the path.
    parent_model: type[Model] | None = None

    def paginate_queryset(self, queryset: Any) -> list[Any] | None:
        page = super().paginate_queryset(queryset)
        # A row proves that the parent is in scope, so only an empty page needs the query.
        if not page and self.parent_model:
            get_object_or_404(self.parent_model, id=self.kwargs["id"], site__in=self.get_site_ids())
        return page

    def get_ordering(self) -> tuple[str, ...]:
        return self.ordering

    def get(self, request: Request, **path_parameters: Any) -> Response:
        return self.list(request)
