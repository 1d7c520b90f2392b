import { getRow, openShipment, pressButton, signIn } from "./support/appActions";
import { expect, test } from "./support/fixtures";

const getPositionSec = (page) => page.locator("video").evaluate((video) => video.currentTime);

async function playFirstVideo(page) {
  await getRow(page, "Video,").first().click();
  await expect.poll(() => getPositionSec(page)).toBeGreaterThan(0);
}

test.beforeEach(async ({ page }) => {
  await signIn(page);
  await openShipment(page, "SH-1042");
  await pressButton(page, "Proof of load");
});

test("lists two videos and three stills", async ({ page }) => {
  await expect(getRow(page, "Video,")).toHaveCount(2);
  await expect(getRow(page, "Still,")).toHaveCount(3);
});

test("a video plays and seeks", async ({ page }) => {
  await playFirstVideo(page);

  await page.locator("video").evaluate(async (video) => {
    video.pause();
    video.currentTime = 4;
    await new Promise((resolve) => video.addEventListener("seeked", resolve));
  });
  expect(await getPositionSec(page)).toBe(4);

  await page.locator("video").evaluate((video) => video.play());
  await expect.poll(() => getPositionSec(page)).toBeGreaterThan(4);
});

test("a still opens full screen and zooms with a pinch", async ({ page, context }) => {
  await getRow(page, "Still,").first().click();
  const still = page.getByRole("dialog").getByRole("img");
  const getWidth = async () => (await still.boundingBox()).width;
  await expect.poll(getWidth).toBe(390);

  const devTools = await context.newCDPSession(page);
  for (const distance of [40, 60, 80, 100, 120, 140]) {
    await devTools.send("Input.dispatchTouchEvent", {
      type: distance === 40 ? "touchStart" : "touchMove",
      touchPoints: [-distance, distance].map((offset, id) => ({ id, x: 195 + offset, y: 420 })),
    });
  }

  await expect.poll(getWidth).toBeGreaterThan(500);
});
