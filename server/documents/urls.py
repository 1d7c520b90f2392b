from django.urls import path

from documents.views import LabelsPdfView, ProofPdfView, ProofZipView

urlpatterns = [
    path("shipments/<uuid:id>/proof.pdf", ProofPdfView.as_view()),
    path("shipments/<uuid:id>/proof.zip", ProofZipView.as_view()),
    path("shipments/<uuid:id>/labels.pdf", LabelsPdfView.as_view()),
]
