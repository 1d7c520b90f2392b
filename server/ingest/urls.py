from django.urls import path

from ingest.views import AssetBatchView, EventBatchView, HeartbeatView, ShipmentBatchView

urlpatterns = [
    path("shipments", ShipmentBatchView.as_view()),
    path("assets", AssetBatchView.as_view()),
    path("events", EventBatchView.as_view()),
    path("heartbeats", HeartbeatView.as_view()),
]
