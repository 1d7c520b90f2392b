from typing import cast

from rest_framework.request import Request
from rest_framework.views import APIView

from accounts.authentication import IntegrationKeyAuthentication
from accounts.models import FeedSource, IntegrationKey


class IngestView(APIView):
    """The integration key gives the site and the source."""

    authentication_classes = [IntegrationKeyAuthentication]
    allowed_sources: frozenset[FeedSource] = frozenset()

    @property
    def integration_key(self) -> IntegrationKey:
        return cast(IntegrationKey, self.request.auth)

    def check_permissions(self, request: Request) -> None:
        if request.auth is None:
            self.permission_denied(request)
        if self.integration_key.source not in self.allowed_sources:
            self.permission_denied(
                request, f"A {self.integration_key.source} key cannot call {request.path}."
            )
