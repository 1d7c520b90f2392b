import { v5 as createNameUuid } from "uuid";

/** Returns the same UUID for the same `nameParts`, so that ids survive a reload. */
export function buildId(...nameParts) {
  return createNameUuid(nameParts.join("/"), createNameUuid.URL);
}

export function getPastInstant(minutesAgo) {
  return new Date(Date.now() - minutesAgo * 60_000).toISOString();
}

export function buildUser({ email, ...fields }) {
  return {
    id: buildId("user", email),
    email,
    displayName: email,
    role: "operator",
    siteIds: [],
    active: true,
    createdAt: getPastInstant(30 * 24 * 60),
    hasPassword: true,
    ...fields,
  };
}

export function buildShipment({ siteId, number, status = "planned", ...fields }) {
  const updatedAt = fields.updatedAt ?? getPastInstant(0);
  return {
    id: buildId("shipment", siteId, number),
    siteId,
    wmsShipmentId: number.replace("SH-", "8000"),
    number,
    truckPlate: null,
    destination: "Leeds DC",
    carrier: null,
    orderReference: null,
    sealNumber: null,
    status,
    expectedAssetCount: 0,
    loadedAssetCount: 0,
    statusHistory: [{ status, at: updatedAt }],
    shippingDate: updatedAt.slice(0, 10),
    dock: null,
    dockStartedAt: null,
    isAtDock: false,
    hasDiscrepancy: false,
    hasEvidence: false,
    updatedAt,
    ...fields,
  };
}

export function buildAsset({
  shipment,
  siteId = shipment.siteId,
  wmsId,
  status = "stored",
  ...fields
}) {
  return {
    id: buildId("asset", siteId, wmsId),
    siteId,
    wmsId,
    markerCode: wmsId,
    shipmentId: shipment?.id ?? null,
    shipmentNumber: shipment?.number ?? null,
    sku: "A-100",
    quantity: 48,
    weightKg: 412.5,
    dims: { l: 120, w: 80, h: 150 },
    status,
    movementStatus: status,
    location: "A-01-03",
    updatedAt: getPastInstant(10),
    ...fields,
  };
}

export function buildAssetEvent({ asset, type, at = getPastInstant(0), ...fields }) {
  return {
    id: buildId("event", asset.id, type, at),
    siteId: asset.siteId,
    assetId: asset.id,
    shipmentId: asset.shipmentId,
    type,
    status: null,
    at,
    location: asset.location,
    dock: null,
    source: "wms",
    frameUrl: null,
    frameThumbUrl: null,
    ...fields,
  };
}

/** `fileName` is a file in dev/media. Without `asset` the evidence shows the whole truck. */
export function buildEvidence({ shipment, asset, fileName, ...fields }) {
  const id = buildId("evidence", shipment.id, asset?.id, fileName);
  const isVideo = fileName.endsWith(".mp4");
  return {
    id,
    siteId: shipment.siteId,
    shipmentId: shipment.id,
    assetId: asset?.id ?? null,
    assetWmsId: asset?.wmsId ?? null,
    markerCode: asset?.markerCode ?? null,
    eventType: asset ? "loaded" : null,
    dock: shipment.dock,
    kind: isVideo ? "video" : "image",
    mediaUrl: `/evidence/${id}/media`,
    thumbUrl: `/evidence/${id}/thumbnail`,
    capturedAt: asset?.updatedAt ?? shipment.updatedAt,
    durationSec: isVideo ? 6 : null,
    sizeBytes: 100_000,
    sha256: "0".repeat(64),
    fileName,
    ...fields,
  };
}
