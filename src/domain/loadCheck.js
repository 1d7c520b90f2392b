import { isShortLoaded } from "./loadProgress";

/** @typedef {import("@/types/api").components["schemas"]["LoadCheck"]} LoadCheck */

const DEPARTED_STATUSES = ["dispatched", "delivered"];
const DISMISSIBLE_TYPES = ["wrong_truck", "unknown_marker"];

export function isShipmentOpen({ status }) {
  return status !== "cancelled" && !DEPARTED_STATUSES.includes(status);
}

export function isAtLoadingStage({ status, isAtDock }) {
  return isAtDock || status === "loading";
}

export function isSameDock(firstDock, secondDock) {
  return firstDock.trim().toLowerCase() === secondDock.trim().toLowerCase();
}

export function isDismissible({ type }) {
  return DISMISSIBLE_TYPES.includes(type);
}

/**
 * Returns the pallets at fault. A missing pallet is progress, not a fault, until its own shipment
 * has finished loading.
 * @param {LoadCheck} loadCheck
 */
export function getFaults({ shipments, discrepancies }) {
  const shortShipmentIds = shipments.filter(isShortLoaded).map(({ id }) => id);
  return discrepancies.filter(({ type, shipmentId }) =>
    type === "missing" ? shortShipmentIds.includes(shipmentId) : type !== "dock_not_assigned",
  );
}

/**
 * @param {LoadCheck} loadCheck
 * @param {"current" | "refreshing" | "stale"} freshness Only a current check can be "ready".
 */
export function getVerdict(loadCheck, freshness) {
  const { shipments, discrepancies, expectedAssetCount, loadedAssetCount } = loadCheck;
  const { status } = shipments[0];
  const hasFault = getFaults(loadCheck).length > 0 || shipments.some(isShortLoaded);
  const hasDock = !discrepancies.some(({ type }) => type === "dock_not_assigned");

  if (status === "cancelled") return hasFault ? "cancelledWithFaults" : "cancelled";
  if (DEPARTED_STATUSES.includes(status)) {
    if (hasFault) return "departedWithFaults";
    return loadCheck.isReady ? "departedComplete" : "departedUnchecked";
  }
  if (hasFault) return "blocked";
  if (loadCheck.isReady) {
    return { current: "ready", refreshing: "confirming", stale: "unconfirmed" }[freshness];
  }
  if (expectedAssetCount === 0) return "empty";
  return loadedAssetCount === expectedAssetCount && !hasDock ? "unchecked" : "inProgress";
}
