import { skipToken } from "@reduxjs/toolkit/query";
import { useSelector } from "react-redux";

import { matchesReportFilters, mergeReports } from "@/domain/damageReports";
import { getUnsentReport } from "@/domain/uploadJobs";
import { useConnectionState } from "@/hooks/useConnectionState";
import { usePagedList } from "@/hooks/usePagedList";
import { useRecord } from "@/hooks/useRecord";
import { useUploadJob } from "@/hooks/useUploadQueue";
import { damageReportsApi } from "@/services/damageReportsApi";
import { selectSentReports, selectUploadJobs } from "@/store/uploadsSlice";

const { endpoints } = damageReportsApi;

/**
 * Lists the user's unsent reports, then the server's. `filters` holds query parameters of
 * GET /damage-reports; the status "queued" selects only the unsent reports.
 */
export function useDamageReports(filters) {
  const isUnsentOnly = filters.status === "queued";
  const query = usePagedList(endpoints.listDamageReports, isUnsentOnly ? skipToken : filters);
  const unsentReports = useSelector(selectUploadJobs).map(getUnsentReport);
  const sentReports = useSelector(selectSentReports);
  const { syncData } = useConnectionState();

  if (isUnsentOnly) {
    const otherFilters = { ...filters, status: undefined };
    const data = unsentReports.filter((report) => matchesReportFilters(report, otherFilters));
    return { data, refetch: syncData };
  }

  const reportsSentSinceFetch = sentReports
    .filter(({ sentAt }) => sentAt >= (query.fetchedAt ?? 0))
    .map(({ report }) => report);
  const localReports = [...unsentReports, ...reportsSentSinceFetch].filter((report) =>
    matchesReportFilters(report, filters),
  );
  if (!query.data && localReports.length === 0) return query;
  return { ...query, data: mergeReports(localReports, query.data ?? []), isPartial: !query.data };
}

/** Reads one report. `job` is set while the report is in the upload queue. */
export function useDamageReport(reportId) {
  const job = useUploadJob(reportId);
  const query = useRecord(endpoints.getDamageReport, job ? null : reportId);
  const sentReport = useSelector(selectSentReports).find(({ report }) => report.id === reportId);
  return { ...query, job, data: job ? getUnsentReport(job) : (query.data ?? sentReport?.report) };
}

export function useChangeReportStatus() {
  const [changeStatus] = endpoints.changeReportStatus.useMutation();
  return (report, status, note) => changeStatus({ report, status, note }).unwrap();
}
