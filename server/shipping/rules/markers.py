"""Marker code normalization. src/domain/markers.js applies the same rules in the app."""

import re

# ASCII control characters and the space, which scanners add as prefixes and suffixes.
PADDING_CHARACTERS = "".join(chr(code_point) for code_point in range(0x21))
# Padding and AIM symbology identifiers, such as "]C1".
PREFIX_PATTERN = re.compile(r"\A(?:[\x00-\x20]|\][A-Za-z][0-9A-Za-z])+")

SPACED_SSCC_PATTERN = re.compile(r"(?:00)?((?: *[0-9]){18})")
BRACKETED_SSCC_PATTERN = re.compile(r"\(00\)((?: *[0-9]){18})(?! *[0-9])")
DIGITAL_LINK_PATTERN = re.compile(
    r"https?://[^?#]+/00/([0-9]{18})/?(?:[?#]|\Z)", re.IGNORECASE | re.ASCII
)

ISO_15434_GS1_HEADER = "[)>\x1e05\x1d"
# GS, or the "#" that keyboard scanners are set to send in its place.
FIELD_SEPARATOR_PATTERN = re.compile(r"[\x1d#]")
APPLICATION_IDENTIFIER_PATTERN = re.compile(r"[0-9]{2}")
# Only elements of predefined length can precede the SSCC without a field separator.
FIXED_LENGTH_ELEMENT = (
    r"0[1-3][0-9]{14}|04[0-9]{16}|1[1-9][0-9]{6}|20[0-9]{2}|3[1-6][0-9]{8}|41[0-9]{14}"
)
SSCC_FIELD_PATTERN = re.compile(rf"(?:{FIXED_LENGTH_ELEMENT})*00([0-9]{{18}})(?:[0-9]{{2}}|\Z)")


def normalize_marker_code(text: str) -> str:
    """Returns the 18-digit SSCC that text holds, or else text without scanner prefix and suffix."""
    code = PREFIX_PATTERN.sub("", text).rstrip(PADDING_CHARACTERS)
    match = match_sscc(code)
    if match is None:
        return code
    sscc = match.group(1).replace(" ", "")
    return sscc if compute_check_digit(sscc[:-1]) == sscc[-1] else code


def compute_check_digit(digits: str) -> str:
    """Returns the GS1 modulo 10 check digit of digits."""
    total = 3 * sum(map(int, digits[::-2])) + sum(map(int, digits[-2::-2]))
    return str(-total % 10)


def match_sscc(code: str) -> re.Match[str] | None:
    if code.startswith("("):
        return BRACKETED_SSCC_PATTERN.search(code)
    return (
        SPACED_SSCC_PATTERN.fullmatch(code)
        or DIGITAL_LINK_PATTERN.match(code)
        or match_sscc_element(code.removeprefix(ISO_15434_GS1_HEADER))
    )


def match_sscc_element(element_string: str) -> re.Match[str] | None:
    for field in FIELD_SEPARATOR_PATTERN.split(element_string):
        if not APPLICATION_IDENTIFIER_PATTERN.match(field):
            return None
        if match := SSCC_FIELD_PATTERN.match(field):
            return match
    return None
