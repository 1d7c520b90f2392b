// uuid needs crypto.getRandomValues, so this import comes first.
import "react-native-get-random-values";

import Constants from "expo-constants";
import { Platform } from "react-native";

import { API_URL } from "@/config";
import { phoneDevice } from "@/device";
import { registerApp } from "@/registerApp";

import { connectFakeApi } from "./fakeApi/connectFakeApi";

const SERVER_PORT = 8000;

const isBrowser = Platform.OS === "web";
const device = isBrowser
  ? { ...phoneDevice, ...require("./browser").browserAdapters }
  : phoneDevice;

/** Returns the address of the development server, which runs on the same host as Expo. */
function getDevelopmentApiUrl() {
  const host = isBrowser ? window.location.hostname : Constants.expoConfig.hostUri.split(":")[0];
  return `http://${host}:${SERVER_PORT}`;
}

if (process.env.EXPO_PUBLIC_FAKE_API) {
  registerApp(connectFakeApi(device));
} else {
  // End-to-end tests set the global, because each run's server has its own port.
  const apiUrl = globalThis.DOCKTALLY_API_URL ?? API_URL ?? getDevelopmentApiUrl();
  registerApp({ apiUrl, device, httpAdapter: "xhr" });
}
