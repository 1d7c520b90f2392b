import { buildId, getPastInstant } from "./recordBuilders";

export const SAMPLE_PHOTOS_BY_LABEL = {
  "Crushed corner": "damage-crushed-corner.jpg",
  "Torn wrap": "damage-torn-wrap.jpg",
  "Water damage": "damage-water.jpg",
};

export function buildDamageType({ siteId, label }) {
  return { id: buildId("damageType", siteId, label), siteId, label, active: true };
}

/** Returns the fields of a report that list the photos that have arrived. */
export function buildPhotoFields(reportId, photoIds) {
  const photoUrls = photoIds.map((photoId) => `/damage-reports/${reportId}/photos/${photoId}`);
  return {
    photos: photoIds.map((id) => ({ id, sha256: "0".repeat(64) })),
    photoUrls,
    thumbUrls: photoUrls.map((url) => `${url}/thumbnail`),
  };
}

export function buildDamageReport({
  asset,
  damageType,
  author,
  createdAt = getPastInstant(0),
  id = buildId("damageReport", asset.id, damageType.id, author.id),
  ...fields
}) {
  return {
    id,
    siteId: asset.siteId,
    assetId: asset.id,
    wmsId: asset.wmsId,
    shipmentId: asset.shipmentId,
    shipmentNumber: asset.shipmentNumber,
    typeId: damageType.id,
    typeLabel: damageType.label,
    severity: "minor",
    note: "",
    ...buildPhotoFields(id, [buildId("photo", id)]),
    status: "submitted",
    createdBy: author.id,
    createdByName: author.displayName,
    createdAt,
    receivedAt: createdAt,
    resolvedNote: null,
    history: [{ status: "submitted", userName: author.displayName, at: createdAt, note: "" }],
    ...fields,
  };
}

export function setReportStatus(report, { status, user, note = "", at = getPastInstant(0) }) {
  report.status = status;
  report.history.push({ status, userName: user.displayName, at, note });
  if (status === "resolved") report.resolvedNote = note;
}

/** The first report is submitted, which marks LPN0006 as damaged. The second is resolved. */
export function createDamageRecords({ sites, users, assets }) {
  const damageTypes = sites.flatMap(({ id: siteId }) =>
    Object.keys(SAMPLE_PHOTOS_BY_LABEL).map((label) => buildDamageType({ siteId, label })),
  );
  const operator = users.find(({ role }) => role === "operator");
  const supervisor = users.find(({ role }) => role === "supervisor");
  const damagedAsset = assets.find(({ wmsId }) => wmsId === "LPN0006");
  damagedAsset.status = "damaged";

  const submittedReport = buildDamageReport({
    asset: damagedAsset,
    damageType: damageTypes[0],
    author: operator,
    createdAt: getPastInstant(40),
    severity: "major",
    note: "Two cartons on the bottom layer are crushed.",
  });
  const resolvedReport = buildDamageReport({
    asset: assets.find(({ wmsId }) => wmsId === "LPN0005"),
    damageType: damageTypes[1],
    author: supervisor,
    createdAt: getPastInstant(28 * 60),
  });
  setReportStatus(resolvedReport, {
    status: "resolved",
    user: supervisor,
    note: "Rewrapped before loading.",
    at: getPastInstant(27 * 60),
  });
  return { damageTypes, damageReports: [submittedReport, resolvedReport], declaredPhotoIds: {} };
}
