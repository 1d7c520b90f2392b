import { countSnapshotRecords, requestSiteSnapshot } from "@/services/siteSnapshotRequests";
import { selectIsForeground, selectIsServerReachable } from "@/store/connectionSlice";
import { observeStore } from "@/store/observeStore";
import { selectSiteId } from "@/store/sessionSlice";
import { selectSiteSnapshot, siteSnapshotLoaded } from "@/store/siteSnapshotSlice";

const CHECK_INTERVAL_MS = 15_000;
// A larger site refreshes less often: 200 full trucks every 5 minutes.
const BASE_MAX_AGE_MS = 30_000;
const MAX_AGE_PER_RECORD_MS = 50;

const selectCanRefresh = (state) => selectIsForeground(state) && selectIsServerReachable(state);

function getMaxAge({ shipments }) {
  return BASE_MAX_AGE_MS + MAX_AGE_PER_RECORD_MS * countSnapshotRecords(shipments);
}

function startSitePrefetch({ device: { cacheFiles }, httpClient, store, userId }, siteId) {
  // A file, because Android's AsyncStorage cannot read a row of several megabytes.
  const path = `snapshots/${userId}/${siteId}.json`;
  const abortController = new AbortController();
  const { signal } = abortController;
  let nextRefreshAt = 0;

  async function restoreSnapshot() {
    const snapshot = JSON.parse(await cacheFiles.readText(path));
    if (signal.aborted || selectSiteSnapshot(store.getState())) return;
    store.dispatch(siteSnapshotLoaded(snapshot));
  }

  async function refreshSnapshot() {
    const snapshot = await requestSiteSnapshot(httpClient, siteId, signal);
    store.dispatch(siteSnapshotLoaded(snapshot));
    // With full storage the snapshot still serves from memory.
    await cacheFiles.writeText(path, JSON.stringify(snapshot)).catch(() => {});
    // A sign-out during the write has already cleared the other cache files.
    if (signal.aborted) await cacheFiles.remove(path);
    return snapshot;
  }

  async function refreshIfDue() {
    if (Date.now() < nextRefreshAt || !selectCanRefresh(store.getState())) return;
    nextRefreshAt = Infinity;
    try {
      const snapshot = await refreshSnapshot();
      nextRefreshAt = Date.now() + getMaxAge(snapshot);
    } catch {
      // The previous snapshot stays, and the next check tries again.
      nextRefreshAt = 0;
    }
  }

  // The first refresh replaces a missing or corrupt file.
  restoreSnapshot().catch(() => {});
  const stopObserving = observeStore(store, selectCanRefresh, refreshIfDue);
  const checkInterval = setInterval(refreshIfDue, CHECK_INTERVAL_MS);

  return () => {
    abortController.abort();
    stopObserving();
    clearInterval(checkInterval);
  };
}

/** Keeps the selected site's open shipments, their assets and its damage types on the phone. */
export function startPrefetch(dependencies) {
  let stopSitePrefetch = null;
  const stopObserving = observeStore(dependencies.store, selectSiteId, (siteId) => {
    stopSitePrefetch?.();
    stopSitePrefetch = siteId ? startSitePrefetch(dependencies, siteId) : null;
  });
  return () => {
    stopObserving();
    stopSitePrefetch?.();
  };
}
