import { spawnSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { parseEnv } from "node:util";

export const DEV_DIRECTORY = path.dirname(import.meta.dirname);
export const ROOT_DIRECTORY = path.dirname(DEV_DIRECTORY);
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");
const ENV_FILE_PATH = path.join(ROOT_DIRECTORY, ".env");

export const PYTHON_PATH = path.join(
  SERVER_DIRECTORY,
  process.platform === "win32" ? ".venv/Scripts/python.exe" : ".venv/bin/python",
);

/** The child_process options of a Python command that runs under the development settings. */
export const PYTHON_OPTIONS = {
  cwd: SERVER_DIRECTORY,
  env: {
    ...(existsSync(ENV_FILE_PATH) ? parseEnv(readFileSync(ENV_FILE_PATH, "utf8")) : {}),
    ...process.env,
    DJANGO_SETTINGS_MODULE: "dev_server.settings",
    PYTHONPATH: DEV_DIRECTORY,
    PYTHONUNBUFFERED: "1",
  },
  stdio: "inherit",
};

export function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

export function checkPythonPackages() {
  const { status } = spawnSync(PYTHON_PATH, ["-c", "import corsheaders, django, uvicorn"]);
  if (status !== 0) {
    exitWithError("The server's Python packages are missing. Run: poetry -C server install");
  }
}

/** Runs manage.py with `commandArguments` and returns its exit code. */
export function runManageCommand(commandArguments) {
  return spawnSync(PYTHON_PATH, ["manage.py", ...commandArguments], PYTHON_OPTIONS).status ?? 1;
}
