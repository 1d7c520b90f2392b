import { getMessageTags } from "@/realtime/messageTags";
import { startReconnectingSocket } from "@/realtime/reconnectingSocket";
import { createTagBuffer } from "@/realtime/tagBuffer";
import { api } from "@/services/api";
import {
  socketDisconnected,
  socketInterrupted,
  socketStopped,
  socketSubscribed,
} from "@/store/socketSlice";

// A shorter gap, such as a token renewal, does not show in the connection banner.
export const INTERRUPTION_DELAY_MS = 4_000;

/**
 * Invalidates cached queries from socket messages, and keeps the socket's state in the store.
 * Calls `refetchVisibleData` when the changed records are unknown, as after each connect.
 * Returns the function that stops it.
 */
export function startSubscription({ apiUrl, device, store, tokenManager }, refetchVisibleData) {
  const tagBuffer = createTagBuffer((tags) => store.dispatch(api.util.invalidateTags(tags)));
  let isStopped = false;
  let interruptionTimer = null;

  function startInterruptionTimer() {
    interruptionTimer ??= setTimeout(
      () => store.dispatch(socketInterrupted()),
      INTERRUPTION_DELAY_MS,
    );
  }

  async function refetchWhenIdle() {
    // A refetch would join a running request, whose result may predate the change.
    await Promise.all(store.dispatch(api.util.getRunningQueriesThunk()));
    if (!isStopped) refetchVisibleData();
  }

  function handleSubscribed() {
    clearTimeout(interruptionTimer);
    interruptionTimer = null;
    store.dispatch(socketSubscribed(Date.now()));
    refetchWhenIdle();
  }

  function handleMessage(message) {
    if (message.isTruncated) refetchWhenIdle();
    else tagBuffer.addTags(getMessageTags(message));
  }

  function handleDisconnected() {
    startInterruptionTimer();
    store.dispatch(socketDisconnected());
  }

  startInterruptionTimer();
  const stopSocket = startReconnectingSocket({
    openSocket: () => device.createSocket(`${apiUrl.replace(/^http/, "ws")}/realtime`),
    tokenManager,
    onSubscribed: handleSubscribed,
    onMessage: handleMessage,
    onDisconnected: handleDisconnected,
  });

  return () => {
    isStopped = true;
    stopSocket();
    tagBuffer.clearTags();
    clearTimeout(interruptionTimer);
    store.dispatch(socketStopped());
  };
}
