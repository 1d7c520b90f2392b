import { api } from "@/services/api";

export const assetLookupApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Resolves to the asset, or to null when the server says that `code` is not registered. */
    lookUpAsset: build.query({
      async queryFn({ siteId, code, includesWmsIds }, _queryApi, _extraOptions, sendRequest) {
        const markerUrl = `/assets/by-marker/${encodeURIComponent(code)}`;
        const markerResult = await sendRequest({ url: markerUrl, params: { siteId } });
        // A 404 from a proxy or a Wi-Fi login page has another code.
        if (markerResult.error?.code !== "not_found") return markerResult;
        if (!includesWmsIds) return { data: null };

        const { data, error } = await sendRequest({
          url: "/assets",
          params: { siteId, wmsId: code },
        });
        return error ? { error } : { data: data.results[0] ?? null };
      },
      providesTags: (asset) => (asset ? [{ type: "Asset", id: asset.id }] : []),
      // Asset detail opens from this result, and then keeps its own.
      keepUnusedDataFor: 60,
    }),
  }),
});
