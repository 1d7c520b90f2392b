import AsyncStorage from "@react-native-async-storage/async-storage";

import { photos } from "@/device/photos";
import VideoPlayer from "@/device/VideoPlayer";

import { withResolvedSource } from "../withResolvedSource";
import { browserCamera } from "./browserCamera";
import BrowserDateTimePicker from "./BrowserDateTimePicker";
import { browserNetwork } from "./browserNetwork";
import { browserSharing } from "./browserSharing";
import { createBrowserFileStore } from "./createBrowserFileStore";
import { fetchBlob } from "./fetchBlob";

// A video element cannot send the Authorization header.
async function fetchClip({ uri, headers }) {
  return URL.createObjectURL(await fetchBlob(uri, { headers }));
}

/** Stand-ins for the phone's adapters that do not work in a browser. */
export const browserAdapters = {
  cacheFiles: createBrowserFileStore("cache"),
  camera: browserCamera,
  DateTimePicker: BrowserDateTimePicker,
  documentFiles: createBrowserFileStore("documents"),
  KeepAwake: () => null,
  network: browserNetwork,
  photos: { ...photos, deletePhoto: (uri) => URL.revokeObjectURL(uri) },
  secureStorage: AsyncStorage,
  sharing: browserSharing,
  VideoPlayer: withResolvedSource(VideoPlayer, fetchClip),
};
