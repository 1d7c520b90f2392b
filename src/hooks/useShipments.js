import { skipToken } from "@reduxjs/toolkit/query";
import { useSelector } from "react-redux";

import { usePagedList } from "@/hooks/usePagedList";
import { useRecord } from "@/hooks/useRecord";
import { useRemoteData } from "@/hooks/useRemoteData";
import { shipmentsApi } from "@/services/shipmentsApi";
import { selectSiteId } from "@/store/sessionSlice";

const { endpoints } = shipmentsApi;

/** Lists the selected site's shipments. `filters` holds query parameters of GET /shipments. */
export function useShipments(filters) {
  const siteId = useSelector(selectSiteId);
  return usePagedList(endpoints.listShipments, { siteId, ...filters });
}

export function useShipment(shipmentId) {
  return useRecord(endpoints.getShipment, shipmentId);
}

export function useShipmentAssets(shipmentId) {
  return useRemoteData(endpoints.listShipmentAssets, shipmentId ?? skipToken);
}

export function useShipmentEvidence(shipmentId) {
  return useRemoteData(endpoints.listShipmentEvidence, shipmentId);
}
