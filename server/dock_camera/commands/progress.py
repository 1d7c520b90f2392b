from collections.abc import Iterable, Iterator

from tqdm import tqdm

from dock_camera.vision.frames import TimedFrame

BAR_FORMAT = "{l_bar}{bar}| {n_fmt}/{total_fmt} s of video [{elapsed}<{remaining}]"


def show_progress(frames: Iterable[TimedFrame], duration_sec: float | None) -> Iterator[TimedFrame]:
    """Yields frames while drawing a progress bar on standard error."""
    total = int(duration_sec) if duration_sec else None
    with tqdm(total=total, bar_format=BAR_FORMAT, leave=False, delay=0.2) as progress:
        for frame, time_sec in frames:
            yield frame, time_sec
            progress.update(int(time_sec) - progress.n)
