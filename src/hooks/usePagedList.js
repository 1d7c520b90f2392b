import { useMemo } from "react";

import { getQueryState } from "@/hooks/useRemoteData";
import { useSnapshotFallback } from "@/hooks/useSnapshotFallback";
import { flattenPages } from "@/services/endpointHelpers";

/** Reads a paged endpoint as `useRemoteData` does. `data` holds the rows of every loaded page. */
export function usePagedList(endpoint, arg) {
  const query = endpoint.useInfiniteQuery(arg, { refetchOnReconnect: true });
  const { currentData, hasNextPage, isFetchingNextPage } = query;
  const records = useMemo(() => currentData && flattenPages(currentData), [currentData]);
  const queryState = useSnapshotFallback(endpoint, arg, getQueryState(query, records));

  async function fetchNextPage() {
    // During a live refetch, the call would join that request and load no further page.
    if (query.isFetching && !isFetchingNextPage) await query.refetch();
    return query.fetchNextPage();
  }

  return { ...queryState, hasNextPage, isFetchingNextPage, fetchNextPage };
}
