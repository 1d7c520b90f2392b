import os
import tempfile
from collections.abc import Iterator
from pathlib import Path
from typing import IO, Any

from django.core.files.storage import FileSystemStorage

from core.storage.base import CHUNK_SIZE_BYTES, MediaStorage


class LocalMediaStorage(FileSystemStorage, MediaStorage):
    def save(self, name: str | None, content: IO[Any], max_length: int | None = None) -> str:
        """Flushes the file to disk, so that a power failure cannot leave a row without it."""
        saved_name = super().save(name, content, max_length)
        with self.open(saved_name) as file:
            os.fsync(file.fileno())
        return saved_name

    def read_range(self, name: str, byte_range: range) -> Iterator[bytes]:
        with self.open(name) as file:
            file.seek(byte_range.start)
            for offset in byte_range[::CHUNK_SIZE_BYTES]:
                yield file.read(min(CHUNK_SIZE_BYTES, byte_range.stop - offset))

    def check_access(self) -> None:
        Path(self.location).mkdir(parents=True, exist_ok=True)
        with tempfile.TemporaryFile(dir=self.location) as file:
            file.write(b"\0")
