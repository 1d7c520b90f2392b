import { execFileSync } from "node:child_process";
import { readFile } from "node:fs/promises";

import { findLogin } from "../dev/testing/logins";
import { getRow, openShipment, pressButton, signIn } from "./support/appActions";
import { expect, test } from "./support/fixtures";
import { runPython } from "./support/pythonProcesses";

/** The browser's stand-in for the share sheet saves the file. */
async function shareDocument(page, label) {
  const [download] = await Promise.all([page.waitForEvent("download"), pressButton(page, label)]);
  return download;
}

test("a supervisor shares a ZIP whose checksums verify", async ({ page }, testInfo) => {
  await signIn(page, findLogin({ role: "supervisor" }));
  await openShipment(page, "SH-1042");
  await pressButton(page, "Proof of load");
  await pressButton(page, "Share proof");

  const download = await shareDocument(page, "Proof with videos (ZIP)");

  const directory = testInfo.outputPath("proof");
  await runPython(["-m", "zipfile", "--extract", await download.path(), directory]);
  const output = execFileSync("sha256sum", ["-c", "SHA256SUMS"], { cwd: directory });
  expect(String(output)).toMatch(/^clips\/.+\.mp4: OK$/m);
});

test("an operator shares the pallet labels", async ({ page }) => {
  await signIn(page, findLogin({ role: "operator" }));
  await openShipment(page, "SH-1042");
  await pressButton(page, "Share");

  const download = await shareDocument(page, "Pallet labels (PDF)");

  expect(download.suggestedFilename()).toBe("labels-SH-1042.pdf");
  expect(await readFile(await download.path(), "latin1")).toMatch(/^%PDF-/);
});

test("the date filter finds a load of an earlier year", async ({ page, feed }) => {
  await feed.postShipment({
    wmsShipmentId: "SH-0307",
    number: "SH-0307",
    destination: "Ghent DC",
    status: "dispatched",
    at: "2025-03-07T23:30",
  });
  await signIn(page);

  await pressButton(page, "Date");
  await pressButton(page, "From");
  await page.getByLabel("Pick a date").fill("2025-03-07");
  await pressButton(page, "Done");
  await pressButton(page, "Show shipments");

  await expect(getRow(page, "SH-")).toHaveText([/^SH-0307.*7 Mar 2025/]);
});
