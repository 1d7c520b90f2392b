import { getManifestWarning, isShortLoaded } from "@/domain/loadProgress";

it.each([
  ["loading", 2, false],
  ["cancelled", 2, false],
  ["loaded", 3, false],
  ["loaded", 2, true],
  ["dispatched", 2, true],
  ["delivered", 0, true],
])("a %s shipment with %i of 3 pallets is short: %s", (status, loadedAssetCount, expected) => {
  expect(isShortLoaded({ status, loadedAssetCount, expectedAssetCount: 3 })).toBe(expected);
});

it("warns of a manifest pallet that is loaded but not on this truck", () => {
  const asset = { isLoaded: false, movementStatus: "loaded" };

  expect(getManifestWarning({ status: "loading" }, asset)).toBe("On the wrong truck");
});
