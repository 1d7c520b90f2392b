from uuid import uuid4

from django.utils import timezone

from tests.support.clips import create_clip
from tests.support.evidence import DEFAULT_JPEG


class Truck:
    """The requests for loading one truck. Calling a method again repeats the same requests."""

    def __init__(self, warehouse, pallet_count=3):
        self.warehouse = warehouse
        self.number = uuid4().hex[:8]
        self.wms_ids = [f"{self.number}-{index}" for index in range(pallet_count)]
        self.at = timezone.now().isoformat()
        self.report_id, self.photo_id = str(uuid4()), str(uuid4())
        self.clip = create_clip()

    def post_shipment(self):
        shipment = {
            "wmsShipmentId": self.number,
            "number": self.number,
            "destination": "Hull",
            "at": self.at,
            "assets": [{"wmsId": wms_id} for wms_id in self.wms_ids],
        }
        self.warehouse.wms.post("/ingest/shipments", json={"shipments": [shipment]})

    def post_loads(self):
        events = [
            {"eventId": wms_id, "wmsId": wms_id, "type": "loaded", "at": self.at}
            for wms_id in self.wms_ids
        ]
        return self.warehouse.camera.post("/ingest/events", json={"events": events})

    def post_clips(self):
        for wms_id in self.wms_ids:
            fields = {"evidenceId": wms_id, "eventId": wms_id, "kind": "video", "dock": "D1"}
            self.warehouse.camera.post(
                "/ingest/evidence", data=fields | {"capturedAt": self.at}, files={"file": self.clip}
            )

    def post_damage_report(self):
        report = {
            "id": self.report_id,
            "siteId": self.warehouse.site_id,
            "wmsId": self.wms_ids[0],
            "typeId": self.warehouse.damage_type["id"],
            "severity": "minor",
            "photoIds": [self.photo_id],
            "createdAt": self.at,
        }
        self.warehouse.phone.post("/damage-reports", json=report)
        self.warehouse.phone.post(
            f"/damage-reports/{self.report_id}/photos",
            data={"photoId": self.photo_id},
            files={"file": DEFAULT_JPEG},
        )

    def post_everything(self):
        self.post_shipment()
        self.post_loads()
        self.post_clips()
        self.post_damage_report()

    def get_rows(self, path, **query):
        return self.warehouse.phone.get(path, params=query).json()["results"]

    def get_shipment(self):
        [shipment] = self.get_rows("/shipments", q=self.number)
        return shipment

    def has_thumbnails(self):
        evidence = self.get_rows(f"/shipments/{self.get_shipment()['id']}/evidence")
        report = self.warehouse.phone.get(f"/damage-reports/{self.report_id}").json()
        # A photo stands in for its own thumbnail until that is made.
        photo_thumbnail = self.warehouse.phone.get(report["thumbUrls"][0]).content
        return all(row["thumbUrl"] for row in evidence) and photo_thumbnail != DEFAULT_JPEG

    def get_stored_state(self):
        shipment = self.get_shipment()
        assets = self.get_rows(f"/shipments/{shipment['id']}/assets")
        evidence = self.get_rows(f"/shipments/{shipment['id']}/evidence")
        events = [row for asset in assets for row in self.get_rows(f"/assets/{asset['id']}/events")]
        reports = self.get_rows("/damage-reports", assetId=assets[0]["id"])
        photo_urls = [url for report in reports for url in report["photoUrls"]]
        return {
            "loaded_count": shipment["loadedAssetCount"],
            "event_types": sorted(event["type"] for event in events),
            "clips": [self.warehouse.phone.get(row["mediaUrl"]).content for row in evidence],
            "photos": [self.warehouse.phone.get(url).content for url in photo_urls],
        }

    def get_expected_state(self):
        pallet_count = len(self.wms_ids)
        return {
            "loaded_count": pallet_count,
            "event_types": ["damage_reported"] + ["loaded"] * pallet_count,
            "clips": [self.clip] * pallet_count,
            "photos": [DEFAULT_JPEG],
        }
