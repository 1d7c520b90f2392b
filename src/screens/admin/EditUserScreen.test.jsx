import { screen, waitFor } from "@testing-library/react-native";

import { buildId } from "../../../dev/fakeApi/recordBuilders";
import { findLogin, MAIN_SITE, SECOND_SITE } from "../../../dev/testing/logins";
import { listRequests, pressButton } from "../../../dev/testing/queries";
import { renderApp } from "../../../dev/testing/renderApp";

/** Opens, as the admin, the main site's user who has `role`, after giving them `fields`. */
async function openUser(role, fields) {
  const app = await renderApp({ role: "admin" });
  const { email } = findLogin({ role });
  const record = app.fakeApi.records.users.find((user) => user.email === email);
  Object.assign(record, fields);
  await app.navigate("Users");
  await pressButton(app, new RegExp(email));
  await screen.findByRole("button", { name: "Save changes" });
  return { app, record };
}

it("shows a saved name and role in the list", async () => {
  const { app } = await openUser("operator");
  await app.user.paste(screen.getByLabelText("Name"), "Omar Aziz");
  await app.user.press(screen.getByRole("radio", { name: "Supervisor" }));

  await pressButton(app, "Save changes");

  expect(await screen.findByRole("button", { name: /Omar Aziz/ })).toHaveTextContent(/Supervisor/);
});

it("does not undo another admin's change to a different field", async () => {
  const { app, record } = await openUser("operator");
  await app.user.paste(screen.getByLabelText("Name"), "Omar Aziz");
  record.role = "supervisor";

  await pressButton(app, "Save changes");

  await screen.findByText("Changes to Omar Aziz saved.");
  expect(record.role).toBe("supervisor");
});

it("keeps typed text when a newer copy of the user arrives", async () => {
  const { app, record } = await openUser("operator");
  await app.user.paste(screen.getByLabelText("Name"), "Omar Aziz");
  record.role = "supervisor";

  await app.setForeground(false);
  await app.setForeground(true);

  await screen.findByRole("radio", { name: "Supervisor", checked: true });
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Omar Aziz");
});

it("deactivates a user after a confirmation", async () => {
  const { app, record } = await openUser("operator");

  await pressButton(app, "Deactivate");
  await pressButton(app, "Yes, deactivate");

  expect(await screen.findByRole("button", { name: /Omar Haddad.*Deactivated/ })).toBeOnTheScreen();
  expect(record.active).toBe(false);
});

it("reactivates a deactivated user", async () => {
  const { app, record } = await openUser("operator", { active: false });

  await pressButton(app, "Reactivate");

  expect(await screen.findByRole("button", { name: "Deactivate" })).toBeOnTheScreen();
  expect(record.active).toBe(true);
});

it("resends a pending invitation", async () => {
  const { app, record } = await openUser("operator", { hasPassword: false });

  await pressButton(app, "Resend invitation");

  expect(await screen.findByText(/New invitation sent/)).toBeOnTheScreen();
  expect(listRequests(app, `/users/${record.id}/invitation`)).toHaveLength(1);
});

describe("a user who also has another admin's site", () => {
  const siteIds = [buildId("site", MAIN_SITE), buildId("site", SECOND_SITE)];

  it("cannot be edited or deactivated", async () => {
    await openUser("operator", { siteIds });

    expect(screen.getByText(/a site you don't manage/)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Name")).toBeNull();
    expect(screen.queryByRole("button", { name: "Deactivate" })).toBeNull();
  });

  it("keeps that site when the admin removes their own", async () => {
    const { app, record } = await openUser("operator", { siteIds });
    await app.user.press(screen.getByRole("checkbox", { name: MAIN_SITE }));

    await pressButton(app, "Save changes");
    await pressButton(app, "Remove");

    await screen.findByText("Changes to Omar Haddad saved.");
    expect(record.siteIds).toEqual([siteIds[1]]);
  });
});

describe("an admin who gives up their own role", () => {
  async function saveOperatorRole(app) {
    await app.user.press(screen.getByRole("radio", { name: "Operator" }));
    await pressButton(app, "Save changes");
    await pressButton(app, "Reduce my access");
  }

  it("leaves the admin screens", async () => {
    const { app } = await openUser("admin");

    await saveOperatorRole(app);

    await waitFor(() => expect(app.navigationRef.getCurrentRoute().name).toBe("Shipments"));
  });

  it("sees the refusal when they are the last admin", async () => {
    const { app, record } = await openUser("admin");
    const body = { code: "last_admin", message: "The site would have no admin." };
    app.fakeApi.failRequests({ method: "PATCH", path: `/users/${record.id}`, status: 409, body });

    await saveOperatorRole(app);

    expect(await screen.findByText(body.message)).toBeOnTheScreen();
  });
});
