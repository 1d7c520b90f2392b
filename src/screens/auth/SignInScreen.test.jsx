import { screen } from "@testing-library/react-native";

import { findLogin, SECOND_SITE } from "../../../dev/testing/logins";
import { pressButton, submitSignIn } from "../../../dev/testing/queries";
import { renderApp } from "../../../dev/testing/renderApp";

it("shows only the shipments of the user's site after a valid login", async () => {
  const app = await renderApp({ role: null });

  await submitSignIn(app, findLogin({ sites: [SECOND_SITE] }));

  expect(await screen.findByText(/^SH-/)).toHaveTextContent("SH-2001");
});

it("marks empty fields and sends nothing", async () => {
  const app = await renderApp({ role: null });

  await pressButton(app, "Sign in");

  expect(await screen.findByText("Enter your e-mail address")).toBeVisible();
  expect(screen.getByText("Enter your password")).toBeVisible();
  expect(app.fakeApi.requests).toEqual([]);
});

it("shows a wrong password inline and keeps the e-mail address", async () => {
  const app = await renderApp({ role: null });
  const { email } = findLogin();

  await submitSignIn(app, { email, password: "incorrect" });

  expect(await screen.findByText("The e-mail or password is incorrect.")).toBeVisible();
  expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(email);
});

it("says when the server cannot be reached", async () => {
  const app = await renderApp({ role: null });
  await app.setOnline(false);

  await submitSignIn(app, findLogin());

  expect(await screen.findByText(/Can't reach the server/)).toBeVisible();
});

it("tells a user with no site to ask for access", async () => {
  await renderApp({ role: "operator", sites: [] });

  expect(screen.getByText("Ask your administrator for access")).toBeVisible();
});

it("lets a user with no site in once one is assigned", async () => {
  const app = await renderApp({ role: "operator", sites: [] });
  const { users, sites } = app.fakeApi.records;
  users.find(({ siteIds }) => siteIds.length === 0).siteIds = [sites[0].id];

  await pressButton(app, "Check again");

  expect(await screen.findByText("SH-1042")).toBeVisible();
});
