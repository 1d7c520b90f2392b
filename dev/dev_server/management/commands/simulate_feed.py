from datetime import timedelta
from itertools import cycle, islice
from typing import Any

import httpx
from django.core.management.base import BaseCommand, CommandError, CommandParser

from dev_server.simulator.feed_simulator import FeedSimulator
from dev_server.simulator.ingest_client import IngestClient, MessageRejectedError
from dev_server.simulator.scenarios import SCENARIOS
from dev_server.sites import ROTTERDAM

REQUEST_TIMEOUT_SEC = 30


class Command(BaseCommand):
    help = "Loads trucks at docks D1 and D2 through the ingest API of the development server."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--server-url", default="http://127.0.0.1:8000")
        parser.add_argument(
            "--step-sec", type=float, default=8, help="Seconds between two loads at one dock."
        )
        parser.add_argument(
            "--scenario-count",
            type=int,
            default=24,
            help="Pairs of trucks to load. The limit bounds the disk space that clips take.",
        )

    def handle(self, server_url: str, step_sec: float, scenario_count: int, **options: Any) -> None:
        # trust_env=False keeps requests to the local server away from a configured HTTP proxy.
        http_client = httpx.Client(
            base_url=server_url, timeout=REQUEST_TIMEOUT_SEC, trust_env=False
        )
        client = IngestClient(http_client, ROTTERDAM.name)
        simulator = FeedSimulator(client, timedelta(seconds=step_sec))
        try:
            for scenario in islice(cycle(SCENARIOS), scenario_count):
                simulator.run_scenario(scenario)
            self.stdout.write(
                f"The simulator loaded {2 * scenario_count} trucks and now sends only heartbeats."
            )
            simulator.send_heartbeats_forever()
        except MessageRejectedError as error:
            raise CommandError(f"The feed simulator stopped. {error}") from error
        except KeyboardInterrupt:
            return
