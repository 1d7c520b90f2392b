from collections.abc import Mapping
from dataclasses import dataclass, field
from enum import StrEnum

# From a heading to a field name, or to None for a column to ignore.
ColumnMapping = Mapping[str, str | None]


class DateOrder(StrEnum):
    DAY_FIRST = "dmy"
    MONTH_FIRST = "mdy"


class DecimalSeparator(StrEnum):
    POINT = "point"
    COMMA = "comma"


@dataclass(frozen=True)
class ParseOptions:
    """What the caller states where the file itself is ambiguous."""

    column_mapping: ColumnMapping = field(default_factory=dict)
    date_order: DateOrder | None = None
    decimal_separator: DecimalSeparator | None = None
