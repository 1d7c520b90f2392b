import re

MAX_DOCK_LENGTH = 50
MAX_MARKER_LENGTH = 500


def normalize_dock(dock: str) -> str:
    """Returns the key by which dock names compare: case and outer spaces are ignored."""
    return dock.strip().upper()


def normalize_plate(truck_plate: str) -> str:
    """Returns the key by which plates compare: case, spaces and hyphens are ignored."""
    return re.sub(r"[\s-]", "", truck_plate).upper()


def build_dock_sort_key(dock: str) -> str:
    """Pads each number in dock with zeros, so that "D2" sorts before "D10"."""
    return re.sub(r"\d+", lambda match: match.group().zfill(8), normalize_dock(dock))


def build_search_text(*values: str | None) -> str:
    """Joins values in upper case, so that one trigram index serves a search of them all."""
    return "\n".join(value.upper() for value in values if value)
