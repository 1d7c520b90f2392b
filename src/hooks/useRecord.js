import { skipToken } from "@reduxjs/toolkit/query";
import { useSelector } from "react-redux";

import { pickNewerRecord } from "@/domain/siteSnapshot";
import { useRemoteData } from "@/hooks/useRemoteData";
import { selectCachedRecord } from "@/store/cachedRecordSelectors";

/** Reads one record, and shows its row from a cached list while that is the newest copy. */
export function useRecord(endpoint, id) {
  const query = useRemoteData(endpoint, id ?? skipToken);
  const cachedRow = useSelector((state) => (id ? selectCachedRecord(state, id) : undefined));
  // Reports and users have no updatedAt, so their last fetched copy counts as the newest.
  const data = cachedRow?.updatedAt
    ? pickNewerRecord(query.data, cachedRow)
    : (cachedRow ?? query.data);
  return { ...query, data, isLoading: query.isLoading && !data };
}
