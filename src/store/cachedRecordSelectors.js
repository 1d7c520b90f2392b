import { createSelector } from "@reduxjs/toolkit";

import { api } from "@/services/api";

const ASSET_ENDPOINT_NAMES = ["getAsset", "listAssets", "listShipmentAssets"];

function listRecords(data) {
  return data.pages ? data.pages.flatMap((page) => page.results) : [data].flat();
}

// Tags cannot narrow this search: a failed refetch keeps a list's rows but drops their tags.
function findRecord(queries, id) {
  const newestEntries = Object.values(queries)
    .filter((entry) => entry.data)
    .sort((first, second) => second.fulfilledTimeStamp - first.fulfilledTimeStamp);
  for (const { data } of newestEntries) {
    const record = listRecords(data).find((candidate) => candidate.id === id);
    if (record) return record;
  }
  return undefined;
}

/** Selects the most recently fetched copy of the record with the UUID `id`, from any result. */
export const selectCachedRecord = createSelector(
  [(state) => state[api.reducerPath].queries, (_state, id) => id],
  findRecord,
);

/** Lists the assets of `siteId` in every cached result. An asset can appear more than once. */
export function selectCachedAssets(state, siteId) {
  return Object.values(state[api.reducerPath].queries)
    .filter((entry) => entry.data && ASSET_ENDPOINT_NAMES.includes(entry.endpointName))
    .flatMap((entry) => listRecords(entry.data))
    .filter((asset) => asset.siteId === siteId);
}
