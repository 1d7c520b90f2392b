import { createFakeCamera } from "./createFakeCamera";
import { createFakePhotos } from "./createFakePhotos";
import { createFakeVideoPlayer } from "./createFakeVideoPlayer";
import { createMemoryFileStore } from "./createMemoryFileStore";
import { createMemoryStorage } from "./createMemoryStorage";
import { createObservableValue } from "./createObservableValue";
import FakeDateTimePicker from "./FakeDateTimePicker";
import FakeKeepAwake from "./FakeKeepAwake";

/** The device adapters for Jest. Downloads and video streams go to `fakeApi`. */
export function createFakeDevice(fakeApi) {
  const { requestFile } = fakeApi;
  return {
    appState: createObservableValue(true),
    cacheFiles: createMemoryFileStore({ rootUri: "file:///cache", requestFile }),
    camera: createFakeCamera(),
    createSocket: fakeApi.socketServer.createSocket,
    DateTimePicker: FakeDateTimePicker,
    documentFiles: createMemoryFileStore({ rootUri: "file:///documents", requestFile }),
    haptics: { notifySuccess: jest.fn(), notifyWarning: jest.fn(), notifyError: jest.fn() },
    KeepAwake: FakeKeepAwake,
    keyValueStorage: createMemoryStorage(),
    network: createObservableValue(true),
    photos: createFakePhotos(),
    secureStorage: createMemoryStorage(),
    sharing: { shareFile: jest.fn() },
    VideoPlayer: createFakeVideoPlayer(requestFile),
  };
}
