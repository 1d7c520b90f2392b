export const MAX_PHOTO_COUNT = 6;
export const MAX_NOTE_LENGTH = 500;

export const SEVERITIES = {
  minor: { label: "Minor", description: "Packaging only", tone: "neutral" },
  major: { label: "Major", description: "Goods affected", tone: "warning" },
  total: { label: "Total", description: "Nothing usable", tone: "danger" },
};

/** Returns whether `report` marks its asset as damaged. */
export function isOpen(report) {
  return report.status === "submitted" || report.status === "acknowledged";
}

/** Returns whether the server holds `report` and all of its photos. */
export function isSubmitted(report) {
  return isOpen(report) || report.status === "resolved";
}

/** Returns whether `report` has each value of `filters`. An undefined filter matches any value. */
export function matchesReportFilters(report, filters) {
  return Object.entries(filters).every(
    ([name, value]) => value === undefined || report[name] === value,
  );
}

/**
 * Returns `localReports` followed by `serverReports`, with each report once.
 *
 * A draft is omitted: it is the server's partial copy of a report that a phone still holds.
 */
export function mergeReports(localReports, serverReports) {
  const submittedReports = serverReports.filter(isSubmitted);
  const submittedIds = new Set(submittedReports.map((report) => report.id));
  return [...localReports.filter((report) => !submittedIds.has(report.id)), ...submittedReports];
}
