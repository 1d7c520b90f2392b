import { act, screen, waitFor } from "@testing-library/react-native";

import { pressButton } from "../../../dev/testing/queries";
import { renderApp } from "../../../dev/testing/renderApp";

const MEGABYTE = 1024 * 1024;
const PDF_LABEL = "Proof of load (PDF)";
const ZIP_LABEL = "Proof with videos (ZIP)";
const LABELS_LABEL = "Pallet labels (PDF)";

async function openScreen(name, role = "supervisor") {
  const app = await renderApp({ role });
  await app.navigate(name, { shipmentId: app.fakeApi.records.shipments[0].id });
  return app;
}

async function openProofSheet(role) {
  const app = await openScreen("ProofOfLoad", role);
  await pressButton(app, "Share proof");
  return app;
}

async function waitForSharedFile({ device }) {
  await waitFor(() => expect(device.sharing.shareFile).toHaveBeenCalledTimes(1));
  return device.sharing.shareFile.mock.calls[0][0];
}

/** Starts a ZIP download that lasts until `finish` is called. */
async function startSlowDownload(app) {
  const { promise, resolve } = Promise.withResolvers();
  const downloadFile = jest.spyOn(app.device.cacheFiles, "downloadFile").mockReturnValue(promise);
  await pressButton(app, ZIP_LABEL);
  const [, , options] = downloadFile.mock.calls.find(([url]) => url.endsWith("proof.zip"));
  return { ...options, finish: () => act(async () => resolve()) };
}

describe("on Proof of load", () => {
  it.each([
    ["supervisor", PDF_LABEL, "proof-of-load-SH-1042.pdf", "application/pdf"],
    ["admin", ZIP_LABEL, "proof-of-load-SH-1042.zip", "application/zip"],
  ])("lets the %s share %s", async (role, label, fileName, mimeType) => {
    const app = await openProofSheet(role);

    await pressButton(app, label);

    const uri = `file:///cache/documents/${fileName}`;
    expect(await waitForSharedFile(app)).toEqual({ uri, fileName, mimeType });
  });

  it("offers an operator no proof", async () => {
    await openScreen("ProofOfLoad", "operator");

    await screen.findByText(/2 videos/);
    expect(screen.queryByRole("button", { name: "Share proof" })).toBeNull();
  });

  it("offers the documents again after a share", async () => {
    const app = await openProofSheet();
    const shareSheet = Promise.withResolvers();
    app.device.sharing.shareFile.mockReturnValue(shareSheet.promise);
    await pressButton(app, PDF_LABEL);
    await waitForSharedFile(app);

    await act(async () => shareSheet.resolve());

    expect(screen.getByRole("button", { name: ZIP_LABEL })).toBeVisible();
  });

  it("shows the download's progress", async () => {
    const download = await startSlowDownload(await openProofSheet());

    await act(() =>
      download.onProgress({ bytesWritten: 12 * MEGABYTE, totalBytes: 48 * MEGABYTE }),
    );

    expect(screen.getByText("12.0 of 48.0 MB downloaded")).toBeVisible();
    expect(screen.getByLabelText("Download")).toHaveAccessibilityValue({ now: 25 });
  });

  it("aborts the download and shares nothing after Cancel", async () => {
    const app = await openProofSheet();
    const download = await startSlowDownload(app);

    await pressButton(app, "Cancel");
    await download.finish();

    expect(download.signal.aborted).toBe(true);
    expect(app.device.sharing.shareFile).not.toHaveBeenCalled();
  });

  it("shares after the access token has expired", async () => {
    const app = await openProofSheet();
    app.fakeApi.expireAccessTokens();

    await pressButton(app, PDF_LABEL);

    expect(await waitForSharedFile(app)).toMatchObject({ mimeType: "application/pdf" });
  });

  it("shares the same document on Try again after a failure", async () => {
    const app = await openProofSheet();
    const restoreRoute = app.fakeApi.failRequests({ path: /proof\.zip$/, status: 500 });
    await pressButton(app, ZIP_LABEL);
    await screen.findByText("Couldn't share the file");
    restoreRoute();

    await pressButton(app, "Try again");

    expect(await waitForSharedFile(app)).toMatchObject({ mimeType: "application/zip" });
  });

  it("explains that sharing needs a connection", async () => {
    const app = await openProofSheet();

    await app.setOnline(false);

    expect(screen.getByText(/Connect to Wi-Fi or mobile data to share/)).toBeVisible();
    expect(screen.queryByRole("button", { name: PDF_LABEL })).toBeNull();
  });
});

describe("on Shipment detail", () => {
  it("lets an operator share the labels", async () => {
    const app = await openScreen("ShipmentDetail", "operator");

    await pressButton(app, "Share");
    await pressButton(app, LABELS_LABEL);

    expect(await waitForSharedFile(app)).toMatchObject({ fileName: "labels-SH-1042.pdf" });
  });

  it("offers an operator no proof", async () => {
    const app = await openScreen("ShipmentDetail", "operator");

    await pressButton(app, "Share");

    expect(screen.queryByRole("button", { name: PDF_LABEL })).toBeNull();
  });

  it("offers a supervisor the proof of a shipment without video or stills", async () => {
    const app = await renderApp({ role: "supervisor" });
    const shipment = app.fakeApi.records.shipments.find(({ hasEvidence }) => !hasEvidence);
    await app.navigate("ShipmentDetail", { shipmentId: shipment.id });

    await pressButton(app, "Share");

    expect(screen.getByRole("button", { name: PDF_LABEL })).toBeVisible();
  });

  it("keeps only the three newest documents on the phone", async () => {
    const app = await openScreen("ShipmentDetail", "operator");
    const { cacheFiles } = app.device;
    for (const name of ["1.zip", "2.zip", "3.zip"])
      await cacheFiles.writeText(`documents/${name}`, "");

    await pressButton(app, "Share");
    await pressButton(app, LABELS_LABEL);
    await waitForSharedFile(app);

    const entries = await cacheFiles.listEntries("documents");
    expect(entries.map(({ name }) => name)).toEqual(["2.zip", "3.zip", "labels-SH-1042.pdf"]);
  });
});
