import { formatCount, formatDock, joinDetails } from "./text";

const DISCREPANCY_LABELS = {
  wrong_truck: "Wrong truck",
  unknown_marker: "Unknown marker",
  missing: "Missing",
  damaged: "Damaged",
};

const MAX_LISTED_NAME_COUNT = 3;

export function getDiscrepancyLabel(type) {
  return DISCREPANCY_LABELS[type];
}

/** An unknown marker has no WMS ID. */
export function getPalletName({ wmsId, markerCode }) {
  return wmsId ?? markerCode;
}

/** Explains a discrepancy as seen from the load check of the shipment `viewedShipmentId`. */
export function describeDiscrepancy(discrepancy, viewedShipmentId) {
  const { type, isAboard, shipmentId, shipmentNumber } = discrepancy;
  const isOwnPallet = shipmentId === viewedShipmentId;
  switch (type) {
    case "wrong_truck":
      if (!isAboard) return "Loaded on another truck";
      if (isOwnPallet) return "Still on the truck";
      return shipmentNumber
        ? `On this truck\nBelongs to ${shipmentNumber}`
        : "On this truck\nNot on any shipment";
    case "unknown_marker":
      return "On this truck\nNot in the WMS";
    case "damaged":
      return "Has an open damage report";
    default:
      return isOwnPallet ? "Not on the truck" : `Not on the truck\nBelongs to ${shipmentNumber}`;
  }
}

export function describeDiscrepancyLocation({ dock, location, at }, formatTime) {
  return joinDetails(
    formatDock(dock) || location || "Location unknown",
    at && `loaded ${formatTime(at)}`,
  );
}

export function describeDockAssignment({ dock, dockStartedAt, isAtDock }, formatTime) {
  if (isAtDock) return `At ${dock} since ${formatTime(dockStartedAt)}`;
  return dock ? `No longer at ${dock}` : "No dock assigned";
}

/** @param {import("@/types/api").components["schemas"]["LoadAlert"]} alert */
export function describeAlert(alert) {
  const label = getDiscrepancyLabel(alert.discrepancyType);
  return {
    title: alert.dock ? `${label} at ${formatDock(alert.dock)}` : label,
    message: `${getPalletName(alert)} ${alert.isAboard ? "was loaded on" : "belongs on"} ${alert.shipmentNumber}`,
  };
}

export function formatTruckCount({ loadedAssetCount, expectedAssetCount }) {
  return `${loadedAssetCount} of ${formatCount(expectedAssetCount, "pallet")}`;
}

/** Lists the first few `names`: "A, B, C and 2 more". */
export function formatNameList(names) {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(", ");
  const omittedCount = names.length - MAX_LISTED_NAME_COUNT;
  return omittedCount > 0 ? `${listedNames} and ${omittedCount} more` : listedNames;
}
