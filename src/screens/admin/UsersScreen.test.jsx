import { screen } from "@testing-library/react-native";

import { pressButton, pressTab } from "../../../dev/testing/queries";
import { renderApp } from "../../../dev/testing/renderApp";

async function openUsers() {
  const app = await renderApp({ role: "admin" });
  await pressTab(app, "Profile");
  await pressButton(app, "Users");
  return app;
}

it("offers no administration to a supervisor", async () => {
  const app = await renderApp({ role: "supervisor" });

  await pressTab(app, "Profile");

  expect(await screen.findByRole("button", { name: "Change password" })).toBeOnTheScreen();
  expect(screen.queryByRole("heading", { name: "Administration" })).toBeNull();
});

it("lists the users of the admin's site", async () => {
  await openUsers();

  expect(await screen.findByText("operator@rotterdam.example")).toBeOnTheScreen();
  expect(screen.getByText("Ana Costa (you)")).toBeOnTheScreen();
});

it("narrows the list to the search text", async () => {
  const app = await openUsers();
  await screen.findByText("operator@rotterdam.example");

  await app.user.paste(screen.getByLabelText("Search users"), "omar");

  expect(await screen.findByRole("button", { name: /@/ })).toHaveTextContent(/Omar Haddad/);
});

it("says when a search finds nobody", async () => {
  const app = await openUsers();

  await app.user.paste(await screen.findByLabelText("Search users"), "zzz");

  expect(await screen.findByText("Nobody found")).toBeOnTheScreen();
});
