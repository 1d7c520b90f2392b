from datetime import UTC, datetime

import pytest

from ingest.files.tests.builders import read_sample
from shipping.models import Asset, AssetEvent, Shipment

CLEAN_SHIPMENTS = [
    ("80002001", "SH-2001", "Łódź, Hala 2", "EL 4821K", 2),
    ("80002002", "SH-2002", "München Süd", "M-AB 1234", 1),
]
CLEAN_ASSETS = [
    ("SH-2001", "0000012345", "095212340000000013", "A-100", 48, 412.5),
    ("SH-2001", "0000012346", "095212340000000020", "A-100", 48, 409),
    ("SH-2002", "LPN6569", "095212340000000037", "B-220", 1200, 655.25),
]


def list_shipments():
    fields = ("wms_shipment_id", "number", "destination", "truck_plate", "expected_asset_count")
    return sorted(Shipment.objects.values_list(*fields))


def list_assets():
    fields = ("shipment__number", "wms_id", "marker_code", "sku", "quantity", "weight_kg")
    return sorted(Asset.objects.values_list(*fields))


@pytest.mark.parametrize(
    "file_name", ["clean.csv", "european-excel.csv", "report-layout.csv", "workbook.xlsx"]
)
def test_export_gives_the_clean_records(post_file, file_name):
    post_file(read_sample(file_name))

    assert list_shipments() == CLEAN_SHIPMENTS
    assert list_assets() == CLEAN_ASSETS


def test_mixed_pallet_has_all_skus_the_total_quantity_and_one_weight(post_file):
    post_file(read_sample("mixed-pallet.csv"))

    assert list_shipments() == CLEAN_SHIPMENTS
    assert list_assets() == [
        *CLEAN_ASSETS[:2],
        ("SH-2002", "LPN6569", "095212340000000037", "B-220, C-310", 1230, 655.25),
    ]


@pytest.mark.parametrize(
    "file_name", ["rejected-scientific-notation.csv", "rejected-numeric-sscc.xlsx"]
)
def test_damaged_sscc_rejects_the_whole_file(post_file, file_name):
    response = post_file(read_sample(file_name))

    [fault] = response.json()["faults"]
    assert (response.status_code, fault["row"], fault["column"]) == (422, 3, "markerCode")
    assert "formatted as text" in fault["remedy"]
    assert list_shipments() == []


def test_load_and_dispatch_times_dispatch_two_of_three_pallets(post_file, feed):
    post_file(read_sample("load-times.csv"))

    assert feed.get_shipment("SH-2003").status == "dispatched"
    assert feed.get_counts("SH-2003") == (2, 3)
    assert dict(Asset.objects.values_list("wms_id", "movement_status")) == {
        "LPN7001": "dispatched",
        "LPN7002": "dispatched",
        "LPN7003": "received",
    }


def test_times_are_read_in_the_sites_time_zone(post_file, feed):
    post_file(read_sample("load-times.csv"))

    assert feed.get_shipment("SH-2003").dispatched_at == datetime(2027, 1, 5, 6, 2, tzinfo=UTC)
    assert dict(AssetEvent.objects.filter(type="loaded").values_list("wms_id", "at")) == {
        "LPN7001": datetime(2027, 1, 5, 5, 14, tzinfo=UTC),
        "LPN7002": datetime(2027, 1, 5, 5, 17, tzinfo=UTC),
    }


def test_ambiguous_date_asks_for_date_order(post_file):
    response = post_file(read_sample("rejected-ambiguous-date.csv"))

    assert response.json()["faults"] == [
        {
            "row": 2,
            "column": "Loaded At",
            "cause": "'03/04/2026' can mean 04 March or 03 April.",
            "remedy": "Set dateOrder to dmy or mdy.",
        }
    ]


def test_ambiguous_date_is_accepted_with_date_order(post_file):
    post_file(read_sample("rejected-ambiguous-date.csv"), dateOrder="dmy")

    assert AssetEvent.objects.get().at == datetime(2026, 4, 3, 4, 14, tzinfo=UTC)


def test_missing_pallet_column_is_named_with_the_headings_found(post_file):
    message = post_file(read_sample("rejected-no-pallet-column.csv")).json()["message"]

    assert "No column identifies the pallet (wmsId or markerCode)" in message
    assert "'wmsShipmentId', 'number', 'destination', 'truckPlate', 'sku'" in message
