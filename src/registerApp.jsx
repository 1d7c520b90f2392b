import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";

import App from "@/App";
import { createDependencies } from "@/runtime/createDependencies";

/** Starts the app on the server address and adapters that an entry point hands in. */
export function registerApp({ apiUrl, device, httpAdapter }) {
  SplashScreen.preventAutoHideAsync();
  const dependencies = createDependencies({ apiUrl, device, httpAdapter });
  registerRootComponent(() => <App dependencies={dependencies} onReady={SplashScreen.hide} />);
}
