"""The parser for cells that hold a date and a time of day."""

import re
from contextlib import suppress
from datetime import UTC, date, datetime, time
from functools import lru_cache
from zoneinfo import ZoneInfo

from ingest.files.faults import CellError, quote_value
from ingest.files.options import DateOrder
from ingest.files.sheet_rows import Cell

TIMESTAMP_PATTERN = re.compile(r"(?P<date>.{6,30}?)[\sT,]+(?P<time>\d{1,2}:\d{2}.{0,20})")
DATE_SEPARATOR_PATTERN = re.compile(r"[\s,./-]+")

# The formats apply after each separator has become one space.
UNAMBIGUOUS_DATE_FORMATS = ["%Y %m %d", "%d %b %Y", "%d %B %Y", "%b %d %Y", "%B %d %Y"]
DAY_FIRST_FORMAT = "%d %m %Y"
MONTH_FIRST_FORMAT = "%m %d %Y"
DATE_FORMATS_BY_ORDER = {
    DateOrder.DAY_FIRST: [DAY_FIRST_FORMAT, "%d %m %y", "%d %b %y"],
    DateOrder.MONTH_FIRST: [MONTH_FIRST_FORMAT, "%m %d %y"],
}
# Systems write years such as 1900, 1970 and 9999 for "no date".
PLAUSIBLE_YEARS = range(2000, 2100)
FORMAT_REMEDY = "Write the date and the time of day, as in 2027-01-05 06:14."


def interpret_date(text: str, date_formats: list[str]) -> list[date]:
    """Returns the distinct dates that text gives in date_formats, earliest first."""
    spaced_text = DATE_SEPARATOR_PATTERN.sub(" ", text).strip()
    dates = set()
    for date_format in date_formats:
        with suppress(ValueError):
            dates.add(datetime.strptime(spaced_text, date_format).date())  # noqa: DTZ007
    return sorted(dates)


@lru_cache(maxsize=1024)
def parse_date(text: str, date_order: DateOrder | None) -> date:
    if date_order:
        order_formats = DATE_FORMATS_BY_ORDER[date_order]
    elif "." in text:
        # The countries that write dates with dots put the day before the month.
        order_formats = [DAY_FIRST_FORMAT]
    else:
        order_formats = [DAY_FIRST_FORMAT, MONTH_FIRST_FORMAT]
    dates = interpret_date(text, UNAMBIGUOUS_DATE_FORMATS + order_formats)
    if len(dates) > 1:
        raise CellError(
            f"{quote_value(text)} can mean {dates[0]:%d %B} or {dates[1]:%d %B}.",
            "Set dateOrder to dmy or mdy.",
        )
    if not dates and date_order:
        raise CellError(
            f"{quote_value(text)} is not a date with dateOrder {date_order}.",
            "Correct the date or dateOrder.",
        )
    if not dates:
        raise CellError(
            f"{quote_value(text)} is not a date with a four-digit year.",
            "Write it as in 2027-01-05. For two-digit years, set dateOrder to dmy or mdy.",
        )
    return dates[0]


def parse_time_of_day(text: str) -> time:
    compact_text = "".join(text.upper().split()).replace("UTC", "Z")
    try:
        if compact_text.endswith(("AM", "PM")):
            time_format = "%I:%M%p" if compact_text.count(":") == 1 else "%I:%M:%S%p"
            return datetime.strptime(compact_text, time_format).time()  # noqa: DTZ007
        hour, _, remainder = compact_text.partition(":")
        return time.fromisoformat(f"{hour:0>2}:{remainder}")
    except ValueError as error:
        raise CellError(f"{quote_value(text)} is not a time of day.", FORMAT_REMEDY) from error


def attach_zone(local_time: datetime, zone: ZoneInfo) -> datetime:
    zoned_time = local_time.replace(tzinfo=zone)
    if zoned_time.utcoffset() != zoned_time.replace(fold=1).utcoffset():
        raise CellError(
            f"The clock change in {zone.key} skips or repeats {local_time:%Y-%m-%d %H:%M}.",
            f"Add the UTC offset, as in {zoned_time.isoformat(' ', 'minutes')}.",
        )
    return zoned_time


def parse_timestamp(cell: Cell, zone: ZoneInfo, date_order: DateOrder | None) -> datetime:
    """Returns the time in UTC. A cell without a UTC offset is read in zone."""
    if isinstance(cell, datetime):
        timestamp = cell
    elif match := TIMESTAMP_PATTERN.fullmatch(str(cell)):
        timestamp = datetime.combine(
            parse_date(match["date"], date_order), parse_time_of_day(match["time"])
        )
    else:
        raise CellError(f"{quote_value(cell)} is not a date with a time of day.", FORMAT_REMEDY)
    if timestamp.year not in PLAUSIBLE_YEARS:
        raise CellError(
            f"{quote_value(cell)} is in the year {timestamp.year}.",
            "Correct it, or leave the cell empty if there is no time yet.",
        )
    return (timestamp if timestamp.tzinfo else attach_zone(timestamp, zone)).astimezone(UTC)
