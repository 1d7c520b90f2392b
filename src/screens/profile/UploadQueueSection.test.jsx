import { act, screen } from "@testing-library/react-native";

import { submitReport } from "@/offline/uploads/reportSubmission";

import { pressRadio } from "../../../dev/testing/damageForm";
import { buildReportInput } from "../../../dev/testing/damageReports";
import { confirmSignOut, pressButton } from "../../../dev/testing/queries";
import { renderApp } from "../../../dev/testing/renderApp";

const EMPTY_MESSAGE = "All your reports have been sent.";

async function openProfileWithQueuedReport() {
  const app = await renderApp({ role: "operator" });
  await app.setOnline(false);
  await act(() => submitReport(app.dependencies, buildReportInput(app)));
  await app.navigate("Home", { screen: "Profile" });
  return app;
}

async function openProfileWithRefusedReport() {
  const app = await openProfileWithQueuedReport();
  app.fakeApi.records.damageTypes[0].active = false;
  await app.setOnline(true);
  return app;
}

it("shows a queued report after a restart", async () => {
  const app = await openProfileWithQueuedReport();

  await app.restart();
  await app.navigate("Home", { screen: "Profile" });

  expect(await screen.findByText("Queued")).toBeVisible();
});

it("offers a manual retry after five failed attempts", async () => {
  jest.useFakeTimers();
  const app = await openProfileWithQueuedReport();
  app.fakeApi.failRequests({ method: "POST", path: "/damage-reports", status: 500, count: 5 });
  await app.setOnline(true);
  await act(() => jest.advanceTimersByTimeAsync(13 * 60 * 1000));
  expect(screen.getByText("Failed")).toBeVisible();

  await pressButton(app, "Retry");

  expect(await screen.findByText(EMPTY_MESSAGE)).toBeVisible();
});

it("shows why a queued report was refused", async () => {
  await openProfileWithRefusedReport();

  expect(
    await screen.findByText("This damage type has been retired. Choose another."),
  ).toBeVisible();
});

it("counts a refused report on the Profile tab", async () => {
  await openProfileWithRefusedReport();

  expect(await screen.findByRole(/^(tab|button)$/, { name: /Profile/ })).toHaveTextContent(/1/);
});

it("sends a corrected report with its original note and photos", async () => {
  const app = await openProfileWithRefusedReport();
  await pressButton(app, "Correct");
  await pressButton(app, "Damage type");
  await pressRadio(app, "Water damage");

  await pressButton(app, "Submit");

  await screen.findByText(EMPTY_MESSAGE);
  expect(app.fakeApi.records.damageReports[0]).toMatchObject({
    status: "submitted",
    typeLabel: "Water damage",
    note: "Hit by a forklift.",
    photos: { length: 2 },
  });
});

it("deletes a report that its author discards", async () => {
  const app = await openProfileWithRefusedReport();
  await pressButton(app, "Discard");

  await pressButton(app, "Discard report");

  await screen.findByText(EMPTY_MESSAGE);
  expect(app.device.documentFiles.files.size).toBe(0);
});

it("does not call an unreadable queue empty", async () => {
  const app = await openProfileWithQueuedReport();
  jest.spyOn(app.device.documentFiles, "readText").mockRejectedValue(new Error("I/O error"));

  await app.restart();
  await app.navigate("Home", { screen: "Profile" });

  expect(await screen.findByText(/couldn't be read/)).toBeVisible();
  expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull();
});

it("warns about unsent reports before sign-out", async () => {
  const app = await openProfileWithQueuedReport();

  await pressButton(app, "Sign out");

  expect(screen.getByText(/You have 1 unsent damage report\./)).toBeVisible();
});

it("counts the phone's unsent reports on Sign-in", async () => {
  const app = await openProfileWithQueuedReport();

  await confirmSignOut(app);

  expect(await screen.findByText("1 unsent report on this phone")).toBeVisible();
});
