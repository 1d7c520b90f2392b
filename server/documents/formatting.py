import re
from datetime import date


def join_details(*details: str | None) -> str:
    return " · ".join(filter(None, details))


def format_count(count: int, noun: str) -> str:
    return f"1 {noun}" if count == 1 else f"{count:,} {noun}s"


def format_weight(weight_kg: float | None) -> str | None:
    if weight_kg is None:
        return None
    return f"{weight_kg:,.3f}".rstrip("0").rstrip(".") + " kg"


def format_dock(dock: str) -> str:
    """Sites name their docks "D3", "3" or "Dock 3"."""
    return dock if re.match(r"(dock|door)\b", dock, re.IGNORECASE) else f"Dock {dock}"


def format_date(day: date) -> str:
    return f"{day.day} {day:%b %Y}"
