from abc import ABC, abstractmethod
from collections.abc import Iterator

from django.core.files.storage import Storage

CHUNK_SIZE_BYTES = 256 * 1024


class MediaStorage(Storage, ABC):
    """A storage that reads part of a file without fetching the rest."""

    @abstractmethod
    def read_range(self, name: str, byte_range: range) -> Iterator[bytes]:
        """Yields byte_range of the file in chunks of at most CHUNK_SIZE_BYTES."""
