import { createUploadJob } from "@/domain/uploadJobs";
import { createJobStorage } from "@/offline/uploads/jobStorage";
import { selectIsServerReachable } from "@/store/connectionSlice";
import { selectUser } from "@/store/sessionSlice";
import { jobChanged, jobDiscarded, selectUploadJob } from "@/store/uploadsSlice";

// The form waits this long for a refusal. A slower upload continues in the background.
export const FIRST_ATTEMPT_TIMEOUT_MS = 5_000;

async function storePhotos({ device, store }, storage, reportId, photos) {
  const storedPhotoIds = selectUploadJob(store.getState(), reportId)?.report.photoIds ?? [];
  // One at a time: a decoded camera photo takes tens of megabytes.
  for (const photo of photos.filter(({ id }) => !storedPhotoIds.includes(id))) {
    const resizedUri = await device.photos.resizePhoto(photo.uri);
    await storage.importPhoto(reportId, photo.id, resizedUri);
    device.photos.deletePhoto(resizedUri);
  }
}

function waitForFirstAttempt(store, reportId) {
  const isUploading = () =>
    selectIsServerReachable(store.getState()) &&
    selectUploadJob(store.getState(), reportId)?.status === "uploading";
  if (!isUploading()) return Promise.resolve();

  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, FIRST_ATTEMPT_TIMEOUT_MS);
    const unsubscribe = store.subscribe(() => {
      if (!isUploading()) stopWaiting();
    });
    function stopWaiting() {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}

/**
 * Stores a new or corrected report with its `photos` ({id, uri}), and only then queues it.
 * Resolves to the error if the server refuses it at once, else to null. Rejects if it is not stored.
 */
export async function submitReport(dependencies, { photos, ...fields }) {
  const { device, store } = dependencies;
  const report = { ...fields, photoIds: photos.map((photo) => photo.id) };
  const storage = createJobStorage(device.documentFiles, report.createdBy);

  await storePhotos(dependencies, storage, report.id, photos);
  const job = { ...createUploadJob(report), photoUris: await storage.getPhotoUris(report) };
  await storage.writeJob(job);

  // The author may have been signed out during the writes.
  if (selectUser(store.getState())?.id !== report.createdBy) return null;
  store.dispatch(jobChanged(job));
  await waitForFirstAttempt(store, report.id);
  const currentJob = selectUploadJob(store.getState(), report.id);
  return currentJob?.status === "refused" ? currentJob.lastError : null;
}

export async function discardReport({ device, store }, reportId) {
  const userId = selectUser(store.getState()).id;
  await createJobStorage(device.documentFiles, userId).removeJob(reportId);
  store.dispatch(jobDiscarded(reportId));
}
