import { configureStore } from "@reduxjs/toolkit";
import { persistStore } from "redux-persist";

import { api } from "@/services/api";
import { createRootReducer } from "@/store/createRootReducer";
import { retainQueryResults } from "@/store/retainQueryResults";

/** Creates the store. `rehydration` resolves once the persisted state has been read. */
export function createStore(thunkDependencies) {
  const store = configureStore({
    reducer: createRootReducer(thunkDependencies.device.keyValueStorage),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: thunkDependencies },
        // Both checks traverse the whole query cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(retainQueryResults, api.middleware),
  });

  let persistor;
  const rehydration = new Promise((resolve) => {
    persistor = persistStore(store, null, resolve);
  });
  return { store, persistor, rehydration };
}
