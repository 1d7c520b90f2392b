from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView


class AnonymousView(APIView):
    """A route that needs no access token and ignores an expired one."""

    authentication_classes = []
    permission_classes = [AllowAny]

    def get_authenticate_header(self, request: Request) -> str:
        # Without this header DRF answers AuthenticationFailed with 403 instead of 401.
        return "Bearer"

    def get_ip_address(self) -> str:
        """Trusts only the X-Forwarded-For entries that the NUM_PROXIES setting covers."""
        return BaseThrottle().get_ident(self.request)
