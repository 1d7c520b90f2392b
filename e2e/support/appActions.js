import { findLogin } from "../../dev/testing/logins";

export async function openApp(page, serverUrl) {
  await page.addInitScript((apiUrl) => (globalThis.DOCKTALLY_API_URL = apiUrl), serverUrl);
  await page.goto(process.env.E2E_APP_URL, { timeout: 120_000 });
}

export async function signIn(page, { email, password } = findLogin()) {
  await page.getByLabel("E-mail", { exact: true }).fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await pressButton(page, "Sign in");
}

export function pressButton(page, name) {
  return page.getByRole("button", { name, exact: true }).click();
}

export function pressTab(page, name) {
  return page.getByRole("tab", { name }).click();
}

/** Locates the list row whose text starts with `text`. */
export function getRow(page, text) {
  return page.getByRole("button", { name: new RegExp(`^${text}`) });
}

export async function openShipment(page, number) {
  await page.getByRole("searchbox").fill(number);
  await page.getByRole("tab", { name: "Shipments (1)" }).waitFor();
  await getRow(page, number).click();
}
