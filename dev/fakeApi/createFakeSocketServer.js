import { INVALID_TOKEN_CLOSE_CODE } from "@/realtime/reconnectingSocket";

const ABNORMAL_CLOSE_CODE = 1006;

/** A stand-in for /realtime. `findUser(headers)` authenticates, as for the fake API's routes. */
export function createFakeSocketServer({ findUser, switches }) {
  const subscribedSockets = new Set();

  async function emitEvent(socket, handlerName, event) {
    // A real socket never calls a handler synchronously.
    await Promise.resolve();
    socket[handlerName]?.(event);
  }

  function sendMessage(socket, message) {
    emitEvent(socket, "onmessage", { data: JSON.stringify(message) });
  }

  function closeSocket(socket, code) {
    subscribedSockets.delete(socket);
    emitEvent(socket, "onclose", { code });
  }

  function receiveMessage(socket, { type, accessToken }) {
    if (type === "ping") {
      if (subscribedSockets.has(socket) && !switches.isOffline)
        sendMessage(socket, { type: "pong" });
    } else if (findUser({ Authorization: `Bearer ${accessToken}` })) {
      subscribedSockets.add(socket);
    } else {
      closeSocket(socket, INVALID_TOKEN_CLOSE_CODE);
    }
  }

  return {
    subscribedSockets,

    createSocket() {
      const socket = {
        send: (text) => receiveMessage(socket, JSON.parse(text)),
        close: () => subscribedSockets.delete(socket),
      };
      if (switches.isOffline || switches.isSocketRefused) closeSocket(socket, ABNORMAL_CLOSE_CODE);
      else emitEvent(socket, "onopen");
      return socket;
    },

    publishMessage(message) {
      subscribedSockets.forEach((socket) => sendMessage(socket, message));
    },

    closeSockets(code = ABNORMAL_CLOSE_CODE) {
      subscribedSockets.forEach((socket) => closeSocket(socket, code));
    },
  };
}
