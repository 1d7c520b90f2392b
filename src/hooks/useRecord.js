import { skipToken } from "@reduxjs/toolkit/query";
import { useSelector } from "react-redux";

import { pickNewerRecord } from "@/domain/siteSnapshot";
import { useRemoteData } from "@/hooks/useRemoteData";
import { selectCachedRecord } from "@/store/cachedRecordSelectors";

/** Reads one record, and shows its row from a cached list until the response arrives. */
export function useRecord(endpoint, tagType, id) {
  const query = useRemoteData(endpoint, id ?? skipToken);
  const cachedRow = useSelector((state) =>
    id && !query.fetchedAt ? selectCachedRecord(state, tagType, id) : undefined,
  );
  // Before the first response, `query.data` can only be a prefetched copy.
  const data = pickNewerRecord(cachedRow, query.data);
  return { ...query, data, isLoading: query.isLoading && !data };
}
