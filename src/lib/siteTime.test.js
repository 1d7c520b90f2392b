import {
  formatCalendarDate,
  formatDateTime,
  formatRecentTime,
  formatTime,
  fromSiteWallClock,
} from "@/lib/siteTime";

const AUCKLAND = "Pacific/Auckland";
const BERLIN = "Europe/Berlin";

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-20T12:00Z") });
});

it("shows site time on a phone set to New York", () => {
  expect(new Date().getTimezoneOffset()).toBe(300);
  expect(formatDateTime("2027-01-14T21:07Z", AUCKLAND)).toBe("15 Jan 10:07");
});

it("shows an hour that the phone's own zone skips", () => {
  expect(formatTime("2027-03-14T01:30Z", BERLIN)).toBe("02:30");
});

it("shows the hour after midnight as 00", () => {
  expect(formatDateTime("2027-01-14T23:05Z", BERLIN)).toBe("15 Jan 00:05");
});

it("shows the year of a date outside this year", () => {
  expect(formatDateTime("2026-06-01T10:00Z", BERLIN)).toBe("1 Jun 2026 12:00");
});

it("takes the year from site time", () => {
  expect(formatDateTime("2026-12-31T12:00Z", AUCKLAND)).toBe("1 Jan 01:00");
});

it("omits the date of a time that is today at the site", () => {
  expect(formatRecentTime("2027-01-20T11:30Z", AUCKLAND)).toBe("00:30");
});

it("shows the date of a time that was yesterday at the site", () => {
  expect(formatRecentTime("2027-01-20T10:30Z", AUCKLAND)).toBe("20 Jan 23:30");
});

it("does not shift a calendar date", () => {
  expect(formatCalendarDate("2027-01-15", "America/Denver")).toBe("15 Jan");
});

it.each([
  ["2027-01-15T10:07", AUCKLAND, "2027-01-14T21:07:00.000Z"],
  ["2027-03-28T01:30", BERLIN, "2027-03-28T00:30:00.000Z"],
  ["2027-03-28T03:30", BERLIN, "2027-03-28T01:30:00.000Z"],
])("converts %s in %s to its instant", (wallClockText, timeZone, expected) => {
  expect(fromSiteWallClock(wallClockText, timeZone)).toBe(expected);
});
