import gc
import os

from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

django_application = get_asgi_application()

# These modules import models, so Django must be set up first.
import config.urls  # noqa: E402, F401
from config.routing import create_protocol_router  # noqa: E402

application = create_protocol_router(django_application)

# Garbage collection then skips the imported modules, which halves the time of the slowest requests.
# config.urls is imported above so that this includes the views.
gc.freeze()
