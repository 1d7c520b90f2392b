// A label has several barcodes. The failure of one waits, so that another can still succeed.
export const CAMERA_FAILURE_DELAY_MS = 1200;
// The camera reports a code on every frame. A failed code is looked up again after this interval.
export const CAMERA_RETRY_INTERVAL_MS = 5000;

/**
 * Turns the codes that a screen receives while it is focused into lookups.
 * `findAsset(code, {includesWmsIds})` resolves to `{asset}` or `{failure}`.
 */
export function createScanSession({ findAsset, onAssetFound, onFailureChange, onSearchingChange }) {
  const retryTimesByCode = new Map();
  const pendingLookups = new Set();
  const failureTimers = new Set();
  let shownFailure = null;
  let isCameraLocked = false;

  function showFailure(failure) {
    if (failure?.code === shownFailure?.code && failure?.type === shownFailure?.type) return;
    shownFailure = failure;
    onFailureChange(failure);
  }

  // The label of an unknown pallet also has contents barcodes, whose hint would be misleading.
  function showCameraFailure(failure) {
    if (!shownFailure || failure.type !== "contents_barcode") showFailure(failure);
  }

  function resetLookups() {
    pendingLookups.clear();
    failureTimers.forEach(clearTimeout);
    failureTimers.clear();
    onSearchingChange(false);
    showFailure(null);
  }

  /** Returns the failure, or null if the asset was found or the lookup was discarded. */
  async function runLookup(code, options) {
    const lookup = findAsset(code, options);
    pendingLookups.add(lookup);
    onSearchingChange(true);
    const { asset, failure } = await lookup;
    if (!pendingLookups.delete(lookup)) return null;

    onSearchingChange(pendingLookups.size > 0);
    if (failure) return failure;
    isCameraLocked = true;
    resetLookups();
    onAssetFound(asset);
    return null;
  }

  async function submitCameraCode(code) {
    if (isCameraLocked || Date.now() < (retryTimesByCode.get(code) ?? 0)) return;
    retryTimesByCode.set(code, Infinity);
    const failure = await runLookup(code, { includesWmsIds: false });
    retryTimesByCode.set(code, Date.now() + CAMERA_RETRY_INTERVAL_MS);
    if (failure) failureTimers.add(setTimeout(showCameraFailure, CAMERA_FAILURE_DELAY_MS, failure));
  }

  /** A code from a handheld scanner or manual entry replaces every lookup in progress. */
  async function submitTypedCode(code) {
    resetLookups();
    const failure = await runLookup(code, { includesWmsIds: true });
    if (failure) showFailure(failure);
  }

  function stopSession() {
    isCameraLocked = true;
    resetLookups();
  }

  return {
    submitCameraCode,
    submitTypedCode,
    dismissFailure: () => showFailure(null),
    stopSession,
  };
}
