import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { pressTab, signIn } from "./support/appActions";
import { writeCameraFeed } from "./support/cameraFeed";
import { getLaunchOptions } from "./support/chromium";
import { expect, test } from "./support/fixtures";

// Chromium reads this file each time the camera starts.
const cameraFeedPath = path.join(tmpdir(), `docktally-camera-${process.pid}.y4m`);

const LABELS = [
  { name: "QR code", text: "PAL/26/001", markerCode: "PAL/26/001", format: "QRCode" },
  {
    name: "GS1 Data Matrix",
    text: "(02)09520123456788(37)48(00)395201230000083015",
    markerCode: "395201230000083015",
    format: "DataMatrix",
    options: "gs1",
  },
  {
    name: "GS1-128 barcode",
    text: "(00)395201230000083022",
    markerCode: "395201230000083022",
    format: "Code128",
    options: "gs1",
  },
];

test.use({ launchOptions: getLaunchOptions({ cameraFeedPath }) });
test.afterAll(() => rm(cameraFeedPath, { force: true }));

for (const { name, text, markerCode, ...writerOptions } of LABELS) {
  test(`a ${name} in view opens its pallet`, async ({ page, feed }) => {
    const [number, wmsId] = [`SH-${writerOptions.format}`, `LPN-${writerOptions.format}`];
    await feed.postShipment({
      wmsShipmentId: number,
      number,
      destination: "Ghent DC",
      assets: [{ wmsId, markerCode }],
    });
    await writeCameraFeed(cameraFeedPath, text, writerOptions);
    await signIn(page);

    await pressTab(page, "Scan");

    await expect(page.getByRole("heading", { name: wmsId })).toBeVisible();
  });
}

test("an unknown QR code in view is not registered", async ({ page }) => {
  await writeCameraFeed(cameraFeedPath, "PAL-UNKNOWN", { format: "QRCode" });
  await signIn(page);

  await pressTab(page, "Scan");

  await expect(page.getByText("Marker not registered")).toBeVisible();
});
