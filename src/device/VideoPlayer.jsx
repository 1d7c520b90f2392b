import { useEventListener } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { useRef } from "react";

/**
 * Plays `source` ({uri, headers}) from `startSec` with the platform's own controls. Calls `onReady`
 * when playback can start, `onBuffering(positionSec)` when it later waits for data, and
 * `onError(positionSec)` when it fails.
 */
export default function VideoPlayer({
  source,
  startSec,
  label,
  onReady,
  onBuffering,
  onError,
  style,
}) {
  const player = useVideoPlayer(source);
  const hasStarted = useRef(false);

  useEventListener(player, "statusChange", ({ status }) => {
    if (status === "error") {
      onError(hasStarted.current ? player.currentTime : startSec);
    } else if (status === "loading" && hasStarted.current) {
      onBuffering(player.currentTime);
    } else if (status === "readyToPlay" && !hasStarted.current) {
      hasStarted.current = true;
      player.seekBy(startSec);
      player.play();
      onReady();
    }
  });

  return (
    <VideoView
      player={player}
      nativeControls
      fullscreenOptions={{ enable: true, orientation: "landscape" }}
      aria-label={label}
      style={style}
    />
  );
}
