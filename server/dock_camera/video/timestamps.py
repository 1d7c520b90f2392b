# B-frames arrive out of presentation order, but by less than this.
MAX_REORDER_SEC = 2


class TimestampNormalizer:
    """Makes presentation timestamps start at 0, fills in missing ones and removes resets."""

    def __init__(self, tick_sec: float, frame_rate: float) -> None:
        self.frame_tick_count = max(1, round(1 / frame_rate / tick_sec))
        self.max_reorder_tick_count = MAX_REORDER_SEC / tick_sec
        self.offset: int | None = None
        self.expected_timestamp = 0

    def normalize_timestamp(self, timestamp: int | None) -> int:
        if timestamp is None:
            normalized = self.expected_timestamp
        else:
            min_timestamp = self.expected_timestamp - self.max_reorder_tick_count
            if self.offset is None or timestamp + self.offset < min_timestamp:
                self.offset = self.expected_timestamp - timestamp
            normalized = timestamp + self.offset
        self.expected_timestamp = max(self.expected_timestamp, normalized + self.frame_tick_count)
        return normalized
