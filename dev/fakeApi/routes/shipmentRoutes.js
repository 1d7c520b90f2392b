import { filterBySite, findInScope, matchesSearch, paginateRows } from "../routeHelpers";

const LOADED_STATUSES = ["loaded", "dispatched", "delivered"];

export const getShipmentSample = ({ shipments }) => ({ params: { id: shipments[0].id } });

/** Returns the ShipmentAsset rows of `shipment`. */
export function listManifest(shipment, { assets }) {
  return assets
    .filter((asset) => asset.shipmentId === shipment.id)
    .map((asset) =>
      LOADED_STATUSES.includes(asset.movementStatus)
        ? {
            ...asset,
            isLoaded: true,
            loadedAt: asset.updatedAt,
            loadDock: shipment.dock,
            loadSource: "vision",
          }
        : { ...asset, isLoaded: false, loadedAt: null, loadDock: null, loadSource: null },
    );
}

function matchesFilters(shipment, { q, status, atDock, dateFrom, dateTo }) {
  const { number, wmsShipmentId, truckPlate, orderReference, shippingDate } = shipment;
  return (
    matchesSearch(q, [number, wmsShipmentId, truckPlate, orderReference]) &&
    (!status || shipment.status === status) &&
    (!atDock || shipment.isAtDock) &&
    (!dateFrom || shippingDate >= dateFrom) &&
    (!dateTo || shippingDate <= dateTo)
  );
}

export const shipmentRoutes = [
  {
    method: "GET",
    path: "/shipments",
    handle(request) {
      const shipments = filterBySite(request.records.shipments, request)
        .filter((shipment) => matchesFilters(shipment, request.query))
        .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt));
      return paginateRows(shipments, request.query);
    },
  },
  {
    method: "GET",
    path: "/shipments/{id}",
    sampleRequest: getShipmentSample,
    handle: (request) => findInScope(request.records.shipments, request),
  },
  {
    method: "GET",
    path: "/shipments/{id}/assets",
    sampleRequest: getShipmentSample,
    handle(request) {
      const shipment = findInScope(request.records.shipments, request);
      return paginateRows(listManifest(shipment, request.records), request.query);
    },
  },
];
