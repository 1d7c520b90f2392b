import { screen, within } from "@testing-library/react-native";

import { createFakeApi } from "../../../dev/fakeApi/createFakeApi";
import { pressButton } from "../../../dev/testing/queries";
import { renderApp } from "../../../dev/testing/renderApp";

async function openAsset({ wmsId = "LPN0001", fakeApi } = {}) {
  const app = await renderApp({ fakeApi });
  const { id } = app.fakeApi.records.assets.find((asset) => asset.wmsId === wmsId);
  await app.navigate("AssetDetail", { assetId: id });
  return app;
}

async function openTimeline(options) {
  const app = await openAsset(options);
  await app.user.press(await screen.findByRole("tab", { name: "Timeline" }));
  return app;
}

it("shows the pallet's general data", async () => {
  await openAsset();

  for (const text of [
    "395201230000010424",
    "A-100",
    "48",
    "412.5 kg",
    "120 × 80 × 150 cm",
    "Dock 3",
  ]) {
    expect(await screen.findByText(text)).toBeVisible();
  }
});

it("links to the pallet's shipment", async () => {
  const app = await openAsset();

  await pressButton(app, "Shipment SH-1042");

  expect(await screen.findByText("Northline Freight")).toBeVisible();
});

it("lists four events newest first, in site time", async () => {
  const fakeApi = createFakeApi();
  ["08:00", "09:15", "22:30", "23:45"].forEach((time, index) => {
    fakeApi.records.assetEvents[index].at = `2025-01-14T${time}:00Z`;
  });

  await openTimeline({ fakeApi });

  const timeline = within(screen.getByLabelText("Pallet history"));
  const getTexts = (elements) => elements.map((element) => element.props.children);
  expect(getTexts(await timeline.findAllByRole("heading"))).toEqual([
    "Loaded",
    "Staged",
    "Moved",
    "Received",
  ]);
  expect(getTexts(timeline.getAllByText(/2025/))).toEqual([
    "15 Jan 2025 00:45",
    "14 Jan 2025 23:30",
    "14 Jan 2025 10:15",
    "14 Jan 2025 09:00",
  ]);
});

it("opens an event's camera frame", async () => {
  const app = await openTimeline();

  await pressButton(app, "Camera frame, Loaded");

  expect(await screen.findByLabelText("Loaded")).toBeVisible();
});

it("explains an empty timeline", async () => {
  await openTimeline({ wmsId: "LPN0006" });

  expect(await screen.findByText(/No movements yet/)).toBeVisible();
});
