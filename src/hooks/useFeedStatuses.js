import { usePollingInterval } from "@/hooks/usePollingInterval";
import { useRemoteData } from "@/hooks/useRemoteData";
import { feedStatusApi } from "@/services/feedStatusApi";

export function useFeedStatuses(siteId) {
  const pollingInterval = usePollingInterval();
  return useRemoteData(feedStatusApi.endpoints.listFeedStatuses, siteId, { pollingInterval });
}
