from collections.abc import Iterator
from contextlib import closing

from boto3.s3.transfer import TransferConfig
from botocore.config import Config
from storages.backends.s3 import S3Storage

from core.storage.base import CHUNK_SIZE_BYTES, MediaStorage


class S3MediaStorage(S3Storage, MediaStorage):
    file_overwrite = False
    # By default an opened file is held in memory whole, and an upload buffers ten 8 MB parts.
    max_memory_size = CHUNK_SIZE_BYTES
    transfer_config = TransferConfig(use_threads=False)
    client_config = Config(
        connect_timeout=3,
        read_timeout=30,
        retries={"mode": "standard", "total_max_attempts": 2},
        max_pool_connections=50,
    )

    def exists(self, name: str) -> bool:
        # S3Storage.exists creates a boto3 session for each thread: under ASGI, for each request.
        try:
            self.size(name)
        except FileNotFoundError:
            return False
        return True

    def read_range(self, name: str, byte_range: range) -> Iterator[bytes]:
        response = self.bucket.Object(name).get(Range=f"bytes={byte_range[0]}-{byte_range[-1]}")
        with closing(response["Body"]) as body:
            yield from body.iter_chunks(CHUNK_SIZE_BYTES)

    def check_access(self) -> None:
        self.bucket.meta.client.head_bucket(Bucket=self.bucket_name)
