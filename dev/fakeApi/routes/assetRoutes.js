import { filterBySite, findInScope, matchesSearch, paginateRows } from "../routeHelpers";

const getAssetSample = ({ assets }) => ({ params: { id: assets[0].id } });

export const assetRoutes = [
  {
    method: "GET",
    path: "/assets",
    handle(request) {
      const { q, wmsId } = request.query;
      const assets = filterBySite(request.records.assets, request).filter(
        (asset) =>
          matchesSearch(q, [asset.wmsId, asset.markerCode, asset.sku]) &&
          (!wmsId || asset.wmsId === wmsId),
      );
      return paginateRows(assets, request.query);
    },
  },
  {
    method: "GET",
    path: "/assets/{id}",
    sampleRequest: getAssetSample,
    handle: (request) => findInScope(request.records.assets, request),
  },
  {
    method: "GET",
    path: "/assets/{id}/events",
    sampleRequest: getAssetSample,
    handle(request) {
      const asset = findInScope(request.records.assets, request);
      const events = request.records.assetEvents
        .filter((event) => event.assetId === asset.id)
        .sort((first, second) => second.at.localeCompare(first.at));
      return paginateRows(events, request.query);
    },
  },
];
