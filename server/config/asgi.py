import os

from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

django_application = get_asgi_application()

# This module imports models, so Django must be set up first.
from config.routing import create_protocol_router  # noqa: E402

application = create_protocol_router(django_application)
