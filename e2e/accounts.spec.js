import { randomBytes, randomUUID } from "node:crypto";

import { getRow, openApp, pressButton, pressTab, signIn } from "./support/appActions";
import { expect, test as seededTest } from "./support/fixtures";
import { startServer } from "./support/server";
import { startSmtpServer } from "./support/smtpServer";

const EMPTY_SITE_MESSAGE = /No shipments yet/;

/** `server` has an empty database. `page` is the admin's phone, `secondPage` another phone. */
const test = seededTest.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, provideFixture) => {
      const smtpServer = await startSmtpServer();
      const server = await startServer({
        databaseSuffix: "e2e_accounts",
        environment: { EMAIL_URL: smtpServer.url },
      });
      await server.runCommand("flush", "--no-input");
      await provideFixture({ ...server, smtpServer });
      await Promise.all([server.stop(), smtpServer.stop()]);
    },
    { scope: "worker", timeout: 240_000 },
  ],

  secondPage: async ({ browser }, provideFixture) => {
    const page = await browser.newPage();
    await provideFixture(page);
    await page.close();
  },
});

function generateLogin() {
  return { email: `${randomUUID()}@example.com`, password: randomBytes(18).toString("base64") };
}

/** Opens the link in `text`, chooses the login's password there, and signs in to the app. */
async function signInThroughLink(page, server, text, login) {
  await page.goto(text.match(/http\S+set-password\S+/)[0]);
  await page.getByLabel("New password").fill(login.password);
  await page.getByLabel("Repeat password").fill(login.password);
  await pressButton(page, "Save password");
  await page.getByRole("heading", { name: "Password saved" }).waitFor();
  await openApp(page, server.url);
  await signIn(page, login);
  await page.getByText(EMPTY_SITE_MESSAGE).waitFor();
}

async function createSiteAndSignIn(page, server, siteName) {
  const admin = generateLogin();
  const output = await server.runCommand(
    "create_site",
    `--name=${siteName}`,
    "--timezone=Europe/London",
    `--admin-email=${admin.email}`,
  );
  await signInThroughLink(page, server, output, admin);
  return admin;
}

async function onboardOperator(adminPage, operatorPage, server) {
  const operator = generateLogin();
  await pressTab(adminPage, "Profile");
  await pressButton(adminPage, "Users");
  await pressButton(adminPage, "Invite user");
  await adminPage.getByLabel("E-mail").fill(operator.email);
  await adminPage.getByLabel("Name").fill("Nadia Okafor");
  await pressButton(adminPage, "Send invitation");
  await adminPage.getByText("Invitation sent").waitFor();
  const invitation = await server.smtpServer.readMessageTo(operator.email);
  await signInThroughLink(operatorPage, server, invitation, operator);
}

test("a new site's admin invites an operator, who signs in", async ({
  page,
  secondPage,
  server,
}) => {
  await createSiteAndSignIn(page, server, "Leeds DC");

  await onboardOperator(page, secondPage, server);

  await expect(secondPage.getByText("Leeds DC")).toBeVisible();
  await pressTab(secondPage, "Profile");
  await expect(secondPage.getByText("Nadia Okafor")).toBeVisible();
  await expect(secondPage.getByText("Operator", { exact: true })).toBeVisible();
});

test("a deactivated user is signed out", async ({ page, secondPage, server }) => {
  await createSiteAndSignIn(page, server, "Hull DC");
  await onboardOperator(page, secondPage, server);

  await getRow(page, "Nadia Okafor").click();
  await pressButton(page, "Deactivate");
  await pressButton(page, "Yes, deactivate");

  await expect(secondPage.getByText("You were signed out")).toBeVisible();
});

test("a password reset on one phone signs the other out", async ({ page, secondPage, server }) => {
  const { email } = await createSiteAndSignIn(page, server, "York DC");
  await openApp(secondPage, server.url);
  await secondPage.getByLabel("E-mail").fill(email);
  await pressButton(secondPage, "Forgot password?");
  await pressButton(secondPage, "Send link");
  await secondPage.getByText("Check your e-mail").waitFor();

  const message = await server.smtpServer.readMessageTo(email);
  await signInThroughLink(secondPage, server, message, { ...generateLogin(), email });

  await expect(page.getByText("You were signed out")).toBeVisible();
});
