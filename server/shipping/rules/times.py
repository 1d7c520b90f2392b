from datetime import UTC, datetime

# Stands in for a null end time in comparisons.
MAX_TIME = datetime.max.replace(tzinfo=UTC)
# Earlier than any time that the feed accepts.
MIN_TIME = datetime(1970, 1, 1, tzinfo=UTC)


def format_time(time: datetime) -> str:
    return time.astimezone(UTC).isoformat().replace("+00:00", "Z")
