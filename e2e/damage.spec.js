import { findLogin } from "../dev/testing/logins";
import { getRow, pressButton, pressTab, signIn } from "./support/appActions";
import { fillDamageForm, openDamageForm, postStagedPallet } from "./support/damageActions";
import { expect, test } from "./support/fixtures";

const OPERATOR = findLogin({ role: "operator" });

const getVisibleText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

test("a report without a photo is blocked", async ({ page, feed }) => {
  await signIn(page, OPERATOR);
  await openDamageForm(page, await postStagedPallet(feed, 8201));
  await fillDamageForm(page, 0);

  await pressButton(page, "Submit");

  await expect(page.getByText("Add at least one photo")).toBeInViewport();
});

test("a report with two photos marks the pallet damaged and adds an event", async ({
  page,
  feed,
}) => {
  const pallet = await postStagedPallet(feed, 8202);
  await signIn(page, OPERATOR);
  await openDamageForm(page, pallet);
  await fillDamageForm(page, 2);

  await pressButton(page, "Submit");

  await expect(getRow(page, pallet.wmsId)).toContainText("Submitted");
  await expect(getVisibleText(page, "Damaged")).toBeVisible();
  await pressTab(page, "Timeline");
  await expect(page.getByRole("heading", { name: "Damage reported" })).toBeVisible();
});

test("a report made offline is queued, then submitted on reconnect", async ({
  page,
  context,
  feed,
}) => {
  const pallet = await postStagedPallet(feed, 8203);
  const typesResponse = page.waitForResponse(/damage-types/);
  await signIn(page, OPERATOR);
  await openDamageForm(page, pallet);
  await typesResponse;
  await context.setOffline(true);
  await fillDamageForm(page, 1);
  await pressButton(page, "Submit");
  await expect(getRow(page, pallet.wmsId)).toContainText("Queued");

  await context.setOffline(false);

  await expect(getRow(page, pallet.wmsId)).toContainText("Submitted");
});

test("an upload that stops after its first photo completes after a restart", async ({
  page,
  feed,
}) => {
  const pallet = await postStagedPallet(feed, 8204);
  await signIn(page, OPERATOR);
  await openDamageForm(page, pallet);
  await fillDamageForm(page, 2);
  await page.route("**/photos", (route) => route.abort());
  await page.route("**/photos", (route) => route.continue(), { times: 1 });
  await pressButton(page, "Submit");
  await expect(getRow(page, pallet.wmsId)).toContainText("Queued");

  await page.reload();
  await page.unrouteAll();
  await pressTab(page, "Damage");

  await expect(getRow(page, pallet.wmsId)).toContainText(["Submitted"]);
  await getRow(page, pallet.wmsId).click();
  await expect(page.getByRole("button", { name: /Open photo/ })).toHaveCount(2);
});

test("resolving a report returns the pallet to its previous status", async ({ page, feed }) => {
  const pallet = await postStagedPallet(feed, 8205);
  await signIn(page, findLogin({ role: "supervisor" }));
  await openDamageForm(page, pallet);
  await fillDamageForm(page, 1);
  await pressButton(page, "Submit");
  await expect(getVisibleText(page, "Damaged")).toBeVisible();
  await getRow(page, pallet.wmsId).click();

  await pressButton(page, "Resolve");
  await page.getByLabel("Note", { exact: true }).fill("Rewrapped.");
  await pressButton(page, "Mark as resolved");

  await expect(page.getByText(/^Resolved by/)).toBeVisible();
  await pressButton(page, `Pallet ${pallet.wmsId}`);
  await expect(getVisibleText(page, "Staged")).toBeVisible();
});
