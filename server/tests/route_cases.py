"""A working request for each route, on the records that create_records makes at a site."""

from dataclasses import dataclass
from types import SimpleNamespace
from uuid import uuid4

from django.core.files.uploadedfile import SimpleUploadedFile

from accounts.tests.factories import UserFactory
from damage.tests.factories import DamageReportFactory
from shipping.services.feed_status import record_heartbeat
from shipping.tests.feed import build_event, build_shipment, format_minute
from tests.support.images import create_jpeg_upload


@dataclass
class Call:
    path: str
    body: dict | None = None
    format: str = "json"


def create_records(feed, admin):
    shipment = feed.post_shipment("A", 0, ["P1"], status="loading", dock="D1")
    load = feed.post_event("P1", "loaded", 5, dock="D1")
    feed.post_event(None, "loaded", 6, markerCode="UNKNOWN", dock="D1")
    evidence = feed.post_evidence(
        external_event_id=load.external_id,
        file=create_jpeg_upload(),
        thumbnail=create_jpeg_upload(),
    )
    record_heartbeat(feed.site, "D1", is_streaming=True)
    report = DamageReportFactory(asset=load.asset, created_by=admin)
    return SimpleNamespace(
        site_id=feed.site.id,
        shipment_id=shipment.id,
        asset_id=load.asset_id,
        evidence_id=evidence.id,
        discrepancy_id=shipment.discrepancies.get().discrepancy_id,
        report_id=report.id,
        photo_id=report.photo_ids[0],
        type_id=report.type_id,
        user_id=UserFactory(sites=[feed.site], password=None).id,
    )


def build_list_calls():
    """These answer with only the records of the user's own sites."""
    names = ["shipments", "open-shipments", "assets", "load-alerts", "feed-status"]
    names += ["damage-reports", "damage-types", "users", "me"]
    return {f"GET {name}": Call(f"/{name}") for name in names}


def build_record_calls(records):
    """These name a site's record, and answer 404 to a user of another site."""
    shipment = f"/shipments/{records.shipment_id}"
    report = f"/damage-reports/{records.report_id}"
    photo = f"{report}/photos/{records.photo_id}"
    new_report = {
        "id": uuid4(),
        "siteId": records.site_id,
        "wmsId": "P1",
        "typeId": records.type_id,
        "severity": "minor",
        "photoIds": [uuid4()],
        "createdAt": format_minute(10),
    }
    new_user = {
        "email": "new@example.com",
        "displayName": "New",
        "role": "operator",
        "siteIds": [records.site_id],
    }
    return {
        "GET shipments/<id>": Call(shipment),
        "GET shipments/<id>/assets": Call(f"{shipment}/assets"),
        "GET shipments/<id>/evidence": Call(f"{shipment}/evidence"),
        "GET shipments/<id>/load-check": Call(f"{shipment}/load-check"),
        "GET shipments/<id>/proof.pdf": Call(f"{shipment}/proof.pdf"),
        "GET shipments/<id>/proof.zip": Call(f"{shipment}/proof.zip"),
        "GET shipments/<id>/labels.pdf": Call(f"{shipment}/labels.pdf"),
        "PUT shipments/<id>/dock": Call(f"{shipment}/dock", {"dock": "D1"}),
        "POST shipments/<id>/load-check/dismissals": Call(
            f"{shipment}/load-check/dismissals",
            {"discrepancyId": records.discrepancy_id, "note": "Carton label"},
        ),
        "GET assets/<id>": Call(f"/assets/{records.asset_id}"),
        "GET assets/<id>/events": Call(f"/assets/{records.asset_id}/events"),
        "GET assets/by-marker/<code>": Call("/assets/by-marker/P1"),
        "GET evidence/<id>/media": Call(f"/evidence/{records.evidence_id}/media"),
        "GET evidence/<id>/thumbnail": Call(f"/evidence/{records.evidence_id}/thumbnail"),
        "POST damage-reports": Call("/damage-reports", new_report),
        "GET damage-reports/<id>": Call(report),
        "PATCH damage-reports/<id>": Call(report, {"status": "acknowledged"}),
        "POST damage-reports/<id>/photos": Call(
            f"{report}/photos",
            {"photoId": records.photo_id, "file": create_jpeg_upload()},
            "multipart",
        ),
        "GET damage-reports/<id>/photos/<photo_id>": Call(photo),
        "GET damage-reports/<id>/photos/<photo_id>/thumbnail": Call(f"{photo}/thumbnail"),
        "POST damage-types": Call("/damage-types", {"siteId": records.site_id, "label": "Burnt"}),
        "PATCH damage-types/<id>": Call(f"/damage-types/{records.type_id}", {"label": "Torn"}),
        "POST users": Call("/users", new_user),
        "GET users/<id>": Call(f"/users/{records.user_id}"),
        "PATCH users/<id>": Call(f"/users/{records.user_id}", {"displayName": "Renamed"}),
        "POST users/<id>/invitation": Call(f"/users/{records.user_id}/invitation"),
    }


def build_ingest_calls():
    """These use the identifiers of create_records, and write only to the key's own site."""
    evidence = {
        "evidenceId": "E2",
        "kind": "image",
        "dock": "D1",
        "capturedAt": format_minute(10),
        "wmsShipmentId": "A",
        "file": create_jpeg_upload(),
    }
    export = {
        "exportedAt": format_minute(11),
        "file": SimpleUploadedFile("export.csv", b"Shipment,Ship To,LPN\nA,York,P1\n"),
    }
    return {
        "POST ingest/shipments": Call(
            "/ingest/shipments", {"shipments": [build_shipment("A", 10, ["P1"], carrier="New")]}
        ),
        "POST ingest/assets": Call("/ingest/assets", {"assets": [{"wmsId": "P1", "sku": "New"}]}),
        "POST ingest/events": Call("/ingest/events", {"events": [build_event("P1", "moved", 10)]}),
        "POST ingest/evidence": Call("/ingest/evidence", evidence, "multipart"),
        "POST ingest/files": Call("/ingest/files", export, "multipart"),
        "POST ingest/heartbeats": Call("/ingest/heartbeats", {"dock": "D1", "isStreaming": False}),
    }


# These read and write no site's records.
UNSCOPED_ROUTES = {
    "GET health",
    "GET health/ready",
    "POST auth/login",
    "POST auth/refresh",
    "POST auth/logout",
    "POST auth/password",
    "POST auth/password-reset",
    "ANY set-password",
}
