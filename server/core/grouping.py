from collections import defaultdict
from collections.abc import Iterable
from typing import Any, TypeVar

Row = TypeVar("Row")


def group_rows(rows: Iterable[Row], attribute: str) -> defaultdict[Any, list[Row]]:
    """Groups rows by the value of attribute, keeping their order."""
    groups = defaultdict(list)
    for row in rows:
        groups[getattr(row, attribute)].append(row)
    return groups
