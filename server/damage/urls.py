from django.urls import path

from damage.api.damage_types import DamageTypeDetailView, DamageTypeListView
from damage.api.photos import DamagePhotoUploadView, DamagePhotoView, DamageThumbnailView
from damage.api.reports import DamageReportDetailView, DamageReportListView

urlpatterns = [
    path("damage-types", DamageTypeListView.as_view()),
    path("damage-types/<uuid:id>", DamageTypeDetailView.as_view()),
    path("damage-reports", DamageReportListView.as_view()),
    path("damage-reports/<uuid:id>", DamageReportDetailView.as_view()),
    path("damage-reports/<uuid:id>/photos", DamagePhotoUploadView.as_view()),
    path("damage-reports/<uuid:id>/photos/<uuid:photo_id>", DamagePhotoView.as_view()),
    path(
        "damage-reports/<uuid:id>/photos/<uuid:photo_id>/thumbnail", DamageThumbnailView.as_view()
    ),
]
