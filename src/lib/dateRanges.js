// A range is {dateFrom, dateTo}: inclusive "YYYY-MM-DD" dates, or neither for any date.
import dayjs from "dayjs";

import { formatCalendarDate, toSiteWallClock } from "@/lib/siteTime";

const DATE_FORMAT = "YYYY-MM-DD";

/** Lists common ranges, each with a `label`, counted from the site's date at `now`. */
export function listPresetRanges(timeZone, now = Date.now()) {
  const today = toSiteWallClock(now, timeZone);
  const yesterday = today.subtract(1, "day");
  const lastMonth = today.subtract(1, "month");
  return [
    ["Today", today, today],
    ["Yesterday", yesterday, yesterday],
    ["Last 7 days", today.subtract(6, "day"), today],
    ["Last month", lastMonth.startOf("month"), lastMonth.endOf("month")],
  ].map(([label, start, end]) => ({
    label,
    dateFrom: start.format(DATE_FORMAT),
    dateTo: end.format(DATE_FORMAT),
  }));
}

export function formatDateRange({ dateFrom, dateTo }, timeZone) {
  const endText = formatCalendarDate(dateTo, timeZone);
  if (dateFrom === dateTo) return endText;
  const start = dayjs(dateFrom);
  return `${start.format(start.isSame(dateTo, "year") ? "D MMM" : "D MMM YYYY")} – ${endText}`;
}
