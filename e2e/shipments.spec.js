import { EMPTY_SITE, findLogin, SECOND_SITE } from "../dev/testing/logins";
import { getRow, openShipment, pressTab, signIn } from "./support/appActions";
import { createFeed } from "./support/feed";
import { expect, test } from "./support/fixtures";

test("a user who signs in sees only their own site's shipments", async ({ page }) => {
  await signIn(page, findLogin({ sites: [SECOND_SITE] }));

  await expect(getRow(page, "SH-2001")).toBeVisible();
  await expect(getRow(page, "SH-1")).toHaveCount(0);
});

test("a site with no shipments shows the empty message and no error", async ({ page }) => {
  await signIn(page, findLogin({ role: "admin", sites: [EMPTY_SITE] }));

  await expect(
    page.getByText("No shipments yet – they appear once the WMS sends them."),
  ).toBeVisible();
  await expect(page.getByRole("alert")).toHaveCount(0);
});

test("searching 1042 finds one shipment, which lists its pallets", async ({ page }) => {
  await signIn(page);

  await page.getByRole("searchbox").fill("1042");
  await expect(getRow(page, "SH-")).toHaveCount(1);
  await getRow(page, "SH-1042").click();

  await expect(page.getByRole("list", { name: "Status history" })).toContainText("Loaded");
  await expect(getRow(page, "LPN")).toHaveText([
    /LPN504201Loaded/,
    /LPN504202Loaded/,
    /LPN504203Loaded/,
  ]);
});

test("a pallet's timeline lists its events newest first, in site time", async ({
  page,
  server,
}) => {
  const feed = createFeed(server.url, SECOND_SITE);
  const wmsId = "LPN7700";
  await feed.postShipment({
    wmsShipmentId: "7700",
    number: "SH-7700",
    destination: "Tauranga Port",
    at: "2025-01-13T20:00Z",
    assets: [{ wmsId }],
  });
  await feed.postEvent({ wmsId, type: "loaded", at: "2025-01-14T21:07Z", location: "Dock 9" });
  await feed.postEvent({ wmsId, type: "received", at: "2025-01-14T01:00Z", location: "Inbound" });
  await feed.postEvent({ wmsId, type: "staged", at: "2025-01-14T20:30Z", location: "Lane 9" });
  await feed.postEvent({ wmsId, type: "moved", at: "2025-01-14T02:15Z", location: "A-01-03" });

  await signIn(page, findLogin({ sites: [SECOND_SITE] }));
  await openShipment(page, "SH-7700");
  await getRow(page, wmsId).click();
  await pressTab(page, "Timeline");

  await expect(page.getByRole("listitem")).toHaveText([
    /^LoadedDock 9.*15 Jan 2025 10:07$/,
    /^StagedLane 9.*15 Jan 2025 09:30$/,
    /^MovedA-01-03.*14 Jan 2025 15:15$/,
    /^ReceivedInbound.*14 Jan 2025 14:00$/,
  ]);
});
