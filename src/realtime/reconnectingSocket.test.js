import { createTestDependencies } from "../../dev/testing/createTestDependencies";
import { listRequests } from "../../dev/testing/queries";
import {
  getBackoffDelay,
  INVALID_TOKEN_CLOSE_CODE,
  startReconnectingSocket,
} from "./reconnectingSocket";
import { CONNECT_TIMEOUT_MS, PING_INTERVAL_MS, PONG_TIMEOUT_MS } from "./socketConnection";

const MINUTE_MS = 60_000;

async function startSocket(options) {
  const { fakeApi, tokenManager } = await createTestDependencies();
  jest.useFakeTimers();
  const callbacks = { onSubscribed: jest.fn(), onMessage: jest.fn(), onDisconnected: jest.fn() };
  const openSocket = jest.fn(fakeApi.socketServer.createSocket);
  const stopSocket = startReconnectingSocket({
    openSocket,
    tokenManager,
    ...callbacks,
    ...options,
  });
  await jest.advanceTimersByTimeAsync(0);
  return { fakeApi, openSocket, stopSocket, ...callbacks };
}

it("doubles the back-off up to 15 s", () => {
  const delays = [0, 1, 2, 3, 4, 5, 2000].map((failureCount) => getBackoffDelay(failureCount, 1));

  expect(delays).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

it("keeps one socket open while the server answers pings", async () => {
  const { openSocket } = await startSocket();

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(openSocket).toHaveBeenCalledTimes(1);
});

it("passes on every message except pongs", async () => {
  const { fakeApi, onMessage } = await startSocket();

  fakeApi.socketServer.publishMessage({ type: "records_changed" });
  await jest.advanceTimersByTimeAsync(PING_INTERVAL_MS);

  expect(onMessage.mock.calls).toEqual([[{ type: "records_changed" }]]);
});

it("detects a half-open connection by its missing pong", async () => {
  const { fakeApi, onDisconnected } = await startSocket();

  fakeApi.switches.isOffline = true;
  await jest.advanceTimersByTimeAsync(PING_INTERVAL_MS + PONG_TIMEOUT_MS);

  expect(onDisconnected).toHaveBeenCalledTimes(1);
});

it("closes a socket that never opens", async () => {
  const socket = { close: jest.fn() };
  await startSocket({ openSocket: () => socket });

  await jest.advanceTimersByTimeAsync(CONNECT_TIMEOUT_MS);

  expect(socket.close).toHaveBeenCalledTimes(1);
});

it("backs off while the server refuses sockets", async () => {
  const { fakeApi, openSocket } = await startSocket();

  fakeApi.switches.isSocketRefused = true;
  fakeApi.socketServer.closeSockets();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(openSocket.mock.calls.length).toBeGreaterThan(5);
  expect(openSocket.mock.calls.length).toBeLessThan(15);
});

it("subscribes again after the server closes the socket", async () => {
  const { fakeApi, onSubscribed } = await startSocket();

  fakeApi.socketServer.closeSockets();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(onSubscribed).toHaveBeenCalledTimes(2);
  expect(listRequests({ fakeApi }, "/auth/refresh")).toHaveLength(0);
});

it("renews an expired token before it subscribes again", async () => {
  const { fakeApi, onSubscribed } = await startSocket();

  fakeApi.expireAccessTokens();
  fakeApi.socketServer.closeSockets(INVALID_TOKEN_CLOSE_CODE);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(onSubscribed).toHaveBeenCalledTimes(2);
  expect(listRequests({ fakeApi }, "/auth/refresh")).toHaveLength(1);
});

it("does not reconnect once stopped", async () => {
  const { fakeApi, openSocket, stopSocket } = await startSocket();
  fakeApi.socketServer.closeSockets();
  await jest.advanceTimersByTimeAsync(0);

  stopSocket();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(openSocket).toHaveBeenCalledTimes(1);
});
