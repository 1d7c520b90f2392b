from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView
from rest_framework_simplejwt.tokens import AccessToken

from accounts.api.base_view import AnonymousView
from accounts.api.serializers import PasswordChangeSerializer, PasswordResetSerializer
from accounts.authentication import get_request_user
from accounts.services.passwords import change_password, request_password_reset
from core.serializers import validate_input


class PasswordResetView(AnonymousView):
    @extend_schema(
        operation_id="requestPasswordReset", request=PasswordResetSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """E-mails a reset link. Answers 204 whether or not the account exists."""
        email = validate_input(PasswordResetSerializer, request.data)["email"]
        request_password_reset(email, self.get_ip_address())
        return Response(status=204)


class PasswordChangeView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="changePassword", request=PasswordChangeSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Revokes the user's other sign-ins. A wrong currentPassword is a 422."""
        passwords = validate_input(PasswordChangeSerializer, request.data)
        session_id = cast(AccessToken, request.auth)["session_id"]
        change_password(get_request_user(request), session_id, **passwords)
        return Response(status=204)
