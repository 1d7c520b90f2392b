export const CONNECT_TIMEOUT_MS = 10_000;
export const PING_INTERVAL_MS = 10_000;
export const PONG_TIMEOUT_MS = 5_000;

/**
 * Authenticates `socket` and pings it. The first pong proves that the server has subscribed it,
 * and a missing pong reveals a half-open connection.
 *
 * `onClosed(closeCode)` is called once, without a code after a timeout. Returns a function that
 * closes the socket without calling `onClosed`.
 */
export function startSocketConnection({ socket, accessToken, onSubscribed, onMessage, onClosed }) {
  let isSubscribed = false;
  let timer = setTimeout(handleFailure, CONNECT_TIMEOUT_MS);

  function closeSocket() {
    clearTimeout(timer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function handleFailure(closeCode) {
    closeSocket();
    onClosed(closeCode);
  }

  function sendPing() {
    clearTimeout(timer);
    timer = setTimeout(handleFailure, PONG_TIMEOUT_MS);
    socket.send(JSON.stringify({ type: "ping" }));
  }

  function handlePong() {
    clearTimeout(timer);
    timer = setTimeout(sendPing, PING_INTERVAL_MS);
    if (isSubscribed) return;
    isSubscribed = true;
    onSubscribed();
  }

  socket.onopen = () => {
    socket.send(JSON.stringify({ accessToken }));
    sendPing();
  };
  socket.onmessage = (event) => {
    const message = JSON.parse(event.data);
    if (message.type === "pong") handlePong();
    else onMessage(message);
  };
  socket.onclose = (event) => handleFailure(event.code);

  return closeSocket;
}
