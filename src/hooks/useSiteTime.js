import { useSelector } from "react-redux";

import { formatDate, formatDateTime, formatRecentTime, formatTime } from "@/lib/siteTime";
import { selectSite } from "@/store/sessionSlice";

/** Returns formatters for the time zone of `siteId`, by default that of the selected site. */
export function useSiteTime(siteId) {
  const timeZone = useSelector(
    (state) => (selectSite(state, siteId) ?? selectSite(state))?.timezone,
  );
  return {
    timeZone,
    formatDate: (instant) => formatDate(instant, timeZone),
    formatDateTime: (instant) => formatDateTime(instant, timeZone),
    formatRecentTime: (instant) => formatRecentTime(instant, timeZone),
    formatTime: (instant) => formatTime(instant, timeZone),
  };
}
