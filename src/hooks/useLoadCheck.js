import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useSelector } from "react-redux";

import { isShipmentOpen } from "@/domain/loadCheck";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { usePollingInterval } from "@/hooks/usePollingInterval";
import { getQueryState } from "@/hooks/useRemoteData";
import { loadCheckApi } from "@/services/loadCheckApi";
import { selectIsServerReachable } from "@/store/connectionSlice";
import { selectIsSocketInterrupted, selectSubscribedAt } from "@/store/socketSlice";

export const SLOW_REFETCH_MS = 2_000;

/**
 * Returns "current" when the query's result is new and the socket would report any change to it,
 * "stale" when changes cannot arrive, and "refreshing" until one of the two is known.
 */
function useFreshness(query) {
  const [mountedAt] = useState(Date.now);
  const subscribedAt = useSelector(selectSubscribedAt);
  const isSocketInterrupted = useSelector(selectIsSocketInterrupted);
  const isServerReachable = useSelector(selectIsServerReachable);
  const isRefetchSlow = useDebouncedValue(query.isFetching, SLOW_REFETCH_MS) && query.isFetching;

  // Unlike isError, error stays set during the retry of a failed request.
  if (query.error || isSocketInterrupted || !isServerReachable) return "stale";
  if (subscribedAt === null || isRefetchSlow) return "refreshing";
  return query.fulfilledTimeStamp >= Math.max(mountedAt, subscribedAt) ? "current" : "refreshing";
}

export function useLoadCheck(shipment) {
  const pollingInterval = usePollingInterval(useIsFocused() && isShipmentOpen(shipment));
  const query = loadCheckApi.useGetLoadCheckQuery(shipment.id, {
    pollingInterval,
    refetchOnReconnect: true,
  });
  return { ...getQueryState(query, query.currentData), freshness: useFreshness(query) };
}

export function useAssignDock(shipmentId) {
  const [assignDock] = loadCheckApi.useAssignDockMutation();
  return ({ dock, startedAt }) => assignDock({ shipmentId, dock, startedAt }).unwrap();
}

export function useDismissDiscrepancy(shipmentId) {
  const [dismissDiscrepancy] = loadCheckApi.useDismissDiscrepancyMutation();
  return (discrepancyId, note) => dismissDiscrepancy({ shipmentId, discrepancyId, note }).unwrap();
}
