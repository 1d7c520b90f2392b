import { createSelector, createSlice } from "@reduxjs/toolkit";

import { createUploadJob, isJobStopped } from "@/domain/uploadJobs";
import { sessionEnded } from "@/store/sessionSlice";

const initialState = {
  jobsByReportId: {},
  // {report, sentAt} of each completed upload, shown until the lists have been fetched again.
  sentReports: [],
  hasReadFailed: false,
};

/** The signed-in user's upload queue. It is not persisted: offline/uploads keeps it in files. */
export const uploadsSlice = createSlice({
  name: "uploads",
  initialState,
  reducers: {
    jobsRead(state, { payload: { jobs, hasReadFailed } }) {
      for (const job of jobs) state.jobsByReportId[job.report.id] ??= job;
      state.hasReadFailed = hasReadFailed;
    },
    jobChanged(state, { payload: job }) {
      state.jobsByReportId[job.report.id] = job;
    },
    uploadsStarted(state, { payload: jobs }) {
      for (const { report } of jobs) state.jobsByReportId[report.id].status = "uploading";
    },
    retryDelayEnded(state, { payload: reportId }) {
      const job = state.jobsByReportId[reportId];
      if (job?.status === "delayed") job.status = "queued";
    },
    retryRequested(state, { payload: reportId }) {
      const job = state.jobsByReportId[reportId];
      if (job && job.status !== "uploading") Object.assign(job, createUploadJob(job.report));
    },
    jobDiscarded(state, { payload: reportId }) {
      delete state.jobsByReportId[reportId];
    },
    reportSent(state, { payload }) {
      delete state.jobsByReportId[payload.report.id];
      state.sentReports.unshift(payload);
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectUploadJob: (state, reportId) => state.jobsByReportId[reportId],
    selectUploadJobs: createSelector(
      (state) => state.jobsByReportId,
      (jobsByReportId) =>
        Object.values(jobsByReportId).sort(
          (first, second) =>
            Date.parse(second.report.createdAt) - Date.parse(first.report.createdAt),
        ),
    ),
    selectStoppedJobCount: (state) =>
      Object.values(state.jobsByReportId).filter(isJobStopped).length,
    selectSentReports: (state) => state.sentReports,
    selectHasQueueReadFailed: (state) => state.hasReadFailed,
  },
});

export const {
  jobsRead,
  jobChanged,
  uploadsStarted,
  retryDelayEnded,
  retryRequested,
  jobDiscarded,
  reportSent,
} = uploadsSlice.actions;

export const {
  selectUploadJob,
  selectUploadJobs,
  selectStoppedJobCount,
  selectSentReports,
  selectHasQueueReadFailed,
} = uploadsSlice.selectors;
