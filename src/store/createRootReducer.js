import { combineReducers } from "@reduxjs/toolkit";
import { createTransform, persistReducer } from "redux-persist";

import { QUERY_CACHE_MAX_CHARACTERS } from "@/config";
import { api } from "@/services/api";
import { connectionSlice } from "@/store/connectionSlice";
import { limitQueryCache } from "@/store/limitQueryCache";
import { loadAlertsSlice } from "@/store/loadAlertsSlice";
import { sessionSlice } from "@/store/sessionSlice";
import { siteSnapshotSlice } from "@/store/siteSnapshotSlice";
import { socketSlice } from "@/store/socketSlice";
import { uploadsSlice } from "@/store/uploadsSlice";

const WRITE_THROTTLE_MS = 1000;

const queryCacheTransform = createTransform(
  (cache) => limitQueryCache(cache, QUERY_CACHE_MAX_CHARACTERS),
  (cache) => cache,
  { whitelist: [api.reducerPath] },
);

export function createRootReducer(storage) {
  // With a timeout, redux-persist overwrites the stored state after a slow read.
  const persistSlice = (key, reducer, options) =>
    persistReducer({ key, storage, timeout: 0, ...options }, reducer);

  const rootReducer = combineReducers({
    [api.reducerPath]: api.reducer,
    loadAlerts: loadAlertsSlice.reducer,
    socket: socketSlice.reducer,
    siteSnapshot: siteSnapshotSlice.reducer,
    uploads: uploadsSlice.reducer,
    session: persistSlice("session", sessionSlice.reducer, { whitelist: ["user", "siteId"] }),
    connection: persistSlice("connection", connectionSlice.reducer, {
      whitelist: ["lastSyncedAt"],
    }),
  });

  return persistSlice("queryCache", rootReducer, {
    whitelist: [api.reducerPath],
    transforms: [queryCacheTransform],
    throttle: WRITE_THROTTLE_MS,
    // RTK Query merges the stored results itself, through extractRehydrationInfo.
    stateReconciler: false,
  });
}
