import { useEffect, useEffectEvent, useImperativeHandle } from "react";
import { View } from "react-native";

/**
 * A camera adapter for tests. `permissionStatus` is the stored permission, and `requestedStatus` is
 * the user's answer to the system prompt. Tests may assign both.
 */
export function createFakeCamera({
  permissionStatus = "granted",
  requestedStatus = "granted",
} = {}) {
  const mountedViews = new Set();
  let pictureCount = 0;

  async function takePictureAsync() {
    pictureCount += 1;
    return { uri: `file:///cache/Camera/picture-${pictureCount}.jpg`, width: 3000, height: 4000 };
  }

  function CameraView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ takePictureAsync }));
    useEffect(() => {
      mountedViews.add(props);
      return () => mountedViews.delete(props);
    });
    const notifyReady = useEffectEvent(() => props.onCameraReady?.());
    useEffect(() => {
      notifyReady();
    }, []);
    return <View style={props.style} />;
  }

  const camera = {
    CameraView,
    async getPermission() {
      const status = camera.permissionStatus;
      return { status, canAskAgain: status !== "denied" };
    },
    async requestPermission() {
      camera.permissionStatus = camera.requestedStatus;
      return camera.getPermission();
    },
    async openSettings() {
      camera.isSettingsOpen = true;
    },

    permissionStatus,
    requestedStatus,
    isSettingsOpen: false,
    /** Returns the props of each mounted CameraView. */
    getMountedViews: () => [...mountedViews],
    scanBarcode(data, raw) {
      for (const view of [...mountedViews]) view.onBarcodeScanned?.({ data, raw });
    },
    failMount() {
      for (const view of [...mountedViews]) view.onMountError({ message: "Camera is in use" });
    },
  };
  return camera;
}
