import { screen } from "@testing-library/react-native";

import { pressButton, pressTab } from "../../../dev/testing/queries";
import { renderApp } from "../../../dev/testing/renderApp";

async function openFeedHealth(app) {
  await pressTab(app, "Profile");
  await pressButton(app, "Feed health");
}

it("shows when the WMS last sent data, in site time", async () => {
  const app = await renderApp();
  app.fakeApi.records.feedStatuses[0].lastSeenAt = "2020-01-15T05:14:00Z";

  await openFeedHealth(app);

  expect(await screen.findByText("Last sent data 15 Jan 2020 06:14")).toBeOnTheScreen();
});

it("marks a silent camera as offline", async () => {
  const app = await renderApp();
  app.fakeApi.records.feedStatuses[1].isOnline = false;

  await openFeedHealth(app);

  expect(await screen.findAllByText("Offline")).toHaveLength(1);
  expect(screen.getAllByText("Online")).toHaveLength(2);
});

it("says so when only the WMS has connected", async () => {
  const app = await renderApp();
  app.fakeApi.records.feedStatuses.length = 1;

  await openFeedHealth(app);

  expect(await screen.findByText("No dock camera has reported yet.")).toBeOnTheScreen();
});

it("explains that no feed has connected yet", async () => {
  const app = await renderApp();
  app.fakeApi.records.feedStatuses = [];

  await openFeedHealth(app);

  expect(await screen.findByText("No data received yet")).toBeOnTheScreen();
});
