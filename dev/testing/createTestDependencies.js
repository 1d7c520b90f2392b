import { createDependencies } from "@/runtime/createDependencies";
import { signIn } from "@/runtime/sessionThunks";
import { api } from "@/services/api";

import { createFakeApi, FAKE_API_URL } from "../fakeApi/createFakeApi";
import { createFakeDevice } from "../fakes/createFakeDevice";
import { findLogin } from "./logins";

const createdDependencies = [];

// The query cache's expiry and write timers would keep Jest from exiting.
afterAll(async () => {
  for (const { store, persistor } of createdDependencies) {
    store.dispatch(api.util.resetApiState());
    await persistor.flush();
  }
});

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
  createdDependencies.push(dependencies);
  await dependencies.rehydration;
  if (role) await dependencies.store.dispatch(signIn(findLogin({ role, sites })));
  return { ...dependencies, fakeApi };
}
