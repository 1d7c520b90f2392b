import { QUERY_CACHE_LIFETIME_MS } from "@/config";
import { api } from "@/services/api";
import { assetLookupApi } from "@/services/assetLookupApi";

function isNeededOffline(entry) {
  return (
    entry?.data !== undefined &&
    entry.endpointName !== assetLookupApi.endpoints.lookUpAsset.name &&
    Date.now() - entry.fulfilledTimeStamp < QUERY_CACHE_LIFETIME_MS
  );
}

/**
 * RTK Query removes an invalidated result that no screen shows. This middleware keeps it readable
 * offline until it expires; `refetchOnMountOrArgChange` refetches it when it is next shown.
 */
export const retainQueryResults = (store) => (next) => (action) => {
  if (!api.internalActions.removeQueryResult.match(action)) return next(action);

  const entry = store.getState()[api.reducerPath].queries[action.payload.queryCacheKey];
  return isNeededOffline(entry) ? action : next(action);
};
