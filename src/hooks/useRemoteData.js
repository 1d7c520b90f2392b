import { useSnapshotFallback } from "@/hooks/useSnapshotFallback";

/**
 * Reads a query endpoint. `data` keeps the last result for `arg` when a refetch fails.
 * `refetchOnReconnect` is set here because on the API it also drops every result that is off screen.
 */
export function useRemoteData(endpoint, arg, options) {
  const query = endpoint.useQuery(arg, { refetchOnReconnect: true, ...options });
  return useSnapshotFallback(endpoint, arg, getQueryState(query, query.currentData));
}

export function getQueryState(query, data) {
  return {
    data,
    error: query.isError ? query.error : undefined,
    isLoading: data === undefined && query.isFetching,
    isFetching: query.isFetching,
    fetchedAt: query.fulfilledTimeStamp,
    refetch: query.refetch,
  };
}
