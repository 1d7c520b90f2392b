import { screen, waitFor } from "@testing-library/react-native";

import { fillDamageForm } from "../../dev/testing/damageForm";
import { pressButton } from "../../dev/testing/queries";
import { renderApp } from "../../dev/testing/renderApp";
import {
  enterCode,
  findAssetHeading,
  openScanTab,
  scanWithCamera,
} from "../../dev/testing/scanning";

describe("after a sync, loss of signal and a restart", () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ role: "operator" });
    await waitFor(async () => expect(await app.device.cacheFiles.exists("snapshots")).toBe(true));
    await app.setOnline(false);
    await app.restart();
  });

  it("queues a damage report for a scanned pallet that was never opened", async () => {
    await openScanTab(app);
    await scanWithCamera(app, "PAL-0004");
    await app.user.press(await screen.findByRole("tab", { name: "Damage" }));
    await pressButton(app, "New report");
    await fillDamageForm(app);

    await pressButton(app, "Submit");

    expect(await screen.findByRole("button", { name: /^LPN0004.*Queued/ })).toBeOnTheScreen();
  });

  it("opens a pallet by its WMS ID", async () => {
    await openScanTab(app);

    await enterCode(app, "LPN0004");

    expect(await findAssetHeading("LPN0004")).toBeOnTheScreen();
  });

  it("says that a code which is not on the phone cannot be checked", async () => {
    await openScanTab(app);

    await enterCode(app, "PAL-0006");

    expect(await screen.findByText("Can't check this code offline")).toBeOnTheScreen();
  });

  it("finds a shipment by its plate and lists its pallets", async () => {
    await app.user.paste(await screen.findByRole("searchbox"), "ab123cd");
    await screen.findByRole("tab", { name: "Shipments (1)" });

    await pressButton(app, /^SH-1042/);

    expect(await screen.findAllByRole("button", { name: /^LPN/ })).toHaveLength(3);
  });

  it("finds a pallet by its SKU", async () => {
    await app.user.paste(await screen.findByRole("searchbox"), "B-220");

    expect(await screen.findByRole("button", { name: /^LPN0004/ })).toBeOnTheScreen();
  });

  it("does not present a search with no stored match as an empty result", async () => {
    await app.user.paste(await screen.findByRole("searchbox"), "SH-0001");

    expect(await screen.findByText("Unavailable offline")).toBeOnTheScreen();
  });
});
