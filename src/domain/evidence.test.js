import {
  formatClipDuration,
  getEvidenceWarning,
  groupEvidence,
  listStillsForClip,
} from "@/domain/evidence";

function buildItem(wmsId, fields) {
  return {
    assetId: wmsId,
    assetWmsId: wmsId,
    markerCode: wmsId,
    dock: "D1",
    kind: "image",
    ...fields,
  };
}

describe("groupEvidence", () => {
  const describeGroups = (evidence) =>
    groupEvidence(evidence).map(({ subject, dock, items }) => [subject, dock, items.length]);

  it("groups by pallet and dock, ignoring the dock's case", () => {
    const evidence = [
      buildItem("A"),
      buildItem("B"),
      buildItem("A", { dock: "d1" }),
      buildItem("A", { dock: "D2" }),
    ];

    expect(describeGroups(evidence)).toEqual([
      ["A", "D1", 2],
      ["B", "D1", 1],
      ["A", "D2", 1],
    ]);
  });

  it("separates an unknown marker from the whole truck", () => {
    const evidence = [buildItem(null), buildItem(null, { markerCode: "X1" })];

    expect(describeGroups(evidence)).toEqual([
      ["Whole truck", "D1", 1],
      ["Unknown marker X1", "D1", 1],
    ]);
  });
});

describe("listStillsForClip", () => {
  const stills = [buildItem("A"), buildItem("B")];

  it("offers the stills of the clip's pallet", () => {
    expect(listStillsForClip(stills, buildItem("B", { kind: "video" }))).toEqual([stills[1]]);
  });

  it("offers every still when that pallet has none", () => {
    expect(listStillsForClip(stills, buildItem("C", { kind: "video" }))).toEqual(stills);
  });
});

it.each([
  ["loaded", null],
  [null, null],
  ["unloaded", "Not on the truck"],
  ["foreign", "Not part of this shipment"],
])("evidence of the pallet %s has the warning %s", (wmsId, expected) => {
  const manifest = [
    { id: "loaded", isLoaded: true },
    { id: "unloaded", isLoaded: false },
  ];

  expect(getEvidenceWarning(buildItem(wmsId), manifest)).toBe(expected);
});

it.each([
  [6.04, "0:06"],
  [59.6, "1:00"],
  [754, "12:34"],
])("formats %f seconds as %s", (durationSec, expected) => {
  expect(formatClipDuration(durationSec)).toBe(expected);
});
