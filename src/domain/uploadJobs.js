/**
 * @typedef {object} UploadJob A damage report that the server has not confirmed yet.
 * @property {object} report The fields of POST /damage-reports, and the labels that screens show.
 * @property {string[]} photoUris
 * @property {"queued" | "uploading" | "delayed" | "failed" | "refused"} status A queued job starts
 *   when the phone is online, a delayed one after its retry delay, and a failed or refused one
 *   only at its author's request.
 * @property {number} attempts The number of failed attempts.
 * @property {?{message: string, fields: Record<string, string[]>}} lastError
 */

const RETRY_DELAYS_MS = [5_000, 30_000, 120_000, 600_000];
const REFUSAL_STATUSES = [403, 422];
const SITE_ACCESS_MESSAGE = "You no longer have access to its site. Ask your administrator.";
const MAX_ATTEMPTS = RETRY_DELAYS_MS.length + 1;

export const UNREACHABLE_RETRY_DELAY_MS = 10_000;

export function createUploadJob(report) {
  return { report, status: "queued", attempts: 0, lastError: null };
}

export function isJobStopped(job) {
  return job.status === "failed" || job.status === "refused";
}

/** Returns `job` as a report for the screens, where every job that still runs is "queued". */
export function getUnsentReport(job) {
  const status = isJobStopped(job) ? job.status : "queued";
  return { ...job.report, photoUris: job.photoUris, status };
}

/** Returns `job` after an upload that ended in `error`, and the delay before its next upload. */
export function applyUploadFailure(job, error) {
  const message = error.code === "not_found" ? SITE_ACCESS_MESSAGE : error.message;
  const lastError = { message, fields: error.fields ?? {} };

  // Wi-Fi without a route to the server is time offline, so it uses no attempt either.
  if (error.status === null || error.isRefreshFailure) {
    return {
      job: { ...job, status: "delayed", lastError: null },
      retryDelayMs: UNREACHABLE_RETRY_DELAY_MS,
    };
  }
  // The code "http_error" marks a response from a proxy, which has not judged the report.
  if (REFUSAL_STATUSES.includes(error.status) && error.code !== "http_error") {
    return { job: { ...job, status: "refused", lastError } };
  }
  const attempts = job.attempts + 1;
  if (attempts >= MAX_ATTEMPTS) return { job: { ...job, status: "failed", attempts, lastError } };
  return {
    job: { ...job, status: "delayed", attempts, lastError },
    retryDelayMs: RETRY_DELAYS_MS[job.attempts],
  };
}

/** Says what is happening to `job`, in its author's words. */
export function describeUploadJob({ status, attempts, lastError }) {
  if (status === "uploading") return "Sending now…";
  if (!lastError) return "Saved on this phone. It is sent as soon as there is a connection.";

  const reason = Object.values(lastError.fields).flat().join(" ") || lastError.message;
  if (status === "refused") return reason;
  if (status === "failed") return `Not sent after ${attempts} attempts. ${reason}`;
  return `Attempt ${attempts} of ${MAX_ATTEMPTS} failed. It is retried automatically.`;
}
