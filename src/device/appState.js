import { AppState } from "react-native";

export const appState = {
  /** Calls `listener(isForeground)` on every change. */
  subscribe(listener) {
    // iOS is "inactive" under a permission prompt or the share sheet, where the app is still visible.
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state !== "background"),
    );
    return () => subscription.remove();
  },
};
