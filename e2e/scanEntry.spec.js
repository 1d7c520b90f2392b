import { getRow, pressButton, pressTab, signIn } from "./support/appActions";
import { fillDamageForm } from "./support/damageActions";
import { expect, test } from "./support/fixtures";

const getHeading = (page, name) => page.getByRole("heading", { name });

async function scanWithHandheld(page, code, suffixKey = "Enter") {
  await expect(page.getByLabel("Handheld scanner input")).toBeFocused();
  await page.keyboard.type(code);
  await page.keyboard.press(suffixKey);
}

/** The browser preview keeps its cache files in Cache Storage. */
async function waitUntilSnapshotStored(page) {
  const listCacheFiles = async () =>
    (await (await caches.open("cache")).keys()).map(({ url }) => url);
  await expect
    .poll(() => page.evaluate(listCacheFiles))
    .toContainEqual(expect.stringContaining("snapshots"));
}

test.beforeEach(({ page }) => signIn(page));

test("a handheld scanner opens one pallet after another with no tap", async ({ page }) => {
  await pressTab(page, "Scan");

  for (const [wmsId, suffixKey] of [
    ["LPN504201", "Enter"],
    ["LPN504202", "Tab"],
    ["LPN504203", "Enter"],
  ]) {
    await scanWithHandheld(page, wmsId, suffixKey);
    await expect(getHeading(page, wmsId)).toBeVisible();
  }
});

test("a handheld scan is not joined to an unknown code in the manual entry field", async ({
  page,
}) => {
  await pressTab(page, "Scan");
  await page.getByLabel("Marker code or WMS ID").fill("X1");
  await page.keyboard.press("Enter");
  await expect(page.getByText("Marker not registered")).toBeVisible();

  await scanWithHandheld(page, "LPN504201");

  await expect(getHeading(page, "LPN504201")).toBeVisible();
});

for (const suffixKey of ["Enter", "Tab"]) {
  test(`a scanner with the suffix ${suffixKey} works after an unknown code`, async ({ page }) => {
    await pressTab(page, "Scan");
    await scanWithHandheld(page, "X1", suffixKey);
    await expect(page.getByText("Marker not registered")).toBeVisible();

    await scanWithHandheld(page, "LPN504201", suffixKey);

    await expect(getHeading(page, "LPN504201")).toBeVisible();
  });
}

test("damage to a pallet never opened can be reported after a restart with no server", async ({
  page,
  server,
}) => {
  await waitUntilSnapshotStored(page);
  await page.route(`${server.url}/**`, (route) => route.abort());
  await page.reload();
  await pressTab(page, "Scan");
  await scanWithHandheld(page, "LPN504410");
  await expect(getHeading(page, "LPN504410")).toBeVisible();

  await pressTab(page, "Damage");
  await pressButton(page, "New report");
  await fillDamageForm(page, 1);
  await pressButton(page, "Submit");

  await expect(getRow(page, "LPN504410")).toContainText("Queued");
});

test.describe("with the camera permission denied", () => {
  test.use({ permissions: [] });

  test("Scan shows the explanation, a settings button and manual entry", async ({ page }) => {
    await pressTab(page, "Scan");

    await expect(page.getByText("needs the camera to read pallet markers")).toBeVisible();
    await expect(page.getByRole("button", { name: "Open settings" })).toBeVisible();
    await expect(page.getByLabel("Marker code or WMS ID")).toBeVisible();
  });

  test("manual entry opens a pallet", async ({ page }) => {
    await pressTab(page, "Scan");

    await page.getByLabel("Marker code or WMS ID").fill("LPN504201");
    await pressButton(page, "Find pallet");

    await expect(getHeading(page, "LPN504201")).toBeVisible();
  });
});
