export const SHIPMENT_STATUSES = [
  "planned",
  "picking",
  "loading",
  "loaded",
  "dispatched",
  "delivered",
  "cancelled",
];

const TONES_BY_STATUS = {
  picking: "info",
  staged: "info",
  loading: "warning",
  loaded: "success",
  dispatched: "info",
  delivered: "success",
  cancelled: "danger",
  damaged: "danger",
  damage_reported: "danger",
  unloaded: "warning",
  queued: "warning",
  failed: "danger",
  refused: "danger",
  submitted: "danger",
  acknowledged: "info",
  resolved: "success",
  invited: "info",
};

export function getStatusTone(status) {
  return TONES_BY_STATUS[status] ?? "neutral";
}

/** Turns an API value such as "damage_reported" into "Damage reported". */
export function getStatusLabel(status) {
  return status[0].toUpperCase() + status.slice(1).replaceAll("_", " ");
}
