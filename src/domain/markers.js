// Marker code normalization. server/shipping/rules/markers.py applies the same rules on the server.

// ASCII control characters, spaces and AIM symbology identifiers, such as "]C1".
const PREFIX_PATTERN = /^(?:[\x00-\x20]|\][A-Za-z][0-9A-Za-z])+/;
const SUFFIX_PATTERN = /[\x00-\x20]+$/;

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

/** Returns the 18-digit SSCC that `text` holds, or else `text` without scanner prefix and suffix. */
export function normalizeMarkerCode(text) {
  const code = text.replace(PREFIX_PATTERN, "").replace(SUFFIX_PATTERN, "");
  const candidate = matchSscc(code)?.[1].replaceAll(" ", "");
  return candidate && isSscc(candidate) ? candidate : code;
}

/** Tells whether `code` is 18 digits that end in a correct GS1 check digit. */
export function isSscc(code) {
  if (!/^\d{18}$/.test(code)) return false;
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
