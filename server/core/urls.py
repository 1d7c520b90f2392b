from django.urls import path

from core.health import HealthView, ReadinessView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("health/ready", ReadinessView.as_view()),
]
