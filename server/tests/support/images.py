from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import ExifTags, Image

# The transposition that turns an upright image into the pixels that a camera stores.
STORED_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def create_jpeg(size=(64, 48), orientation=1, color="blue"):
    """Returns a JPEG that, shown by its EXIF orientation, has size and a red top left quadrant."""
    image = Image.new("RGB", size, color)
    image.paste("red", (0, 0, size[0] // 2, size[1] // 2))
    if orientation != 1:
        image = image.transpose(STORED_TRANSPOSITIONS[orientation])
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    output = BytesIO()
    image.save(output, "JPEG", exif=exif)
    return output.getvalue()


def create_jpeg_upload(**jpeg_options):
    return SimpleUploadedFile("photo.jpg", create_jpeg(**jpeg_options), "image/jpeg")


def get_image_size(jpeg):
    return Image.open(BytesIO(jpeg)).size


def is_upright(jpeg):
    """Returns whether the stored pixels have the red quadrant at the top left."""
    image = Image.open(BytesIO(jpeg))
    red, green, blue = image.getpixel((image.width // 4, image.height // 4))
    return red > 200 and green < 60 and blue < 60
