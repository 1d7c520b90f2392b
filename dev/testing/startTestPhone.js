import { submitReport } from "@/offline/uploads/reportSubmission";
import { signIn, signOut } from "@/runtime/sessionThunks";
import { startApp } from "@/runtime/startApp";
import { selectUploadJobs } from "@/store/uploadsSlice";

import { createFakeApi } from "../fakeApi/createFakeApi";
import { createFakeDevice } from "../fakes/createFakeDevice";
import { createTestDependencies } from "./createTestDependencies";
import { findLogin } from "./logins";

/** Wraps `fileStore` so that, as in a killed process, no call runs once `signal` is aborted. */
function createKillableFileStore(fileStore, signal) {
  return new Proxy(fileStore, {
    get:
      (target, name) =>
      (...args) =>
        signal.aborted ? new Promise(() => {}) : target[name](...args),
  });
}

/** Runs the app without its screens, signed in as an operator. It needs fake timers. */
export async function startTestPhone({ fakeApi = createFakeApi() } = {}) {
  const device = createFakeDevice(fakeApi);
  let dependencies;

  async function startProcess(role) {
    const controller = new AbortController();
    const documentFiles = createKillableFileStore(device.documentFiles, controller.signal);
    dependencies = await createTestDependencies({
      role,
      fakeApi,
      device: { ...device, documentFiles },
    });
    const stopApp = startApp(dependencies);
    phone.store = dependencies.store;
    phone.killApp = () => {
      controller.abort();
      stopApp();
    };
    await jest.advanceTimersByTimeAsync(0);
    await dependencies.persistor.flush();
  }

  const phone = {
    fakeApi,
    device,
    listJobs: () => selectUploadJobs(phone.store.getState()),
    submitReport: (input) => submitReport(dependencies, input),

    async setOnline(isOnline) {
      fakeApi.switches.isOffline = !isOnline;
      device.network.setValue(isOnline);
      await jest.advanceTimersByTimeAsync(0);
    },

    async restartApp() {
      phone.killApp();
      await startProcess(null);
    },

    /** Signs out, goes online, and signs in the user with `role`. */
    async switchUser(role) {
      await phone.store.dispatch(signOut());
      await phone.setOnline(true);
      await phone.store.dispatch(signIn(findLogin({ role })));
      await jest.advanceTimersByTimeAsync(0);
      await dependencies.persistor.flush();
    },
  };
  await startProcess("operator");
  return phone;
}
