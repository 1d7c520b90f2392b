import { createDependencies } from "@/runtime/createDependencies";
import { signIn } from "@/runtime/sessionThunks";
import { api } from "@/services/api";

import { createFakeApi, FAKE_API_URL } from "../fakeApi/createFakeApi";
import { createFakeDevice } from "../fakes/createFakeDevice";
import { findLogin } from "./logins";

const stores = [];

// The query cache's expiry timers would keep Jest from exiting.
afterAll(() => stores.forEach((store) => store.dispatch(api.util.resetApiState())));

/**
 * Creates the app's dependencies on the fake API and device, and signs in the user with `role` and
 * `sites`. With `role: null` it signs nobody in. No session task runs until `startApp`.
 */
export async function createTestDependencies({
  role = "supervisor",
  sites,
  fakeApi = createFakeApi(),
  device = createFakeDevice(fakeApi),
} = {}) {
  const dependencies = createDependencies({
    apiUrl: FAKE_API_URL,
    device,
    httpAdapter: fakeApi.adapter,
  });
  stores.push(dependencies.store);
  await dependencies.rehydration;
  if (role) await dependencies.store.dispatch(signIn(findLogin({ role, sites })));
  return { ...dependencies, fakeApi };
}
