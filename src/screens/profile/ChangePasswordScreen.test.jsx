import { screen } from "@testing-library/react-native";

import { listRequests, pressButton } from "../../../dev/testing/queries";
import { renderApp } from "../../../dev/testing/renderApp";

const PASSWORD_PATH = "/auth/password";
const PASSWORDS = { currentPassword: "old phrase", newPassword: " new phrase " };

async function fillPasswords(repeatedPassword = PASSWORDS.newPassword) {
  const app = await renderApp({ role: "operator" });
  await app.navigate("Home", { screen: "Profile" });
  await pressButton(app, "Change password");
  await app.user.paste(await screen.findByLabelText("Current password"), PASSWORDS.currentPassword);
  await app.user.paste(screen.getByLabelText("New password"), PASSWORDS.newPassword);
  await app.user.paste(screen.getByLabelText("Repeat password"), repeatedPassword);
  return app;
}

it("sends the passwords as typed", async () => {
  const app = await fillPasswords();

  await pressButton(app, "Save password");

  expect(await screen.findByRole("heading", { name: "Password changed" })).toBeOnTheScreen();
  expect(listRequests(app, PASSWORD_PATH).map(({ body }) => body)).toEqual([PASSWORDS]);
});

it("returns to Profile, still signed in", async () => {
  const app = await fillPasswords();
  await pressButton(app, "Save password");

  await pressButton(app, "Done");

  expect(await screen.findByRole("button", { name: "Sign out" })).toBeOnTheScreen();
});

it("blocks a different repetition", async () => {
  const app = await fillPasswords("other phrase");

  await pressButton(app, "Save password");

  expect(await screen.findByText("The two passwords are not the same")).toBeOnTheScreen();
  expect(listRequests(app, PASSWORD_PATH)).toEqual([]);
});

it("shows the server's field error and keeps the form", async () => {
  const app = await fillPasswords();
  const fields = { currentPassword: ["This is not your current password."] };
  app.fakeApi.failRequests({ path: PASSWORD_PATH, status: 422, body: { fields } });

  await pressButton(app, "Save password");

  expect(await screen.findByText(fields.currentPassword[0])).toBeOnTheScreen();
  expect(screen.getByLabelText("New password")).toHaveDisplayValue(PASSWORDS.newPassword);
});
