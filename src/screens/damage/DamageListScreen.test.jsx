import { act, screen, waitFor } from "@testing-library/react-native";

import { submitReport } from "@/offline/uploads/reportSubmission";

import { pressRadio } from "../../../dev/testing/damageForm";
import { buildReportInput } from "../../../dev/testing/damageReports";
import { pressButton, pressTab } from "../../../dev/testing/queries";
import { renderApp } from "../../../dev/testing/renderApp";

let app;

beforeEach(async () => {
  app = await renderApp({ role: "operator" });
});

async function expectListedWmsIds(expected) {
  await waitFor(() =>
    expect(screen.getAllByText(/^LPN/).flatMap((text) => text.children)).toEqual(expected),
  );
}

async function queueReport() {
  app.fakeApi.failRequests({ method: "POST", path: /photos$/, status: 500 });
  await act(() => submitReport(app.dependencies, buildReportInput(app)));
}

it("lists the site's reports", async () => {
  await pressTab(app, "Damage");

  await expectListedWmsIds(["LPN0006", "LPN0005"]);
});

it("filters by status", async () => {
  await pressTab(app, "Damage");

  await pressButton(app, /^Resolved$/);

  await expectListedWmsIds(["LPN0005"]);
});

it("filters by type", async () => {
  await pressTab(app, "Damage");
  await pressButton(app, "Type: all");

  await pressRadio(app, "Torn wrap");

  await expectListedWmsIds(["LPN0005"]);
});

it("lists only the user's own reports under Mine", async () => {
  await pressTab(app, "Damage");

  await app.user.press(screen.getByRole("tab", { name: "Mine" }));

  await expectListedWmsIds(["LPN0006"]);
});

it("lists a queued report first, and not again as the server's draft", async () => {
  await queueReport();

  await pressTab(app, "Damage");

  await expectListedWmsIds(["LPN0001", "LPN0006", "LPN0005"]);
});

it("lists only unsent reports under Queued", async () => {
  await queueReport();
  await pressTab(app, "Damage");

  await pressButton(app, /^Queued$/);

  await expectListedWmsIds(["LPN0001"]);
});

it("says that the list is incomplete when only queued reports are known", async () => {
  await app.setOnline(false);
  await queueReport();

  await pressTab(app, "Damage");

  expect(await screen.findByText("Showing only reports made on this phone.")).toBeVisible();
});

it("offers to clear filters that match nothing", async () => {
  await pressTab(app, "Damage");
  await pressButton(app, "Acknowledged");

  await pressButton(app, "Show all reports");

  await expectListedWmsIds(["LPN0006", "LPN0005"]);
});

it("explains an empty list", async () => {
  app.fakeApi.records.damageReports = [];

  await pressTab(app, "Damage");

  expect(await screen.findByRole("heading", { name: "No damage reported" })).toBeVisible();
});
