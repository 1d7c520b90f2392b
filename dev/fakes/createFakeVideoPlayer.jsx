import { useEffect, useEffectEvent, useState } from "react";
import { Text } from "react-native";

/**
 * A VideoPlayer adapter that, like a native player, requests a stream on start and on each seek.
 * It renders "Playing URI from N s"; a test seeks with `fireEvent(player, "seek", positionSec)`.
 */
export function createFakeVideoPlayer(requestFile) {
  return function FakeVideoPlayer({ source, startSec, label, onReady, onError }) {
    const [targetSec, setTargetSec] = useState(startSec);
    const [playingSec, setPlayingSec] = useState(null);

    const handleLoad = useEffectEvent(() => {
      if (playingSec === null) onReady();
      setPlayingSec(targetSec);
    });
    const handleFailure = useEffectEvent(() => onError(targetSec));

    useEffect(() => {
      const isLocalFile = source.uri.startsWith("file:");
      const request = isLocalFile ? Promise.resolve() : requestFile(source.uri, source.headers);
      request.then(
        () => handleLoad(),
        () => handleFailure(),
      );
    }, [source, targetSec]);

    return (
      <Text aria-label={label} onSeek={setTargetSec}>
        {playingSec === targetSec ? `Playing ${source.uri} from ${playingSec} s` : "Buffering"}
      </Text>
    );
  };
}
