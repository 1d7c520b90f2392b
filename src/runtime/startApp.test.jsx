import { act, screen, waitFor } from "@testing-library/react-native";

import { SERVER_RETRY_INTERVAL_MS } from "@/config";

import { findLogin, MAIN_SITE, SECOND_SITE } from "../../dev/testing/logins";
import { confirmSignOut, listRequests, pressButton, submitSignIn } from "../../dev/testing/queries";
import { renderApp } from "../../dev/testing/renderApp";

const getStoredText = (storage) => [...storage.items.values()].join();

async function renderSyncedApp(options) {
  const app = await renderApp(options);
  await screen.findByText("SH-1038");
  return app;
}

async function returnToForeground(app) {
  await app.setForeground(false);
  await app.setForeground(true);
}

describe("restart", () => {
  it("shows a cached list and detail when the app starts offline", async () => {
    const app = await renderSyncedApp();
    await pressButton(app, /^SH-1038/);
    await screen.findByText("LPN0005");

    await app.setOnline(false);
    await app.restart();
    await pressButton(app, /^SH-1038/);

    expect(await screen.findByText("LPN0005")).toBeVisible();
    expect(screen.getByText(/^Offline · Last synced .*\d\d:\d\d$/)).toBeVisible();
  });

  it("opens a shipment that was only seen as a list row when the app starts offline", async () => {
    const app = await renderSyncedApp();

    await app.setOnline(false);
    await app.restart();
    await pressButton(app, /^SH-1038/);

    expect(await screen.findByText("EL 4471K")).toBeVisible();
  });

  it.each([
    ["times out", { isTimeout: true }],
    ["gets 502", { status: 502 }],
  ])("stays signed in and shows the cache when the refresh %s", async (_description, failure) => {
    const app = await renderSyncedApp();
    app.fakeApi.failRequests({ path: "/auth/refresh", ...failure });

    await app.restart();

    expect(await screen.findByText(/^Can't reach the server · Last synced/)).toBeVisible();
    expect(screen.getByText("SH-1038")).toBeVisible();
  });

  it("asks for a sign-in when secure storage cannot be read", async () => {
    const app = await renderSyncedApp();
    jest.spyOn(app.device.secureStorage, "getItem").mockRejectedValue(new Error("Key invalidated"));

    await app.restart();

    expect(screen.getByLabelText("E-mail")).toBeVisible();
  });

  it("keeps tokens out of ordinary storage", async () => {
    const app = await renderSyncedApp();

    await app.restart();

    expect(getStoredText(app.device.secureStorage)).toMatch(/^refresh-/);
    expect(getStoredText(app.device.keyValueStorage)).not.toMatch(/refresh-|access-/);
  });
});

describe("reconnection", () => {
  it("refetches the screen when the network returns", async () => {
    const app = await renderSyncedApp();
    await app.setOnline(false);
    app.fakeApi.records.shipments[2].number = "SH-9999";

    await app.setOnline(true);

    expect(await screen.findByText("SH-9999")).toBeVisible();
  });

  it("retries an unreachable server without user action", async () => {
    jest.useFakeTimers();
    const app = await renderSyncedApp();
    app.fakeApi.switches.isOffline = true;
    await returnToForeground(app);
    await screen.findByText(/^Can't reach the server/);

    app.fakeApi.switches.isOffline = false;
    await act(() => jest.advanceTimersByTimeAsync(SERVER_RETRY_INTERVAL_MS));

    expect(screen.queryByText(/^Can't reach the server/)).toBeNull();
  });
});

describe("end of access", () => {
  it("signs a deactivated user out at the next refresh", async () => {
    const app = await renderSyncedApp();
    app.fakeApi.records.users[0].active = false;

    await returnToForeground(app);

    expect(await screen.findByText(/You were signed out/)).toBeVisible();
  });

  it("drops the data of a site that the user has lost", async () => {
    const sites = [MAIN_SITE, SECOND_SITE];
    const app = await renderSyncedApp({ sites });
    app.fakeApi.records.users.find(({ siteIds }) => siteIds.length === 2).siteIds.shift();

    await returnToForeground(app);

    expect(await screen.findByText("SH-2001")).toBeVisible();
    expect(JSON.stringify(app.store.getState())).not.toContain("SH-1042");
  });

  it("clears tokens, cached data and cached media on sign-out", async () => {
    const app = await renderSyncedApp();
    const { secureStorage, keyValueStorage, cacheFiles } = app.device;
    await app.dependencies.mediaCache.loadUri(app.fakeApi.records.evidence[0].mediaUrl, "video");
    await waitFor(() => expect(getStoredText(keyValueStorage)).toContain("SH-1042"));

    await confirmSignOut(app);

    await waitFor(() => expect(getStoredText(keyValueStorage)).not.toMatch(/SH-1042|supervisor/));
    expect(secureStorage.items.size).toBe(0);
    expect(cacheFiles.files.size).toBe(0);
  });

  it("revokes the sign-in on the server on sign-out", async () => {
    const app = await renderSyncedApp();
    const refreshToken = getStoredText(app.device.secureStorage);

    await confirmSignOut(app);

    expect(listRequests(app, "/auth/logout")).toMatchObject([{ body: { refreshToken } }]);
  });

  it("shows the next user none of the previous user's shipments", async () => {
    const app = await renderSyncedApp();
    await confirmSignOut(app);

    await submitSignIn(app, findLogin({ sites: [SECOND_SITE] }));
    await screen.findByText("SH-2001");
    await app.navigate("ShipmentDetail", { shipmentId: app.fakeApi.records.shipments[0].id });

    expect(await screen.findByText("Not found")).toBeVisible();
  });
});
