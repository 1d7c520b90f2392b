import { useEffect, useRef } from "react";
import { useDispatch, useSelector } from "react-redux";

import { useDevice } from "@/hooks/useDependencies";
import { usePollingInterval } from "@/hooks/usePollingInterval";
import { useRemoteData } from "@/hooks/useRemoteData";
import { loadCheckApi } from "@/services/loadCheckApi";
import { alertsHidden, selectVisibleAlerts } from "@/store/loadAlertsSlice";
import { selectSiteId } from "@/store/sessionSlice";
import { selectIsSocketInterrupted } from "@/store/socketSlice";

function getDiscrepancyIds(alerts) {
  return alerts.map((alert) => alert.discrepancyId);
}

/** Returns the site's open alerts, newest first. A hidden alert returns on the next foreground. */
export function useLoadAlerts() {
  const dispatch = useDispatch();
  return {
    alerts: useSelector(selectVisibleAlerts),
    hideAlerts: (alerts) => dispatch(alertsHidden(getDiscrepancyIds(alerts))),
  };
}

/** Keeps the site's alerts loaded, and gives haptic feedback when one appears. Mount it once. */
export function useLoadAlertMonitor() {
  const { haptics } = useDevice();
  const pollingInterval = usePollingInterval(useSelector(selectIsSocketInterrupted));
  useRemoteData(loadCheckApi.endpoints.listLoadAlerts, useSelector(selectSiteId), {
    pollingInterval,
  });

  const { alerts } = useLoadAlerts();
  const previousIdsRef = useRef([]);
  useEffect(() => {
    const ids = getDiscrepancyIds(alerts);
    if (ids.some((id) => !previousIdsRef.current.includes(id))) haptics.notifyError();
    previousIdsRef.current = ids;
  }, [alerts, haptics]);
}
