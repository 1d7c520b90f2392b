import { useEffect, useState } from "react";
import { useSelector } from "react-redux";

import { useDependencies } from "@/hooks/useDependencies";
import { selectIsServerReachable } from "@/store/connectionSlice";

/** Tells whether the evidence cannot be opened, because the app is offline and it is not cached. */
export function useIsEvidenceUnavailable({ mediaUrl, kind }) {
  const { mediaCache } = useDependencies();
  const isServerReachable = useSelector(selectIsServerReachable);
  const [isCached, setIsCached] = useState(true);

  useEffect(() => {
    if (isServerReachable) return;
    mediaCache.findUri(mediaUrl, kind).then((uri) => setIsCached(uri !== null));
  }, [mediaCache, mediaUrl, kind, isServerReachable]);

  return !isServerReachable && !isCached;
}
