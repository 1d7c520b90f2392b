// Reads a site snapshot: {siteId, fetchedAt, shipments (the open ones, with `assets`), damageTypes}.
// The searches follow those of the server, in server/shipping/selectors/search.py.
import { normalizeMarkerCode } from "./markers";

export function listSnapshotAssets(snapshot) {
  return snapshot.shipments.flatMap((shipment) => shipment.assets);
}

export function findSnapshotShipment(snapshot, shipmentId) {
  return snapshot.shipments.find(({ id }) => id === shipmentId);
}

export function findSnapshotAsset(snapshot, assetId) {
  return listSnapshotAssets(snapshot).find(({ id }) => id === assetId);
}

/** Applies the query parameters of GET /shipments. */
export function searchSnapshotShipments(snapshot, { q, status, atDock, dateFrom, dateTo }) {
  const shipments = snapshot.shipments.filter(
    (shipment) =>
      (!q || matchesShipment(shipment, q.toUpperCase())) &&
      (!status || shipment.status === status) &&
      (!atDock || shipment.isAtDock) &&
      (!dateFrom || shipment.shippingDate >= dateFrom) &&
      (!dateTo || shipment.shippingDate <= dateTo),
  );
  return shipments.sort(atDock ? compareByDock : compareNewestFirst);
}

/** Applies the query parameter `q` of GET /assets. */
export function searchSnapshotAssets(snapshot, { q }) {
  const searchText = normalizeMarkerCode(q).toUpperCase();
  return listSnapshotAssets(snapshot).filter((asset) =>
    containsText([asset.wmsId, asset.markerCode, asset.sku], searchText),
  );
}

/** Returns the copy with the later `updatedAt`, or `cachedRecord` on a tie. Either may be missing. */
export function pickNewerRecord(cachedRecord, snapshotRecord) {
  if (!cachedRecord || !snapshotRecord) return cachedRecord ?? snapshotRecord;
  return compareNewestFirst(cachedRecord, snapshotRecord) > 0 ? snapshotRecord : cachedRecord;
}

/** Updates `cachedRecords` in their order, then appends the other `snapshotRecords`. */
export function mergeRecords(cachedRecords, snapshotRecords) {
  const recordsById = new Map(cachedRecords.map((record) => [record.id, record]));
  for (const record of snapshotRecords) {
    recordsById.set(record.id, pickNewerRecord(recordsById.get(record.id), record));
  }
  return [...recordsById.values()];
}

function matchesShipment(shipment, searchText) {
  const plateKey = normalizePlate(searchText);
  return (
    containsText([shipment.number, shipment.wmsShipmentId, shipment.orderReference], searchText) ||
    (plateKey !== "" && normalizePlate(shipment.truckPlate ?? "").includes(plateKey)) ||
    shipment.assets.some((asset) => asset.wmsId.toUpperCase() === searchText)
  );
}

function containsText(values, upperCaseText) {
  return values.some((value) => value?.toUpperCase().includes(upperCaseText));
}

function normalizePlate(truckPlate) {
  return truckPlate.replace(/[\s-]/g, "").toUpperCase();
}

function compareNewestFirst(first, second) {
  return Date.parse(second.updatedAt) - Date.parse(first.updatedAt);
}

function compareByDock(first, second) {
  return first.dock.localeCompare(second.dock, "en", { numeric: true });
}
