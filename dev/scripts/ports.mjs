import { connect } from "node:net";
import { setTimeout } from "node:timers/promises";

const POLL_INTERVAL_MS = 250;

export function isPortOpen(port) {
  return new Promise((resolve) => {
    const socket = connect(port, "localhost", () => {
      socket.destroy();
      resolve(true);
    });
    socket.on("error", () => resolve(false));
  });
}

/** Its timer does not keep the process alive, so the wait ends when every child has exited. */
export async function waitUntilPortOpen(port) {
  while (!(await isPortOpen(port))) await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
}
