import { api } from "@/services/api";
import { defineCompleteList, getRecordTags, LIST_ID } from "@/services/endpointHelpers";

const SHIPMENT_LIST_TAG = { type: "Shipment", id: LIST_ID };

function getLoadCheckTags(loadCheck, _error, shipmentId) {
  if (!loadCheck) return [{ type: "Shipment", id: shipmentId }];
  const assetTags = loadCheck.discrepancies
    .filter(({ assetId }) => assetId)
    .map(({ assetId }) => ({ type: "Asset", id: assetId }));
  return [...getRecordTags("Shipment", loadCheck.shipments), ...assetTags];
}

function getChangedShipmentTags(_result, error, { shipmentId }) {
  return error ? [] : [SHIPMENT_LIST_TAG, { type: "Shipment", id: shipmentId }];
}

export const loadCheckApi = api.injectEndpoints({
  endpoints: (build) => ({
    getLoadCheck: build.query({
      query: (shipmentId) => ({ url: `/shipments/${shipmentId}/load-check` }),
      providesTags: getLoadCheckTags,
    }),
    listLoadAlerts: build.query(
      defineCompleteList({
        getRequest: (siteId) => ({ url: "/load-alerts", params: { siteId } }),
        getTags: () => [SHIPMENT_LIST_TAG],
      }),
    ),
    assignDock: build.mutation({
      query: ({ shipmentId, ...data }) => ({
        url: `/shipments/${shipmentId}/dock`,
        method: "PUT",
        data,
      }),
      invalidatesTags: getChangedShipmentTags,
    }),
    dismissDiscrepancy: build.mutation({
      query: ({ shipmentId, ...data }) => ({
        url: `/shipments/${shipmentId}/load-check/dismissals`,
        method: "POST",
        data,
      }),
      invalidatesTags: getChangedShipmentTags,
    }),
  }),
});
