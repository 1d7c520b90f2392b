import { screen } from "@testing-library/react-native";

import { pressButton } from "../../dev/testing/queries";
import { renderApp } from "../../dev/testing/renderApp";

it("returns to the shipments after a screen fails to render", async () => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});
  const app = await renderApp();
  const missingParams = undefined;

  await app.navigate("ShipmentDetail", missingParams);
  await pressButton(app, "Restart Docktally");

  expect(await screen.findByText("SH-1042")).toBeVisible();
});
