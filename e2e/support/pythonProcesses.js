import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { promisify } from "node:util";

import { waitUntilPortOpen } from "../../dev/scripts/ports.mjs";
import { PYTHON_OPTIONS, PYTHON_PATH } from "../../dev/scripts/serverEnvironment.mjs";

function getOptions(environment) {
  return { ...PYTHON_OPTIONS, env: { ...PYTHON_OPTIONS.env, ...environment } };
}

export async function findFreePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}

/** Runs the server's Python to completion and resolves to its standard output. */
export async function runPython(commandArguments, environment) {
  const { stdout } = await promisify(execFile)(
    PYTHON_PATH,
    commandArguments,
    getOptions(environment),
  );
  return stdout;
}

/** Starts a Python process, waits until it listens on `port`, and returns its stop function. */
export async function startPythonListener(commandArguments, port, environment, outputChunks = []) {
  const child = spawn(PYTHON_PATH, commandArguments, { ...getOptions(environment), stdio: "pipe" });
  for (const stream of [child.stdout, child.stderr])
    stream.on("data", (chunk) => outputChunks.push(chunk));
  const exit = once(child, "exit");

  await Promise.race([waitUntilPortOpen(port), exit]);
  if (child.exitCode !== null) {
    throw new Error(`python ${commandArguments.join(" ")} exited:\n${outputChunks.join("")}`);
  }
  return async () => {
    child.kill("SIGKILL");
    await exit;
  };
}
