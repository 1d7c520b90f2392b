import re

MAX_PART_LENGTH = 50


def build_file_name(parts: list[str], extension: str) -> str:
    """Joins parts with hyphens. Of each part, only letters, digits and underscores remain."""
    safe_parts = (re.sub(r"\W+", "-", part)[:MAX_PART_LENGTH].strip("-") for part in parts)
    return f"{'-'.join(filter(None, safe_parts))}.{extension}"
