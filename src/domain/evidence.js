import { formatCount, joinDetails } from "@/domain/text";

/** @typedef {import("@/types/api").components["schemas"]["LoadEvidence"]} LoadEvidence */

/**
 * Names what the evidence shows: a pallet, an unknown marker or the whole truck.
 * @param {LoadEvidence} item
 */
export function getEvidenceSubject({ assetWmsId, markerCode }) {
  return assetWmsId ?? (markerCode ? `Unknown marker ${markerCode}` : "Whole truck");
}

/**
 * Groups evidence by subject and dock, in the order of each group's first item.
 * @param {LoadEvidence[]} evidence
 */
export function groupEvidence(evidence) {
  const groupsById = new Map();
  for (const item of evidence) {
    const subject = getEvidenceSubject(item);
    const id = JSON.stringify([subject, item.dock.toUpperCase()]);
    if (!groupsById.has(id)) groupsById.set(id, { id, subject, dock: item.dock, items: [] });
    groupsById.get(id).items.push(item);
  }
  return [...groupsById.values()];
}

/**
 * Says why the evidence does not prove a correct load, or returns null if it does.
 * @param {LoadEvidence} item
 * @param {import("@/types/api").components["schemas"]["ShipmentAsset"][]} manifest
 */
export function getEvidenceWarning({ assetId, markerCode }, manifest) {
  if (!markerCode) return null;
  const asset = manifest.find(({ id }) => id === assetId);
  if (!asset) return "Not part of this shipment";
  return asset.isLoaded ? null : "Not on the truck";
}

/** @param {LoadEvidence[]} evidence */
export function listStills(evidence) {
  return evidence.filter((item) => item.kind === "image");
}

/** Lists the stills of the clip's own subject, or every still if that subject has none. */
export function listStillsForClip(evidence, clip) {
  const stills = listStills(evidence);
  const subject = getEvidenceSubject(clip);
  const subjectStills = stills.filter((still) => getEvidenceSubject(still) === subject);
  return subjectStills.length > 0 ? subjectStills : stills;
}

/** @param {LoadEvidence[]} evidence */
export function formatEvidenceCounts(evidence) {
  const stillCount = listStills(evidence).length;
  return joinDetails(
    formatCount(evidence.length - stillCount, "video"),
    formatCount(stillCount, "still"),
  );
}

/** Formats a duration as m:ss. */
export function formatClipDuration(durationSec) {
  const wholeSeconds = Math.round(durationSec);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, "0")}`;
}
