import { normalizeMarkerCode } from "@/domain/markers";

import { filterBySite, paginateRows, RouteError } from "../routeHelpers";
import { listManifest } from "./shipmentRoutes";

const OPEN_STATUSES = ["planned", "picking", "loading", "loaded"];

export const scanRoutes = [
  {
    method: "GET",
    path: "/assets/by-marker/{code}",
    sampleRequest: ({ assets }) => ({ params: { code: assets[0].markerCode } }),
    handle(request) {
      const code = normalizeMarkerCode(request.params.code);
      const asset = filterBySite(request.records.assets, request).find(
        ({ markerCode }) => markerCode === code,
      );
      if (!asset) throw new RouteError(404, "not_found", "Marker not registered");
      return asset;
    },
  },
  {
    method: "GET",
    path: "/open-shipments",
    handle(request) {
      const { records, query } = request;
      const shipments = filterBySite(records.shipments, request).filter(({ status }) =>
        OPEN_STATUSES.includes(status),
      );
      const { results, nextCursor } = paginateRows(shipments, query);
      const addAssets = (shipment) => ({ ...shipment, assets: listManifest(shipment, records) });
      return { results: results.map(addAssets), nextCursor };
    },
  },
];
