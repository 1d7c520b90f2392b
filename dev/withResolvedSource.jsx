import { useEffect, useEffectEvent, useState } from "react";

/** Wraps a VideoPlayer adapter so that it plays the URI that `resolveUri(source)` resolves to. */
export function withResolvedSource(VideoPlayer, resolveUri) {
  return function ResolvedVideoPlayer({ source, ...playerProps }) {
    const [uri, setUri] = useState(null);
    const reportError = useEffectEvent(() => playerProps.onError(playerProps.startSec));

    useEffect(() => {
      resolveUri(source).then(setUri, () => reportError());
    }, [source]);

    return uri && <VideoPlayer source={{ uri }} {...playerProps} />;
  };
}
