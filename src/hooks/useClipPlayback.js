import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useSelector } from "react-redux";

import { CACHED_CLIP_MAX_BYTES } from "@/config";
import { useDependencies } from "@/hooks/useDependencies";
import { selectIsServerReachable } from "@/store/connectionSlice";

// A stream that fails this soon after a token renewal has another cause than an expired token.
const MIN_RENEWAL_INTERVAL_MS = 30_000;

/**
 * Chooses what the player plays for `clip`: the cached file, or else a stream with the bearer token.
 * A stream that fails, or needs data after the token changed, resumes at the same position.
 * `status` is "loading", "ready", "offline" or "failed".
 */
export function useClipPlayback(clip) {
  const { apiUrl, mediaCache, tokenManager } = useDependencies();
  const isServerReachable = useSelector(selectIsServerReachable);
  const [playback, setPlayback] = useState({ status: "loading", startSec: 0 });
  const renewedAt = useRef(0);

  function createStream(accessToken) {
    const headers = { Authorization: `Bearer ${accessToken}` };
    return { accessToken, source: { uri: apiUrl + clip.mediaUrl, headers } };
  }

  async function findSource() {
    const uri = await mediaCache.findUri(clip.mediaUrl, clip.kind);
    if (uri) return { source: { uri } };
    if (!isServerReachable) throw new Error(`${clip.mediaUrl} is not cached.`);
    return createStream(await tokenManager.getAccessToken());
  }

  async function recoverSource() {
    if (!playback.accessToken) {
      await mediaCache.removeFile(clip.mediaUrl, clip.kind);
      return findSource();
    }
    if (await mediaCache.findUri(clip.mediaUrl, clip.kind)) return findSource();
    if (Date.now() - renewedAt.current < MIN_RENEWAL_INTERVAL_MS) {
      throw new Error(`${clip.mediaUrl} failed with a new token.`);
    }
    renewedAt.current = Date.now();
    return createStream(await tokenManager.refreshAccessToken(playback.accessToken));
  }

  function playSource(pendingSource, startSec) {
    pendingSource.then(
      (result) => setPlayback({ status: "ready", startSec, ...result }),
      () => setPlayback({ status: "failed", startSec }),
    );
  }

  function restartPlayback(pendingSource, startSec) {
    setPlayback({ status: "loading", startSec });
    playSource(pendingSource, startSec);
  }

  // A player may stall instead of failing when a range request gets a 401.
  async function replaceOutdatedStream(positionSec) {
    if (playback.accessToken && playback.accessToken !== (await tokenManager.getAccessToken())) {
      restartPlayback(findSource(), positionSec);
    }
  }

  const startPlayback = useEffectEvent(() => playSource(findSource(), 0));
  useEffect(() => startPlayback(), [clip.id]);

  return {
    status: playback.status === "failed" && !isServerReachable ? "offline" : playback.status,
    retryPlayback() {
      renewedAt.current = 0;
      restartPlayback(findSource(), playback.startSec);
    },
    playerProps: {
      source: playback.source,
      startSec: playback.startSec,
      onBuffering: replaceOutdatedStream,
      onError: (positionSec) => restartPlayback(recoverSource(), positionSec),
      onReady() {
        if (clip.sizeBytes > CACHED_CLIP_MAX_BYTES) return;
        // The stream keeps playing if the offline copy cannot be stored.
        mediaCache.loadUri(clip.mediaUrl, clip.kind).catch(() => {});
      },
    },
  };
}
