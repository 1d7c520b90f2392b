import pytest

from ingest.files.importer import BATCH_ROW_COUNT
from ingest.files.limits import MAX_FILE_BYTES
from ingest.files.tests.builders import build_csv, read_sample
from shipping.models import Asset, AssetEvent, DockAssignment, FeedStatus, ManifestEntry, Shipment

EARLIER_TIME = "2027-01-06T07:00:00Z"
LATER_TIME = "2027-01-06T09:00:00Z"
HEADER = "Shipment,Ship To,LPN"
SHIFT_EXPORT = build_csv(
    f"{HEADER},Status,Dock,Truck,Loaded At,Dispatched At",
    "S1,Leeds,P1,delivered,D1,AB 1,2027-01-05 06:14,2027-01-05 07:02",
    "S1,Leeds,P2,delivered,D1,AB 1,,2027-01-05 07:02",
    "S2,York,P2,loading,D1,CD 2,2027-01-06 08:50,",
    "S2,York,P3,loading,D1,CD 2,,",
    "S3,Hull,P4,cancelled,,,,",
    "S4,Hull,P4,planned,,,,",
)


def read_state():
    models = (Shipment, Asset, AssetEvent, ManifestEntry, DockAssignment)
    return [list(model.objects.order_by("id").values()) for model in models]


def build_counts(created=0, updated=0, unchanged=0):
    return {"created": created, "updated": updated, "unchanged": unchanged}


def get_fault_positions(response):
    return [(fault["row"], fault["column"]) for fault in response.json()["faults"]]


def test_report_has_the_counts_and_the_ignored_columns(post_file):
    assert post_file(read_sample("report-layout.csv")).json() == {
        "dryRun": False,
        "rowCount": 3,
        "shipments": build_counts(created=2),
        "assets": build_counts(created=3),
        "events": build_counts(),
        "ignoredColumns": ["Picker"],
    }


def test_status_column_sets_each_shipments_status(post_file):
    post_file(SHIFT_EXPORT)

    assert dict(Shipment.objects.values_list("number", "status")) == {
        "S1": "delivered",
        "S2": "loading",
        "S3": "cancelled",
        "S4": "planned",
    }


def test_pallet_left_behind_counts_for_its_next_shipment_only(post_file, feed):
    post_file(SHIFT_EXPORT)

    assert (feed.get_counts("S1"), feed.get_counts("S2")) == ((1, 2), (1, 2))


def test_pallet_of_a_cancelled_shipment_joins_the_open_one(post_file, feed):
    post_file(SHIFT_EXPORT)

    assert feed.get_asset("P4").shipment.number == "S4"


@pytest.mark.parametrize("parameters", [{}, {"exportedAt": LATER_TIME}])
def test_second_import_changes_nothing(post_file, parameters):
    post_file(SHIFT_EXPORT)
    first_state = read_state()

    report = post_file(SHIFT_EXPORT, **parameters).json()

    assert read_state() == first_state
    assert (report["shipments"], report["assets"], report["events"]) == (
        build_counts(unchanged=4),
        build_counts(unchanged=4),
        build_counts(unchanged=2),
    )


def test_only_the_edited_pallet_counts_as_updated(post_file):
    content = read_sample("clean.csv")
    post_file(content)

    report = post_file(content.replace(b",1200,", b",1100,"), exportedAt=LATER_TIME).json()

    assert report["assets"] == build_counts(updated=1, unchanged=2)


def test_rows_replace_the_whole_manifest(post_file, feed):
    post_file(build_csv(HEADER, "S1,Leeds,P1", "S1,Leeds,P2"))

    response = post_file(build_csv(HEADER, "S1,Leeds,P1", "S1,Leeds,P3"), exportedAt=LATER_TIME)

    assert response.json()["shipments"] == build_counts(updated=1)
    assert feed.get_asset("P2").shipment is None


def test_older_file_does_not_undo_a_newer_one(post_file, feed):
    post_file(build_csv(HEADER, "S1,York,P1"))

    post_file(build_csv(HEADER, "S1,Leeds,P1", "S1,Leeds,P2"), exportedAt=EARLIER_TIME)

    shipment = feed.get_shipment("S1")
    assert (shipment.destination, shipment.expected_asset_count) == ("York", 1)


def test_dry_run_reports_what_an_import_then_does(post_file):
    dry_report = post_file(SHIFT_EXPORT, dryRun="true").json()

    assert post_file(SHIFT_EXPORT).json() == {**dry_report, "dryRun": False}


def test_dry_run_stores_and_publishes_nothing(post_file, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks() as callbacks:
        response = post_file(SHIFT_EXPORT, dryRun="true")

    assert response.status_code == 200
    assert (Shipment.objects.count(), FeedStatus.objects.count(), callbacks) == (0, 0, [])


def test_import_counts_as_contact_with_the_wms(post_file):
    post_file(SHIFT_EXPORT)

    assert FeedStatus.objects.get().source == "wms"


def test_one_identifier_serves_as_both(post_file):
    post_file(build_csv("Shipment ID,Ship To,Barcode", "8001,Leeds,00123"))

    fields = ("shipment__wms_shipment_id", "shipment__number", "wms_id", "marker_code")
    assert Asset.objects.values_list(*fields).get() == ("8001", "8001", "00123", "00123")


def test_dimension_columns_give_dims(post_file):
    post_file(build_csv(f"{HEADER},Length (cm),Width (cm),dims.h", "S1,Leeds,P1,120,80,150.5"))

    assert Asset.objects.get().dims == {"l": 120, "w": 80, "h": 150.5}


def test_marker_is_reused_after_a_dispatch_further_down_the_file(post_file):
    content = build_csv(
        f"{HEADER},Barcode,dispatchedAt", "S2,York,P2,CAGE-7,", "S1,Hull,P1,CAGE-7,2027-01-05 07:02"
    )

    assert post_file(content).json()["assets"] == build_counts(created=2)


@pytest.mark.parametrize(
    ("lines", "expected_position"),
    [
        ([f"{HEADER},Barcode", "S1,Leeds,P1,M1", "S1,Leeds,P2,M1"], (3, "Barcode")),
        ([f"{HEADER},Qty", "S1,Leeds,P1,1", "S1,Leeds,P2,99999999999"], (3, "Qty")),
        ([f"{HEADER},Loaded At", "S1,Leeds,P1,", "S1,Leeds,P2,2099-01-01 06:00"], (3, "Loaded At")),
        ([f"{HEADER},Dispatched At", "S1,Leeds,P1,2099-01-01 06:00"], (2, "Dispatched At")),
        ([HEADER, "S1,Leeds,P1", "S2,,P2"], (3, "Ship To")),
    ],
    ids=["shared marker", "huge quantity", "future load", "future dispatch", "no destination"],
)
def test_rejection_by_the_feed_names_row_and_column(post_file, lines, expected_position):
    assert get_fault_positions(post_file(build_csv(*lines))) == [expected_position]


def test_rejection_in_the_last_batch_undoes_the_earlier_batches(post_file):
    valid_lines = [f"S1,Leeds,P{index}" for index in range(BATCH_ROW_COUNT)]

    response = post_file(build_csv(HEADER, *valid_lines, "S2,,LAST"))

    assert (response.status_code, Asset.objects.count()) == (422, 0)


def test_parameters_reach_the_parser(post_file):
    post_file(
        build_csv("Shipment;Ship To;HU;Qty", "S1;Leeds;P1;48.000"),
        columnMapping='{"HU": "wmsId"}',
        decimalSeparator="point",
    )

    assert Asset.objects.values_list("wms_id", "quantity").get() == ("P1", 48)


@pytest.mark.parametrize("mapping", ["{", "[]", '{"HU": "palletId"}', '{"HU": ["wmsId"]}'])
def test_invalid_column_mapping_is_rejected(post_file, mapping):
    assert list(post_file(SHIFT_EXPORT, columnMapping=mapping).json()["fields"]) == [
        "columnMapping"
    ]


def test_file_past_the_size_limit_gets_413(post_file):
    assert post_file(b"x" * (MAX_FILE_BYTES + 1)).status_code == 413


def test_vision_key_cannot_import(post_file, vision_client):
    assert post_file(SHIFT_EXPORT, client=vision_client).status_code == 403
