"""The fields that a column can supply, and the headings that name them."""

import unicodedata

# Each field with the headings that common systems use, besides the field's own name.
SHIPMENT_HEADINGS = {
    "wmsShipmentId": ["Shipment ID", "OutboundShipmentId", "load_nbr"],
    "number": ["Shipment", "Shipment Number", "Transfer", "Delivery Note"],
    "destination": ["Ship To", "Consignee"],
    "truckPlate": ["Truck", "CarNumber"],
    "carrier": [],
    "orderReference": [],
    "sealNumber": [],
    "status": [],
    "dock": [],
    "expectedAssetCount": [],
    "dispatchedAt": [],
}
PALLET_HEADINGS = {
    # In a WMS, a license plate identifies a pallet and not a truck.
    "wmsId": [
        "LPN",
        "Pallet ID",
        "License Plate",
        "LicensePlateNumber",
        "pallet_nbr",
        "Destination Package",
    ],
    "markerCode": ["SSCC", "Barcode"],
    "sku": ["Item Number", "Product"],
    "quantity": ["Qty"],
    "weightKg": [],
    "dims.l": ["Length (cm)"],
    "dims.w": ["Width (cm)"],
    "dims.h": ["Height (cm)"],
    "location": [],
    "loadedAt": [],
}
COMMON_HEADINGS = SHIPMENT_HEADINGS | PALLET_HEADINGS
FIELD_NAMES = list(COMMON_HEADINGS)

# The first of these fields that the file has identifies the record.
SHIPMENT_KEY_FIELDS = ("wmsShipmentId", "number")
PALLET_KEY_FIELDS = ("wmsId", "markerCode")
DIMENSION_FIELDS = ("dims.l", "dims.w", "dims.h")


def normalize_heading(heading: str) -> str:
    """Drops case, spaces and punctuation, so that "Weight (kg)" equals "weightKg"."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", heading).casefold()))


FIELD_BY_HEADING = {
    normalize_heading(heading): field_name
    for field_name, headings in COMMON_HEADINGS.items()
    for heading in [field_name, *headings]
}
