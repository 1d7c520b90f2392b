from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from realtime.consumer import RealtimeConsumer

websocket_urlpatterns = [
    path("realtime", RealtimeConsumer.as_asgi()),  # type: ignore[arg-type]
    # URLRouter raises an exception for a path that matches no route.
    re_path("", WebsocketDenier.as_asgi()),  # type: ignore[arg-type]
]
