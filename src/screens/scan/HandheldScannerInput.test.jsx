import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { pressButton } from "../../../dev/testing/queries";
import { renderApp } from "../../../dev/testing/renderApp";
import { findAssetHeading, listLookedUpCodes, openScanTab } from "../../../dev/testing/scanning";
import HandheldScannerInput, { SCAN_IDLE_TIMEOUT_MS } from "./HandheldScannerInput";

const getScannerInput = () => screen.getByLabelText("Handheld scanner input");

describe("keystrokes", () => {
  let onScan;

  beforeEach(async () => {
    jest.useFakeTimers();
    onScan = jest.fn();
    await render(<HandheldScannerInput onScan={onScan} />);
  });

  afterEach(() => jest.useRealTimers());

  it("takes the focus with no tap and no soft keyboard", () => {
    expect(getScannerInput().props).toMatchObject({ autoFocus: true, showSoftInputOnFocus: false });
  });

  it("reads a code with an 80 ms pause as one scan", async () => {
    await fireEvent.changeText(getScannerInput(), "PAL-");
    await act(() => jest.advanceTimersByTime(80));
    await fireEvent.changeText(getScannerInput(), "PAL-0001");
    await fireEvent(getScannerInput(), "submitEditing");
    await act(() => jest.advanceTimersByTime(SCAN_IDLE_TIMEOUT_MS));

    expect(onScan.mock.calls).toEqual([["PAL-0001"]]);
  });

  it("reads the same code twice as two scans", async () => {
    await fireEvent.changeText(getScannerInput(), "X1");
    await fireEvent(getScannerInput(), "submitEditing");
    await fireEvent.changeText(getScannerInput(), "X1X1");
    await fireEvent(getScannerInput(), "submitEditing");

    expect(onScan.mock.calls).toEqual([["X1"], ["X1"]]);
  });

  it("ends a scan at a Tab character", async () => {
    await fireEvent.changeText(getScannerInput(), "PAL-0001\t");

    expect(onScan.mock.calls).toEqual([["PAL-0001"]]);
  });

  it("ends a scan at a Tab key press, which moves the focus", async () => {
    await fireEvent.changeText(getScannerInput(), "PAL-0001");
    await fireEvent(getScannerInput(), "blur");

    expect(onScan.mock.calls).toEqual([["PAL-0001"]]);
  });

  it("ends a scan without a suffix after the idle timeout", async () => {
    await fireEvent.changeText(getScannerInput(), "PAL-0001");
    await act(() => jest.advanceTimersByTime(SCAN_IDLE_TIMEOUT_MS));

    expect(onScan.mock.calls).toEqual([["PAL-0001"]]);
  });
});

describe("in the app", () => {
  let app;

  function scanWithHandheld(code) {
    return fireEvent.changeText(getScannerInput(), `${code}\n`);
  }

  beforeEach(async () => {
    app = await renderApp({ role: "operator" });
    await openScanTab(app);
  });

  it("never joins an unknown code and the next one", async () => {
    await fireEvent.changeText(getScannerInput(), "X1");
    await fireEvent(getScannerInput(), "submitEditing");
    await screen.findByText("Marker not registered");

    await fireEvent.changeText(getScannerInput(), "X1PAL-0002");
    await fireEvent(getScannerInput(), "submitEditing");

    await findAssetHeading("LPN0002");
    expect(listLookedUpCodes(app)).toEqual(["X1", "PAL-0002"]);
  });

  it("takes the focus back after a Tab suffix moved it to the manual entry field", async () => {
    jest.useFakeTimers();
    app.fakeApi.switches.latencyMs = 200;
    await fireEvent.changeText(getScannerInput(), "X1");

    await fireEvent(getScannerInput(), "blur");
    await fireEvent(screen.getByLabelText("Marker code or WMS ID"), "focus");
    await screen.findByText("Marker not registered");

    expect(getScannerInput()).toHaveProp("autoFocus", true);
  });

  it("leaves the keyboard to the manual entry field while that has the focus", async () => {
    await fireEvent(screen.getByLabelText("Marker code or WMS ID"), "focus");

    expect(screen.queryByLabelText("Handheld scanner input")).not.toBeOnTheScreen();
  });

  it("replaces the pallet on Asset detail with the next one scanned", async () => {
    await scanWithHandheld("PAL-0002");
    await findAssetHeading("LPN0002");

    await scanWithHandheld("PAL-0003");

    expect(await findAssetHeading("LPN0003")).toBeOnTheScreen();
    expect(app.navigationRef.getRootState().routes).toHaveLength(2);
  });

  it("reports an unknown code on Asset detail until it is dismissed", async () => {
    await scanWithHandheld("PAL-0002");
    await findAssetHeading("LPN0002");

    await scanWithHandheld("X1");
    await screen.findByText("Marker not registered");
    await pressButton(app, "Dismiss");

    expect(screen.queryByText("Marker not registered")).not.toBeOnTheScreen();
  });
});
