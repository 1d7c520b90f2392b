import { createApi } from "@reduxjs/toolkit/query/react";
import { REHYDRATE } from "redux-persist";

import { QUERY_CACHE_LIFETIME_MS } from "@/config";
import { serializeHttpError } from "@/lib/httpError";

async function sendRequest(config, { extra, signal }) {
  try {
    const response = await extra.httpClient.request({ ...config, signal });
    return { data: response.data };
  } catch (error) {
    return { error: serializeHttpError(error) };
  }
}

/** The query cache. Each resource's module adds its endpoints with `injectEndpoints`. */
export const api = createApi({
  baseQuery: sendRequest,
  tagTypes: ["Shipment", "Asset", "DamageReport", "DamageType", "User"],
  // Results stay after their screen closes, so that they can be read offline.
  keepUnusedDataFor: QUERY_CACHE_LIFETIME_MS / 1000,
  refetchOnMountOrArgChange: true,
  // By default, one slow request would hold back every live update.
  invalidationBehavior: "immediately",
  extractRehydrationInfo: (action) => (action.type === REHYDRATE ? action.payload?.api : undefined),
  endpoints: () => ({}),
});

/** Refetches the queries of mounted screens, and keeps every other cached result. */
export const refetchActiveQueries = api.internalActions.onOnline;
