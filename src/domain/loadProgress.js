/** @typedef {import("@/types/api").components["schemas"]["Shipment"]} Shipment */

const FULL_LOAD_STATUSES = ["loaded", "dispatched", "delivered"];

/**
 * Tells whether the shipment has finished loading with fewer pallets than expected.
 * @param {Shipment} shipment
 */
export function isShortLoaded({ status, loadedAssetCount, expectedAssetCount }) {
  return FULL_LOAD_STATUSES.includes(status) && loadedAssetCount < expectedAssetCount;
}

/** @param {Shipment} shipment */
export function formatLoadedCount({ loadedAssetCount, expectedAssetCount }) {
  return `${loadedAssetCount} of ${expectedAssetCount} loaded`;
}
