import { formatDateRange, listPresetRanges } from "@/lib/dateRanges";

it("counts the preset ranges from the site's date", () => {
  expect(listPresetRanges("Pacific/Auckland", Date.parse("2026-12-31T21:07Z"))).toEqual([
    { label: "Today", dateFrom: "2027-01-01", dateTo: "2027-01-01" },
    { label: "Yesterday", dateFrom: "2026-12-31", dateTo: "2026-12-31" },
    { label: "Last 7 days", dateFrom: "2026-12-26", dateTo: "2027-01-01" },
    { label: "Last month", dateFrom: "2026-12-01", dateTo: "2026-12-31" },
  ]);
});

it.each([
  [{ dateFrom: "2025-03-02", dateTo: "2025-03-09" }, "2 Mar – 9 Mar 2025"],
  [{ dateFrom: "2024-12-30", dateTo: "2025-01-02" }, "30 Dec 2024 – 2 Jan 2025"],
  [{ dateFrom: "2025-03-02", dateTo: "2025-03-02" }, "2 Mar 2025"],
])("formats the range %j", (range, expectedText) => {
  expect(formatDateRange(range, "Europe/Berlin")).toBe(expectedText);
});
