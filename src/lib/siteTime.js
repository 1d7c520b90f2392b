// Zones are converted with Intl.DateTimeFormat#format, not with dayjs's timezone plugin. The plugin
// re-parses a locale string that Hermes cannot parse, and is an hour off around a daylight saving
// change in the phone's own zone.
import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";

dayjs.extend(utc);

const formattersByTimeZone = new Map();

function getFormatter(timeZone) {
  if (!formattersByTimeZone.has(timeZone)) {
    const formatter = new Intl.DateTimeFormat("en-GB", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
      second: "2-digit",
      hourCycle: "h23",
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formattersByTimeZone.get(timeZone);
}

/** Returns a UTC-mode dayjs whose fields are the local date and time in `timeZone` at `instant`. */
export function toSiteWallClock(instant, timeZone) {
  const text = getFormatter(timeZone).format(new Date(instant));
  const [day, month, year, hour, minute, second] = text.match(/\d+/g).map(Number);
  return dayjs.utc(Date.UTC(year, month - 1, day, hour, minute, second));
}

/** Returns the ISO instant of the local time `wallClockText` (YYYY-MM-DDTHH:mm) in `timeZone`. */
export function fromSiteWallClock(wallClockText, timeZone) {
  const wallClockMs = dayjs.utc(wallClockText).valueOf();
  const getOffsetMs = (instantMs) => toSiteWallClock(instantMs, timeZone).valueOf() - instantMs;
  // The second lookup corrects an estimate on the wrong side of a daylight saving change.
  const estimateMs = wallClockMs - getOffsetMs(wallClockMs);
  return new Date(wallClockMs - getOffsetMs(estimateMs)).toISOString();
}

/** Formats a date that has no zone, such as "2027-01-15". The year shows unless it is current. */
export function formatCalendarDate(date, timeZone) {
  const day = dayjs.utc(date);
  const isCurrentYear = day.year() === toSiteWallClock(Date.now(), timeZone).year();
  return day.format(isCurrentYear ? "D MMM" : "D MMM YYYY");
}

export function formatDate(instant, timeZone) {
  return formatCalendarDate(toSiteWallClock(instant, timeZone), timeZone);
}

export function formatTime(instant, timeZone) {
  return toSiteWallClock(instant, timeZone).format("HH:mm");
}

export function formatDateTime(instant, timeZone) {
  return `${formatDate(instant, timeZone)} ${formatTime(instant, timeZone)}`;
}

/** Formats the time, with the date unless it is today at the site. */
export function formatRecentTime(instant, timeZone) {
  const isToday = formatDate(instant, timeZone) === formatDate(Date.now(), timeZone);
  return isToday ? formatTime(instant, timeZone) : formatDateTime(instant, timeZone);
}
