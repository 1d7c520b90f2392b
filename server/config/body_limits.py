"""The largest request body of each route. The first matching path glob applies."""

from core.uploads import MEGABYTE
from damage.api.report_serializers import MAX_PHOTO_SIZE_BYTES
from ingest.evidence.serializers import MAX_VIDEO_SIZE_BYTES
from ingest.files.limits import MAX_FILE_BYTES

# The form fields and part headers that accompany a file.
MULTIPART_OVERHEAD_BYTES = 64 * 1024

MAX_BODY_BYTES_BY_PATH_GLOB = {
    "/ingest/evidence": MAX_VIDEO_SIZE_BYTES + MULTIPART_OVERHEAD_BYTES,
    "/ingest/files": MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES,
    "/ingest/*": 10 * MEGABYTE,
    "/damage-reports/*/photos": MAX_PHOTO_SIZE_BYTES + MULTIPART_OVERHEAD_BYTES,
}
