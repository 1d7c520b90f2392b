import { api } from "@/services/api";
import { defineCompleteList, getListTags } from "@/services/endpointHelpers";

export const damageTypesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listDamageTypes: build.query(
      defineCompleteList({
        getRequest: ({ siteId }) => ({ url: "/damage-types", params: { siteId } }),
        getTags: (damageTypes) => getListTags("DamageType", damageTypes),
      }),
    ),
    createDamageType: build.mutation({
      query: (data) => ({ url: "/damage-types", method: "POST", data }),
      invalidatesTags: (damageType) => (damageType ? ["DamageType"] : []),
    }),
    updateDamageType: build.mutation({
      query: ({ id, ...data }) => ({ url: `/damage-types/${id}`, method: "PATCH", data }),
      invalidatesTags: (damageType) => (damageType ? ["DamageType", "DamageReport"] : []),
    }),
  }),
});
