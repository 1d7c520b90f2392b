// Marker code normalization. server/shipping/rules/markers.py applies the same rules on the server.

// ASCII control characters, spaces and AIM symbology identifiers, such as "]C1".
const PREFIX_PATTERN = /^(?:[\x00-\x20]|\][A-Za-z][0-9A-Za-z])+/;
const SUFFIX_PATTERN = /[\x00-\x20]+$/;

const BARE_SSCC_PATTERN = /^\d{18}$/;
const SPACED_SSCC_PATTERN = /^(?:00)?((?: *\d){18})$/;
const BRACKETED_SSCC_PATTERN = /\(00\)((?: *\d){18})(?! *\d)/;
const DIGITAL_LINK_PATTERN = /^https?:\/\/[^?#]+\/00\/(\d{18})\/?(?:[?#]|$)/i;

const ISO_15434_GS1_HEADER_PATTERN = /^\[\)>\x1e05\x1d/;
// GS, or the "#" that keyboard scanners are set to send in its place.
const FIELD_SEPARATOR_PATTERN = /[\x1d#]/;
const APPLICATION_IDENTIFIER_PATTERN = /^\d{2}/;
// Only elements of predefined length can precede the SSCC without a field separator.
const SSCC_FIELD_PATTERN =
  /^(?:0[1-3]\d{14}|04\d{16}|1[1-9]\d{6}|20\d{2}|3[1-6]\d{8}|41\d{14})*00(\d{18})(?:\d{2}|$)/;

// A product number (01, 02), a date before further data (11 to 17), or a lot (10) that has a letter.
const CONTENTS_PATTERN = /^(?:0[12]\d{14}|1[1-7]\d{2}[01]\d[0-3]\d{3}.|10.*[A-Z])/;

const RELEASED_MARKER_STATUSES = ["dispatched", "delivered"];
const MAX_DISPLAY_LENGTH = 40;

/** Returns the 18-digit SSCC that `text` holds, or else `text` without scanner prefix and suffix. */
export function normalizeMarkerCode(text) {
  // An offline lookup normalizes thousands of stored markers, most of which have this form.
  if (BARE_SSCC_PATTERN.test(text)) return text;
  const code = text.replace(PREFIX_PATTERN, "").replace(SUFFIX_PATTERN, "");
  const candidate = matchSscc(code)?.[1].replaceAll(" ", "");
  return candidate && isSscc(candidate) ? candidate : code;
}

/** Matches `text` exactly, or else by its normalized form. A dispatched asset holds no marker. */
export function findAssetByMarker(assets, text) {
  const holders = assets.filter(
    (asset) => !RELEASED_MARKER_STATUSES.includes(asset.movementStatus),
  );
  const code = normalizeMarkerCode(text);
  return (
    holders.find(({ markerCode }) => markerCode === text) ??
    holders.find(({ markerCode }) => normalizeMarkerCode(markerCode) === code)
  );
}

/** Returns a scanned text in a form that fits into a message. */
export function formatMarkerCode(text) {
  const code = normalizeMarkerCode(text).replace(/[\x00-\x1f]/g, " ");
  return code.length > MAX_DISPLAY_LENGTH ? `${code.slice(0, MAX_DISPLAY_LENGTH)}…` : code;
}

/** Tells whether `text` looks like a GS1 barcode that describes a pallet's contents only. */
export function isContentsBarcode(text) {
  const code = normalizeMarkerCode(text);
  return !isSscc(code) && CONTENTS_PATTERN.test(code.replace(/[()]/g, ""));
}

/** Tells whether `code` is 18 digits that end in a correct GS1 check digit. */
function isSscc(code) {
  if (!BARE_SSCC_PATTERN.test(code)) return false;
  const weightedDigits = [...code].map((digit, index) => Number(digit) * (index % 2 === 0 ? 3 : 1));
  return weightedDigits.reduce((sum, value) => sum + value) % 10 === 0;
}

function matchSscc(code) {
  if (code.startsWith("(")) return BRACKETED_SSCC_PATTERN.exec(code);
  return (
    SPACED_SSCC_PATTERN.exec(code) ??
    DIGITAL_LINK_PATTERN.exec(code) ??
    matchSsccElement(code.replace(ISO_15434_GS1_HEADER_PATTERN, ""))
  );
}

function matchSsccElement(elementString) {
  for (const field of elementString.split(FIELD_SEPARATOR_PATTERN)) {
    if (!APPLICATION_IDENTIFIER_PATTERN.test(field)) return null;
    const match = SSCC_FIELD_PATTERN.exec(field);
    if (match) return match;
  }
  return null;
}
