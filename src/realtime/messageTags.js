import { LIST_ID } from "@/services/endpointHelpers";

function getChangedTags(type, ids) {
  // A changed record may have joined a list that does not hold it yet.
  return ids.length === 0 ? [] : [LIST_ID, ...ids].map((id) => ({ type, id }));
}

/** Returns the cache tags that a socket message invalidates. */
export function getMessageTags(message) {
  switch (message.type) {
    case "records_changed":
      return [
        ...getChangedTags("Shipment", message.shipmentIds),
        ...getChangedTags("Asset", message.assetIds),
        ...getChangedTags("DamageReport", message.damageReportIds),
      ];
    case "load_discrepancy":
      return getChangedTags("Shipment", [message.shipmentId]);
    default:
      return [];
  }
}
