import { api } from "@/services/api";

const ASSET_ENDPOINT_NAMES = ["getAsset", "listAssets", "listShipmentAssets"];

function listRecords(data) {
  return data.pages ? data.pages.flatMap((page) => page.results) : [data].flat();
}

/** Finds the newest copy of a record in any cached result that provides its tag. */
export function selectCachedRecord(state, type, id) {
  return api.util
    .selectInvalidatedBy(state, [{ type, id }])
    .map(({ queryCacheKey }) => state[api.reducerPath].queries[queryCacheKey])
    .filter((entry) => entry.data)
    .sort((first, second) => second.fulfilledTimeStamp - first.fulfilledTimeStamp)
    .flatMap((entry) => listRecords(entry.data))
    .find((record) => record.id === id);
}

/** Lists the assets of `siteId` in every cached result. An asset can appear more than once. */
export function selectCachedAssets(state, siteId) {
  return Object.values(state[api.reducerPath].queries)
    .filter((entry) => entry.data && ASSET_ENDPOINT_NAMES.includes(entry.endpointName))
    .flatMap((entry) => listRecords(entry.data))
    .filter((asset) => asset.siteId === siteId);
}
