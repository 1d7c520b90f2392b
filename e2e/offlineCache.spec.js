import { getRow, openShipment, signIn } from "./support/appActions";
import { expect, test } from "./support/fixtures";

test("a restart without the server keeps the sign-in and the viewed shipment", async ({
  page,
  server,
}) => {
  await signIn(page);
  await getRow(page, "SH-").first().waitFor();
  await openShipment(page, "SH-1042");
  await expect(getRow(page, "LPN")).toHaveCount(3);

  await page.route(`${server.url}/**`, (route) => route.abort());
  await page.reload();

  await expect(page.getByText(/Last synced \d\d:\d\d/)).toBeVisible();
  await openShipment(page, "SH-1042");
  await expect(getRow(page, "LPN")).toHaveCount(3);
});
