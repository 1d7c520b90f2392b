from abc import ABC, abstractmethod
from collections.abc import Iterator
from typing import cast

from django.core.files.storage import Storage, default_storage

CHUNK_SIZE_BYTES = 256 * 1024


class MediaStorage(Storage, ABC):
    @abstractmethod
    def read_range(self, name: str, byte_range: range) -> Iterator[bytes]:
        """Yields byte_range of the file in chunks of CHUNK_SIZE_BYTES, and fetches no more."""

    @abstractmethod
    def check_access(self) -> None:
        """Raises the backend's error if the storage is unavailable."""


def get_media_storage() -> MediaStorage:
    return cast(MediaStorage, default_storage)
