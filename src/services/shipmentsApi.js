import { api } from "@/services/api";
import {
  defineCompleteList,
  definePagedList,
  getListTags,
  getRecordTags,
} from "@/services/endpointHelpers";

export const shipmentsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listShipments: build.infiniteQuery(
      definePagedList({
        getRequest: (filters) => ({ url: "/shipments", params: filters }),
        getTags: (shipments) => getListTags("Shipment", shipments),
      }),
    ),
    getShipment: build.query({
      query: (id) => ({ url: `/shipments/${id}` }),
      providesTags: (_shipment, _error, id) => [{ type: "Shipment", id }],
    }),
    listShipmentAssets: build.query(
      defineCompleteList({
        getRequest: (id) => ({ url: `/shipments/${id}/assets` }),
        getTags: (assets, id) => [{ type: "Shipment", id }, ...getRecordTags("Asset", assets)],
      }),
    ),
    listShipmentEvidence: build.query(
      defineCompleteList({
        getRequest: (id) => ({ url: `/shipments/${id}/evidence` }),
        getTags: (_evidence, id) => [{ type: "Shipment", id }],
      }),
    ),
  }),
});
