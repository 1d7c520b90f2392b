import { buildId, getPastInstant } from "./recordBuilders";

/** Without `asset`, `fields` names the unknown `markerCode`. */
export function buildDiscrepancy({ type, asset, ...fields }) {
  return {
    id: `${type}:${asset?.id ?? fields.markerCode}`,
    type,
    assetId: asset?.id ?? null,
    wmsId: asset?.wmsId ?? null,
    markerCode: asset?.markerCode ?? null,
    shipmentId: asset?.shipmentId ?? null,
    shipmentNumber: asset?.shipmentNumber ?? null,
    location: asset?.location ?? null,
    dock: null,
    at: null,
    isAboard: false,
    frameUrl: null,
    frameThumbUrl: null,
    ...fields,
  };
}

/** A row of `records.wrongLoads`: `asset`, or an unknown `markerCode`, on `shipment`'s truck. */
export function buildWrongLoad({ shipment, asset, ...fields }) {
  const type = asset ? "wrong_truck" : "unknown_marker";
  return {
    siteId: shipment.siteId,
    shipment,
    discrepancy: buildDiscrepancy({
      type,
      asset,
      dock: shipment.dock,
      at: getPastInstant(0),
      isAboard: true,
      ...fields,
    }),
    dismissal: null,
  };
}

function buildFeedStatus(siteId, dock) {
  return {
    id: buildId("feed", siteId, dock),
    siteId,
    source: dock ? "vision" : "wms",
    dock,
    lastSeenAt: getPastInstant(dock ? 0 : 5),
    isOnline: dock ? true : null,
  };
}

export function createLoadCheckRecords([site]) {
  return {
    wrongLoads: [],
    feedStatuses: [null, "D1", "D2", "D3"].map((dock) => buildFeedStatus(site.id, dock)),
  };
}
