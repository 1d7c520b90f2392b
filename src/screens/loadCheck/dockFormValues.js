import { fromSiteWallClock, toSiteWallClock } from "@/lib/siteTime";

function toDateAndTime(instant, timeZone) {
  const wallClock = toSiteWallClock(instant, timeZone);
  return { startDate: wallClock.format("YYYY-MM-DD"), startTime: wallClock.format("HH:mm") };
}

export function getInitialValues({ dock, dockStartedAt, isAtDock }, timeZone) {
  return {
    startsNow: !isAtDock,
    dock: isAtDock ? dock : "",
    ...toDateAndTime(dockStartedAt ?? Date.now(), timeZone),
  };
}

/** Returns `startedAt` for PUT /shipments/:id/dock, where its absence starts a new assignment. */
export function getStartedAt({ startsNow, startDate, startTime }, { dockStartedAt }, timeZone) {
  if (startsNow) return undefined;
  // The fields hold no seconds, so an untouched start time is sent back as it came.
  const current = dockStartedAt && toDateAndTime(dockStartedAt, timeZone);
  if (current?.startDate === startDate && current?.startTime === startTime) return dockStartedAt;
  return fromSiteWallClock(`${startDate}T${startTime}`, timeZone);
}

export function isInFuture(instant) {
  return Date.parse(instant) > Date.now();
}
