import { existsSync } from "node:fs";
import path from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) throw new Error("Chromium is not on PATH. Install it or set CHROMIUM_PATH.");
  return executablePath;
}

/** The camera shows `cameraFeedPath`, a .mjpeg or .y4m file, or else Chromium's test pattern. */
export function getLaunchOptions({ cameraFeedPath } = {}) {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    args: [
      "--disable-quic",
      "--use-fake-device-for-media-stream",
      ...(cameraFeedPath ? [`--use-file-for-fake-video-capture=${cameraFeedPath}`] : []),
    ],
  };
}
