"""Shipments with stored media. Times are minutes after the feed's START_TIME."""

import hashlib
import uuid

from django.core.files.base import ContentFile

from accounts.tests.factories import UserFactory
from damage.services.report_status import change_report_status
from damage.tests.factories import DamageReportFactory
from shipping.rules.markers import compute_check_digit
from shipping.services.supervision import dismiss_discrepancy
from shipping.tests.feed import get_time
from tests.support.images import create_jpeg

PALLET_IDS = [f"LPN{number:04}" for number in range(1, 27)]


def store_evidence(feed, kind, content, **link):
    """`link` has external_event_id or wms_shipment_id."""
    evidence = feed.post_evidence(
        kind,
        file=ContentFile(content, uuid.uuid4().hex),
        sha256=hashlib.sha256(content).hexdigest(),
        **link,
    )
    if evidence.event:
        evidence.captured_at = evidence.event.at
        evidence.dock = evidence.event.dock
        evidence.save()
    return evidence


def post_crossing(feed, wms_id, minute, event_type="loaded", dock="D1", still=None, clip=b"clip"):
    """Posts a camera event with its still and clip."""
    event = feed.post_event(wms_id, event_type, minute, dock=dock)
    store_evidence(feed, "image", still or create_jpeg(), external_event_id=event.external_id)
    store_evidence(feed, "video", clip, external_event_id=event.external_id)
    return event


def create_report(feed, wms_id, minute, **fields):
    return DamageReportFactory(asset=feed.get_asset(wms_id), created_at=get_time(minute), **fields)


def build_pallet(index, wms_id):
    serial_digits = f"3952012300001{index:04}"
    return {
        "wmsId": wms_id,
        "markerCode": serial_digits + compute_check_digit(serial_digits),
        "sku": ["A-100", "B-220", "B-220, C-310"][index % 3],
        "quantity": [48, 1200, 96][index % 3],
        "weightKg": 412.5 + 9.25 * index,
        "location": f"A-01-{index:02}",
    }


def create_full_truck(feed, still=None, clip=b"clip", photo=None):
    """Dispatches 24 of 26 pallets, with a wrong pallet, a dismissal and two damage reports."""
    supervisor = UserFactory(role="supervisor", display_name="Олена Коваль", sites=[feed.site])
    media = {"still": still, "clip": clip}
    feed.post_shipment("SH-1043", 0, ["LPN0099"], status="loading", dock="D2")
    feed.post_shipment("SH-1042", -120, [build_pallet(*item) for item in enumerate(PALLET_IDS)])
    shipment = feed.post_shipment("SH-1042", 0, status="loading", dock="D1", truckPlate="EL 4821K")

    for minute, wms_id in enumerate(PALLET_IDS[:25], start=1):
        post_crossing(feed, wms_id, minute, **media)
    post_crossing(feed, "LPN0025", 28, "unloaded", **media)
    post_crossing(feed, "LPN0099", 30, **media)
    unknown_load = feed.post_event(None, "loaded", 31, markerCode="CAGE-17", dock="D1")
    dismiss_discrepancy(
        shipment, supervisor, f"unknown_marker:{unknown_load.id}", "Empty cage, returned to Київ."
    )

    report_fields = {"shipment": shipment, "photo__content": photo or create_jpeg()}
    wrap_report = create_report(feed, "LPN0004", -15, type__label="Torn wrap", **report_fields)
    change_report_status(wrap_report, supervisor, status="resolved", note="Wrapped again.")
    create_report(
        feed,
        "LPN0017",
        35,
        type__label="Crushed corner",
        severity="major",
        note="The driver's load bar crushed two cartons at the top left.",
        **report_fields,
    )
    return feed.post_shipment(
        "SH-1042",
        45,
        status="dispatched",
        destination="Łódź, Hala 2",
        carrier="Київ Транс",
        orderReference="PO-77120",
        sealNumber="0048213",
    )
