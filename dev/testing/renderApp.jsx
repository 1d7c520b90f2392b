import { createNavigationContainerRef } from "@react-navigation/native";
import { act, render, screen, userEvent, waitFor } from "@testing-library/react-native";

import App from "@/App";

import { createTestDependencies } from "./createTestDependencies";

async function mountApp(options) {
  const dependencies = await createTestDependencies(options);
  const navigationRef = createNavigationContainerRef();
  await render(<App dependencies={dependencies} navigationRef={navigationRef} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  const { fakeApi, device, store } = dependencies;
  return { fakeApi, device, store, dependencies, navigationRef };
}

/** Renders the whole app on fakes. Takes the options of `createTestDependencies`. */
export async function renderApp(options) {
  const app = {
    ...(await mountApp(options)),
    user: userEvent.setup(),

    navigate: (name, params) => act(() => app.navigationRef.navigate(name, params)),
    goBack: () => act(() => app.navigationRef.goBack()),
    setForeground: (isForeground) => act(() => app.device.appState.setValue(isForeground)),

    async setOnline(isOnline) {
      app.fakeApi.switches.isOffline = !isOnline;
      await act(() => app.device.network.setValue(isOnline));
    },

    /** Closes the app and starts it again with only what the device has stored. */
    async restart() {
      await app.setForeground(false);
      await screen.unmount();
      await app.setForeground(true);
      Object.assign(app, await mountApp({ role: null, fakeApi: app.fakeApi, device: app.device }));
    },
  };
  return app;
}
