import { screen } from "@testing-library/react-native";

import { pressButton } from "../../../dev/testing/queries";
import { renderApp } from "../../../dev/testing/renderApp";

async function openSubmittedReport(role) {
  const app = await renderApp({ role });
  const [{ assetId }] = app.fakeApi.records.damageReports;
  await app.navigate("AssetDetail", { assetId, tab: "damage" });
  await screen.findByText("Damaged");
  await pressButton(app, /Crushed corner/);
  return app;
}

async function resolveReport(app, note) {
  await pressButton(app, "Resolve");
  await app.user.paste(screen.getByLabelText("Note"), note);
  await pressButton(app, "Mark as resolved");
}

it("returns the pallet to its previous status when a supervisor resolves the report", async () => {
  const app = await openSubmittedReport("supervisor");
  await resolveReport(app, "Cartons replaced.");
  await screen.findByText("Resolved by Sanne de Vries");

  await app.goBack();

  expect(await screen.findByText("Stored")).toBeVisible();
});

it("shows each step with its user and note in the history", async () => {
  const app = await openSubmittedReport("admin");
  await pressButton(app, "Acknowledge");
  await pressButton(app, "Mark as acknowledged");

  await resolveReport(app, "Cartons replaced.");

  await screen.findByText("Resolved by Ana Costa");
  expect(screen.getByLabelText("Report history")).toHaveTextContent(
    /Cartons replaced.*Acknowledged by Ana Costa.*Submitted by Omar Haddad/,
  );
});

it("needs a note to resolve", async () => {
  const app = await openSubmittedReport("supervisor");

  await resolveReport(app, "  ");

  expect(await screen.findByRole("alert")).toHaveTextContent("Say how the damage was resolved");
});

it("shows a refusal inline and keeps the note", async () => {
  const app = await openSubmittedReport("supervisor");
  app.fakeApi.failRequests({ method: "PATCH", path: /damage-reports/, status: 403 });

  await resolveReport(app, "Cartons replaced.");

  expect(await screen.findByRole("alert")).toHaveTextContent(/The server refused the request/);
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Cartons replaced.");
});

it("keeps the note when the sheet is closed and opened again", async () => {
  const app = await openSubmittedReport("supervisor");
  await pressButton(app, "Resolve");
  await app.user.paste(screen.getByLabelText("Note"), "Cartons");
  await pressButton(app, "Close");

  await pressButton(app, "Resolve");

  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Cartons");
});

it("offers an operator no status change", async () => {
  await openSubmittedReport("operator");

  expect(await screen.findByText("Submitted by Omar Haddad")).toBeVisible();
  expect(screen.queryByRole("button", { name: /Acknowledge|Resolve/ })).toBeNull();
});

it("opens a photo full screen", async () => {
  const app = await openSubmittedReport("operator");

  await pressButton(app, "Open photo 1");

  expect(await screen.findByLabelText("Photo 1")).toBeVisible();
});
