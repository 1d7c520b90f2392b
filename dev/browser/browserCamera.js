import { prepareZXingModule } from "barcode-detector";
import { Asset } from "expo-asset";
import decoderModule from "zxing-wasm/reader/zxing_reader.wasm";

import { camera } from "@/device/camera";

// By default the barcode decoder loads from a CDN.
prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoderModule).uri } });

export const browserCamera = {
  ...camera,
  async openSettings() {
    window.alert("A phone opens the app's settings here. Allow the camera in the address bar.");
  },
};
