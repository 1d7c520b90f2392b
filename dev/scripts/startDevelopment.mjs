// `npm run dev`: starts the server, the feed simulator and Expo. Arguments go to `expo start`.
import { spawn } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";

import { isPortOpen, waitUntilPortOpen } from "./ports.mjs";
import {
  checkPythonPackages,
  DEV_DIRECTORY,
  exitWithError,
  PYTHON_OPTIONS,
  PYTHON_PATH,
  ROOT_DIRECTORY,
  runManageCommand,
} from "./serverEnvironment.mjs";

const SERVER_PORT = 8000;
const EXPO_PORT = 8081;
// Puts the test login below Expo's QR code and key list, which follow the opening of its port.
const INSTRUCTIONS_DELAY_MS = 2000;
const CREDENTIALS_PATH = path.join(DEV_DIRECTORY, "credentials.json");
const EXPO_CLI_PATH = path.join(ROOT_DIRECTORY, "node_modules/expo/bin/cli");

const childProcesses = [];

function stopProcesses() {
  for (const child of childProcesses.splice(0)) child.kill();
}

/** Starts a child process. The first child that exits stops the others. */
function startProcess(command, commandArguments, options) {
  const child = spawn(command, commandArguments, options);
  childProcesses.push(child);
  child.on("exit", (exitCode) => {
    if (childProcesses.length > 0) process.exitCode = exitCode ?? 1;
    stopProcesses();
  });
}

function startPythonProcess(commandLine) {
  // Only Expo reads the terminal, for its key commands.
  const options = { ...PYTHON_OPTIONS, stdio: ["ignore", "inherit", "inherit"] };
  startProcess(PYTHON_PATH, commandLine.split(" "), options);
}

function printInstructions() {
  const [user] = JSON.parse(readFileSync(CREDENTIALS_PATH, "utf8")).users;
  console.log(`
  Docktally is running. Ctrl-C stops it.

  Phone            Scan the QR code with Expo Go, on the same network
  Browser preview  http://localhost:${EXPO_PORT}
  API              http://localhost:${SERVER_PORT}
  Test login       ${user.email} / ${user.password}  (others: dev/credentials.json)
`);
}

checkPythonPackages();
for (const port of [SERVER_PORT, EXPO_PORT]) {
  if (await isPortOpen(port)) {
    exitWithError(`Port ${port} is in use. Stop the program that holds it (lsof -i :${port}).`);
  }
}
if (runManageCommand(["prepare_dev_database"]) !== 0) process.exit(1);

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, stopProcesses);

startPythonProcess(
  `-m uvicorn config.asgi:application --host 0.0.0.0 --port ${SERVER_PORT} --reload ` +
    "--log-level warning --timeout-graceful-shutdown 2",
);
startPythonProcess(`manage.py simulate_feed --server-url http://127.0.0.1:${SERVER_PORT}`);
// Without REDIS_URL, background jobs run inside the server process.
if (PYTHON_OPTIONS.env.REDIS_URL) {
  startPythonProcess("-m celery --app config --quiet worker --pool solo");
}

startProcess(
  process.execPath,
  [EXPO_CLI_PATH, "start", DEV_DIRECTORY, "--port", String(EXPO_PORT), ...process.argv.slice(2)],
  { stdio: "inherit" },
);

Promise.all([SERVER_PORT, EXPO_PORT].map(waitUntilPortOpen)).then(() => {
  setTimeout(printInstructions, INSTRUCTIONS_DELAY_MS).unref();
});
