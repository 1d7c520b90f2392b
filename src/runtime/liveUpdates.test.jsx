import { act, fireEvent, screen } from "@testing-library/react-native";

import { MAX_DELAY_MS } from "@/realtime/tagBuffer";

import { buildAssetEvent, buildShipment, getPastInstant } from "../../dev/fakeApi/recordBuilders";
import { disconnectSocket, publishChanges } from "../../dev/testing/liveUpdates";
import { listRequests, pressTab } from "../../dev/testing/queries";
import { renderApp } from "../../dev/testing/renderApp";

beforeEach(() => {
  jest.useFakeTimers();
});

async function renderShipmentList() {
  const app = await renderApp();
  await screen.findByText("SH-1042");
  return app;
}

function addShipment({ fakeApi: { records } }, number = "SH-5000") {
  const shipment = buildShipment({ siteId: records.sites[0].id, number });
  records.shipments.push(shipment);
  return shipment;
}

it("adds a new shipment to the list", async () => {
  const app = await renderShipmentList();

  await publishChanges(app, { shipments: [addShipment(app)] });

  expect(await screen.findByText("SH-5000")).toBeOnTheScreen();
});

it("adds a new event to an open timeline", async () => {
  const app = await renderApp();
  const { assets, assetEvents } = app.fakeApi.records;
  await app.navigate("AssetDetail", { assetId: assets[0].id, tab: "timeline" });
  await screen.findByText(/Inbound 1/);

  assetEvents.push(buildAssetEvent({ asset: assets[0], type: "moved", location: "Rack 99" }));
  await publishChanges(app, { assets: [assets[0]] });

  expect(await screen.findByText(/Rack 99/)).toBeOnTheScreen();
});

it("updates a report in the damage list", async () => {
  const app = await renderApp();
  const [report] = app.fakeApi.records.damageReports;
  await pressTab(app, "Damage");
  await screen.findAllByText(new RegExp(report.wmsId));

  report.wmsId = "LPN9999";
  await publishChanges(app, { damageReports: [report] });

  expect(await screen.findByText(/LPN9999/)).toBeOnTheScreen();
});

describe("for a timeline that is off screen", () => {
  let app;
  let params;

  beforeEach(async () => {
    app = await renderApp();
    const { assets, assetEvents } = app.fakeApi.records;
    params = { assetId: assets[0].id, tab: "timeline" };
    await app.navigate("AssetDetail", params);
    await screen.findByText(/Inbound 1/);
    await app.goBack();

    assetEvents.push(buildAssetEvent({ asset: assets[0], type: "moved", location: "Rack 99" }));
    await publishChanges(app, { assets: [assets[0]] });
    await act(() => jest.advanceTimersByTimeAsync(MAX_DELAY_MS));
  });

  it("keeps the cached events readable offline", async () => {
    await app.setOnline(false);

    await app.navigate("AssetDetail", params);

    expect(await screen.findByText(/Inbound 1/)).toBeOnTheScreen();
  });

  it("loads the new event when the timeline is next shown", async () => {
    await app.navigate("AssetDetail", params);

    expect(await screen.findByText(/Rack 99/)).toBeOnTheScreen();
  });
});

it("opens a changed report offline from the list's newer copy", async () => {
  const app = await renderApp();
  const [report] = app.fakeApi.records.damageReports;
  await pressTab(app, "Damage");
  await app.navigate("DamageReport", { reportId: report.id });
  await act(() => jest.advanceTimersByTimeAsync(MAX_DELAY_MS));
  await app.goBack();
  report.wmsId = "LPN9999";
  await publishChanges(app, { damageReports: [report] });
  await screen.findByText("LPN9999");
  await app.setOnline(false);

  await app.navigate("DamageReport", { reportId: report.id });

  expect(await screen.findByRole("button", { name: "Pallet LPN9999" })).toBeOnTheScreen();
});

it("refetches once for a burst of messages", async () => {
  const app = await renderShipmentList();
  const shipments = [addShipment(app)];
  app.fakeApi.requests.length = 0;

  await publishChanges(app, { shipments, messageCount: 30 });
  await screen.findByText("SH-5000");

  expect(listRequests(app, "/shipments")).toHaveLength(1);
});

it("refetches the screen after a message whose ids were truncated", async () => {
  const app = await renderShipmentList();
  addShipment(app);

  await publishChanges(app, { isTruncated: true });

  expect(await screen.findByText("SH-5000")).toBeOnTheScreen();
});

it("keeps the order of a scrolled list while its rows change", async () => {
  const app = await renderShipmentList();
  const lastShipment = app.fakeApi.records.shipments[2];
  await app.user.scrollTo(screen.getByLabelText("Shipment list"), { y: 100 });

  Object.assign(lastShipment, { destination: "Oslo", updatedAt: getPastInstant(0) });
  await publishChanges(app, { shipments: [lastShipment] });
  await screen.findByText(/Oslo/);

  expect(screen.getAllByText(/^SH-\d+$/).at(-1)).toHaveTextContent(lastShipment.number);
});

it("loads the next page that was requested during a live refetch", async () => {
  const app = await renderShipmentList();
  const shipments = Array.from({ length: 50 }, (_, index) => addShipment(app, `SH-6${index}`));
  await publishChanges(app, { shipments });
  await screen.findByText("SH-60");
  app.fakeApi.switches.latencyMs = 2000;
  await publishChanges(app, { shipments });
  await act(() => jest.advanceTimersByTimeAsync(1000));

  await fireEvent(screen.getByLabelText("Shipment list"), "endReached");
  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(listRequests(app, "/shipments").at(-1).query.cursor).toBe("50");
});

it("catches up with changes that it missed while disconnected", async () => {
  const app = await renderShipmentList();
  addShipment(app);

  await disconnectSocket(app);

  expect(await screen.findByText("SH-5000")).toBeOnTheScreen();
});

it("closes the socket in the background", async () => {
  const app = await renderShipmentList();
  const { subscribedSockets } = app.fakeApi.socketServer;
  expect(subscribedSockets.size).toBe(1);

  await app.setForeground(false);

  expect(subscribedSockets.size).toBe(0);
});

it("reports a lasting interruption in the connection banner", async () => {
  const app = await renderShipmentList();

  app.fakeApi.switches.isSocketRefused = true;
  await disconnectSocket(app);

  expect(await screen.findByText(/Live updates paused/)).toBeOnTheScreen();
});

it("signs out a user who is deactivated while connected", async () => {
  const app = await renderShipmentList();

  for (const user of app.fakeApi.records.users) user.active = false;
  await disconnectSocket(app);

  expect(await screen.findByLabelText("E-mail")).toBeOnTheScreen();
});
