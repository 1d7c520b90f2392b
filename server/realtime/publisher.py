"""Sends socket messages to a site's users once the current transaction commits."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction


def get_site_group(site_id: UUID) -> str:
    return f"site.{site_id}"


def publish_to_site(site_id: UUID, payload: dict[str, Any]) -> None:
    """payload holds only JSON types. A failed send is logged and does not fail the write."""

    def send_message() -> None:
        async_to_sync(channel_layers[DEFAULT_CHANNEL_LAYER].group_send)(
            get_site_group(site_id), {"type": "forward.payload", "payload": payload}
        )

    transaction.on_commit(send_message, robust=True)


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
    if any(changed_ids.values()):
        publish_to_site(site_id, {"type": "records_changed", "siteId": str(site_id), **changed_ids})
