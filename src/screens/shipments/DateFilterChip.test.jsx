import { screen, waitFor } from "@testing-library/react-native";

import { listPresetRanges } from "@/lib/dateRanges";

import { createFakeApi } from "../../../dev/fakeApi/createFakeApi";
import { buildShipment } from "../../../dev/fakeApi/recordBuilders";
import { pickDateTime } from "../../../dev/testing/pickDateTime";
import { pressButton } from "../../../dev/testing/queries";
import { renderApp } from "../../../dev/testing/renderApp";

const listRowNumbers = () => screen.queryAllByText(/^SH-\d+$/).map((text) => text.props.children);
const waitForRows = (numbers) => waitFor(() => expect(listRowNumbers().sort()).toEqual(numbers));

/** SH-1, SH-2 and SH-3 left on 1, 2 and 9 March 2025, and SH-4 left last month. */
async function openDateSheet() {
  const fakeApi = createFakeApi();
  const [site] = fakeApi.records.sites;
  const lastMonth = listPresetRanges(site.timezone).find(({ label }) => label === "Last month");
  fakeApi.records.shipments = ["2025-03-01", "2025-03-02", "2025-03-09", lastMonth.dateTo].map(
    (shippingDate, index) =>
      buildShipment({
        siteId: site.id,
        number: `SH-${index + 1}`,
        shippingDate,
        updatedAt: `${shippingDate}T12:00:00Z`,
      }),
  );
  const app = await renderApp({ fakeApi });
  await pressButton(app, "Date");
  return app;
}

async function applyRange(app, dateFrom, dateTo) {
  await pickDateTime(app, "From", dateFrom);
  await pickDateTime(app, "To", dateTo);
  await pressButton(app, "Show shipments");
}

it("finds the loads of an earlier year, including both end dates", async () => {
  await applyRange(await openDateSheet(), "2025-03-02", "2025-03-09");

  await waitForRows(["SH-2", "SH-3"]);
});

it("shows the range with its year on the chip", async () => {
  await applyRange(await openDateSheet(), "2025-03-02", "2025-03-09");

  expect(screen.getByRole("button", { name: "Date: 2 Mar – 9 Mar 2025" })).toBeSelected();
});

it("filters by a single day when only one date is picked", async () => {
  const app = await openDateSheet();

  await pickDateTime(app, "From", "2025-03-02");
  await pressButton(app, "Show shipments");

  await waitForRows(["SH-2"]);
});

it("moves the start back to an earlier end", async () => {
  await applyRange(await openDateSheet(), "2025-03-09", "2025-03-01");

  await waitForRows(["SH-1"]);
});

it("applies a preset with one tap", async () => {
  await pressButton(await openDateSheet(), "Last month");

  await waitForRows(["SH-4"]);
});

it("removes the filter with Any date", async () => {
  const app = await openDateSheet();
  await pressButton(app, "Last month");

  await pressButton(app, /^Date:/);
  await pressButton(app, "Any date");

  await waitForRows(["SH-1", "SH-2", "SH-3", "SH-4"]);
});
