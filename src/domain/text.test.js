import { formatCount, formatDock, joinDetails } from "@/domain/text";

it("joins only the details that are present", () => {
  expect(joinDetails("Leeds DC", null, "", "AB-123 CD")).toBe("Leeds DC · AB-123 CD");
});

it.each([
  [0, "0 videos"],
  [1, "1 video"],
  [2, "2 videos"],
])("formats the count %i as %s", (count, expected) => {
  expect(formatCount(count, "video")).toBe(expected);
});

it.each([
  ["D3", "Dock D3"],
  ["Dock 3", "Dock 3"],
  ["DOOR 3", "DOOR 3"],
  [null, null],
])("names the dock %s as %s", (dock, expected) => {
  expect(formatDock(dock)).toBe(expected);
});
