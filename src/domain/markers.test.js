import markerCases from "../../server/shipping/tests/marker-cases.json";
import {
  findAssetByMarker,
  formatMarkerCode,
  isContentsBarcode,
  normalizeMarkerCode,
} from "./markers";

const SSCC = "395201230000010424";

describe("normalizeMarkerCode", () => {
  it.each(markerCases.cases)("$note", ({ input, expected }) => {
    expect(normalizeMarkerCode(input)).toBe(expected);
  });
});

describe("findAssetByMarker", () => {
  it("matches another form of the same SSCC", () => {
    const asset = { markerCode: `(00)${SSCC}` };

    expect(findAssetByMarker([asset], `]C100${SSCC}`)).toBe(asset);
  });

  it("prefers an exact match", () => {
    const assets = [{ markerCode: SSCC }, { markerCode: `00${SSCC}` }];

    expect(findAssetByMarker(assets, `00${SSCC}`)).toBe(assets[1]);
  });

  it("keeps leading zeros significant", () => {
    expect(findAssetByMarker([{ markerCode: "123" }], "00123")).toBeUndefined();
  });

  it("skips a dispatched asset, whose marker may have been reused", () => {
    expect(
      findAssetByMarker([{ markerCode: SSCC, movementStatus: "dispatched" }], SSCC),
    ).toBeUndefined();
  });
});

describe("isContentsBarcode", () => {
  it.each(["02095201234567883748", "(01)09520123456788", "]C11527013110LOT7", "10LOT7"])(
    "accepts %s",
    (text) => {
      expect(isContentsBarcode(text)).toBe(true);
    },
  );

  it.each(["00395201230000010425", "10002345", "12345678", "PAL-1"])("rejects %s", (text) => {
    expect(isContentsBarcode(text)).toBe(false);
  });
});

describe("formatMarkerCode", () => {
  it("truncates a long code", () => {
    expect(formatMarkerCode("A".repeat(500))).toBe(`${"A".repeat(40)}…`);
  });
});
