import { createSelector } from "@reduxjs/toolkit";

import { applyUploadFailure } from "@/domain/uploadJobs";
import { createJobStorage } from "@/offline/uploads/jobStorage";
import { api } from "@/services/api";
import { getChangedTags } from "@/services/damageReportsApi";
import { uploadReport } from "@/services/reportUpload";
import { selectIsOnline } from "@/store/connectionSlice";
import { observeStore } from "@/store/observeStore";
import {
  jobChanged,
  jobsRead,
  reportSent,
  retryDelayEnded,
  selectUploadJobs,
  uploadsStarted,
} from "@/store/uploadsSlice";

export const READ_RETRY_DELAY_MS = 10_000;

const selectStartableJobs = createSelector([selectUploadJobs, selectIsOnline], (jobs, isOnline) =>
  jobs.filter((job) => isOnline && job.status === "queued"),
);

/**
 * Reads the stored jobs of `userId` and uploads each independently of the others. The returned
 * function cancels the requests in progress, after which nothing more reaches the store.
 */
export function startUploads({ device, httpClient, store, userId }) {
  const storage = createJobStorage(device.documentFiles, userId);
  const abortController = new AbortController();
  const { signal } = abortController;
  const retryTimersByReportId = new Map();
  let readTimer;

  async function readJobs() {
    const result = await storage.readJobs();
    if (signal.aborted) return;
    store.dispatch(jobsRead(result));
    if (result.hasReadFailed) readTimer = setTimeout(readJobs, READ_RETRY_DELAY_MS);
  }

  function endRetryDelay(reportId) {
    clearTimeout(retryTimersByReportId.get(reportId));
    retryTimersByReportId.delete(reportId);
    store.dispatch(retryDelayEnded(reportId));
  }

  async function completeJob(submittedReport) {
    // A job that cannot be removed is read on the next start, confirmed again and removed then.
    await storage.removeJob(submittedReport.id).catch(() => {});
    if (signal.aborted) return;
    store.dispatch(reportSent({ report: submittedReport, sentAt: Date.now() }));
    store.dispatch(api.util.invalidateTags(getChangedTags(submittedReport)));
  }

  async function recordFailure(startedJob, error) {
    if (signal.aborted) return;
    const { job, retryDelayMs } = applyUploadFailure(startedJob, error);
    // If this write fails, the previous revision still holds the whole report.
    await storage.writeJob(job).catch(() => {});
    if (signal.aborted) return;
    store.dispatch(jobChanged(job));
    const { id } = job.report;
    if (retryDelayMs) retryTimersByReportId.set(id, setTimeout(endRetryDelay, retryDelayMs, id));
  }

  function processUploadJobs(jobs) {
    if (jobs.length === 0) return;
    store.dispatch(uploadsStarted(jobs));
    const options = { httpClient, createPhotoPart: storage.createPhotoPart, signal };
    for (const job of jobs) {
      clearTimeout(retryTimersByReportId.get(job.report.id));
      uploadReport(job.report, options).then(completeJob, (error) => recordFailure(job, error));
    }
  }

  const stopObservingJobs = observeStore(store, selectStartableJobs, processUploadJobs);
  const stopObservingNetwork = observeStore(store, selectIsOnline, (isOnline) => {
    if (isOnline) [...retryTimersByReportId.keys()].forEach(endRetryDelay);
  });
  readJobs();

  return () => {
    abortController.abort();
    stopObservingJobs();
    stopObservingNetwork();
    clearTimeout(readTimer);
    retryTimersByReportId.forEach((timer) => clearTimeout(timer));
  };
}
