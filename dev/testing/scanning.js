import { act, screen } from "@testing-library/react-native";

import { pressButton, pressTab } from "./queries";

const LOOKUP_PATH = "/assets/by-marker/";

export async function openScanTab(app) {
  await pressTab(app, "Scan");
  await screen.findByText("Aim at the pallet label");
}

/** Reports each of `codes` as one camera frame. */
export function scanWithCamera(app, ...codes) {
  return act(() => codes.forEach((code) => app.device.camera.scanBarcode(code)));
}

export async function enterCode(app, code) {
  await app.user.paste(screen.getByLabelText("Marker code or WMS ID"), code);
  await pressButton(app, "Find pallet");
}

export function findAssetHeading(wmsId) {
  return screen.findByRole("heading", { name: wmsId });
}

export function listLookedUpCodes({ fakeApi }) {
  return fakeApi.requests
    .filter(({ path }) => path.startsWith(LOOKUP_PATH))
    .map(({ path }) => decodeURIComponent(path.slice(LOOKUP_PATH.length)));
}
