import { screen } from "@testing-library/react-native";

import { MAIN_SITE } from "../../../dev/testing/logins";
import { pressButton } from "../../../dev/testing/queries";
import { renderApp } from "../../../dev/testing/renderApp";

async function fillInvitation({ email = "nadia@example.com", name = "Nadia Okafor" } = {}) {
  const app = await renderApp({ role: "admin" });
  await app.navigate("Users");
  await pressButton(app, "Invite user");
  await app.user.paste(await screen.findByLabelText("E-mail"), email);
  await app.user.paste(screen.getByLabelText("Name"), name);
  return app;
}

it("lists the invited user with the chosen role", async () => {
  const app = await fillInvitation();
  await app.user.press(screen.getByRole("radio", { name: "Supervisor" }));

  await pressButton(app, "Send invitation");

  const row = await screen.findByRole("button", { name: /Nadia Okafor/ });
  expect(row).toHaveTextContent(/Invited/);
  expect(row).toHaveTextContent(/Supervisor/);
  expect(screen.getByText("Invitation sent to nadia@example.com.")).toBeOnTheScreen();
});

it("blocks a blank name", async () => {
  const app = await fillInvitation({ name: "  " });

  await pressButton(app, "Send invitation");

  expect(await screen.findByText("Enter their name")).toBeOnTheScreen();
});

it("blocks an invitation without a site", async () => {
  const app = await fillInvitation();
  await app.user.press(screen.getByRole("checkbox", { name: MAIN_SITE }));

  await pressButton(app, "Send invitation");

  expect(await screen.findByText("Choose at least one site")).toBeOnTheScreen();
});

it("shows a refusal and keeps the form", async () => {
  const app = await fillInvitation({ email: "operator@rotterdam.example" });

  await pressButton(app, "Send invitation");

  expect(await screen.findByText("This person is already a user.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Nadia Okafor");
});

it("sends the same form after a connection failure", async () => {
  const app = await fillInvitation();
  app.fakeApi.failRequests({ method: "POST", path: "/users", isTimeout: true, count: 1 });
  await pressButton(app, "Send invitation");
  await screen.findByText(/Check the connection/);

  await pressButton(app, "Send invitation");

  expect(await screen.findByText("Invitation sent to nadia@example.com.")).toBeOnTheScreen();
});

it("asks before discarding typed text", async () => {
  const app = await fillInvitation();

  await app.goBack();

  expect(await screen.findByText("Discard changes?")).toBeOnTheScreen();
});
