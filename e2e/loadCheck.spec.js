import { getRow, openShipment, pressButton, pressTab, signIn } from "./support/appActions";
import { expect, test } from "./support/fixtures";

// The load check also polls every 15 s. A shorter timeout proves that the socket caused the update.
const BEFORE_NEXT_POLL = { timeout: 10_000 };

/** Posts a shipment that is loading at its own dock, and returns its names. */
async function postShipment(feed, suffix, { palletCount = 1, dock = `L${suffix}` } = {}) {
  const number = `SH-${suffix}`;
  const wmsIds = Array.from({ length: palletCount }, (_, index) => `LPN-${suffix}-${10 + index}`);
  await feed.postShipment({
    wmsShipmentId: number,
    number,
    destination: "Lyon DC",
    status: "loading",
    dock,
    assets: wmsIds.map((wmsId) => ({ wmsId })),
  });
  return { number, dock, wmsIds };
}

function getVerdict(page, name) {
  return page.getByRole("heading", { name });
}

test("a wrong pallet turns the open shipment to Do not close until it is unloaded", async ({
  page,
  feed,
}) => {
  const { number, dock, wmsIds } = await postShipment(feed, 5101);
  const [wrongWmsId] = (await postShipment(feed, 5102)).wmsIds;
  await feed.postEvent({ type: "loaded", wmsId: wmsIds[0], dock });
  await signIn(page);
  await openShipment(page, number);
  await expect(getVerdict(page, "Ready to close")).toBeVisible();

  await feed.postEvent({ type: "loaded", wmsId: wrongWmsId, dock });
  await expect(getVerdict(page, "Do not close")).toBeVisible(BEFORE_NEXT_POLL);
  await expect(page.getByText("Belongs to SH-5102")).toBeVisible();

  await feed.postEvent({ type: "unloaded", wmsId: wrongWmsId, dock });
  await expect(getVerdict(page, "Ready to close")).toBeVisible(BEFORE_NEXT_POLL);
});

test("an alert on another screen leads to the load, which a supervisor dismisses", async ({
  page,
  feed,
}) => {
  const { dock, wmsIds } = await postShipment(feed, 5103);
  await feed.postEvent({ type: "loaded", wmsId: wmsIds[0], dock });
  await signIn(page);
  await pressTab(page, "Profile");

  await feed.postEvent({ type: "loaded", markerCode: "UNKNOWN-5103", dock });
  await page.getByText("UNKNOWN-5103 was loaded on SH-5103").click();
  await pressButton(page, "Dismiss with a note: UNKNOWN-5103");
  await page.getByLabel("Note", { exact: true }).fill("Empty exchange pallet");
  await pressButton(page, "Dismiss");

  await expect(getVerdict(page, "Ready to close")).toBeVisible();
  await expect(page.getByText("Dismissed: UNKNOWN-5103")).toBeVisible();
});

test("assigning a dock checks a truck that was loaded without one", async ({ page, feed }) => {
  const { number, wmsIds } = await postShipment(feed, 5104, { dock: null });
  await feed.postEvent({ type: "loaded", wmsId: wmsIds[0], dock: "L5104" });
  await signIn(page);
  await openShipment(page, number);
  await expect(getVerdict(page, "All loaded, truck not checked")).toBeVisible();

  await pressButton(page, "Assign dock");
  await page.getByRole("textbox", { name: "Dock" }).fill("L5104");
  await pressButton(page, "Save dock");

  await expect(getVerdict(page, "Ready to close")).toBeVisible();
});

test("a live update leaves a scrolled pallet list in position", async ({ page, feed }) => {
  const { number, wmsIds } = await postShipment(feed, 5105, { palletCount: 10 });
  await signIn(page);
  await openShipment(page, number);
  await expect(getVerdict(page, "0 of 10 pallets")).toBeVisible();
  const row = getRow(page, wmsIds[6]);
  await row.scrollIntoViewIfNeeded();
  const { y: initialY } = await row.boundingBox();

  await feed.postEvent({ type: "staged", wmsId: wmsIds[6], location: "Lane 42" });

  await expect(row).toContainText("Lane 42");
  expect((await row.boundingBox()).y).toBe(initialY);
});
