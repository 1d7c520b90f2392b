"""Sends socket messages once the current transaction commits. A failed send fails no write."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction

from realtime.groups import get_site_group, get_user_group
from realtime.sender import GroupSender
from realtime.sequences import allocate_sequence_number

# An import can change 50,000 assets, whose ids would be 2 MB for every phone.
MAX_ID_COUNT = 1000

_sender = GroupSender()


def _send_on_commit(group: str, message: dict[str, Any]) -> None:
    def send_message() -> None:
        async_to_sync(_sender.send_message)(channel_layers[DEFAULT_CHANNEL_LAYER], group, message)

    transaction.on_commit(send_message, robust=True)


def publish_to_site(site_id: UUID, payload: dict[str, Any]) -> None:
    """Call inside lock_site. payload holds only JSON types."""
    message = {
        "type": "forward.payload",
        "site_id": str(site_id),
        "sequence_number": allocate_sequence_number(site_id),
        "payload": payload,
    }
    _send_on_commit(get_site_group(site_id), message)


def publish_records_changed(
    site_id: UUID,
    *,
    shipment_ids: Iterable[UUID] = (),
    asset_ids: Iterable[UUID] = (),
    damage_report_ids: Iterable[UUID] = (),
) -> None:
    changed_ids = {
        "shipmentIds": sorted(map(str, shipment_ids)),
        "assetIds": sorted(map(str, asset_ids)),
        "damageReportIds": sorted(map(str, damage_report_ids)),
    }
    if not any(changed_ids.values()):
        return

    payload: dict[str, Any] = {"type": "records_changed", "siteId": str(site_id)}
    for field_name, ids in changed_ids.items():
        payload[field_name] = ids[:MAX_ID_COUNT]
        if len(ids) > MAX_ID_COUNT:
            payload["isTruncated"] = True
    publish_to_site(site_id, payload)


def publish_access_changed(user_id: UUID, **signal_arguments: Any) -> None:
    _send_on_commit(get_user_group(user_id), {"type": "handle.access_change"})
