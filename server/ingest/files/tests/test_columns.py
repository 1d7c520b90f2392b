import pytest

from ingest.files.tests.builders import build_csv, get_only_fault, parse_pallets


@pytest.mark.parametrize(
    "header_line",
    [
        "WMS Shipment ID,NUMBER,wms_id,Truck-Plate",
        "OutboundShipmentId,Delivery Note,LicensePlateNumber,CarNumber",
        "load_nbr,Shipment Number,pallet_nbr,Truck",
        "Shipment ID,Transfer,Destination Package,truck_plate",
        "shipment_id,Shipment #,License Plate,truck",
    ],
)
def test_common_headings_name_their_fields(header_line):
    assert parse_pallets(build_csv(header_line, "8001,S1,P1,AB 123")) == [
        {"wmsShipmentId": "8001", "number": "S1", "wmsId": "P1", "truckPlate": "AB 123"}
    ]


@pytest.mark.parametrize("heading", ["Weight", "Weight (lb)"])
def test_weight_not_stated_in_kilograms_is_not_imported(heading):
    [pallet] = parse_pallets(build_csv(f"Shipment,LPN,{heading}", "S1,P1,900"))

    assert "weightKg" not in pallet


def test_mapping_names_other_headings():
    content = build_csv("LIEFERUNG,Палета", "S1,P1")

    pallets = parse_pallets(content, column_mapping={"Lieferung": "number", "палета": "wmsId"})

    assert pallets == [{"number": "S1", "wmsId": "P1"}]


def test_mapping_takes_a_field_from_a_common_heading():
    content = build_csv("Shipment,LPN,Handling Unit", "S1,P1,HU1")

    [pallet] = parse_pallets(content, column_mapping={"Handling Unit": "wmsId"})

    assert pallet["wmsId"] == "HU1"


def test_mapping_to_null_ignores_a_column():
    content = build_csv("Shipment,LPN,Status", "S1,P1,Allocated")

    assert parse_pallets(content, column_mapping={"Status": None}) == [
        {"number": "S1", "wmsId": "P1"}
    ]


def test_mapping_of_an_absent_heading_is_rejected():
    fault = get_only_fault(build_csv("Shipment,LPN", "S1,P1"), column_mapping={"Mnege": "quantity"})

    assert "'Mnege'" in fault.cause


def test_two_columns_for_one_field_are_rejected():
    fault = get_only_fault(build_csv("Shipment,LPN,SSCC,Barcode", "S1,P1,A,B"))

    assert str(fault).startswith("Row 1, column 'SSCC': This column and 'Barcode' both give")


def test_missing_shipment_column_is_named():
    assert "wmsShipmentId or number" in get_only_fault(build_csv("LPN,Qty", "P1,4")).cause
