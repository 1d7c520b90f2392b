from django.urls import include, path

urlpatterns = [
    path("", include("shipping.urls")),
    path("", include("core.urls")),
    path("", include("accounts.urls")),
    path("", include("damage.urls")),
    path("", include("documents.urls")),
    path("ingest/", include("ingest.urls")),
]

handler400 = "core.errors.handle_bad_request"
handler404 = "core.errors.handle_not_found"
handler500 = "core.errors.handle_server_error"
