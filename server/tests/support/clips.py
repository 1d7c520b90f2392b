import tempfile
from pathlib import Path

import av
import numpy as np
from PIL import Image

FRAME_RATE = 10
SAMPLE_RATE = 48_000
CODEC_OPTIONS = {"libx265": {"x265-params": "log-level=none"}}


def write_silence(container, stream, duration_sec):
    samples = np.zeros((1, int(SAMPLE_RATE * duration_sec)), dtype=np.int16)
    frame = av.AudioFrame.from_ndarray(samples, format="s16", layout="mono")
    frame.sample_rate = SAMPLE_RATE
    frame.pts = 0
    container.mux(stream.encode(frame))
    container.mux(stream.encode())


def create_clip(
    duration_sec=2,
    codec="libx264",
    movflags="+faststart",
    size=(160, 120),
    pixel_format="yuv420p",
    audio_codec=None,
    rotation_degrees=0,
):
    """Returns an MP4 that, shown by its display rotation, has size and a red top left quadrant."""
    image = Image.new("RGB", size, "blue")
    image.paste("red", (0, 0, size[0] // 2, size[1] // 2))
    image = image.rotate(-rotation_degrees, expand=True)

    with tempfile.TemporaryDirectory() as directory:
        path = Path(directory, "clip.mp4")
        with av.open(path, "w", container_options={"movflags": movflags}) as container:
            video = container.add_stream(codec, FRAME_RATE, CODEC_OPTIONS.get(codec))
            video.codec_context.width, video.codec_context.height = image.size
            video.codec_context.pix_fmt = pixel_format
            video.set_display_rotation(rotation_degrees)
            if audio_codec:
                audio = container.add_stream(audio_codec, SAMPLE_RATE, layout="mono")
                write_silence(container, audio, duration_sec)
            for _ in range(int(duration_sec * FRAME_RATE)):
                container.mux(video.encode(av.VideoFrame.from_image(image)))
            container.mux(video.encode())
        return path.read_bytes()
