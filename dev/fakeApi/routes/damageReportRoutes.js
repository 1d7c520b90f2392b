import { isOpen } from "@/domain/damageReports";

import {
  buildDamageReport,
  buildPhotoFields,
  SAMPLE_PHOTOS_BY_LABEL,
  setReportStatus,
} from "../createDamageRecords";
import { buildAssetEvent, buildId } from "../recordBuilders";
import { filterBySite, findInScope, paginateRows, RouteError } from "../routeHelpers";

const FILTER_NAMES = ["status", "typeId", "assetId", "shipmentId", "createdBy"];

const findReport = (request) => findInScope(request.records.damageReports, request);
const getSampleParams = ({ damageReports }) => ({ id: damageReports[0].id });

function refuseField(name, message) {
  throw new RouteError(422, "validation_failed", `${name}: ${message}`, { [name]: [message] });
}

function updateAssetStatus({ assets, damageReports }, assetId) {
  const asset = assets.find(({ id }) => id === assetId);
  const isDamaged = damageReports.some((report) => report.assetId === assetId && isOpen(report));
  asset.status = isDamaged ? "damaged" : asset.movementStatus;
  return asset;
}

function createReport({ body: { photoIds, ...fields }, user, records }) {
  const storedReport = records.damageReports.find(({ id }) => id === fields.id);
  if (storedReport && storedReport.status !== "draft") return storedReport;

  const asset = records.assets.find(({ wmsId }) => wmsId === fields.wmsId);
  const damageType = records.damageTypes.find(({ id }) => id === fields.typeId);
  if (!asset) refuseField("wmsId", "No pallet on this site has this WMS ID.");
  if (!damageType.active)
    refuseField("typeId", "This damage type has been retired. Choose another.");

  const receivedPhotoIds = photoIds.filter((photoId) =>
    storedReport?.photos.some(({ id }) => id === photoId),
  );
  const draft = buildDamageReport({
    ...fields,
    ...buildPhotoFields(fields.id, receivedPhotoIds),
    asset,
    damageType,
    author: user,
    shipmentNumber: records.shipments.find(({ id }) => id === fields.shipmentId)?.number ?? null,
    status: "draft",
    history: [],
  });
  records.declaredPhotoIds[draft.id] = photoIds;
  records.damageReports = [draft, ...records.damageReports.filter(({ id }) => id !== draft.id)];
  return draft;
}

function addPhoto(request) {
  const { body, user, records } = request;
  const report = findReport(request);
  const photoIds = new Set([...report.photos.map(({ id }) => id), ...body.getAll("photoId")]);
  Object.assign(report, buildPhotoFields(report.id, [...photoIds]));

  if (
    report.status === "draft" &&
    records.declaredPhotoIds[report.id].every((id) => photoIds.has(id))
  ) {
    setReportStatus(report, { status: "submitted", user });
    const asset = updateAssetStatus(records, report.assetId);
    records.assetEvents.push(
      buildAssetEvent({ asset, type: "damage_reported", source: "user", at: report.createdAt }),
    );
  }
  return report;
}

function findPhotoFileName(request) {
  return (
    SAMPLE_PHOTOS_BY_LABEL[findReport(request).typeLabel] ?? SAMPLE_PHOTOS_BY_LABEL["Torn wrap"]
  );
}

export const damageReportRoutes = [
  {
    method: "GET",
    path: "/damage-reports",
    handle(request) {
      const { query, user, records } = request;
      const reports = filterBySite(records.damageReports, request)
        .filter((report) => report.status !== "draft" || report.createdBy === user.id)
        .filter((report) =>
          FILTER_NAMES.every((name) => !query[name] || report[name] === query[name]),
        );
      return paginateRows(reports, query);
    },
  },
  {
    method: "POST",
    path: "/damage-reports",
    status: 201,
    sampleRequest: ({ assets, damageTypes }) => ({
      body: {
        id: buildId("sampleReport"),
        wmsId: assets[0].wmsId,
        typeId: damageTypes[0].id,
        photoIds: [buildId("samplePhoto")],
      },
    }),
    handle: createReport,
  },
  {
    method: "GET",
    path: "/damage-reports/{id}",
    sampleRequest: (records) => ({ params: getSampleParams(records) }),
    handle: findReport,
  },
  {
    method: "PATCH",
    path: "/damage-reports/{id}",
    roles: ["supervisor", "admin"],
    sampleRequest: (records) => ({
      params: getSampleParams(records),
      body: { status: "resolved", note: "Repacked." },
    }),
    handle(request) {
      const report = findReport(request);
      setReportStatus(report, { ...request.body, user: request.user });
      updateAssetStatus(request.records, report.assetId);
      return report;
    },
  },
  {
    method: "POST",
    path: "/damage-reports/{id}/photos",
    sampleRequest(records) {
      const body = new FormData();
      body.append("photoId", records.damageReports[0].photos[0].id);
      return { params: getSampleParams(records), body };
    },
    handle: addPhoto,
  },
  {
    method: "GET",
    path: "/damage-reports/{id}/photos/{photo_id}",
    isFile: true,
    handle: findPhotoFileName,
  },
  {
    method: "GET",
    path: "/damage-reports/{id}/photos/{photo_id}/thumbnail",
    isFile: true,
    handle: findPhotoFileName,
  },
];
