import { execFileSync } from "node:child_process";
import path from "node:path";

import { DEV_DIRECTORY } from "../../dev/scripts/serverEnvironment.mjs";
import { findFreePort, startPythonListener } from "./pythonProcesses";

/** Exports the dev entry point for the browser and serves it, unless E2E_APP_URL names a server. */
export default async function serveApp() {
  if (process.env.E2E_APP_URL) return undefined;

  execFileSync("npx", ["expo", "export", "--platform", "web", DEV_DIRECTORY]);
  const port = await findFreePort();
  process.env.E2E_APP_URL = `http://127.0.0.1:${port}`;
  const outputDirectory = path.join(DEV_DIRECTORY, "dist");
  return startPythonListener(
    ["-m", "http.server", "--bind", "127.0.0.1", "--directory", outputDirectory, String(port)],
    port,
  );
}
