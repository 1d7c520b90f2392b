from shipping.tests.feed import format_minute

PALLET = {
    "wmsId": "0000012345",
    "markerCode": "395201230000010424",
    "sku": "A-100",
    "quantity": 48,
    "weightKg": 412.5,
    "dims": {"l": 120, "w": 80, "h": 150},
    "location": "A-01-03",
}


def test_shipment_has_the_fields_that_the_wms_sent(feed, operator_client):
    fields = {"truckPlate": "AB-123 CD", "carrier": "Nordfracht", "status": "loading", "dock": "D3"}
    shipment = feed.post_shipment("A", 0, ["P1"], **fields)

    body = operator_client.get(f"/shipments/{shipment.id}").json()

    assert body == {
        **body,
        **fields,
        "statusHistory": [{"status": "loading", "at": format_minute(0)}],
        "updatedAt": format_minute(0),
    }


def test_asset_has_the_fields_that_the_wms_sent(feed, operator_client):
    feed.post_shipment("A", 0, [PALLET])

    body = operator_client.get(f"/assets/{feed.get_asset(PALLET['wmsId']).id}").json()

    assert body == {**body, **PALLET, "shipmentNumber": "A"}


def test_manifest_says_when_where_and_by_what_source_each_pallet_was_loaded(feed, operator_client):
    shipment = feed.post_shipment("A", 0, ["P2", "P1"])
    feed.post_loads(["P1"], 5, dock="D1")

    rows = operator_client.get(f"/shipments/{shipment.id}/assets").json()["results"]

    assert [
        (row["wmsId"], row["loadedAt"], row["loadDock"], row["loadSource"]) for row in rows
    ] == [
        ("P1", format_minute(5), "D1", "vision"),
        ("P2", None, None, None),
    ]


def test_timeline_is_newest_first(feed, operator_client):
    feed.post_shipment("A", 20, ["P1"], status="dispatched")
    for event_type, minute in [("staged", 10), ("received", 1), ("loaded", 20)]:
        feed.post_event("P1", event_type, minute)

    rows = operator_client.get(f"/assets/{feed.get_asset('P1').id}/events").json()["results"]

    assert [row["type"] for row in rows] == ["dispatched", "loaded", "staged", "received"]


def test_open_shipments_come_with_their_assets(feed, operator_client):
    feed.post_shipment("OPEN", 0, ["P1", "P2"])
    feed.post_shipment("DISPATCHED", 0, ["P3"], status="dispatched")

    (shipment,) = operator_client.get("/open-shipments").json()["results"]

    assert [(row["wmsId"], row["shipmentNumber"]) for row in shipment["assets"]] == [
        ("P1", "OPEN"),
        ("P2", "OPEN"),
    ]
