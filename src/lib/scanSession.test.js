import {
  CAMERA_FAILURE_DELAY_MS,
  CAMERA_RETRY_INTERVAL_MS,
  createScanSession,
} from "./scanSession";

const LOOKUP_DURATION_MS = 100;
const FAILURE_TIME_MS = LOOKUP_DURATION_MS + CAMERA_FAILURE_DELAY_MS;
const RESULTS_BY_CODE = {
  "PAL-1": { asset: { id: "first" } },
  "PAL-2": { asset: { id: "second" } },
  X1: { failure: { type: "not_registered", code: "X1" } },
  "10LOT7": { failure: { type: "contents_barcode", code: "10LOT7" } },
};

let callbacks;
let session;

beforeEach(() => {
  jest.useFakeTimers();
  callbacks = {
    findAsset: jest.fn(
      (code) =>
        new Promise((resolve) => setTimeout(resolve, LOOKUP_DURATION_MS, RESULTS_BY_CODE[code])),
    ),
    onAssetFound: jest.fn(),
    onFailureChange: jest.fn(),
    onSearchingChange: jest.fn(),
  };
  session = createScanSession(callbacks);
});

it("reports no failure when a registered code follows an unknown one within the delay", async () => {
  session.submitCameraCode("X1");
  await jest.advanceTimersByTimeAsync(CAMERA_FAILURE_DELAY_MS / 2);
  session.submitCameraCode("PAL-1");
  await jest.runAllTimersAsync();

  expect(callbacks.onFailureChange).not.toHaveBeenCalled();
});

it("opens only the first of two registered codes in view", async () => {
  session.submitCameraCode("PAL-1");
  session.submitCameraCode("PAL-2");
  await jest.runAllTimersAsync();

  expect(callbacks.onAssetFound.mock.calls).toEqual([[{ id: "first" }]]);
});

it("looks a failed camera code up again only after the retry interval", async () => {
  session.submitCameraCode("X1");
  await jest.advanceTimersByTimeAsync(FAILURE_TIME_MS);
  session.submitCameraCode("X1");
  await jest.advanceTimersByTimeAsync(CAMERA_RETRY_INTERVAL_MS);
  session.submitCameraCode("X1");

  expect(callbacks.findAsset).toHaveBeenCalledTimes(2);
});

it("reports the failure of a code that stays in view once", async () => {
  session.submitCameraCode("X1");
  await jest.advanceTimersByTimeAsync(FAILURE_TIME_MS + CAMERA_RETRY_INTERVAL_MS);
  session.submitCameraCode("X1");
  await jest.runAllTimersAsync();

  expect(callbacks.onFailureChange).toHaveBeenCalledTimes(1);
});

it("keeps an unknown marker's failure when the label's lot code comes into view", async () => {
  session.submitCameraCode("X1");
  session.submitCameraCode("10LOT7");
  await jest.runAllTimersAsync();

  expect(callbacks.onFailureChange).toHaveBeenLastCalledWith(RESULTS_BY_CODE.X1.failure);
});

it("opens only the last of two typed codes", async () => {
  session.submitTypedCode("PAL-1");
  session.submitTypedCode("PAL-2");
  await jest.runAllTimersAsync();

  expect(callbacks.onAssetFound.mock.calls).toEqual([[{ id: "second" }]]);
});

it("discards a lookup that ends after the session has stopped", async () => {
  session.submitTypedCode("PAL-1");
  session.stopSession();
  await jest.runAllTimersAsync();

  expect(callbacks.onAssetFound).not.toHaveBeenCalled();
});
