from django.urls import path, re_path

from shipping.api import assets, evidence_media, load_check, shipments

urlpatterns = [
    path("shipments", shipments.ShipmentListView.as_view()),
    # Unlike <path:code>, this also matches a marker that holds a line break.
    re_path(r"^assets/by-marker/(?P<code>[\s\S]+)$", assets.AssetByMarkerView.as_view()),
    path("assets", assets.AssetListView.as_view()),
    path("assets/<uuid:id>", assets.AssetDetailView.as_view()),
    path("assets/<uuid:id>/events", assets.AssetEventListView.as_view()),
    path("shipments/<uuid:id>", shipments.ShipmentDetailView.as_view()),
    path("shipments/<uuid:id>/assets", shipments.ShipmentAssetListView.as_view()),
    path("shipments/<uuid:id>/evidence", shipments.ShipmentEvidenceListView.as_view()),
    path("shipments/<uuid:id>/dock", load_check.DockView.as_view()),
    path("shipments/<uuid:id>/load-check", load_check.LoadCheckView.as_view()),
    path("shipments/<uuid:id>/load-check/dismissals", load_check.DismissalView.as_view()),
    path("evidence/<uuid:id>/media", evidence_media.EvidenceMediaView.as_view()),
    path("evidence/<uuid:id>/thumbnail", evidence_media.EvidenceThumbnailView.as_view()),
    path("open-shipments", shipments.OpenShipmentListView.as_view()),
    path("load-alerts", load_check.LoadAlertListView.as_view()),
    path("feed-status", load_check.FeedStatusListView.as_view()),
]
