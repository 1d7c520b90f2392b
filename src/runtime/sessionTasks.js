import { startPrefetch } from "@/offline/prefetch";
import { startUploads } from "@/offline/uploads/startUploads";
import { startLiveUpdates } from "@/runtime/liveUpdates";
import { startRevalidation } from "@/runtime/revalidation";

// Each task takes the dependencies and `userId`, and returns the function that stops it.
const SESSION_TASKS = [
  // Refetches on foreground and reconnect.
  startRevalidation,
  // Refetches what the socket reports as changed.
  startLiveUpdates,
  // Sends the user's unsent damage reports.
  startUploads,
  // Stores open shipments for use with no signal.
  startPrefetch,
];

export function startSessionTasks(dependencies) {
  const stopFunctions = SESSION_TASKS.map((startTask) => startTask(dependencies));
  return () => stopFunctions.forEach((stopTask) => stopTask());
}
