"""Random messages, contradictory ones included, give one state in any order of arrival."""

from random import Random
from uuid import UUID

import pytest
from django.db import transaction

from accounts.tests.factories import SiteFactory
from shipping.models import Asset, AssetEvent, DockAssignment, LoadDiscrepancy, Shipment
from shipping.tests.delivery import deliver_messages, shuffle_and_repeat
from shipping.tests.feed import build_event, build_shipment

WMS_IDS = [f"P{index}" for index in range(6)]
DOCKS = ["D1", "D2", "D3", None]
STATUSES = [
    "picking",
    *["loading"] * 8,
    "loaded",
    "dispatched",
    "dispatched",
    "delivered",
    "cancelled",
]
EVENT_TYPES = [*["loaded"] * 5, "unloaded", "moved", "staged", "dispatched"]
# Few distinct times, so that many messages tie.
MINUTES = range(0, 240, 10)

STATE_FIELDS = {
    Shipment: [
        "number",
        "truck_plate",
        "closed_at",
        "expected_asset_count",
        "loaded_asset_count",
        "dock",
        "is_at_dock",
        "has_discrepancy",
    ],
    Asset: ["wms_id", "shipment__number", "movement_status", "location"],
    AssetEvent: ["asset__wms_id", "type", "at", "shipment__number"],
    DockAssignment: ["id", "truck_id", "effective_from", "ended_at", "truck_departed_at"],
    LoadDiscrepancy: ["shipment__number", "type", "event__external_id", "is_aboard"],
}


def create_shipment_message(random):
    fields = {
        "status": random.choice(STATUSES),
        "dock": random.choice(DOCKS),
        "truckPlate": random.choice(["T1", "T2", "T3", None]),
        "assets": random.sample(WMS_IDS, random.randint(0, 3)),
    }
    supplied_fields = {name: value for name, value in fields.items() if random.random() < 0.7}
    return None, build_shipment(random.choice("ABCDE"), random.choice(MINUTES), **supplied_fields)


def create_event_message(random, index):
    return random.choice(["vision", "wms"]), build_event(
        random.choice([*WMS_IDS, "UNKNOWN"]),
        random.choice(EVENT_TYPES),
        random.choice(MINUTES),
        eventId=f"E{index}",
        dock=random.choice(DOCKS),
    )


def get_state_after(site, messages):
    with transaction.atomic():
        deliver_messages(site, messages)
        state = {
            model.__name__: sorted(model.objects.values_list(*fields), key=str)
            for model, fields in STATE_FIELDS.items()
        }
        transaction.set_rollback(True)
    return state


@pytest.mark.parametrize("seed", range(25))
def test_any_order_and_repetition_gives_the_same_state(db, seed):
    # The site's id breaks ties between dock assignments, so a seed needs a fixed one to reproduce.
    site = SiteFactory(id=UUID(int=seed))
    random = Random(seed)
    messages = [
        *(create_shipment_message(random) for _ in range(18)),
        *(create_event_message(random, index) for index in range(18)),
    ]

    state = get_state_after(site, shuffle_and_repeat(messages, random))

    assert state == get_state_after(site, messages)


def test_shipments_that_close_at_one_time_with_one_pallet_give_the_same_state(site):
    messages = [
        (None, build_shipment("A", 30, ["P1"], status="cancelled")),
        ("wms", build_event("P1", "loaded", 10)),
        (None, build_shipment("B", 30, ["P1"], status="dispatched")),
    ]

    assert get_state_after(site, messages) == get_state_after(site, messages[::-1])
