from django.urls import path

from ingest.evidence.views import EvidenceUploadView
from ingest.files.views import FileImportView
from ingest.views import AssetBatchView, EventBatchView, HeartbeatView, ShipmentBatchView

urlpatterns = [
    path("shipments", ShipmentBatchView.as_view()),
    path("assets", AssetBatchView.as_view()),
    path("events", EventBatchView.as_view()),
    path("evidence", EvidenceUploadView.as_view()),
    path("files", FileImportView.as_view()),
    path("heartbeats", HeartbeatView.as_view()),
]
