import { useEffect, useEffectEvent, useRef } from "react";
import { AccessibilityInfo } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { describeAlert } from "@/domain/loadCheckText";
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
  const alerts = useSelector(selectVisibleAlerts);

  function hideShipmentAlerts(shipmentId) {
    const shipmentAlerts = alerts.filter((alert) => alert.shipmentId === shipmentId);
    dispatch(alertsHidden(getDiscrepancyIds(shipmentAlerts)));
  }

  return {
    alerts,
    hideShipmentAlerts,
    hideAllAlerts: () => dispatch(alertsHidden(getDiscrepancyIds(alerts))),
  };
}

/** Hides the alerts that `shipmentId` has now. A later one shows as usual. */
export function useHideAlertsOnMount(shipmentId) {
  const hideShipmentAlerts = useEffectEvent(useLoadAlerts().hideShipmentAlerts);
  useEffect(() => hideShipmentAlerts(shipmentId), [shipmentId]);
}

/** Keeps the site's alerts loaded, and signals each one that appears. Mount it once. */
export function useLoadAlertMonitor() {
  const { haptics } = useDevice();
  const pollingInterval = usePollingInterval(useSelector(selectIsSocketInterrupted));
  useRemoteData(loadCheckApi.endpoints.listLoadAlerts, useSelector(selectSiteId), {
    pollingInterval,
  });

  const { alerts } = useLoadAlerts();
  const previousIdsRef = useRef([]);
  useEffect(() => {
    const newAlert = alerts.find((alert) => !previousIdsRef.current.includes(alert.discrepancyId));
    previousIdsRef.current = getDiscrepancyIds(alerts);
    if (!newAlert) return;
    haptics.notifyError();
    AccessibilityInfo.announceForAccessibility(describeAlert(newAlert).title);
  }, [alerts, haptics]);
}
