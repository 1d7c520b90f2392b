import {
  findSnapshotAsset,
  findSnapshotShipment,
  mergeRecords,
  pickNewerRecord,
  searchSnapshotAssets,
  searchSnapshotShipments,
} from "@/domain/siteSnapshot";

function pickNewerList(query, snapshot, snapshotList) {
  const isCacheNewer = query.data && query.fetchedAt >= snapshot.fetchedAt;
  return isCacheNewer ? query.data : (snapshotList ?? query.data);
}

// The snapshot lacks stock and closed shipments. So it adds to a search only while the server
// cannot answer, and finding nothing in it is not an empty result.
function extendSearchResult({ data, isOffline }, matches) {
  return isOffline && matches.length > 0 ? mergeRecords(data ?? [], matches) : data;
}

/**
 * By endpoint name: `(snapshot, arg, {data, fetchedAt, isOffline})` returns the data to
 * show while the server has not answered. `data` is the cached result, if there is one.
 */
export const SNAPSHOT_FALLBACKS = {
  getAsset: (snapshot, id, { data }) => pickNewerRecord(data, findSnapshotAsset(snapshot, id)),
  getShipment: (snapshot, id, { data }) =>
    pickNewerRecord(data, findSnapshotShipment(snapshot, id)),
  listShipmentAssets: (snapshot, id, query) =>
    pickNewerList(query, snapshot, findSnapshotShipment(snapshot, id)?.assets),
  listDamageTypes: (snapshot, { siteId }, query) =>
    siteId === snapshot.siteId ? pickNewerList(query, snapshot, snapshot.damageTypes) : query.data,
  listAssets: (snapshot, filters, query) =>
    extendSearchResult(query, searchSnapshotAssets(snapshot, filters)),
  listShipments: (snapshot, filters, query) =>
    extendSearchResult(query, searchSnapshotShipments(snapshot, filters)),
};
