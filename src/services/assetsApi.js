import { api } from "@/services/api";
import { definePagedList, getListTags } from "@/services/endpointHelpers";

export const assetsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listAssets: build.infiniteQuery(
      definePagedList({
        getRequest: (filters) => ({ url: "/assets", params: filters }),
        getTags: (assets) => getListTags("Asset", assets),
      }),
    ),
    getAsset: build.query({
      query: (id) => ({ url: `/assets/${id}` }),
      providesTags: (_asset, _error, id) => [{ type: "Asset", id }],
    }),
    listAssetEvents: build.infiniteQuery(
      definePagedList({
        getRequest: (id) => ({ url: `/assets/${id}/events` }),
        getTags: (_events, id) => [{ type: "Asset", id }],
      }),
    ),
  }),
});
