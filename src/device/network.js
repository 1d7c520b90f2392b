import { addEventListener, configure } from "@react-native-community/netinfo";

// The reachability check polls a Google host, and warehouse Wi-Fi often has no internet.
configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener(isOnline)` with the current state and on every change. */
  subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
};
