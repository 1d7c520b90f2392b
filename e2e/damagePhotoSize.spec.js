import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { getRow, pressButton, signIn } from "./support/appActions";
import { getLaunchOptions } from "./support/chromium";
import { fillDamageForm, openDamageForm, postStagedPallet } from "./support/damageActions";
import { expect, test } from "./support/fixtures";
import { runPython } from "./support/pythonProcesses";

const cameraFeedPath = path.join(tmpdir(), `docktally-photo-${process.pid}.mjpeg`);
const WRITE_FRAME_SCRIPT =
  "import sys, PIL.Image; PIL.Image.new('RGB', (3000, 4000), 'brown').save(sys.argv[1], 'JPEG')";

test.use({ launchOptions: getLaunchOptions({ cameraFeedPath }) });
test.beforeAll(() => runPython(["-c", WRITE_FRAME_SCRIPT, cameraFeedPath]));
test.afterAll(() => rm(cameraFeedPath));

test("a 3000 x 4000 photo reaches the server as 1200 x 1600", async ({ page, feed }) => {
  const pallet = await postStagedPallet(feed, 8206);
  await signIn(page);
  await openDamageForm(page, pallet);
  await fillDamageForm(page, 1);
  await pressButton(page, "Submit");

  await getRow(page, `${pallet.wmsId} Submitted`).click();

  const photo = page.getByRole("button", { name: "Open photo 1" }).locator("img");
  await expect(photo).toHaveJSProperty("naturalWidth", 1200);
  await expect(photo).toHaveJSProperty("naturalHeight", 1600);
});
