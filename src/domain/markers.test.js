import markerCases from "../../server/shipping/tests/marker-cases.json";
import { normalizeMarkerCode } from "./markers";

describe("normalizeMarkerCode", () => {
  it.each(markerCases.cases)("$note", ({ input, expected }) => {
    expect(normalizeMarkerCode(input)).toBe(expected);
  });
});
