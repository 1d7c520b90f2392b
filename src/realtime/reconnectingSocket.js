import { startSocketConnection } from "@/realtime/socketConnection";

export const INVALID_TOKEN_CLOSE_CODE = 4401;

const INITIAL_BACKOFF_MS = 500;
const MAX_BACKOFF_MS = 15_000;

/** Doubles with each failure. The jitter keeps a site's phones from reconnecting together. */
export function getBackoffDelay(failureCount, randomFraction = Math.random()) {
  const maxDelay = Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** failureCount);
  return (maxDelay * (1 + randomFraction)) / 2;
}

/** Keeps one authenticated socket open. Returns the function that closes it and stops retrying. */
export function startReconnectingSocket({
  openSocket,
  tokenManager,
  onSubscribed,
  onMessage,
  onDisconnected,
}) {
  let isStopped = false;
  let failureCount = 0;
  let rejectedToken = null;
  let reconnectTimer = null;
  let closeSocket = null;

  function scheduleReconnect() {
    if (isStopped) return;
    reconnectTimer = setTimeout(requestConnection, getBackoffDelay(failureCount));
    failureCount += 1;
    onDisconnected();
  }

  function openConnection(accessToken) {
    if (isStopped) return;
    closeSocket = startSocketConnection({
      socket: openSocket(),
      accessToken,
      onMessage,
      onSubscribed() {
        failureCount = 0;
        onSubscribed();
      },
      onClosed(closeCode) {
        if (closeCode === INVALID_TOKEN_CLOSE_CODE) rejectedToken = accessToken;
        scheduleReconnect();
      },
    });
  }

  function requestConnection() {
    // This sends a request only while rejectedToken is still the current token.
    tokenManager.refreshAccessToken(rejectedToken).then(openConnection, scheduleReconnect);
  }

  requestConnection();
  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    closeSocket?.();
  };
}
