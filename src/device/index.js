import AsyncStorage from "@react-native-async-storage/async-storage";

import { appState } from "./appState";
import { camera } from "./camera";
import DateTimePicker from "./DateTimePicker";
import { cacheFiles, documentFiles } from "./fileStore";
import { haptics } from "./haptics";
import KeepAwake from "./KeepAwake";
import { network } from "./network";
import { photos } from "./photos";
import { secureStorage } from "./secureStorage";
import { createSocket } from "./socket";
import { sharing } from "./sharing";
import VideoPlayer from "./VideoPlayer";

/** The adapters over native modules. Only an entry point imports them. */
export const phoneDevice = {
  appState,
  cacheFiles,
  camera,
  createSocket,
  DateTimePicker,
  documentFiles,
  haptics,
  KeepAwake,
  keyValueStorage: AsyncStorage,
  network,
  photos,
  secureStorage,
  sharing,
  VideoPlayer,
};
