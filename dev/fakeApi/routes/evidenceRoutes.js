import { findInScope, paginateRows } from "../routeHelpers";
import { getShipmentSample } from "./shipmentRoutes";

const findFileName = (request) => findInScope(request.records.evidence, request).fileName;

export const evidenceRoutes = [
  {
    method: "GET",
    path: "/shipments/{id}/evidence",
    sampleRequest: getShipmentSample,
    handle(request) {
      const shipment = findInScope(request.records.shipments, request);
      const evidence = request.records.evidence
        .filter((item) => item.shipmentId === shipment.id)
        .map((item) => ({ ...item, fileName: undefined }));
      return paginateRows(evidence, request.query);
    },
  },
  { method: "GET", path: "/evidence/{id}/media", isFile: true, handle: findFileName },
  {
    method: "GET",
    path: "/evidence/{id}/thumbnail",
    isFile: true,
    handle: (request) => findFileName(request).replace(".mp4", ".jpg"),
  },
];
