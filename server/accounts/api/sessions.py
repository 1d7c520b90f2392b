from django.db.models import Prefetch, prefetch_related_objects
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.api.base_view import AnonymousView
from accounts.api.serializers import (
    CurrentUserSerializer,
    LoginSerializer,
    RefreshTokenSerializer,
    TokenPairSerializer,
)
from accounts.authentication import get_request_user
from accounts.models import Site
from accounts.services.sessions import refresh_session, sign_in, sign_out
from core.serializers import validate_input


class LoginView(AnonymousView):
    @extend_schema(operation_id="signIn", request=LoginSerializer, responses=TokenPairSerializer)
    def post(self, request: Request) -> Response:
        """Answers 401 for wrong credentials, and 429 after too many of them."""
        credentials = validate_input(LoginSerializer, request.data)
        tokens = sign_in(**credentials, ip_address=self.get_ip_address())
        return Response(TokenPairSerializer(tokens).data)


class RefreshView(AnonymousView):
    @extend_schema(
        operation_id="refreshTokens", request=RefreshTokenSerializer, responses=TokenPairSerializer
    )
    def post(self, request: Request) -> Response:
        """A refresh token stays valid until the one in this response is used."""
        tokens = refresh_session(**validate_input(RefreshTokenSerializer, request.data))
        return Response(TokenPairSerializer(tokens).data)


class LogoutView(AnonymousView):
    @extend_schema(operation_id="signOut", request=RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Revokes every token of that sign-in. Also answers 204 if it has already ended."""
        sign_out(**validate_input(RefreshTokenSerializer, request.data))
        return Response(status=204)


class CurrentUserView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="getCurrentUser", responses=CurrentUserSerializer)
    def get(self, request: Request) -> Response:
        """The signed-in user, with their sites in name order."""
        user = get_request_user(request)
        prefetch_related_objects([user], Prefetch("sites", Site.objects.order_by("name")))
        return Response(CurrentUserSerializer(user).data)
