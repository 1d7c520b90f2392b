from django.urls import path

from core.health import HealthView

urlpatterns = [path("health", HealthView.as_view())]
