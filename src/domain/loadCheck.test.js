import { getFaults, getVerdict } from "./loadCheck";

const MISSING = { type: "missing", shipmentId: "A" };
const WRONG_TRUCK = { type: "wrong_truck", shipmentId: "B" };
const NO_DOCK = { type: "dock_not_assigned" };

function buildLoadCheck(status, [loadedAssetCount, expectedAssetCount], discrepancies = []) {
  const counts = { loadedAssetCount, expectedAssetCount };
  return {
    ...counts,
    isReady:
      discrepancies.length === 0 && loadedAssetCount > 0 && loadedAssetCount === expectedAssetCount,
    shipments: [{ id: "A", status, ...counts }],
    discrepancies,
  };
}

function buildSharedTruckCheck(otherStatus) {
  return {
    isReady: false,
    loadedAssetCount: 4,
    expectedAssetCount: 5,
    shipments: [
      { id: "A", status: "loaded", loadedAssetCount: 3, expectedAssetCount: 3 },
      { id: "B", status: otherStatus, loadedAssetCount: 1, expectedAssetCount: 2 },
    ],
    discrepancies: [{ type: "missing", shipmentId: "B" }],
  };
}

describe("getVerdict", () => {
  it.each([
    ["empty", "no pallet is listed", "planned", [0, 0], [NO_DOCK]],
    ["inProgress", "a pallet is not loaded yet", "loading", [2, 3], [MISSING]],
    ["ready", "every pallet is aboard", "loaded", [3, 3], []],
    ["unchecked", "a full truck has no dock", "loaded", [3, 3], [NO_DOCK]],
    ["blocked", "a wrong pallet is aboard", "loading", [2, 3], [WRONG_TRUCK, MISSING]],
    ["blocked", "a pallet is damaged", "loaded", [3, 3], [{ type: "damaged" }]],
    ["blocked", "a pallet was unloaded again", "loaded", [2, 3], [MISSING]],
    ["blocked", "the WMS expects an unlisted pallet", "loaded", [2, 3], []],
    ["departedComplete", "a full truck has left", "delivered", [3, 3], []],
    ["departedWithFaults", "a truck has left short", "dispatched", [2, 3], [MISSING]],
    ["departedUnchecked", "a truck has left without a dock", "dispatched", [3, 3], [NO_DOCK]],
    ["cancelled", "nothing of a cancelled shipment is aboard", "cancelled", [0, 3], [MISSING]],
    ["cancelledWithFaults", "a cancelled pallet is aboard", "cancelled", [0, 3], [WRONG_TRUCK]],
  ])("is %s when %s", (expectedVerdict, _description, status, counts, discrepancies) => {
    expect(getVerdict(buildLoadCheck(status, counts, discrepancies), "current")).toBe(
      expectedVerdict,
    );
  });

  it.each([
    ["refreshing", "confirming"],
    ["stale", "unconfirmed"],
  ])("is not ready while the check is %s", (freshness, expectedVerdict) => {
    expect(getVerdict(buildLoadCheck("loaded", [3, 3]), freshness)).toBe(expectedVerdict);
  });

  it("stays blocked while the check is stale", () => {
    expect(getVerdict(buildLoadCheck("loaded", [3, 3], [WRONG_TRUCK]), "stale")).toBe("blocked");
  });

  it("is in progress while another shipment on the truck is loading", () => {
    expect(getVerdict(buildSharedTruckCheck("loading"), "current")).toBe("inProgress");
  });

  it("is blocked when another shipment on the truck is short", () => {
    expect(getVerdict(buildSharedTruckCheck("loaded"), "current")).toBe("blocked");
  });
});

describe("getFaults", () => {
  it("omits pallets that are not loaded yet", () => {
    expect(getFaults(buildLoadCheck("loading", [2, 3], [WRONG_TRUCK, MISSING, NO_DOCK]))).toEqual([
      WRONG_TRUCK,
    ]);
  });

  it("lists a missing pallet once its shipment is loaded", () => {
    expect(getFaults(buildLoadCheck("loaded", [2, 3], [MISSING]))).toEqual([MISSING]);
  });
});
