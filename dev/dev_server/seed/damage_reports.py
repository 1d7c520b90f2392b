from datetime import datetime, timedelta
from pathlib import Path
from typing import NamedTuple
from uuid import uuid4

from django.core.files.base import ContentFile

from accounts.models import Site
from core.permissions import Role
from damage.models import DamageType
from damage.services.photos import add_photo
from damage.services.report_status import change_report_status
from damage.services.reports import create_report
from dev_server.sample_media.paths import CRUSHED_CORNER_PHOTO, TORN_WRAP_PHOTO, WATER_DAMAGE_PHOTO
from shipping.models import Asset


class SampleReport(NamedTuple):
    wms_id: str
    type_label: str
    severity: str
    note: str
    photo_path: Path
    age_minutes: int
    # The supervisor's status changes, each with its note.
    status_notes: dict[str, str]


SAMPLE_REPORTS = [
    SampleReport(
        wms_id="LPN504403",
        type_label="Crushed corner",
        severity="minor",
        note="Top carton crushed at the front corner. The contents look intact.",
        photo_path=CRUSHED_CORNER_PHOTO,
        age_minutes=6,
        status_notes={},
    ),
    SampleReport(
        wms_id="LPN504507",
        type_label="Water damage",
        severity="major",
        note="The bottom layer is soaked. There is a puddle under the rack.",
        photo_path=WATER_DAMAGE_PHOTO,
        age_minutes=41,
        status_notes={"acknowledged": "On hold until quality control has checked it."},
    ),
    SampleReport(
        wms_id="LPN504312",
        type_label="Torn wrap",
        severity="minor",
        note="The wrap caught on a rack upright.",
        photo_path=TORN_WRAP_PHOTO,
        age_minutes=27,
        status_notes={"resolved": "Rewrapped in the staging lane."},
    ),
]


def seed_damage_reports(site: Site, now: datetime) -> None:
    operator = site.users.filter(role=Role.OPERATOR).earliest("created_at")
    supervisor = site.users.filter(role=Role.SUPERVISOR).earliest("created_at")
    for sample in SAMPLE_REPORTS:
        photo_id = uuid4()
        report, _ = create_report(
            operator,
            id=uuid4(),
            site_id=site.id,
            wms_id=sample.wms_id,
            shipment_id=Asset.objects.get(site=site, wms_id=sample.wms_id).shipment_id,
            type_id=DamageType.objects.get(site=site, label=sample.type_label).id,
            severity=sample.severity,
            note=sample.note,
            photo_ids=[photo_id],
            created_at=now - timedelta(minutes=sample.age_minutes),
        )
        add_photo(report, photo_id, ContentFile(sample.photo_path.read_bytes()))
        for status, note in sample.status_notes.items():
            change_report_status(report, supervisor, status=status, note=note)
