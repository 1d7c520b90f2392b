import { useEffect, useState } from "react";
import { useSelector } from "react-redux";

import { useDependencies } from "@/hooks/useDependencies";
import { selectIsServerReachable } from "@/store/connectionSlice";

/** Loads the image at the API's `path` through the media cache, and again after a reconnect. */
export function useCachedImage(path) {
  const { mediaCache } = useDependencies();
  const isServerReachable = useSelector(selectIsServerReachable);
  const [result, setResult] = useState({});
  const [retryCount, setRetryCount] = useState(0);
  const { uri, hasFailed } = result.path === path ? result : {};

  useEffect(() => {
    let isCurrent = true;
    const getUri = isServerReachable ? mediaCache.loadUri : mediaCache.findUri;
    getUri(path, "image")
      .catch(() => null)
      .then((cachedUri) => isCurrent && setResult({ path, uri: cachedUri, hasFailed: !cachedUri }));
    return () => {
      isCurrent = false;
    };
  }, [mediaCache, path, isServerReachable, retryCount]);

  return {
    uri,
    hasFailed,
    isOffline: !isServerReachable,
    retryLoad() {
      setResult({});
      setRetryCount(retryCount + 1);
    },
    /** Removes a file that cannot be decoded, so that the next load downloads it again. */
    discardFile() {
      setResult({ path, hasFailed: true });
      return mediaCache.removeFile(path, "image");
    },
  };
}
