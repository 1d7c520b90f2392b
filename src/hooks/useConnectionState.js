import { useDispatch, useSelector } from "react-redux";

import { revalidateData } from "@/runtime/revalidation";
import {
  selectIsOnline,
  selectIsServerReachable,
  selectLastSyncedAt,
} from "@/store/connectionSlice";
import { selectIsSocketInterrupted } from "@/store/socketSlice";

export function useConnectionState() {
  const dispatch = useDispatch();
  return {
    isOnline: useSelector(selectIsOnline),
    isServerReachable: useSelector(selectIsServerReachable),
    isSocketInterrupted: useSelector(selectIsSocketInterrupted),
    // Null while the server is reachable, so that callers do not render on every response.
    lastSyncedAt: useSelector((state) =>
      selectIsServerReachable(state) ? null : selectLastSyncedAt(state),
    ),
    syncData: () => dispatch(revalidateData()),
  };
}
