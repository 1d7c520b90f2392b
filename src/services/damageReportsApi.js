import { api } from "@/services/api";
import { definePagedList, getListTags, LIST_ID } from "@/services/endpointHelpers";

/** Returns the tags of the cached results that a new status of `report` changes. */
export function getChangedTags(report) {
  return [
    { type: "DamageReport", id: report.id },
    { type: "DamageReport", id: LIST_ID },
    { type: "Asset", id: report.assetId },
  ];
}

export const damageReportsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listDamageReports: build.infiniteQuery(
      definePagedList({
        getRequest: (filters) => ({ url: "/damage-reports", params: filters }),
        getTags: (reports) => getListTags("DamageReport", reports),
      }),
    ),
    getDamageReport: build.query({
      query: (id) => ({ url: `/damage-reports/${id}` }),
      providesTags: (_report, _error, id) => [{ type: "DamageReport", id }],
    }),
    changeReportStatus: build.mutation({
      query: ({ report, status, note }) => ({
        url: `/damage-reports/${report.id}`,
        method: "PATCH",
        data: { status, note },
      }),
      // A 409 means that another user has changed the status.
      invalidatesTags: (_result, error, { report }) =>
        !error || error.status === 409 ? getChangedTags(report) : [],
    }),
  }),
});
