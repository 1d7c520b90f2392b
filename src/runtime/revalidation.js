import { SERVER_RETRY_INTERVAL_MS } from "@/config";
import { loadUser } from "@/runtime/sessionThunks";
import { refetchActiveQueries } from "@/services/api";
import { selectCanSync, selectIsServerReachable } from "@/store/connectionSlice";
import { observeStore } from "@/store/observeStore";

/** Refetches the user and what is on screen. A failure shows in the connection banner. */
export function revalidateData() {
  return (dispatch) => {
    dispatch(refetchActiveQueries());
    return dispatch(loadUser()).catch(() => {});
  };
}

/** Revalidates on start, foreground and reconnect, and periodically after a connection failure. */
export function startRevalidation({ store }) {
  let hasConnectionFailed = false;

  const stopObservingSync = observeStore(store, selectCanSync, (canSync) => {
    if (canSync) store.dispatch(revalidateData());
  });
  const stopObservingServer = observeStore(store, selectIsServerReachable, (isReachable) => {
    if (!isReachable) hasConnectionFailed = true;
  });
  const retryInterval = setInterval(() => {
    if (!hasConnectionFailed || !selectCanSync(store.getState())) return;
    hasConnectionFailed = !selectIsServerReachable(store.getState());
    store.dispatch(revalidateData());
  }, SERVER_RETRY_INTERVAL_MS);

  return () => {
    stopObservingSync();
    stopObservingServer();
    clearInterval(retryInterval);
  };
}
