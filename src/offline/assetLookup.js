import { findAssetByMarker, isContentsBarcode } from "@/domain/markers";
import { listSnapshotAssets } from "@/domain/siteSnapshot";
import { isConnectionFailure } from "@/lib/httpError";
import { assetLookupApi } from "@/services/assetLookupApi";
import { selectCachedAssets } from "@/store/cachedRecordSelectors";
import { selectSiteId } from "@/store/sessionSlice";
import { selectSiteSnapshot } from "@/store/siteSnapshotSlice";

// With a weak signal, a pallet that is stored on the phone opens after this time.
const STORED_ASSET_TIMEOUT_MS = 800;

function findStoredAsset(state, code, includesWmsIds) {
  const snapshot = selectSiteSnapshot(state);
  const cachedAssets = selectCachedAssets(state, selectSiteId(state));
  const assets = snapshot ? [...listSnapshotAssets(snapshot), ...cachedAssets] : cachedAssets;
  const markerHolder = findAssetByMarker(assets, code);
  return markerHolder ?? (includesWmsIds ? assets.find(({ wmsId }) => wmsId === code) : undefined);
}

function describeFailure(code, error) {
  if (error && !isConnectionFailure(error)) return { type: "error", code, message: error.message };
  if (isContentsBarcode(code)) return { type: "contents_barcode", code };
  return { type: error ? "offline" : "not_registered", code };
}

/**
 * Finds the asset of a marker, or with `includesWmsIds` also of a WMS id: on the server, or else on
 * the phone. Resolves to `{asset}` or to `{failure: {type, code, message?}}`.
 */
export function findAssetByCode(code, { includesWmsIds }) {
  return async (dispatch, getState) => {
    const arg = { siteId: selectSiteId(getState()), code, includesWmsIds };
    const request = dispatch(
      assetLookupApi.endpoints.lookUpAsset.initiate(arg, { forceRefetch: true }),
    );
    const storedAsset = findStoredAsset(getState(), code, includesWmsIds);

    let timer;
    const storedResult = new Promise((resolve) => {
      if (storedAsset) timer = setTimeout(resolve, STORED_ASSET_TIMEOUT_MS, { data: storedAsset });
    });
    const { data, error } = await Promise.race([request, storedResult]);
    clearTimeout(timer);
    request.unsubscribe();

    const asset = error ? storedAsset : data;
    return asset ? { asset } : { failure: describeFailure(code, error) };
  };
}
