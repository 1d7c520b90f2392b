import { screen, waitFor } from "@testing-library/react-native";

import { createFakeApi } from "../../../dev/fakeApi/createFakeApi";
import { addWrongLoad } from "../../../dev/testing/liveUpdates";
import { pressButton } from "../../../dev/testing/queries";
import { renderApp } from "../../../dev/testing/renderApp";

it("marks a shipment's row with its dock and its discrepancy", async () => {
  const fakeApi = createFakeApi();
  addWrongLoad(fakeApi);

  await renderApp({ fakeApi });

  expect(await screen.findByRole("button", { name: /Leeds DC/ })).toHaveTextContent(
    /Dock D3.*Wrong load/,
  );
});

it("lists only the trucks at a dock under At doors", async () => {
  const app = await renderApp();
  await screen.findByText("SH-1043");

  await pressButton(app, "At doors");

  await waitFor(() => expect(screen.getByText(/^SH-\d+$/)).toHaveTextContent("SH-1042"));
});
