import {
  buildAsset,
  buildAssetEvent,
  buildEvidence,
  buildShipment,
  getPastInstant,
} from "./recordBuilders";

function createShipments([{ id: siteId }, secondSite]) {
  return [
    buildShipment({
      siteId,
      number: "SH-1042",
      status: "loading",
      truckPlate: "AB-123 CD",
      carrier: "Northline Freight",
      orderReference: "PO-77310",
      expectedAssetCount: 3,
      loadedAssetCount: 2,
      statusHistory: [
        { status: "planned", at: getPastInstant(600) },
        { status: "picking", at: getPastInstant(120) },
        { status: "loading", at: getPastInstant(30) },
      ],
      dock: "D3",
      dockStartedAt: getPastInstant(30),
      isAtDock: true,
      hasEvidence: true,
      updatedAt: getPastInstant(5),
    }),
    buildShipment({
      siteId,
      number: "SH-1043",
      status: "picking",
      destination: "Hamburg Süd",
      expectedAssetCount: 1,
      updatedAt: getPastInstant(45),
    }),
    buildShipment({
      siteId,
      number: "SH-1038",
      status: "dispatched",
      destination: "Łódź Hub",
      truckPlate: "EL 4471K",
      expectedAssetCount: 2,
      loadedAssetCount: 1,
      dock: "D1",
      updatedAt: getPastInstant(26 * 60),
    }),
    buildShipment({ siteId: secondSite.id, number: "SH-2001", destination: "Hamilton Depot" }),
  ];
}

function createAssets([loading, picking, dispatched]) {
  const loadedFields = { shipment: loading, status: "loaded", location: "Dock 3" };
  return [
    buildAsset({ ...loadedFields, wmsId: "LPN0001", markerCode: "395201230000010424" }),
    buildAsset({
      ...loadedFields,
      wmsId: "LPN0002",
      markerCode: "PAL-0002",
      updatedAt: getPastInstant(5),
    }),
    buildAsset({
      shipment: loading,
      wmsId: "LPN0003",
      markerCode: "PAL-0003",
      status: "staged",
      location: "Lane 3",
    }),
    buildAsset({ shipment: picking, wmsId: "LPN0004", markerCode: "PAL-0004", sku: "B-220" }),
    buildAsset({
      shipment: dispatched,
      wmsId: "LPN0005",
      markerCode: "PAL-0005",
      status: "dispatched",
      location: "Dock 1",
    }),
    buildAsset({
      siteId: loading.siteId,
      wmsId: "LPN0006",
      markerCode: "PAL-0006",
      sku: "C-310",
      location: "C-07-01",
    }),
  ];
}

/** SH-1042 comes first: it is loading, with 2 of 3 pallets aboard, 2 videos and 3 stills. */
export function createShippingRecords(sites) {
  const shipments = createShipments(sites);
  const assets = createAssets(shipments);
  const [shipment] = shipments;
  const [asset, secondAsset] = assets;
  const frame = buildEvidence({ shipment, asset, fileName: "load-1.jpg" });
  const loadFields = { type: "loaded", dock: "D3", source: "vision" };

  return {
    shipments,
    assets,
    assetEvents: [
      buildAssetEvent({ asset, type: "received", at: getPastInstant(3000), location: "Inbound 1" }),
      buildAssetEvent({ asset, type: "moved", at: getPastInstant(2900), location: "A-01-03" }),
      buildAssetEvent({ asset, type: "staged", at: getPastInstant(90), location: "Lane 3" }),
      buildAssetEvent({
        ...loadFields,
        asset,
        at: asset.updatedAt,
        frameUrl: frame.mediaUrl,
        frameThumbUrl: frame.thumbUrl,
      }),
      buildAssetEvent({ ...loadFields, asset: secondAsset, at: secondAsset.updatedAt }),
    ],
    evidence: [
      buildEvidence({ shipment, asset, fileName: "load-1.mp4" }),
      frame,
      buildEvidence({ shipment, asset: secondAsset, fileName: "load-2.mp4" }),
      buildEvidence({ shipment, asset: secondAsset, fileName: "load-2.jpg" }),
      buildEvidence({ shipment, fileName: "load-3.jpg" }),
    ],
  };
}
