from uuid import UUID

from django.db.models import QuerySet
from django.db.models.functions import Lower
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.api.serializers import (
    UserInvitationSerializer,
    UserQuerySerializer,
    UserSerializer,
    UserUpdateSerializer,
)
from accounts.authentication import get_request_user
from accounts.models import User
from accounts.selectors import search_users
from accounts.services.invitations import invite_user, resend_invitation
from accounts.services.user_updates import update_user
from core.permissions import ADMIN_ROLES
from core.scoping import SiteScopedDetailView, SiteScopedListView, SiteScopedView
from core.serializers import validate_input


class BaseUserView(SiteScopedView):
    # The site filter joins one row for each site that the user shares with the admin.
    queryset = User.objects.distinct()
    site_lookup = "sites"
    serializer_class = UserSerializer
    read_roles = ADMIN_ROLES
    write_roles = ADMIN_ROLES


@extend_schema_view(get=extend_schema(operation_id="listUsers"))
class UserListView(BaseUserView, SiteScopedListView):
    """The users of the admin's sites, in name order."""

    query_serializer_class = UserQuerySerializer
    ordering = ("sort_name", "id")

    def filter_queryset(self, queryset: QuerySet) -> QuerySet:
        users = search_users(queryset, self.query.get("q", ""))
        return users.annotate(sort_name=Lower("display_name")).prefetch_related("sites")

    @extend_schema(
        operation_id="inviteUser", request=UserInvitationSerializer, responses={201: UserSerializer}
    )
    def post(self, request: Request) -> Response:
        """E-mails an invitation. Answers 409 if the address already has a site."""
        invitation = validate_input(UserInvitationSerializer, request.data)
        user = invite_user(get_request_user(request), **invitation)
        return Response(UserSerializer(user).data, status=201)


@extend_schema_view(get=extend_schema(operation_id="getUser"))
class UserDetailView(BaseUserView, SiteScopedDetailView):
    """A user of the admin's sites."""

    @extend_schema(operation_id="updateUser", request=UserUpdateSerializer)
    def patch(self, request: Request, id: UUID) -> Response:
        """From a user who also has other sites, an admin can only remove their own (else 403).

        Answers 409 if a site would be left without an admin who can sign in.
        """
        user_id = self.get_object().id
        values = validate_input(UserUpdateSerializer, request.data)
        user = update_user(get_request_user(request), user_id, **values)
        return Response(UserSerializer(user).data)


class InvitationView(BaseUserView):
    @extend_schema(operation_id="resendInvitation", request=None, responses={204: None})
    def post(self, request: Request, id: UUID) -> Response:
        """Voids the previous invitation. Answers 409 if the user is inactive or has a password."""
        resend_invitation(get_request_user(request), self.get_object().id)
        return Response(status=204)
