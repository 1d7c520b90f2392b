import { screen } from "@testing-library/react-native";

import { buildId } from "../../../dev/fakeApi/recordBuilders";
import { pressButton } from "../../../dev/testing/queries";
import { renderApp } from "../../../dev/testing/renderApp";

it("opens from the list row without waiting for the server", async () => {
  const app = await renderApp();
  await screen.findByText("SH-1038");
  app.fakeApi.failRequests({ path: /^\/shipments\//, isTimeout: true });

  await pressButton(app, /^SH-1038/);

  expect(screen.getByText("EL 4471K")).toBeVisible();
});

it("disables Proof of load, and says why, until there is evidence", async () => {
  const app = await renderApp();

  await pressButton(app, /^SH-1043/);

  expect(await screen.findByRole("button", { name: "Proof of load" })).toBeDisabled();
  expect(screen.getByText("No video or stills yet")).toBeVisible();
});

it("marks the pallet that a dispatched truck left behind", async () => {
  const app = await renderApp();
  app.fakeApi.records.shipments[0].status = "dispatched";

  await pressButton(app, /^SH-1042/);

  expect(
    await screen.findByRole("button", { name: /^LPN0003.*Staged.*Not loaded$/ }),
  ).toBeVisible();
});

it("says when the shipment does not exist", async () => {
  const app = await renderApp();

  await app.navigate("ShipmentDetail", { shipmentId: buildId("unknown") });

  expect(await screen.findByText("Not found")).toBeVisible();
});
