import { QUERY_CACHE_LIFETIME_MS } from "@/config";
import { api } from "@/services/api";
import { shipmentsApi } from "@/services/shipmentsApi";

import { createTestDependencies } from "../../dev/testing/createTestDependencies";

const { getShipment } = shipmentsApi.endpoints;

let store;
let shipment;

function getCachedShipment() {
  return getShipment.select(shipment.id)(store.getState()).data;
}

beforeEach(async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const dependencies = await createTestDependencies();
  store = dependencies.store;
  [shipment] = dependencies.fakeApi.records.shipments;
  await store.dispatch(getShipment.initiate(shipment.id, { subscribe: false }));
  store.dispatch(api.util.invalidateTags([{ type: "Shipment", id: shipment.id }]));
});

it("keeps an invalidated result that has no subscriber", () => {
  expect(getCachedShipment()).toMatchObject({ number: shipment.number });
});

it("removes the result once it expires", async () => {
  await jest.advanceTimersByTimeAsync(QUERY_CACHE_LIFETIME_MS);

  expect(getCachedShipment()).toBeUndefined();
});
