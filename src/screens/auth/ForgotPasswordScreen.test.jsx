import { screen } from "@testing-library/react-native";

import { listRequests, pressButton } from "../../../dev/testing/queries";
import { renderApp } from "../../../dev/testing/renderApp";

const RESET_PATH = "/auth/password-reset";

async function openForgotPassword(signInEmail) {
  const app = await renderApp({ role: null });
  await app.user.paste(await screen.findByLabelText("E-mail"), signInEmail);
  await pressButton(app, "Forgot password?");
  return app;
}

it("requests a link for the address typed on Sign-in", async () => {
  const app = await openForgotPassword("nadia@example.com");

  await pressButton(app, "Send link");

  expect(await screen.findByRole("heading", { name: "Check your e-mail" })).toBeOnTheScreen();
  expect(listRequests(app, RESET_PATH)).toMatchObject([{ body: { email: "nadia@example.com" } }]);
});

it("blocks an empty address", async () => {
  const app = await openForgotPassword("");

  await pressButton(app, "Send link");

  expect(await screen.findByText("Enter your e-mail address")).toBeOnTheScreen();
});

it("shows a rate limit instead of the confirmation", async () => {
  const app = await openForgotPassword("nadia@example.com");
  const body = { code: "throttled", message: "Too many attempts. Try again in 5 minutes." };
  app.fakeApi.failRequests({ path: RESET_PATH, status: 429, body });

  await pressButton(app, "Send link");

  expect(await screen.findByText(body.message)).toBeOnTheScreen();
  expect(screen.queryByText("Check your e-mail")).toBeNull();
});
