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

/** Returns the warning for a manifest row, whose status alone reads "loaded" on any truck. */
export function getManifestWarning(shipment, { isLoaded, movementStatus }) {
  if (isLoaded) return undefined;
  if (movementStatus === "loaded") return "On the wrong truck";
  return isShortLoaded(shipment) ? "Not loaded" : undefined;
}
