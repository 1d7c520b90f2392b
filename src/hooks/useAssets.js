import { skipToken } from "@reduxjs/toolkit/query";
import { useSelector } from "react-redux";

import { usePagedList } from "@/hooks/usePagedList";
import { useRecord } from "@/hooks/useRecord";
import { assetsApi } from "@/services/assetsApi";
import { selectSiteId } from "@/store/sessionSlice";

const { endpoints } = assetsApi;

/** Searches the selected site's assets. Sends nothing while `searchText` is empty. */
export function useAssetSearch(searchText) {
  const siteId = useSelector(selectSiteId);
  return usePagedList(endpoints.listAssets, searchText ? { siteId, q: searchText } : skipToken);
}

export function useAsset(assetId) {
  return useRecord(endpoints.getAsset, assetId);
}

export function useAssetEvents(assetId) {
  return usePagedList(endpoints.listAssetEvents, assetId);
}
