import time
from collections.abc import Callable
from contextlib import suppress
from datetime import timedelta

import httpx
from django.utils import timezone

from dev_server.feed.messages import FeedMessage
from dev_server.feed.shipment_feed import ShipmentFeed
from dev_server.simulator.ingest_client import IngestClient
from dev_server.sites import ROTTERDAM
from shipping.models import Shipment

FIRST_SHIPMENT_NUMBER = 3000
CAMERA_DOCKS = ["D1", "D2", "D3", "D4"]
HEARTBEAT_INTERVAL = timedelta(seconds=20)
POLL_INTERVAL_SEC = 0.2
RETRY_DELAY_SEC = 2


class FeedSimulator:
    """Acts as the WMS and the dock cameras of the Rotterdam site, in real time."""

    def __init__(self, client: IngestClient, step_duration: timedelta) -> None:
        self.client = client
        self.step_duration = step_duration
        self.next_heartbeat_at = timezone.now()

    def run_scenario(self, scenario: Callable[[ShipmentFeed, ShipmentFeed], None]) -> None:
        # The shipment count only grows, so a restarted simulator never repeats a number.
        number = FIRST_SHIPMENT_NUMBER + Shipment.objects.count()
        first = self._create_feed(number, pallet_count=10, dock="D1")
        second = self._create_feed(number + 1, pallet_count=8, dock="D2")
        second.clock += self.step_duration / 2
        scenario(first, second)

        for message in sorted(first.messages + second.messages, key=lambda message: message.at):
            while timezone.now() < message.at:
                self._wait_poll_interval()
            self._send_with_retries(message)

    def send_heartbeats_forever(self) -> None:
        while True:
            self._wait_poll_interval()

    def _create_feed(self, number: int, pallet_count: int, dock: str) -> ShipmentFeed:
        destination = ROTTERDAM.get_destination(number)
        return ShipmentFeed(
            number, destination, pallet_count, dock, timezone.now(), self.step_duration
        )

    def _send_with_retries(self, message: FeedMessage) -> None:
        """Retries while the server starts or reloads. Every ingest route is idempotent."""
        while True:
            try:
                return self.client.send_message(message)
            except httpx.HTTPError:
                time.sleep(RETRY_DELAY_SEC)

    def _wait_poll_interval(self) -> None:
        """Sends the heartbeats if they are due, then sleeps."""
        if timezone.now() >= self.next_heartbeat_at:
            self.next_heartbeat_at = timezone.now() + HEARTBEAT_INTERVAL
            with suppress(httpx.HTTPError):
                for dock in CAMERA_DOCKS:
                    self.client.send_heartbeat(dock)
        time.sleep(POLL_INTERVAL_SEC)
