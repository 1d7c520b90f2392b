import { describeAlert, describeDiscrepancy, formatNameList } from "./loadCheckText";

const OWN_PALLET = { shipmentId: "A", shipmentNumber: "SH-1" };
const OTHER_PALLET = { shipmentId: "B", shipmentNumber: "SH-2" };

it.each([
  ["On this truck\nBelongs to SH-2", { type: "wrong_truck", isAboard: true, ...OTHER_PALLET }],
  ["On this truck\nNot on any shipment", { type: "wrong_truck", isAboard: true }],
  ["Loaded on another truck", { type: "wrong_truck", isAboard: false, ...OWN_PALLET }],
  ["Still on the truck", { type: "wrong_truck", isAboard: true, ...OWN_PALLET }],
  ["Not on the truck", { type: "missing", ...OWN_PALLET }],
  ["Not on the truck\nBelongs to SH-2", { type: "missing", ...OTHER_PALLET }],
])("describes a discrepancy as %j", (expectedText, discrepancy) => {
  expect(describeDiscrepancy(discrepancy, "A")).toBe(expectedText);
});

it("names the pallet's own shipment when the wrong truck is unknown", () => {
  const alert = {
    discrepancyType: "wrong_truck",
    wmsId: "LPN1",
    shipmentNumber: "SH-1",
    dock: "D9",
  };

  expect(describeAlert({ ...alert, isAboard: false })).toEqual({
    title: "Wrong truck at Dock D9",
    message: "LPN1 belongs on SH-1",
  });
});

it("shortens a long list of names", () => {
  expect(formatNameList(["A", "B", "C", "D", "E"])).toBe("A, B, C and 2 more");
});
