import { startSubscription } from "@/realtime/subscription";
import { revalidateData } from "@/runtime/revalidation";
import { selectCanSync } from "@/store/connectionSlice";
import { observeStore } from "@/store/observeStore";

/** Keeps the socket open while the app is online and in the foreground. */
export function startLiveUpdates(dependencies) {
  const { store } = dependencies;
  let stopSubscription = null;

  const stopObserving = observeStore(store, selectCanSync, (canSync) => {
    stopSubscription?.();
    stopSubscription = canSync
      ? startSubscription(dependencies, () => store.dispatch(revalidateData()))
      : null;
  });

  return () => {
    stopObserving();
    stopSubscription?.();
  };
}
