import { useLoadAlertMonitor } from "@/hooks/useLoadAlerts";

/** A component of its own, so that a refetch of the alerts does not render the navigator. */
export default function LoadAlertMonitor() {
  useLoadAlertMonitor();
  return null;
}
