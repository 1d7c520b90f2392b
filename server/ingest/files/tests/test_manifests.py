import pytest

from ingest.files.tests.builders import (
    build_csv,
    get_faults,
    get_only_fault,
    parse_content,
    parse_pallets,
)


def test_rows_of_a_shipment_need_not_be_adjacent():
    export = parse_content(build_csv("Shipment,LPN", "S1,P1", "S2,P2", "S1,P3"))

    assert [pallet.key for pallet in export.manifests[0].pallets] == ["P1", "P3"]


def test_shipment_value_may_be_in_only_one_row():
    pallets = parse_pallets(build_csv("Shipment,LPN,Truck", "S1,P1,", "S1,P2,AB 123"))

    assert [pallet["truckPlate"] for pallet in pallets] == ["AB 123", "AB 123"]


def test_order_references_of_a_shipment_are_joined():
    content = build_csv("Shipment,LPN,Order Reference", "S1,P1,PO-2", "S1,P2,PO-1", "S1,P3,PO-2")

    assert parse_pallets(content)[0]["orderReference"] == "PO-1, PO-2"


def test_two_lots_of_one_sku_add_up():
    [pallet] = parse_pallets(build_csv("Shipment,LPN,sku,Qty", "S1,P1,A-100,24", "S1,P1,A-100,24"))

    assert (pallet["sku"], pallet["quantity"]) == ("A-100", 48)


def test_shipment_with_two_destinations_is_rejected():
    fault = get_only_fault(build_csv("Shipment,LPN,Ship To", "S1,P1,Leeds", "S1,P2,York"))

    assert str(fault).startswith(
        "Row 3, column 'Ship To': The shipment 'S1' has 'York' here but 'Leeds' in row 2."
    )


def test_pallet_with_two_weights_is_rejected():
    fault = get_only_fault(build_csv("Shipment,LPN,weightKg", "S1,P1,400", "S1,P1,20"))

    assert (fault.row_number, fault.heading) == (3, "weightKg")


def test_pallet_on_two_open_shipments_is_rejected():
    fault = get_only_fault(build_csv("Shipment,LPN", "S1,P1", "S2,P1"))

    assert fault.cause == "The pallet 'P1' is on both 'S1' and 'S2'."


def test_pallet_without_its_height_is_rejected():
    content = build_csv("Shipment,LPN,Length (cm),Width (cm),Height (cm)", "S1,P1,120,80,")

    assert get_only_fault(content).heading == "Height (cm)"


def test_load_after_dispatch_is_rejected():
    content = build_csv(
        "Shipment,LPN,loadedAt,dispatchedAt", "S1,P1,2026-01-05 06:14,2026-01-05 00:00"
    )

    assert "later than its shipment's dispatch" in get_only_fault(content).cause


def test_dispatch_time_of_a_planned_shipment_is_rejected():
    content = build_csv("Shipment,LPN,Status,dispatchedAt", "S1,P1,planned,2026-01-05 07:02")

    assert "its status is planned" in get_only_fault(content).cause


@pytest.mark.parametrize("rounded_code", ["395201230000010000", "95212340000000000"])
def test_sscc_rounded_to_15_digits_is_rejected(rounded_code):
    fault = get_only_fault(
        build_csv("Shipment,SSCC", "S1,095212340000000013", f"S1,{rounded_code}")
    )

    assert str(fault).startswith("Row 3, column 'SSCC': A spreadsheet has rounded")


def test_ssccs_rounded_to_one_valid_code_do_not_become_a_mixed_pallet():
    content = build_csv("Shipment,SSCC", "S1,395201230000018000", "S1,395201230000018000")

    assert [fault.row_number for fault in get_faults(content)] == [2, 3]


def test_round_number_in_a_sites_own_numbering_is_accepted():
    content = build_csv("Shipment,LPN", "S1,395201230000010000", "S1,395201230000010001")

    assert len(parse_pallets(content)) == 2
