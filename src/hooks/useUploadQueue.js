import { useEffect, useState } from "react";
import { useSelector } from "react-redux";

import { useDependencies, useDevice } from "@/hooks/useDependencies";
import { countStoredJobs } from "@/offline/uploads/jobStorage";
import { discardReport, submitReport } from "@/offline/uploads/reportSubmission";
import {
  retryRequested,
  selectHasQueueReadFailed,
  selectStoppedJobCount,
  selectUploadJob,
  selectUploadJobs,
} from "@/store/uploadsSlice";

export function useUploadQueue() {
  return {
    jobs: useSelector(selectUploadJobs),
    hasReadFailed: useSelector(selectHasQueueReadFailed),
  };
}

export function useUploadJob(reportId) {
  return useSelector((state) => selectUploadJob(state, reportId));
}

/** Counts the user's reports that are not sent unless the user retries or corrects them. */
export function useStoppedJobCount() {
  return useSelector(selectStoppedJobCount);
}

export function useUploadActions() {
  const dependencies = useDependencies();
  return {
    submitReport: (report) => submitReport(dependencies, report),
    discardReport: (reportId) => discardReport(dependencies, reportId),
    retryUpload: (reportId) => dependencies.store.dispatch(retryRequested(reportId)),
  };
}

/** Counts the unsent reports of all users of this phone. Returns null while that is unknown. */
export function useStoredJobCount() {
  const { documentFiles } = useDevice();
  const [jobCount, setJobCount] = useState(null);
  useEffect(() => {
    countStoredJobs(documentFiles).then(setJobCount, () => setJobCount(null));
  }, [documentFiles]);
  return jobCount;
}
