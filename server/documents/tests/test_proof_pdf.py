from pathlib import Path

import pytest

from documents.proof.pdf import render_proof_pdf
from documents.proof.record import get_proof_record
from documents.tests.pdf_reading import list_image_sizes, read_pdf_text
from documents.tests.scenarios import (
    create_full_truck,
    create_report,
    post_crossing,
    store_evidence,
)
from shipping.models import Shipment
from shipping.services.supervision import dismiss_discrepancy
from tests.support.images import create_jpeg


@pytest.fixture
def shipment(feed):
    """At dock D1 from 07:00 site time, beside SH-2 with pallet Q1 at dock D2."""
    feed.post_shipment("SH-2", 0, ["Q1"], status="loading", dock="D2")
    return feed.post_shipment("SH-1", 0, ["P1", "P2"], status="loading", dock="D1")


@pytest.fixture
def download_proof(supervisor_client):
    return lambda shipment: supervisor_client.get(f"/shipments/{shipment.id}/proof.pdf")


@pytest.fixture
def read_proof(download_proof):
    return lambda shipment: read_pdf_text(download_proof(shipment).content)


def test_proof_of_a_full_truck_states_every_fact(feed, read_proof):
    text = read_proof(create_full_truck(feed))

    expected_passages = [
        "Proof of load SH-1042 Dispatched 1 Dec 2026 24 of 26 pallets loaded",
        "2 pallets not loaded · 1 wrong-truck load · 1 alert dismissed by a supervisor",
        f"From {feed.site.name} To Łódź, Hala 2 Order reference PO-77120",
        "Carrier Київ Транс Truck EL 4821K Seal 0048213",
        "Weight loaded 12,453 kg",
        "Planned 1 Dec 05:00 Loading 1 Dec 07:00 Dispatched 1 Dec 07:45",
        "LPN0024 395201230000100231 B-220, C-310 96 625.25 kg 1 Dec 07:24 D1 Camera",
        "LPN0024 Loaded 1 Dec 07:24 · Dock D1 · Camera",
        "LPN0017 · Crushed corner · Major damage",
        "Resolved by Олена Коваль",
        "All times are site time (Europe/Berlin)",
        "Page 1 of",
    ]
    assert [passage for passage in expected_passages if passage not in text] == []


def test_complete_load_is_stated_as_such(feed, shipment, read_proof):
    feed.post_loads(["P1", "P2"], 5, dock="D1")

    assert "2 of 2 pallets loaded The records show no shortage" in read_proof(shipment)


def test_times_are_in_site_time(feed, read_proof):
    feed.site.timezone = "Pacific/Auckland"
    feed.site.save()
    shipment = feed.post_shipment("SH-1", 0, ["P1"], status="dispatched", at="2026-01-14T21:07Z")

    assert "Dispatched 15 Jan 10:07" in read_proof(shipment)


def test_time_in_another_year_than_the_dispatch_shows_its_year(feed, shipment, read_proof):
    feed.post_shipment("SH-1", status="dispatched", at="2027-01-02T06:00Z")

    assert "Loading 1 Dec 2026 07:00 Dispatched 2 Jan 07:00" in read_proof(shipment)


def test_load_from_the_wms_names_that_source(feed, shipment, read_proof):
    feed.post_event("P1", "loaded", 5, source="wms")

    assert "1 Dec 07:05 \N{EN DASH} WMS" in read_proof(shipment)


def test_shipment_without_any_load_claims_no_shortage(feed, shipment, read_proof):
    feed.post_shipment("SH-1", 30, status="dispatched")

    text = read_proof(shipment)

    assert "Loading not recorded" in text
    assert "not loaded" not in text.lower()


def test_shortage_stays_after_the_pallet_leaves_on_the_next_truck(feed, shipment, read_proof):
    feed.post_loads(["P1"], 5, dock="D1")
    feed.post_shipment("SH-1", 30, status="dispatched")
    feed.post_shipment("SH-2", 40, ["Q1", "P2"])
    feed.post_loads(["P2"], 45, dock="D2")

    assert "Not loaded P2 Not recorded going on this truck." in read_proof(shipment)


def test_unloaded_pallet_is_short_with_the_time_it_was_taken_off(feed, shipment, read_proof):
    feed.post_loads(["P1"], 5, dock="D1")
    feed.post_event("P1", "unloaded", 9, dock="D1")

    assert "P1 Loaded, then taken off the truck, 1 Dec 07:09." in read_proof(shipment)


def test_pallets_that_the_wms_never_listed_are_short(feed, shipment, read_proof):
    feed.post_shipment("SH-1", 1, expectedAssetCount=5)
    feed.post_loads(["P1", "P2"], 5, dock="D1")

    assert "Not listed 3 pallets The WMS expected 5, but listed only 2." in read_proof(shipment)


def test_foreign_pallet_on_the_truck_is_stated(feed, shipment, read_proof):
    feed.post_loads(["Q1"], 5, dock="D1")

    assert (
        "Wrong truck Q1 Recorded going on this truck at Dock D1, 1 Dec 07:05. "
        "It belongs to shipment SH-2."
    ) in read_proof(shipment)


def test_own_pallet_on_another_truck_is_stated(feed, shipment, read_proof):
    feed.post_loads(["P1"], 5, dock="D2")

    assert "Wrong truck P1 Recorded going on another truck at Dock D2" in read_proof(shipment)


def test_dismissal_is_stated_with_its_author_and_note(feed, shipment, supervisor, read_proof):
    [load] = feed.post_loads(["Q1"], 5, dock="D1")
    dismiss_discrepancy(shipment, supervisor, f"wrong_truck:{load.id}", "Misread.")

    text = read_proof(shipment)

    assert f"Dismissed by {supervisor.display_name}" in text
    assert "“Misread.”" in text


@pytest.mark.parametrize(
    ("wms_id", "event_type", "dock", "expected_caption"),
    [
        ("Q1", "loaded", "D1", "Q1 · Not a pallet of this shipment"),
        ("P1", "loaded", "D2", "P1 · On another truck"),
        ("P1", "unloaded", "D1", "P1 · Taken off the truck"),
    ],
)
def test_still_that_proves_no_right_load_says_so(
    feed, shipment, read_proof, wms_id, event_type, dock, expected_caption
):
    post_crossing(feed, wms_id, 5, event_type, dock)

    assert expected_caption in read_proof(shipment)


def test_stills_of_a_corrected_wrong_truck_load_say_so(feed, shipment, read_proof):
    post_crossing(feed, "Q1", 5)
    post_crossing(feed, "Q1", 6, "unloaded")

    assert read_proof(shipment).count("Q1 · Other pallet, taken off again") == 2


def test_still_of_the_whole_truck_is_shown(feed, shipment, read_proof):
    store_evidence(feed, "image", create_jpeg(), wms_shipment_id="SH-1")

    assert "Whole truck Taken 1 Dec 07:00" in read_proof(shipment)


def test_large_still_is_embedded_upright_and_reduced(feed, shipment, download_proof):
    post_crossing(feed, "P1", 5, still=create_jpeg((1920, 1080), orientation=6))

    assert list_image_sizes(download_proof(shipment).content) == [(960, 540)]


@pytest.mark.parametrize(
    "damage_file", [Path.unlink, lambda path: path.write_bytes(create_jpeg(color="green"))]
)
def test_lost_or_altered_still_is_not_shown(feed, shipment, read_proof, damage_file):
    post_crossing(feed, "P1", 5)
    damage_file(Path(shipment.evidence.get(kind="image").file.path))

    assert "the stored file is missing or altered" in read_proof(shipment)


def test_loads_without_a_dock_assignment_are_qualified(feed, read_proof):
    shipment = feed.post_shipment("SH-1", 0, ["P1"])
    feed.post_loads(["P1"], 5)

    assert "the loads were not checked against the truck" in read_proof(shipment)


def test_open_shipment_is_marked_as_not_final(shipment, read_proof):
    assert "has not been dispatched, so this record can still change" in read_proof(shipment)


@pytest.mark.parametrize(
    ("wms_id", "minute", "expected_timing"),
    [
        ("P1", 4, "Reported before loading"),
        ("P1", 6, "Reported after loading"),
        ("P2", 6, "Pallet not loaded"),
    ],
)
def test_damage_report_is_related_to_the_load(
    feed, shipment, read_proof, wms_id, minute, expected_timing
):
    feed.post_loads(["P1"], 5, dock="D1")
    create_report(feed, wms_id, minute)

    assert f"Minor damage {expected_timing}" in read_proof(shipment)


def test_damage_photo_is_embedded(feed, shipment, download_proof):
    create_report(feed, "P1", 4, photo__content=create_jpeg((300, 400)))

    assert list_image_sizes(download_proof(shipment).content) == [(300, 400)]


def test_draft_report_is_omitted(feed, shipment, read_proof):
    create_report(feed, "P1", 4, status="draft")

    assert "Damage reports" not in read_proof(shipment)


def test_report_for_the_pallets_next_shipment_is_omitted(feed, shipment, read_proof):
    feed.post_shipment("SH-1", 30, status="dispatched")
    create_report(feed, "P2", 50, shipment=feed.post_shipment("SH-2", 40, ["P2"]))

    assert "Damage reports" not in read_proof(shipment)


def test_markup_in_a_note_stays_text(feed, shipment, read_proof):
    note = '<b>Bold</b> &amp; <img src="logo.png"/> <unclosed'
    create_report(feed, "P1", 4, note=note)

    assert note in read_proof(shipment)


def test_chinese_japanese_and_korean_text_is_kept(feed, read_proof):
    assert "上海 ガス 서울" in read_proof(feed.post_shipment("SH-1", destination="上海 ガス 서울"))


def test_values_taller_than_a_page_continue_on_the_next(feed, read_proof):
    assets = [{"wmsId": "P1", "sku": "Ж" * 2000}]

    text = read_proof(feed.post_shipment("SH-1", 0, assets, orderReference="Ж" * 2000))

    assert text.count("Ж") == 4000


def test_rendering_needs_no_further_query(feed, django_assert_num_queries):
    shipment_id = create_full_truck(feed).id
    record = get_proof_record(Shipment.objects.select_related("site").get(id=shipment_id))

    with django_assert_num_queries(0):
        render_proof_pdf(record)
