import math
from io import BytesIO
from typing import IO

from django.core.files.base import ContentFile
from PIL import Image, ImageOps
from rest_framework.exceptions import ValidationError

MAX_MEGAPIXELS = 40
THUMBNAIL_EDGE_PX = 480
THUMBNAIL_QUALITY = 80


def decode_jpeg(file: IO[bytes], min_edge_px: int) -> Image.Image:
    """Returns the upright image, at the smallest JPEG scale whose edges reach min_edge_px."""
    try:
        image = Image.open(file, formats=["JPEG"])
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError
        image.draft("RGB", (min_edge_px, min_edge_px))
        return ImageOps.exif_transpose(image)
    except Image.DecompressionBombError as error:
        raise ValidationError(f"The image is larger than {MAX_MEGAPIXELS} megapixels.") from error
    except Exception as error:
        # Pillow has no common exception for corrupt data: bad EXIF even raises IndexError.
        raise ValidationError("The file is not a complete JPEG image.") from error
    finally:
        file.seek(0)


def validate_jpeg(file: IO[bytes]) -> None:
    """Raises ValidationError unless all of file decodes as a JPEG."""
    decode_jpeg(file, min_edge_px=1)


def encode_thumbnail(image: Image.Image, max_edge_px: int = THUMBNAIL_EDGE_PX) -> ContentFile:
    # Image.thumbnail can round the short edge down to 0 pixels.
    long_edge_px = max(*image.size, max_edge_px)
    width, height = (math.ceil(edge_px * max_edge_px / long_edge_px) for edge_px in image.size)
    output = BytesIO()
    image.convert("RGB").resize((width, height)).save(output, "JPEG", quality=THUMBNAIL_QUALITY)
    return ContentFile(output.getvalue())


def create_thumbnail(file: IO[bytes], max_edge_px: int = THUMBNAIL_EDGE_PX) -> ContentFile:
    """Returns an upright copy of the JPEG file, without EXIF data. Raises like validate_jpeg."""
    return encode_thumbnail(decode_jpeg(file, max_edge_px), max_edge_px)
