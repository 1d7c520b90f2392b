import { getRow, openShipment, pressButton, pressTab } from "./appActions";

/** Posts a shipment with one staged pallet, and returns their names. */
export async function postStagedPallet(feed, suffix) {
  const [number, wmsId] = [`SH-${suffix}`, `LPN-D${suffix}`];
  await feed.postShipment({
    wmsShipmentId: number,
    number,
    destination: "Ghent DC",
    assets: [{ wmsId }],
  });
  await feed.postEvent({ wmsId, type: "staged", location: "Lane 9" });
  return { number, wmsId };
}

export async function openDamageForm(page, { number, wmsId }) {
  await openShipment(page, number);
  await getRow(page, wmsId).click();
  await pressTab(page, "Damage");
  await pressButton(page, "New report");
}

export async function fillDamageForm(page, photoCount) {
  await pressButton(page, "Add photo");
  for (let count = 1; count <= photoCount; count += 1) {
    // In a browser, expo-camera reports that it is ready before the first frame has arrived.
    await page.waitForFunction(() => document.querySelector("video")?.readyState === 4);
    await pressButton(page, "Take photo");
    await page.getByText(`${count} of 6 photos`).waitFor();
  }
  await pressButton(page, "Done");
  await pressButton(page, "Damage type");
  await page.getByRole("radio", { name: "Torn wrap" }).click();
  await page.getByRole("radio", { name: "Major" }).click();
}
