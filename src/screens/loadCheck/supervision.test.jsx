import { screen } from "@testing-library/react-native";

import { createFakeApi } from "../../../dev/fakeApi/createFakeApi";
import { addWrongLoad, finishLoading } from "../../../dev/testing/liveUpdates";
import { pickDateTime } from "../../../dev/testing/pickDateTime";
import { listRequests, pressButton } from "../../../dev/testing/queries";
import { renderApp } from "../../../dev/testing/renderApp";

// 06:14:09 in Rotterdam.
const DOCK_STARTED_AT = "2026-01-15T05:14:09Z";

let fakeApi;
let shipment;

beforeEach(() => {
  fakeApi = createFakeApi();
  [shipment] = fakeApi.records.shipments;
  shipment.dockStartedAt = DOCK_STARTED_AT;
});

async function openShipment(role = "supervisor") {
  const app = await renderApp({ fakeApi, role });
  await app.navigate("ShipmentDetail", { shipmentId: shipment.id });
  return app;
}

describe("docks", () => {
  async function openDockForm() {
    const app = await openShipment();
    await pressButton(app, /^(Change|Assign) dock$/);
    return app;
  }

  /** Submits the form, and returns the body of its request. */
  async function saveDock(app) {
    await pressButton(app, "Save dock");
    await screen.findByRole("button", { name: "Change dock" });
    return listRequests(app, `/shipments/${shipment.id}/dock`)[0].body;
  }

  it("assigns a first dock from a camera's chip", async () => {
    shipment = fakeApi.records.shipments[1];
    const app = await openDockForm();

    await pressButton(app, "D2");

    expect(await saveDock(app)).toEqual({ dock: "D2" });
    expect(screen.getByText(/^At D2 since/)).toBeOnTheScreen();
  });

  it("starts a new assignment when the truck has moved", async () => {
    const app = await openDockForm();

    await app.user.press(screen.getByRole("tab", { name: "Truck moved" }));
    await pressButton(app, "D1");

    expect(await saveDock(app)).toEqual({ dock: "D1" });
  });

  it("warns that a moved truck without a plate loses its loaded pallets", async () => {
    shipment.truckPlate = null;
    const app = await openDockForm();

    await app.user.press(screen.getByRole("tab", { name: "Truck moved" }));

    expect(screen.getByText(/will show as on another truck/)).toBeOnTheScreen();
  });

  it("keeps the exact start time when only the dock is corrected", async () => {
    const app = await openDockForm();

    await app.user.paste(screen.getByLabelText("Dock"), " D7 ");

    expect(await saveDock(app)).toEqual({ dock: "D7", startedAt: DOCK_STARTED_AT });
  });

  it("reads a corrected start in the site's time zone", async () => {
    const app = await openDockForm();

    await pickDateTime(app, "Start date", "2026-01-14");
    await pickDateTime(app, "Start time", "23:50");

    expect(await saveDock(app)).toEqual({ dock: "D3", startedAt: "2026-01-14T22:50:00.000Z" });
  });

  it("warns before taking another truck's dock", async () => {
    shipment = fakeApi.records.shipments[1];
    const app = await openDockForm();

    await app.user.paste(screen.getByLabelText("Dock"), "d3");

    expect(await screen.findByText(/^SH-1042 is at this dock/)).toBeOnTheScreen();
  });

  it("blocks a start in the future", async () => {
    const app = await openDockForm();

    await pickDateTime(app, "Start date", "2999-01-01");
    await pressButton(app, "Save dock");

    expect(await screen.findByText("Choose a time that has passed")).toBeOnTheScreen();
  });

  it("blocks an empty dock", async () => {
    const app = await openDockForm();

    await app.user.paste(screen.getByLabelText("Dock"), "  ");
    await pressButton(app, "Save dock");

    expect(await screen.findByText("Enter the dock")).toBeOnTheScreen();
  });

  it("keeps the form open with the server's refusal", async () => {
    const body = { code: "shipment_closed", message: "This shipment is dispatched." };
    fakeApi.failRequests({ path: /dock$/, status: 409, body });
    const app = await openDockForm();

    await pressButton(app, "D1");
    await pressButton(app, "Save dock");

    expect(await screen.findByText(body.message)).toBeOnTheScreen();
    expect(screen.getByLabelText("Dock")).toHaveDisplayValue("D1");
  });
});

describe("dismissals", () => {
  async function submitDismissal(note) {
    finishLoading(fakeApi);
    addWrongLoad(fakeApi);
    const app = await openShipment();
    await pressButton(app, "Dismiss with a note: LPN0004");
    await app.user.paste(screen.getByLabelText("Note"), note);
    await pressButton(app, "Dismiss");
  }

  it("clears the discrepancy and shows the note", async () => {
    await submitDismissal("Camera misread");

    expect(await screen.findByRole("heading", { name: "Ready to close" })).toBeOnTheScreen();
    expect(screen.getByText(/Camera misread/)).toBeOnTheScreen();
  });

  it("needs a note", async () => {
    await submitDismissal("  ");

    expect(await screen.findByText("Say why this can be dismissed")).toBeOnTheScreen();
  });

  it("keeps the note when the request fails", async () => {
    fakeApi.failRequests({
      path: /dismissals$/,
      status: 403,
      body: { code: "permission_denied", message: "Not allowed." },
    });

    await submitDismissal("Camera misread");

    expect(await screen.findByText("Not allowed.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Camera misread");
  });
});

it("offers an operator neither a dock change nor a dismissal", async () => {
  addWrongLoad(fakeApi);

  await openShipment("operator");
  await screen.findByRole("heading", { name: "Do not close" });

  expect(screen.queryByRole("button", { name: /Change dock|Dismiss/ })).toBeNull();
});
