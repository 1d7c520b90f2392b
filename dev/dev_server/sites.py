from typing import NamedTuple


class SampleSite(NamedTuple):
    name: str
    timezone: str
    destinations: list[str]

    def get_destination(self, shipment_number: int) -> str:
        return self.destinations[shipment_number % len(self.destinations)]


ROTTERDAM = SampleSite(
    "Rotterdam DC",
    "Europe/Amsterdam",
    [
        "Antwerp Cross-dock",
        "Hamburg Nord",
        "Lyon Saint-Priest",
        "Utrecht Retail Hub",
        "Poznań DC",
        "Cologne West",
        "Leeds DC",
    ],
)
AUCKLAND = SampleSite(
    "Auckland DC",
    "Pacific/Auckland",
    ["Hamilton Depot", "Tauranga Port", "Wellington DC", "Whangārei Store"],
)
# The site that has no shipments.
DENVER = SampleSite("Denver DC", "America/Denver", [])

SAMPLE_SITES = [ROTTERDAM, AUCKLAND, DENVER]
