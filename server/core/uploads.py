import hashlib

from django.core.files import File
from rest_framework.exceptions import APIException

MEGABYTE = 1024 * 1024


class PayloadTooLargeError(APIException):
    status_code = 413
    default_code = "payload_too_large"


def check_file_size(file: File, max_size_bytes: int) -> None:
    if file.size > max_size_bytes:
        raise PayloadTooLargeError(f"The file is larger than {max_size_bytes // MEGABYTE} MB.")


def compute_sha256(file: File) -> str:
    digest = hashlib.sha256()
    for chunk in file.chunks():
        digest.update(chunk)
    return digest.hexdigest()
