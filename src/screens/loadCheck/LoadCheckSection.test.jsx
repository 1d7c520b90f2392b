import { act, screen } from "@testing-library/react-native";

import { POLLING_INTERVAL_MS } from "@/hooks/usePollingInterval";

import { createFakeApi } from "../../../dev/fakeApi/createFakeApi";
import {
  addWrongLoad,
  disconnectSocket,
  finishLoading,
  publishChanges,
} from "../../../dev/testing/liveUpdates";
import { pressButton } from "../../../dev/testing/queries";
import { renderApp } from "../../../dev/testing/renderApp";

let fakeApi;
let shipment;

beforeEach(() => {
  jest.useFakeTimers();
  fakeApi = createFakeApi();
  [shipment] = fakeApi.records.shipments;
});

async function openShipment() {
  const app = await renderApp({ fakeApi });
  await app.navigate("ShipmentDetail", { shipmentId: shipment.id });
  return app;
}

function findVerdict(name) {
  return screen.findByRole("heading", { name });
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

describe("while loading", () => {
  it("shows a pallet that is not loaded yet as progress", async () => {
    await openShipment();

    expect(await findVerdict("2 of 3 pallets")).toBeOnTheScreen();
    expect(screen.queryByText("Missing")).toBeNull();
  });

  it("turns to Ready to close when the last pallet is loaded", async () => {
    const app = await openShipment();
    await findVerdict("2 of 3 pallets");

    finishLoading(fakeApi);
    await publishChanges(app, { shipments: [shipment] });

    expect(await findVerdict("Ready to close")).toBeOnTheScreen();
  });

  it("turns to Do not close and names a wrong pallet and its location", async () => {
    const app = await openShipment();
    await findVerdict("2 of 3 pallets");

    addWrongLoad(fakeApi);
    await publishChanges(app, { shipments: [shipment] });

    expect(await findVerdict("Do not close")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Wrong truck\s*LPN0004/ })).toBeOnTheScreen();
    expect(screen.getByText(/^Dock D3 · loaded/)).toBeOnTheScreen();
  });

  it("opens the camera frame of a wrong load", async () => {
    const { mediaUrl, thumbUrl } = fakeApi.records.evidence[1];
    addWrongLoad(fakeApi, { frameUrl: mediaUrl, frameThumbUrl: thumbUrl });
    const app = await openShipment();

    await pressButton(app, "Camera frame of LPN0004");

    expect(screen.getByRole("heading", { name: "Camera frame of LPN0004" })).toBeOnTheScreen();
  });

  it("lists the first five faults until the user asks for all", async () => {
    for (const markerCode of ["X1", "X2", "X3", "X4", "X5", "X6"]) {
      addWrongLoad(fakeApi, { asset: null, markerCode });
    }
    const app = await openShipment();
    expect(await screen.findAllByText("Unknown marker")).toHaveLength(5);

    await pressButton(app, "Show all 6");

    expect(screen.getAllByText("Unknown marker")).toHaveLength(6);
  });

  it("warns of a stopped camera without a socket message", async () => {
    await openShipment();
    await findVerdict("2 of 3 pallets");

    fakeApi.records.feedStatuses.find(({ dock }) => dock === "D3").isOnline = false;
    await advanceTime(POLLING_INTERVAL_MS + 1000);

    expect(screen.getByText("Dock D3 camera is offline")).toBeOnTheScreen();
  });

  it("keeps the screen awake only while it is in view", async () => {
    const app = await openShipment();
    expect(await screen.findByTestId("keep-awake")).toBeOnTheScreen();

    await app.navigate("AssetDetail", { assetId: fakeApi.records.assets[0].id });

    expect(screen.queryByTestId("keep-awake", { includeHiddenElements: true })).toBeNull();
  });
});

describe("a full truck", () => {
  async function openReadyShipment() {
    finishLoading(fakeApi);
    const app = await openShipment();
    await findVerdict("Ready to close");
    return app;
  }

  it("is not checked without a dock", async () => {
    finishLoading(fakeApi);
    Object.assign(shipment, { dock: null, dockStartedAt: null, isAtDock: false });

    await openShipment();

    expect(await findVerdict("All loaded, truck not checked")).toBeOnTheScreen();
  });

  it("is not ready offline", async () => {
    const app = await openReadyShipment();

    await app.setOnline(false);

    expect(screen.getByRole("heading", { name: "Can't confirm the load" })).toBeOnTheScreen();
  });

  it("is not ready from the moment the socket drops", async () => {
    const app = await openReadyShipment();

    await disconnectSocket(app);

    expect(screen.getByRole("heading", { name: "Checking…" })).toBeOnTheScreen();
  });

  it("is ready again after the reconnect", async () => {
    const app = await openReadyShipment();

    await disconnectSocket(app);

    expect(await findVerdict("Ready to close")).toBeOnTheScreen();
  });

  it("is not ready from the cache when it is opened again", async () => {
    const app = await openReadyShipment();
    await app.goBack();
    await advanceTime(1000);
    fakeApi.switches.latencyMs = 1000;

    await app.navigate("ShipmentDetail", { shipmentId: shipment.id });

    expect(screen.getByRole("heading", { name: "Checking…" })).toBeOnTheScreen();
  });

  it("is not ready on return to the foreground until it has been refetched", async () => {
    const app = await openReadyShipment();
    await app.setForeground(false);
    await advanceTime(60_000);
    fakeApi.switches.latencyMs = 1000;

    await app.setForeground(true);
    await advanceTime(500);

    expect(screen.getByRole("heading", { name: "Checking…" })).toBeOnTheScreen();
  });

  it("is not ready while a refetch hangs", async () => {
    const app = await openReadyShipment();
    fakeApi.switches.latencyMs = 10_000;

    await publishChanges(app, { shipments: [shipment] });

    expect(await findVerdict("Checking…")).toBeOnTheScreen();
  });

  it("is not ready during the retry of a failed refetch", async () => {
    const app = await openReadyShipment();
    fakeApi.failRequests({ path: /load-check$/, status: 500 });
    await publishChanges(app, { shipments: [shipment] });
    await findVerdict("Can't confirm the load");
    fakeApi.switches.latencyMs = 1500;

    await publishChanges(app, { shipments: [shipment] });
    await advanceTime(1000);

    expect(screen.getByRole("heading", { name: "Can't confirm the load" })).toBeOnTheScreen();
  });
});

it("lists the missing pallet of a truck that left short", async () => {
  Object.assign(shipment, { status: "dispatched", isAtDock: false });

  await openShipment();

  expect(await findVerdict("Left with problems")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /Missing/ })).toHaveTextContent(/LPN0003/);
});

it("links to the other shipment on a shared truck", async () => {
  const shipments = fakeApi.records.shipments.slice(0, 2);
  const body = {
    isReady: false,
    expectedAssetCount: 4,
    loadedAssetCount: 2,
    shipments,
    discrepancies: [],
    dismissals: [],
    warnings: [],
  };
  fakeApi.failRequests({ path: `/shipments/${shipment.id}/load-check`, status: 200, body });
  const app = await openShipment();

  await pressButton(app, "Open SH-1043");

  expect(await screen.findByText("LPN0004")).toBeOnTheScreen();
});

it("offers a retry when the load check cannot be loaded", async () => {
  const restoreRoute = fakeApi.failRequests({ path: /load-check$/, status: 500 });
  const app = await openShipment();
  await screen.findByText("Load check unavailable");
  restoreRoute();

  await pressButton(app, "Check again");
  await advanceTime(1000);

  expect(screen.getByRole("heading", { name: "2 of 3 pallets" })).toBeOnTheScreen();
});
