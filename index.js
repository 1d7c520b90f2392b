// uuid needs crypto.getRandomValues, so this import comes first.
import "react-native-get-random-values";

import { API_URL } from "@/config";
import { phoneDevice } from "@/device";
import { registerApp } from "@/registerApp";

if (!API_URL) {
  throw new Error("EXPO_PUBLIC_API_URL must hold the server's HTTPS address at build time.");
}

registerApp({ apiUrl: API_URL, device: phoneDevice, httpAdapter: "xhr" });
