import { skipToken } from "@reduxjs/toolkit/query";
import { useSelector } from "react-redux";

import { isConnectionFailure } from "@/lib/httpError";
import { SNAPSHOT_FALLBACKS } from "@/offline/snapshotFallbacks";
import { selectIsServerReachable } from "@/store/connectionSlice";
import { selectSiteSnapshot } from "@/store/siteSnapshotSlice";

/** Returns `query` with prefetched data, while it is loading or the server is unreachable. */
export function useSnapshotFallback(endpoint, arg, query) {
  const snapshot = useSelector(selectSiteSnapshot);
  const isServerReachable = useSelector(selectIsServerReachable);
  const getFallbackData = SNAPSHOT_FALLBACKS[endpoint.name];

  const isOffline = !isServerReachable || Boolean(query.error && isConnectionFailure(query.error));
  const isWaiting = query.data === undefined && !query.error;
  if (!snapshot || !getFallbackData || arg === skipToken || !(isOffline || isWaiting)) return query;

  const data = getFallbackData(snapshot, arg, { ...query, isOffline });
  return { ...query, data, isLoading: query.isLoading && !data };
}
