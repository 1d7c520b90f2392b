import { signIn, signOut } from "@/runtime/sessionThunks";
import { siteSelected } from "@/store/sessionSlice";
import { selectSiteSnapshot } from "@/store/siteSnapshotSlice";

import { createFakeApi } from "../../dev/fakeApi/createFakeApi";
import { buildAsset, buildShipment } from "../../dev/fakeApi/recordBuilders";
import { findLogin, MAIN_SITE, SECOND_SITE } from "../../dev/testing/logins";
import { listRequests } from "../../dev/testing/queries";
import { startTestPhone } from "../../dev/testing/startTestPhone";

const MINUTE_MS = 60_000;
const PALLETS_PER_TRUCK = 26;
const ANDROID_ROW_LIMIT_BYTES = 2_000_000;

const getSnapshot = (phone) => selectSiteSnapshot(phone.store.getState());
const countPrefetchRequests = (phone) => listRequests(phone, "/open-shipments").length;

function createBusyFakeApi(shipmentCount) {
  const fakeApi = createFakeApi();
  const { records } = fakeApi;
  records.shipments = Array.from({ length: shipmentCount }, (_, index) =>
    buildShipment({ siteId: records.sites[0].id, number: `SH-${5000 + index}` }),
  );
  records.assets = records.shipments.flatMap((shipment) =>
    Array.from({ length: PALLETS_PER_TRUCK }, (_, index) =>
      buildAsset({ shipment, wmsId: `${shipment.number}-${index}` }),
    ),
  );
  return fakeApi;
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe("with 200 open shipments of 26 pallets", () => {
  let phone;

  beforeEach(async () => {
    phone = await startTestPhone({ fakeApi: createBusyFakeApi(200) });
  });

  it("needs four requests", () => {
    expect(countPrefetchRequests(phone)).toBe(4);
  });

  it("has every pallet after an offline restart", async () => {
    await phone.setOnline(false);
    await phone.restartApp();

    expect(getSnapshot(phone).shipments.flatMap(({ assets }) => assets)).toHaveLength(5200);
  });

  it("keeps all of AsyncStorage within Android's limit for one row", () => {
    const storedText = [...phone.device.keyValueStorage.items.values()].join("");

    expect(Buffer.byteLength(storedText)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
  });
});

it("stops paging at the record limit", async () => {
  const phone = await startTestPhone({ fakeApi: createBusyFakeApi(450) });

  expect(getSnapshot(phone).shipments).toHaveLength(400);
});

it("picks up a new shipment within a minute on a small site", async () => {
  const phone = await startTestPhone();
  const { shipments, sites } = phone.fakeApi.records;
  shipments.push(buildShipment({ siteId: sites[0].id, number: "SH-1050" }));

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(getSnapshot(phone).shipments.map(({ number }) => number)).toContain("SH-1050");
});

it("sends no request in the background", async () => {
  const phone = await startTestPhone();

  phone.device.appState.setValue(false);
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

  expect(countPrefetchRequests(phone)).toBe(1);
});

it("does not refresh a recent snapshot when the signal drops and returns", async () => {
  const phone = await startTestPhone();

  await phone.setOnline(false);
  await phone.setOnline(true);

  expect(countPrefetchRequests(phone)).toBe(1);
});

it("keeps the previous snapshot when a refresh fails", async () => {
  const phone = await startTestPhone();
  const snapshot = getSnapshot(phone);
  phone.fakeApi.failRequests({ path: "/open-shipments", status: 500 });

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(countPrefetchRequests(phone)).toBeGreaterThan(1);
  expect(getSnapshot(phone)).toBe(snapshot);
});

it("serves from memory when the storage is full", async () => {
  const phone = await startTestPhone();
  jest.spyOn(phone.device.cacheFiles, "writeText").mockRejectedValue(new Error("ENOSPC"));

  await phone.switchUser("supervisor");

  expect(getSnapshot(phone)).not.toBeNull();
});

it("follows the selected site", async () => {
  const phone = await startTestPhone();
  await phone.store.dispatch(signOut());
  await phone.store.dispatch(signIn(findLogin({ sites: [MAIN_SITE, SECOND_SITE] })));

  phone.store.dispatch(siteSelected(phone.fakeApi.records.sites[1].id));
  await jest.advanceTimersByTimeAsync(0);

  expect(getSnapshot(phone).shipments).toMatchObject([{ number: "SH-2001" }]);
});

it("deletes the snapshot on sign-out", async () => {
  const phone = await startTestPhone();

  await phone.store.dispatch(signOut());

  expect(phone.store.getState().siteSnapshot).toBeNull();
  expect(await phone.device.cacheFiles.exists("snapshots")).toBe(false);
});

it("discards a response that arrives after sign-out", async () => {
  const phone = await startTestPhone();
  phone.fakeApi.switches.latencyMs = 5 * MINUTE_MS;
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  await phone.store.dispatch(signOut());
  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

  expect(countPrefetchRequests(phone)).toBe(2);
  expect(phone.store.getState().siteSnapshot).toBeNull();
});
