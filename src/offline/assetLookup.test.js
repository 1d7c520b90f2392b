import { assetsApi } from "@/services/assetsApi";

import { startTestPhone } from "../../dev/testing/startTestPhone";
import { findAssetByCode } from "./assetLookup";

let phone;

async function lookUpMarker(code, durationMs = 0) {
  const lookup = phone.store.dispatch(findAssetByCode(code, { includesWmsIds: false }));
  await jest.advanceTimersByTimeAsync(durationMs);
  return lookup;
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await startTestPhone();
});

it("finds a prefetched pallet within a second while the server does not answer", async () => {
  phone.fakeApi.switches.latencyMs = 10_000;

  expect(await lookUpMarker("PAL-0004", 1000)).toMatchObject({ asset: { wmsId: "LPN0004" } });
});

it("trusts the server over the snapshot for a marker that was removed", async () => {
  phone.fakeApi.records.assets.find(({ wmsId }) => wmsId === "LPN0004").markerCode = "PAL-NEW";

  expect(await lookUpMarker("PAL-0004")).toMatchObject({ failure: { type: "not_registered" } });
});

it("finds stock that was opened before while offline", async () => {
  const stock = phone.fakeApi.records.assets.find(({ shipmentId }) => !shipmentId);
  await phone.store.dispatch(assetsApi.endpoints.getAsset.initiate(stock.id));
  await phone.setOnline(false);

  expect(await lookUpMarker(stock.markerCode)).toEqual({ asset: stock });
});

it("does not repeat an earlier 'not registered' while offline", async () => {
  await lookUpMarker("X1");
  await phone.setOnline(false);

  expect(await lookUpMarker("X1")).toMatchObject({ failure: { type: "offline" } });
});
