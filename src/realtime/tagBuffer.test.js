import { createTagBuffer, DEBOUNCE_MS, MAX_DELAY_MS } from "./tagBuffer";

const FIRST_TAG = { type: "Asset", id: "1" };
const SECOND_TAG = { type: "Asset", id: "2" };

let onFlush;
let tagBuffer;

beforeEach(() => {
  jest.useFakeTimers();
  onFlush = jest.fn();
  tagBuffer = createTagBuffer(onFlush);
});

it("flushes a burst once, with each tag once", () => {
  tagBuffer.addTags([FIRST_TAG]);
  tagBuffer.addTags([FIRST_TAG, SECOND_TAG]);
  jest.runAllTimers();

  expect(onFlush.mock.calls).toEqual([[[FIRST_TAG, SECOND_TAG]]]);
});

it("flushes during a burst that does not end", () => {
  for (let elapsedMs = 0; elapsedMs < MAX_DELAY_MS; elapsedMs += DEBOUNCE_MS / 2) {
    tagBuffer.addTags([FIRST_TAG]);
    jest.advanceTimersByTime(DEBOUNCE_MS / 2);
  }

  expect(onFlush).toHaveBeenCalledTimes(1);
});

it("does not flush cleared tags", () => {
  tagBuffer.addTags([FIRST_TAG]);
  tagBuffer.clearTags();
  jest.runAllTimers();

  expect(onFlush).not.toHaveBeenCalled();
});
