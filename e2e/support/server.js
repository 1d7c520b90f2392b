import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { PYTHON_OPTIONS } from "../../dev/scripts/serverEnvironment.mjs";
import { findFreePort, runPython, startPythonListener } from "./pythonProcesses";

function getDatabaseUrl(suffix) {
  const url = new URL(PYTHON_OPTIONS.env.DATABASE_URL ?? "postgres:///docktally_dev");
  url.pathname += `_${suffix}`;
  return url.href;
}

/**
 * Starts the real server on a free port, with a temporary media directory and a recreated database
 * whose name is the development database's plus `databaseSuffix`.
 */
export async function startServer({ databaseSuffix, prepareArguments = [], environment = {} }) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), "docktally-e2e-"));
  const serverEnvironment = {
    DATABASE_URL: getDatabaseUrl(databaseSuffix),
    MEDIA_ROOT: mediaDirectory,
    PUBLIC_URL: url,
    REDIS_URL: "",
    ...environment,
  };
  const runCommand = (...commandArguments) =>
    runPython(["manage.py", ...commandArguments], serverEnvironment);

  await runCommand("prepare_dev_database", "--reset", ...prepareArguments);
  const outputChunks = [];
  const stopProcess = await startPythonListener(
    ["-m", "uvicorn", "config.asgi:application", "--port", String(port)],
    port,
    serverEnvironment,
    outputChunks,
  );

  return {
    url,
    runCommand,
    takeLog: () => outputChunks.splice(0).join(""),
    async stop() {
      await stopProcess();
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
