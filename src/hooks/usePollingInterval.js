import { useSelector } from "react-redux";

import { selectCanSync } from "@/store/connectionSlice";

// A camera is offline after 60 s of silence, which no socket message reports.
export const POLLING_INTERVAL_MS = 15_000;

/** Returns a query's `pollingInterval`: 0 (off) unless enabled, online and in the foreground. */
export function usePollingInterval(isEnabled = true) {
  return useSelector(selectCanSync) && isEnabled ? POLLING_INTERVAL_MS : 0;
}
