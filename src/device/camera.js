import { Camera, CameraView } from "expo-camera";
import { openSettings } from "expo-linking";

export const camera = {
  CameraView,
  getPermission: Camera.getCameraPermissionsAsync,
  requestPermission: Camera.requestCameraPermissionsAsync,
  openSettings,
};
