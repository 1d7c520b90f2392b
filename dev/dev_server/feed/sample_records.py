"""Shipment and pallet data, derived from a serial number so that every run gives the same."""

from random import Random
from typing import Any, NamedTuple

from shipping.rules.markers import compute_check_digit

# Extension digit 3 and a company prefix in 952, the range that GS1 reserves for examples.
SSCC_PREFIX = "39520123"
PLATE_LETTERS = "BDFGHJKLNPRSTVXZ"
CARRIERS = ["Northline Freight", "Meridian Haulage", "Bluewater Transport", "Kestrel Logistics"]


class Product(NamedTuple):
    sku: str
    quantity: int
    weight_kg: float
    height_cm: int


PRODUCTS = [
    Product("COFFEE-1KG", 60, 385.0, 145),
    Product("OATMILK-1L", 120, 772.5, 120),
    Product("PASTA-500G", 80, 505.0, 150),
    Product("TOMATO-400G", 144, 810.0, 110),
    Product("OLIVEOIL-750", 96, 690.0, 135),
    Product("CEREAL-375G", 48, 241.5, 180),
]


def build_pallet(serial_number: int) -> dict[str, Any]:
    random = Random(serial_number)
    product = random.choice(PRODUCTS)
    sscc_digits = f"{SSCC_PREFIX}{serial_number * 100:09}"
    return {
        "wmsId": f"LPN{serial_number}",
        "markerCode": sscc_digits + compute_check_digit(sscc_digits),
        "sku": product.sku,
        "quantity": product.quantity,
        "weightKg": product.weight_kg,
        "dims": {"l": 120, "w": 80, "h": product.height_cm},
        "location": f"{random.choice('ABCD')}-{random.randint(1, 24):02}-{random.randint(1, 5):02}",
    }


def build_manifest(shipment_number: int, pallet_count: int) -> list[dict[str, Any]]:
    """Returns the pallets of a shipment. Those of number 1042 are LPN504201 and onward."""
    first_serial_number = 400_001 + shipment_number * 100
    return [build_pallet(first_serial_number + index) for index in range(pallet_count)]


def build_transport_fields(shipment_number: int) -> dict[str, str]:
    random = Random(shipment_number)
    plate_letters = "".join(random.choices(PLATE_LETTERS, k=3))
    return {
        "truckPlate": f"{random.randint(10, 99)}-{plate_letters}-{random.randint(1, 9)}",
        "carrier": random.choice(CARRIERS),
        "orderReference": f"SO-{random.randint(550_000, 599_999)}",
    }
