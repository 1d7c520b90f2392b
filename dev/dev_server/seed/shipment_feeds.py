"""The history of the seeded shipments. Docks D1 and D2 are left to the simulator."""

from datetime import datetime, timedelta

from dev_server.feed.shipment_feed import ShipmentFeed
from dev_server.sample_media.paths import LOAD_CLIPS, LOAD_STILLS
from dev_server.sites import SampleSite

STEP_DURATION = timedelta(seconds=170)
PALLET_COUNTS = [6, 10, 4, 8, 5]


def create_feed(
    site: SampleSite, number: int, pallet_count: int, dock: str, planned_at: datetime
) -> ShipmentFeed:
    destination = site.get_destination(number)
    return ShipmentFeed(number, destination, pallet_count, dock, planned_at, STEP_DURATION)


def build_delivered_feeds(site: SampleSite, numbers: range, now: datetime) -> list[ShipmentFeed]:
    """Returns one delivered shipment for each number. The intervals grow toward the oldest."""
    feeds = []
    for index, number in enumerate(reversed(numbers)):
        planned_at = now - timedelta(days=2 + index + index**2 // 4, minutes=47 * (index % 7))
        pallet_count = PALLET_COUNTS[index % len(PALLET_COUNTS)]
        feed = create_feed(site, number, pallet_count, f"D{3 + index % 5}", planned_at)
        feed.start_loading()
        feed.load_pallets(
            feed.pallets[:1], [LOAD_STILLS[0], LOAD_CLIPS[0]] if index % 12 == 1 else []
        )
        feed.load_pallets(feed.pallets[1:])
        feed.dispatch_shipment()
        feed.clock += timedelta(hours=9)
        feed.set_status("delivered")
        feeds.append(feed)
    return feeds


def build_recent_feeds(site: SampleSite, first_number: int, now: datetime) -> list[ShipmentFeed]:
    """Returns nine shipments of the last hours, which cover every status before delivery."""
    feeds: list[ShipmentFeed] = []

    def add_feed(pallet_count: int, dock: str, age_minutes: int) -> ShipmentFeed:
        planned_at = now - timedelta(minutes=age_minutes)
        feeds.append(create_feed(site, first_number + len(feeds), pallet_count, dock, planned_at))
        return feeds[-1]

    cancelled = add_feed(pallet_count=6, dock="D7", age_minutes=420)
    cancelled.plan_shipment()
    cancelled.set_status("cancelled")

    dispatched = add_feed(pallet_count=4, dock="D5", age_minutes=300)
    dispatched.start_loading()
    dispatched.load_pallets(dispatched.pallets, [LOAD_STILLS[1]])
    dispatched.dispatch_shipment()

    dispatched_short = add_feed(pallet_count=3, dock="D6", age_minutes=190)
    dispatched_short.start_loading()
    dispatched_short.load_pallets(dispatched_short.pallets[:-1], [LOAD_STILLS[2]])
    dispatched_short.dispatch_shipment()

    loaded = add_feed(pallet_count=3, dock="D3", age_minutes=19)
    loaded.transport_fields["truckPlate"] = "AB-123 CD"
    loaded.start_loading()
    loaded.load_pallets([loaded.pallets[0]], [LOAD_STILLS[0], LOAD_CLIPS[0]])
    loaded.load_pallets([loaded.pallets[1]], [LOAD_STILLS[1], LOAD_CLIPS[1]])
    loaded.load_pallets([loaded.pallets[2]], [LOAD_STILLS[2]])

    loading = add_feed(pallet_count=14, dock="D4", age_minutes=29)
    loading.start_loading()
    loading.load_pallets(loading.pallets[:6], [LOAD_STILLS[0]])

    picking = add_feed(pallet_count=26, dock="D5", age_minutes=14)
    picking.plan_shipment()
    picking.stage_pallets(picking.pallets[:11])

    add_feed(pallet_count=18, dock="D6", age_minutes=52).plan_shipment()
    add_feed(pallet_count=12, dock="D7", age_minutes=33).plan_shipment()
    add_feed(pallet_count=22, dock="D3", age_minutes=21).plan_shipment()
    return feeds
