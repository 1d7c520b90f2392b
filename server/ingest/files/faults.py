"""The reasons for which a file is rejected."""

from collections.abc import Iterable
from dataclasses import dataclass

MAX_QUOTED_LENGTH = 60


@dataclass(frozen=True, slots=True)
class Fault:
    """row_number counts from 1, as a spreadsheet does. heading names the column."""

    cause: str
    remedy: str
    row_number: int | None = None
    heading: str | None = None

    def __str__(self) -> str:
        position = f"Row {self.row_number}" if self.row_number else "File"
        if self.heading:
            position += f", column {quote_value(self.heading)}"
        return f"{position}: {self.cause} {self.remedy}"


class FileRejectedError(Exception):
    def __init__(self, faults: Iterable[Fault]) -> None:
        self.faults = sorted(dict.fromkeys(faults), key=lambda fault: fault.row_number or 0)
        count_text = "1 fault" if len(self.faults) == 1 else f"{len(self.faults):,} faults"
        super().__init__(f"Nothing was imported: the file has {count_text}.")


class CellError(Exception):
    """A cell parser's fault, to which the caller adds the row and the column."""

    def __init__(self, cause: str, remedy: str) -> None:
        super().__init__(f"{cause} {remedy}")
        self.cause = cause
        self.remedy = remedy


def quote_value(value: object) -> str:
    """Quotes value for a message, shortened and with control characters escaped."""
    text = str(value)
    return repr(text if len(text) <= MAX_QUOTED_LENGTH else f"{text[:MAX_QUOTED_LENGTH]}...")


def raise_faults(faults: list[Fault]) -> None:
    """Raises FileRejectedError unless faults is empty."""
    if faults:
        raise FileRejectedError(faults)
