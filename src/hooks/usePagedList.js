import { useMemo } from "react";

import { getQueryState } from "@/hooks/useRemoteData";
import { useSnapshotFallback } from "@/hooks/useSnapshotFallback";
import { flattenPages } from "@/services/endpointHelpers";

/** Reads a paged endpoint as `useRemoteData` does. `data` holds the rows of every loaded page. */
export function usePagedList(endpoint, arg) {
  const query = endpoint.useInfiniteQuery(arg, { refetchOnReconnect: true });
  const { currentData, hasNextPage, isFetchingNextPage, fetchNextPage } = query;
  const records = useMemo(() => currentData && flattenPages(currentData), [currentData]);
  const queryState = useSnapshotFallback(endpoint, arg, getQueryState(query, records));
  return { ...queryState, hasNextPage, isFetchingNextPage, fetchNextPage };
}
