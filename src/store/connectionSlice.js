import { createSlice } from "@reduxjs/toolkit";

export const connectionSlice = createSlice({
  name: "connection",
  initialState: {
    isOnline: true,
    isForeground: true,
    isServerResponding: true,
    lastSyncedAt: null,
  },
  reducers: {
    networkChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    appStateChanged(state, { payload: isForeground }) {
      state.isForeground = isForeground;
    },
    serverResponded(state, { payload: timestamp }) {
      state.isServerResponding = true;
      state.lastSyncedAt = timestamp;
    },
    serverConnectionFailed(state) {
      state.isServerResponding = false;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectIsForeground: (state) => state.isForeground,
    selectCanSync: (state) => state.isOnline && state.isForeground,
    selectIsServerReachable: (state) => state.isOnline && state.isServerResponding,
    selectLastSyncedAt: (state) => state.lastSyncedAt,
  },
});

export const { networkChanged, appStateChanged, serverResponded, serverConnectionFailed } =
  connectionSlice.actions;

export const {
  selectIsOnline,
  selectIsForeground,
  selectCanSync,
  selectIsServerReachable,
  selectLastSyncedAt,
} = connectionSlice.selectors;
