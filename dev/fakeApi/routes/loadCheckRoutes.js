import { buildDiscrepancy, buildWrongLoad } from "../loadCheckRecords";
import { getPastInstant } from "../recordBuilders";
import { filterBySite, findInScope, paginateRows, RouteError } from "../routeHelpers";
import { getShipmentSample, listManifest } from "./shipmentRoutes";

const SUPERVISOR_ROLES = ["supervisor", "admin"];

function listWrongLoads(shipment, { wrongLoads }) {
  return wrongLoads.filter((wrongLoad) => wrongLoad.shipment.id === shipment.id);
}

function buildLoadCheck(shipment, records) {
  const { id, number, status, expectedAssetCount, loadedAssetCount } = shipment;
  const wrongLoads = listWrongLoads(shipment, records);
  const manifest = listManifest(shipment, records);
  const discrepancies = [
    ...wrongLoads.filter(({ dismissal }) => !dismissal).map(({ discrepancy }) => discrepancy),
    ...manifest
      .filter((asset) => asset.status === "damaged")
      .map((asset) => buildDiscrepancy({ type: "damaged", asset })),
    ...manifest
      .filter((asset) => !asset.isLoaded)
      .map((asset) => buildDiscrepancy({ type: "missing", asset })),
    ...(shipment.dock
      ? []
      : [buildDiscrepancy({ id: "dock_not_assigned", type: "dock_not_assigned" })]),
  ];
  return {
    isReady:
      discrepancies.length === 0 && loadedAssetCount > 0 && loadedAssetCount === expectedAssetCount,
    expectedAssetCount,
    loadedAssetCount,
    shipments: [{ id, number, status, expectedAssetCount, loadedAssetCount }],
    discrepancies,
    dismissals: wrongLoads
      .filter(({ dismissal }) => dismissal)
      .map(({ discrepancy, dismissal }) => ({ ...discrepancy, ...dismissal })),
    warnings: records.feedStatuses
      .filter(({ dock, isOnline }) => isOnline === false && dock === shipment.dock)
      .map(({ dock, lastSeenAt }) => ({
        type: "camera_offline",
        assetId: null,
        wmsId: null,
        dock,
        lastSeenAt,
      })),
  };
}

function buildAlert({ siteId, shipment, discrepancy }) {
  const { id, type, isAboard, assetId, wmsId, markerCode, dock, at } = discrepancy;
  return {
    discrepancyId: id,
    discrepancyType: type,
    siteId,
    shipmentId: shipment.id,
    shipmentNumber: shipment.number,
    isAboard,
    assetId,
    wmsId,
    markerCode,
    dock,
    at,
  };
}

function addSampleWrongLoad(records) {
  const wrongLoad = buildWrongLoad({ shipment: records.shipments[0], markerCode: "X1" });
  records.wrongLoads.push(wrongLoad);
  return {
    ...getShipmentSample(records),
    body: { discrepancyId: wrongLoad.discrepancy.id, note: "Empty pallet" },
  };
}

export const loadCheckRoutes = [
  {
    method: "GET",
    path: "/shipments/{id}/load-check",
    sampleRequest: getShipmentSample,
    handle: (request) =>
      buildLoadCheck(findInScope(request.records.shipments, request), request.records),
  },
  {
    method: "PUT",
    path: "/shipments/{id}/dock",
    roles: SUPERVISOR_ROLES,
    sampleRequest: (records) => ({ ...getShipmentSample(records), body: { dock: "D2" } }),
    handle(request) {
      const { dock, startedAt = getPastInstant(0) } = request.body;
      const shipment = findInScope(request.records.shipments, request);
      return Object.assign(shipment, { dock, dockStartedAt: startedAt, isAtDock: true });
    },
  },
  {
    method: "POST",
    path: "/shipments/{id}/load-check/dismissals",
    status: 201,
    roles: SUPERVISOR_ROLES,
    sampleRequest: addSampleWrongLoad,
    handle(request) {
      const { body, records, user } = request;
      const shipment = findInScope(records.shipments, request);
      const wrongLoads = listWrongLoads(shipment, records);
      const wrongLoad = wrongLoads.find(({ discrepancy }) => discrepancy.id === body.discrepancyId);
      if (!wrongLoad)
        throw new RouteError(422, "validation_failed", "This load is no longer open.");
      wrongLoad.dismissal = {
        note: body.note,
        dismissedByName: user.displayName,
        dismissedAt: getPastInstant(0),
      };
      shipment.hasDiscrepancy = wrongLoads.some(({ dismissal }) => !dismissal);
      return buildLoadCheck(shipment, records);
    },
  },
  {
    method: "GET",
    path: "/load-alerts",
    sampleRequest: addSampleWrongLoad,
    handle(request) {
      const openLoads = filterBySite(request.records.wrongLoads, request).filter(
        ({ dismissal }) => !dismissal,
      );
      return paginateRows(openLoads.map(buildAlert).reverse(), request.query);
    },
  },
  {
    method: "GET",
    path: "/feed-status",
    handle: (request) =>
      paginateRows(filterBySite(request.records.feedStatuses, request), request.query),
  },
];
