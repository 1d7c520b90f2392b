import { screen, waitFor } from "@testing-library/react-native";

import { fillDamageForm, pressRadio, takePhotos } from "../../../../dev/testing/damageForm";
import { pressButton } from "../../../../dev/testing/queries";
import { renderApp } from "../../../../dev/testing/renderApp";

const CREATE_REQUEST = { method: "POST", path: "/damage-reports" };

let app;

beforeEach(async () => {
  app = await renderApp({ role: "operator" });
  app.fakeApi.records.damageReports = [];
});

async function openFormFromAsset() {
  await app.navigate("AssetDetail", { assetId: app.fakeApi.records.assets[0].id, tab: "damage" });
  await pressButton(app, "New report");
}

async function submitAndFindRow(status) {
  await pressButton(app, "Submit");
  return screen.findByRole("button", { name: new RegExp(`${status}.*Torn wrap`) });
}

async function searchPallets(searchText) {
  await pressButton(app, "WMS ID");
  await app.user.paste(screen.getByLabelText("Search pallets"), searchText);
}

describe("submitting", () => {
  beforeEach(openFormFromAsset);

  it("blocks submit without a photo", async () => {
    await fillDamageForm(app, { photoCount: 0 });

    await pressButton(app, "Submit");

    expect(await screen.findByRole("alert")).toHaveTextContent("Add at least one photo");
    expect(app.device.documentFiles.files.size).toBe(0);
  });

  it("submits two photos, marks the pallet damaged and adds to its timeline", async () => {
    await fillDamageForm(app, { photoCount: 2 });

    expect(await submitAndFindRow("Submitted")).toBeVisible();
    expect(app.fakeApi.records.damageReports[0].photos).toHaveLength(2);
    expect(await screen.findByText("Damaged")).toBeVisible();
    await app.user.press(screen.getByRole("tab", { name: "Timeline" }));
    expect(await screen.findByRole("heading", { name: "Damage reported" })).toBeVisible();
  });

  it("sends the prefilled pallet and shipment with the entered details", async () => {
    await fillDamageForm(app);
    await app.user.paste(screen.getByLabelText("Note (optional)"), " Left side ");

    await submitAndFindRow("Submitted");

    expect(app.fakeApi.records.damageReports).toMatchObject([
      { wmsId: "LPN0001", shipmentNumber: "SH-1042", severity: "major", note: "Left side" },
    ]);
  });

  it("queues a report offline and submits it on reconnect", async () => {
    await app.setOnline(false);
    await fillDamageForm(app);
    expect(await submitAndFindRow("Queued")).toBeVisible();

    await app.setOnline(true);

    expect(await screen.findByRole("button", { name: /Submitted.*Torn wrap/ })).toBeVisible();
  });

  it("leaves the report queued after a 500", async () => {
    app.fakeApi.failRequests({ ...CREATE_REQUEST, status: 500 });
    await fillDamageForm(app);

    expect(await submitAndFindRow("Queued")).toBeVisible();
  });

  it.each([403, 422])("shows a %i inline and keeps the form open", async (status) => {
    app.fakeApi.failRequests({ ...CREATE_REQUEST, status });
    await fillDamageForm(app);

    await pressButton(app, "Submit");

    expect(await screen.findByRole("alert")).toHaveTextContent(/The server refused the request/);
    expect(screen.getByRole("button", { name: "Open photo 1" })).toBeVisible();
  });

  it("sends one report when a refused form is submitted again", async () => {
    app.fakeApi.failRequests({ method: "POST", path: /photos$/, status: 422, count: 1 });
    await fillDamageForm(app);
    await pressButton(app, "Submit");
    await screen.findByRole("alert");

    await submitAndFindRow("Submitted");

    expect(app.fakeApi.records.damageReports).toHaveLength(1);
  });

  it("shows an error and keeps the form open when the report cannot be stored", async () => {
    jest.spyOn(app.device.documentFiles, "writeText").mockRejectedValue(new Error("Disk full"));
    await fillDamageForm(app);

    await pressButton(app, "Submit");

    expect(await screen.findByRole("alert")).toHaveTextContent(/couldn't be saved on this phone/);
    expect(screen.getByRole("button", { name: "Open photo 1" })).toBeVisible();
  });

  it("refuses a shipment that does not list the pallet", async () => {
    await pressButton(app, "Shipment");
    await pressRadio(app, "SH-1043");
    await fillDamageForm(app);

    await pressButton(app, "Submit");

    expect(await screen.findByRole("alert")).toHaveTextContent(
      "This pallet is not on this shipment",
    );
  });

  it("shows who is reporting", async () => {
    expect(await screen.findByText("Reporting as Omar Haddad")).toBeVisible();
  });
});

describe("photos", () => {
  beforeEach(openFormFromAsset);

  it("closes the camera at six photos and offers no more", async () => {
    await takePhotos(app, 6);

    expect(await screen.findAllByRole("button", { name: /Open photo/ })).toHaveLength(6);
    expect(screen.queryByRole("button", { name: /Add photo|Take photo/ })).toBeNull();
  });

  it("removes a photo", async () => {
    await fillDamageForm(app, { photoCount: 2 });

    await pressButton(app, "Remove photo 1");

    expect(screen.getAllByRole("button", { name: /Open photo/ })).toHaveLength(1);
  });

  it("offers the settings when camera permission is denied", async () => {
    app.device.camera.permissionStatus = "denied";
    await pressButton(app, "Add photo");

    await pressButton(app, "Open settings");

    expect(app.device.camera.isSettingsOpen).toBe(true);
  });

  it("deletes the camera's file and the resized copy after submit", async () => {
    await fillDamageForm(app);

    await submitAndFindRow("Submitted");

    expect(app.device.photos.deletedUris).toEqual([
      expect.stringMatching(/\.resized$/),
      expect.stringMatching(/\.jpg$/),
    ]);
  });
});

describe("leaving", () => {
  beforeEach(openFormFromAsset);

  it("closes an untouched form without a question", async () => {
    await app.goBack();

    expect(screen.queryByRole("button", { name: "Submit" })).toBeNull();
  });

  it("asks before discarding input", async () => {
    await pressRadio(app, "Total");
    await app.goBack();

    await pressButton(app, "Keep editing");

    expect(screen.getByRole("radio", { name: "Total" })).toBeChecked();
  });

  it("removes the stored copy when a refused form is discarded", async () => {
    app.fakeApi.failRequests({ ...CREATE_REQUEST, status: 422 });
    await fillDamageForm(app);
    await pressButton(app, "Submit");
    await screen.findByRole("alert");
    await app.goBack();

    await pressButton(app, "Discard");

    await waitFor(() => expect(app.device.documentFiles.files.size).toBe(0));
  });
});

describe("choosing the pallet", () => {
  it("offers the pallets of the shipment that opened the form", async () => {
    await app.navigate("ShipmentDetail", { shipmentId: app.fakeApi.records.shipments[0].id });
    await pressButton(app, "Report damage");

    await pressButton(app, "WMS ID");

    expect(await screen.findAllByRole("radio", { name: /^LPN/ })).toHaveLength(3);
  });

  it("ends on the pallet that was found by search", async () => {
    await app.navigate("DamageForm");
    await searchPallets("PAL-0004");
    await pressRadio(app, "LPN0004");
    await fillDamageForm(app);

    await submitAndFindRow("Submitted");

    expect(screen.getByRole("heading", { name: "LPN0004" })).toBeVisible();
    expect(app.fakeApi.records.damageReports[0].shipmentNumber).toBe("SH-1043");
  });

  it("names every missing field", async () => {
    await app.navigate("DamageForm");

    await pressButton(app, "Submit");

    for (const name of [
      "Choose a pallet",
      "Add at least one photo",
      "Choose a damage type",
      "Choose a severity",
    ]) {
      expect(await screen.findByRole("alert", { name })).toBeVisible();
    }
  });

  it("accepts offline the WMS ID of a pallet that the phone does not know", async () => {
    await app.navigate("DamageForm");
    await fillDamageForm(app);
    await app.setOnline(false);
    await searchPallets("LPN0006");
    await pressRadio(app, "Use “LPN0006”");
    await pressButton(app, "Submit");
    await screen.findByText("Queued");

    await app.setOnline(true);

    expect(await screen.findByRole("button", { name: "Pallet LPN0006" })).toBeVisible();
  });
});
