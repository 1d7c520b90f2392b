// The damage form's values. Each field that the server validates has the API's name.

export const EMPTY_VALUES = {
  photos: [],
  wmsId: "",
  assetId: null,
  shipmentId: null,
  shipmentNumber: null,
  typeId: null,
  typeLabel: null,
  severity: null,
  note: "",
};

export function getAssetValues({ id, siteId, wmsId, shipmentId, shipmentNumber }) {
  return { assetId: id, siteId, wmsId, shipmentId, shipmentNumber };
}

export function getShipmentValues({ id, siteId, number }) {
  return { shipmentId: id, siteId, shipmentNumber: number };
}

export function getJobValues({ report: { photoIds, ...fields }, photoUris }) {
  return { ...fields, photos: photoIds.map((id, index) => ({ id, uri: photoUris[index] })) };
}
