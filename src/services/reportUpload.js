import { isSubmitted } from "@/domain/damageReports";
import { HttpError } from "@/lib/httpError";

const PHOTO_TIMEOUT_MS = 120_000;

/**
 * Sends `report` and each photo that the server lacks, and resolves to the submitted report.
 * Every request is idempotent, so the whole upload can be repeated after any failure.
 */
export async function uploadReport(report, { httpClient, createPhotoPart, signal }) {
  const { id, siteId, wmsId, shipmentId, typeId, severity, note, photoIds, createdAt } = report;

  async function postData(url, body, config) {
    const { data } = await httpClient.post(url, body, { ...config, signal });
    if (data?.id !== id) throw new HttpError({ code: "invalid_response" });
    return data;
  }

  const fields = { id, siteId, wmsId, shipmentId, typeId, severity, note, photoIds, createdAt };
  let serverReport = await postData("/damage-reports", fields);

  for (const photoId of photoIds) {
    if (isSubmitted(serverReport)) break;
    if (serverReport.photos.some((photo) => photo.id === photoId)) continue;
    const formData = new FormData();
    formData.append("photoId", photoId);
    formData.append("file", await createPhotoPart(id, photoId));
    serverReport = await postData(`/damage-reports/${id}/photos`, formData, {
      timeout: PHOTO_TIMEOUT_MS,
    });
  }

  if (!isSubmitted(serverReport)) throw new HttpError({ code: "invalid_response" });
  return serverReport;
}
