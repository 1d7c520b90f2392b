import { screen, waitFor } from "@testing-library/react-native";

import { addWrongLoad, disconnectSocket, publishChanges } from "../../dev/testing/liveUpdates";
import { pressButton, pressTab } from "../../dev/testing/queries";
import { renderApp } from "../../dev/testing/renderApp";

const ALERT_TEXT = "LPN0004 was loaded on SH-1042";

beforeEach(() => {
  jest.useFakeTimers();
});

function publishShipmentChange(app) {
  return publishChanges(app, { shipments: [app.fakeApi.records.shipments[0]] });
}

async function renderProfileWithAlert() {
  const app = await renderApp();
  await pressTab(app, "Profile");
  addWrongLoad(app.fakeApi);
  await publishShipmentChange(app);
  await screen.findByText(ALERT_TEXT);
  return app;
}

it("gives haptic feedback for each new alert", async () => {
  const app = await renderProfileWithAlert();

  addWrongLoad(app.fakeApi, { asset: null, markerCode: "X1" });
  await publishShipmentChange(app);
  await screen.findByText("X1 was loaded on SH-1042");

  expect(app.device.haptics.notifyError).toHaveBeenCalledTimes(2);
});

it("follows the user to another screen without repeating the feedback", async () => {
  const app = await renderProfileWithAlert();

  await app.navigate("AssetDetail", { assetId: app.fakeApi.records.assets[0].id });

  expect(screen.getByText(ALERT_TEXT)).toBeOnTheScreen();
  expect(app.device.haptics.notifyError).toHaveBeenCalledTimes(1);
});

it("opens the shipment when tapped", async () => {
  const app = await renderProfileWithAlert();

  await pressButton(app, /Wrong truck at Dock D3/);

  expect(await screen.findByRole("heading", { name: "Do not close" })).toBeOnTheScreen();
  expect(screen.queryByText(ALERT_TEXT)).toBeNull();
});

it("does not repeat the load check of a shipment that the user opens", async () => {
  const app = await renderProfileWithAlert();

  await app.navigate("ShipmentDetail", { shipmentId: app.fakeApi.records.shipments[0].id });

  expect(screen.queryByText(ALERT_TEXT)).toBeNull();
});

it("disappears when the pallet is unloaded", async () => {
  const app = await renderProfileWithAlert();

  app.fakeApi.records.wrongLoads = [];
  await publishShipmentChange(app);

  await waitFor(() => expect(screen.queryByText(ALERT_TEXT)).toBeNull());
});

it("shows a hidden alert again on return to the foreground", async () => {
  const app = await renderProfileWithAlert();
  await pressButton(app, "Hide alerts");
  expect(screen.queryByText(ALERT_TEXT)).toBeNull();

  await app.setForeground(false);
  await app.setForeground(true);

  expect(await screen.findByText(ALERT_TEXT)).toBeOnTheScreen();
});

it("does not show an alert that was cleared in the background", async () => {
  const app = await renderProfileWithAlert();
  await app.setForeground(false);
  app.fakeApi.records.wrongLoads = [];
  app.fakeApi.switches.latencyMs = 1000;

  await app.setForeground(true);

  expect(screen.queryByText(ALERT_TEXT)).toBeNull();
});

it("still alerts, by polling, while the socket is down", async () => {
  const app = await renderApp();
  app.fakeApi.switches.isSocketRefused = true;
  await disconnectSocket(app);
  await screen.findByText(/Live updates paused/);

  addWrongLoad(app.fakeApi);

  expect(await screen.findByText(ALERT_TEXT)).toBeOnTheScreen();
});
