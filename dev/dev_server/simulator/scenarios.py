"""What happens to the two trucks that the simulator loads side by side."""

from dev_server.feed.shipment_feed import ShipmentFeed
from dev_server.sample_media.paths import LOAD_CLIPS, LOAD_STILLS, UNLOAD_CLIP, UNLOAD_STILL

FIRST_DOCK_MEDIA = [LOAD_STILLS[0], LOAD_CLIPS[0]]
SECOND_DOCK_MEDIA = [LOAD_STILLS[1], LOAD_CLIPS[1]]
# The steps for which a wrong pallet stays aboard, and a loaded truck stays at its dock.
PAUSE_STEP_COUNT = 3


def load_with_faults(first: ShipmentFeed, second: ShipmentFeed) -> None:
    """A pallet of the first truck goes on the second and comes off; the second leaves short."""
    misloaded_pallet = first.pallets[-1]

    second.start_loading()
    second.load_pallets(second.pallets[:4], SECOND_DOCK_MEDIA)
    second.load_pallets([misloaded_pallet], SECOND_DOCK_MEDIA)
    second.advance_clock(PAUSE_STEP_COUNT)
    second.unload_pallet(misloaded_pallet, [UNLOAD_STILL, UNLOAD_CLIP])

    first.start_loading()
    first.load_pallets(first.pallets[:-1], FIRST_DOCK_MEDIA)
    first.clock = max(first.clock, second.clock)
    first.load_pallets([misloaded_pallet], FIRST_DOCK_MEDIA)
    first.advance_clock(PAUSE_STEP_COUNT)
    first.dispatch_shipment()

    second.load_pallets(second.pallets[4:-1], SECOND_DOCK_MEDIA)
    second.advance_clock(PAUSE_STEP_COUNT)
    second.dispatch_shipment()


def load_without_faults(first: ShipmentFeed, second: ShipmentFeed) -> None:
    for feed, media_paths in [(first, FIRST_DOCK_MEDIA), (second, SECOND_DOCK_MEDIA)]:
        feed.start_loading()
        feed.load_pallets(feed.pallets, media_paths)
        feed.advance_clock(PAUSE_STEP_COUNT)
        feed.dispatch_shipment()


SCENARIOS = [load_with_faults, load_without_faults, load_without_faults]
