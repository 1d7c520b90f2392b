import { api } from "@/services/api";
import { defineCompleteList } from "@/services/endpointHelpers";

export const feedStatusApi = api.injectEndpoints({
  endpoints: (build) => ({
    listFeedStatuses: build.query(
      defineCompleteList({
        getRequest: (siteId) => ({ url: "/feed-status", params: { siteId } }),
        getTags: () => [],
      }),
    ),
  }),
});
