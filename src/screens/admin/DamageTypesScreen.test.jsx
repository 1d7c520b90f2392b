import { screen, waitFor } from "@testing-library/react-native";

import { pressButton } from "../../../dev/testing/queries";
import { renderApp } from "../../../dev/testing/renderApp";

const LABEL = "Crushed corner";

async function openDamageTypes() {
  const app = await renderApp({ role: "admin" });
  await app.navigate("Home", { screen: "Profile" });
  await pressButton(app, "Damage types");
  return app;
}

async function retireType(app) {
  await pressButton(app, `Retire ${LABEL}`);
  await pressButton(app, "Yes, retire");
  await waitFor(() => expect(screen.queryByText(LABEL)).toBeNull());
}

describe("a retired type", () => {
  it("is missing from new forms", async () => {
    const app = await openDamageTypes();
    await retireType(app);

    await app.navigate("DamageForm");
    await pressButton(app, /^Damage type/);

    expect(await screen.findByRole("radio", { name: "Torn wrap" })).toBeOnTheScreen();
    expect(screen.queryByRole("radio", { name: LABEL })).toBeNull();
  });

  it("still shows on old reports", async () => {
    const app = await openDamageTypes();
    await retireType(app);

    await app.goBack();
    await app.navigate("Home", { screen: "Damage" });

    expect(await screen.findByRole("button", { name: new RegExp(LABEL) })).toBeOnTheScreen();
  });

  it("can be restored", async () => {
    const app = await openDamageTypes();
    await retireType(app);
    await app.user.press(screen.getByRole("tab", { name: "Retired" }));

    await pressButton(app, `Restore ${LABEL}`);

    await app.user.press(screen.getByRole("tab", { name: "In use" }));
    expect(await screen.findByText(LABEL)).toBeOnTheScreen();
  });
});

it("adds a type", async () => {
  const app = await openDamageTypes();
  await pressButton(app, "Add damage type");
  await app.user.paste(await screen.findByLabelText("Name"), " Frost ");

  await pressButton(app, "Save");

  expect(await screen.findByRole("button", { name: "Retire Frost" })).toBeOnTheScreen();
});

it("renames a type", async () => {
  const app = await openDamageTypes();
  await pressButton(app, `Rename ${LABEL}`);
  await app.user.paste(await screen.findByDisplayValue(LABEL), "Crushed edge");

  await pressButton(app, "Save");

  expect(await screen.findByText("Crushed edge")).toBeOnTheScreen();
  expect(screen.queryByText(LABEL)).toBeNull();
});

it("shows a refused name beside the typed text", async () => {
  const app = await openDamageTypes();
  const body = { code: "validation_failed", fields: { label: ["This name is taken."] } };
  app.fakeApi.failRequests({ method: "POST", path: "/damage-types", status: 422, body });
  await pressButton(app, "Add damage type");
  await app.user.paste(await screen.findByLabelText("Name"), LABEL);

  await pressButton(app, "Save");

  expect(await screen.findByText("This name is taken.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue(LABEL);
});

it("shows a failed retirement and keeps the type in use", async () => {
  const app = await openDamageTypes();
  app.fakeApi.failRequests({ method: "PATCH", path: /damage-types/, status: 500 });

  await pressButton(app, `Retire ${LABEL}`);
  await pressButton(app, "Yes, retire");

  expect(await screen.findByText(/The server couldn't handle that/)).toBeOnTheScreen();
  expect(screen.getByText(LABEL)).toBeOnTheScreen();
});
