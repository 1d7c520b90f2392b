import { findLogin } from "../dev/testing/logins";
import { pressButton, pressTab, signIn } from "./support/appActions";
import { expect, test } from "./support/fixtures";

test("a retired damage type is missing from new forms and stays on old reports", async ({
  page,
}) => {
  await signIn(page, findLogin({ role: "admin" }));
  await pressTab(page, "Profile");
  await pressButton(page, "Damage types");

  await pressButton(page, "Retire Crushed corner");
  await pressButton(page, "Yes, retire");

  await expect(page.getByText("Crushed corner", { exact: true })).toBeHidden();
  await page.getByLabel(/back/i).click();
  await pressTab(page, "Damage");
  await expect(page.getByRole("button", { name: "Crushed corner" }).first()).toBeVisible();
  await pressButton(page, "New report");
  await pressButton(page, "Damage type");
  await expect(page.getByRole("radio", { name: "Torn wrap" })).toBeVisible();
  await expect(page.getByRole("radio", { name: "Crushed corner" })).toBeHidden();
});
