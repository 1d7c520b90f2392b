import { startSessionTasks } from "@/runtime/sessionTasks";
import { restoreSession } from "@/runtime/sessionThunks";
import { appStateChanged, networkChanged } from "@/store/connectionSlice";
import { observeStore } from "@/store/observeStore";
import { selectIsSessionRestored, selectSiteId, selectUser } from "@/store/sessionSlice";

function selectActiveUserId(state) {
  return selectIsSessionRestored(state) && selectSiteId(state) ? selectUser(state).id : null;
}

/**
 * Connects the store to the device, restores the sign-in, and runs the session tasks while a user
 * with a site is signed in. Returns the function that stops all of it.
 */
export function startApp(dependencies) {
  const { device, store, persistor, rehydration } = dependencies;
  let stopSessionTasks = null;

  const unsubscribers = [
    device.network.subscribe((isOnline) => store.dispatch(networkChanged(isOnline))),
    device.appState.subscribe((isForeground) => {
      store.dispatch(appStateChanged(isForeground));
      // The system may kill a background app before a throttled write runs.
      if (!isForeground) persistor.flush();
    }),
    observeStore(store, selectActiveUserId, (userId) => {
      stopSessionTasks?.();
      stopSessionTasks = userId ? startSessionTasks({ ...dependencies, userId }) : null;
    }),
  ];
  rehydration.then(() => store.dispatch(restoreSession()));

  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    stopSessionTasks?.();
  };
}
