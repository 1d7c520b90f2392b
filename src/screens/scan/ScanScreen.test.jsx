import { act, screen } from "@testing-library/react-native";

import { buildAsset } from "../../../dev/fakeApi/recordBuilders";
import { pressButton, pressTab } from "../../../dev/testing/queries";
import { renderApp } from "../../../dev/testing/renderApp";
import {
  enterCode,
  findAssetHeading,
  listLookedUpCodes,
  openScanTab,
  scanWithCamera,
} from "../../../dev/testing/scanning";

const SSCC_BARCODE = "]C100395201230000010424";
const PRODUCT_BARCODE = "]C102095201234567883748";
const LOT_BARCODE = "]C110LOT7";

let app;

beforeEach(async () => {
  app = await renderApp({ role: "operator" });
});

describe("camera", () => {
  beforeEach(() => openScanTab(app));

  it("opens Asset detail for a registered marker", async () => {
    await scanWithCamera(app, "PAL-0002");

    expect(await findAssetHeading("LPN0002")).toBeOnTheScreen();
  });

  it.each(["12345678", "00123", "PAL/26/001", "A?B#C"])(
    "opens the asset of marker %s",
    async (markerCode) => {
      const { assets, sites } = app.fakeApi.records;
      assets.push(buildAsset({ siteId: sites[0].id, wmsId: "LPN0123", markerCode: "123" }));
      assets.push(buildAsset({ siteId: sites[0].id, wmsId: "LPN0900", markerCode }));

      await scanWithCamera(app, markerCode);

      expect(await findAssetHeading("LPN0900")).toBeOnTheScreen();
    },
  );

  it("makes one lookup, one vibration and one screen of 30 callbacks for one code", async () => {
    await scanWithCamera(app, ...Array(30).fill("PAL-0002"));
    await findAssetHeading("LPN0002");

    expect(listLookedUpCodes(app)).toEqual(["PAL-0002"]);
    expect(app.device.haptics.notifySuccess).toHaveBeenCalledTimes(1);
    expect(app.navigationRef.getRootState().routes.map(({ name }) => name)).toEqual([
      "Home",
      "AssetDetail",
    ]);
  });

  it("opens the pallet with no error after its label's product and lot codes", async () => {
    await scanWithCamera(app, PRODUCT_BARCODE, LOT_BARCODE, SSCC_BARCODE);

    expect(await findAssetHeading("LPN0001")).toBeOnTheScreen();
    expect(app.device.haptics.notifyError).not.toHaveBeenCalled();
  });

  it("points to the pallet's own code when only a product code is in view", async () => {
    await scanWithCamera(app, PRODUCT_BARCODE);

    expect(await screen.findByText("That's a product or lot barcode")).toBeOnTheScreen();
  });

  it("reads Android's raw value instead of its display value", async () => {
    await act(() => app.device.camera.scanBarcode("0002", "PAL-0002"));

    expect(await findAssetHeading("LPN0002")).toBeOnTheScreen();
  });

  it("shows 'Marker not registered' and manual entry for an unknown marker", async () => {
    await scanWithCamera(app, "X1");

    expect(await screen.findByText("Marker not registered")).toBeOnTheScreen();
    expect(screen.getByLabelText("Marker code or WMS ID")).toBeOnTheScreen();
  });

  it("does not take a barcode for a WMS ID", async () => {
    await scanWithCamera(app, "LPN0002");

    expect(await screen.findByText("Marker not registered")).toBeOnTheScreen();
  });

  it("switches the torch on", async () => {
    await pressButton(app, "Turn torch on");

    expect(app.device.camera.getMountedViews()).toMatchObject([{ enableTorch: true }]);
  });

  it("releases the camera when another tab opens", async () => {
    await pressTab(app, "Shipments");

    expect(app.device.camera.getMountedViews()).toEqual([]);
  });

  it("works on Scan, then in the Damage form, then on Scan again", async () => {
    await scanWithCamera(app, "PAL-0002");
    await app.user.press(await screen.findByRole("tab", { name: "Damage" }));
    await pressButton(app, "New report");
    await pressButton(app, "Add photo");
    await pressButton(app, "Take photo");
    await screen.findByText("1 of 6 photos");
    expect(app.device.camera.getMountedViews()).toHaveLength(1);
    await pressButton(app, "Done");
    await app.goBack();
    await pressButton(app, "Discard");
    await app.goBack();

    await scanWithCamera(app, "PAL-0003");

    expect(await findAssetHeading("LPN0003")).toBeOnTheScreen();
  });

  it("scans again after a failed camera start is retried", async () => {
    await act(() => app.device.camera.failMount());
    await pressButton(app, "Try again");

    await scanWithCamera(app, "PAL-0002");

    expect(await findAssetHeading("LPN0002")).toBeOnTheScreen();
  });
});

describe("camera permission", () => {
  it("shows the explanation, a settings button and manual entry when it is denied", async () => {
    Object.assign(app.device.camera, {
      permissionStatus: "undetermined",
      requestedStatus: "denied",
    });

    await pressTab(app, "Scan");

    expect(await screen.findByText(/needs the camera to read pallet markers/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Open settings" })).toBeOnTheScreen();
    expect(screen.getByLabelText("Marker code or WMS ID")).toBeOnTheScreen();
  });

  it("starts the camera when the first request is granted", async () => {
    app.device.camera.permissionStatus = "undetermined";

    await pressTab(app, "Scan");

    expect(await screen.findByText("Aim at the pallet label")).toBeOnTheScreen();
  });

  it("opens the system settings", async () => {
    app.device.camera.permissionStatus = "denied";
    await pressTab(app, "Scan");

    await pressButton(app, "Open settings");

    expect(app.device.camera.isSettingsOpen).toBe(true);
  });

  it("starts the camera on return from the settings with access granted", async () => {
    app.device.camera.permissionStatus = "denied";
    await pressTab(app, "Scan");
    await screen.findByText("Camera access is off");

    await app.setForeground(false);
    app.device.camera.permissionStatus = "granted";
    await app.setForeground(true);

    expect(await screen.findByText("Aim at the pallet label")).toBeOnTheScreen();
  });
});

describe("manual entry", () => {
  beforeEach(() => openScanTab(app));

  it.each([
    ["a marker code", " PAL-0002 ", "LPN0002"],
    ["an SSCC as it is printed", "(00) 3 9520123 000001042 4", "LPN0001"],
    ["a WMS ID", "LPN0006", "LPN0006"],
  ])("takes %s", async (_description, code, wmsId) => {
    await enterCode(app, code);

    expect(await findAssetHeading(wmsId)).toBeOnTheScreen();
  });

  it("keeps an unknown code in the field for correction", async () => {
    await enterCode(app, "PAL-9999");

    await screen.findByText("Marker not registered");
    expect(screen.getByLabelText("Marker code or WMS ID")).toHaveDisplayValue("PAL-9999");
  });

  it("looks nothing up for a blank field", async () => {
    await enterCode(app, "  ");

    expect(listLookedUpCodes(app)).toEqual([]);
  });

  it.each([
    ["a server error", { status: 500 }, "Couldn't look up this code"],
    ["a proxy's 404 page", { status: 404, body: "<html>" }, "Couldn't look up this code"],
    ["a Wi-Fi login page", { status: 200, body: "<html>" }, "Can't check this code offline"],
    ["a timeout", { isTimeout: true }, "Can't check this code offline"],
  ])("does not call a marker unregistered after %s", async (_description, failure, title) => {
    app.fakeApi.failRequests({ path: /by-marker/, ...failure });

    await enterCode(app, "PAL-0006");

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });
});
