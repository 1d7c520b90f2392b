from django.apps import AppConfig


class RealtimeConfig(AppConfig):
    name = "realtime"

    def ready(self) -> None:
        from accounts.signals import access_changed
        from realtime.publisher import publish_access_changed

        access_changed.connect(publish_access_changed)
