from io import BytesIO

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import Image
from rest_framework.exceptions import ValidationError

from core.images import create_thumbnail, validate_jpeg
from tests.support.images import create_jpeg, get_image_size, is_upright


def encode_image(mode, size, image_format):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format)
    return output.getvalue()


@pytest.mark.parametrize("orientation", range(1, 9))
def test_thumbnail_is_upright(orientation):
    jpeg = create_jpeg(size=(1200, 1600), orientation=orientation)

    thumbnail = create_thumbnail(BytesIO(jpeg)).read()

    assert is_upright(thumbnail)
    assert get_image_size(thumbnail) == (360, 480)


def test_thumbnail_has_no_exif_data():
    thumbnail = create_thumbnail(BytesIO(create_jpeg(orientation=6)))

    assert not Image.open(thumbnail).getexif()


def test_small_image_is_not_enlarged():
    thumbnail = create_thumbnail(BytesIO(create_jpeg(size=(64, 48))))

    assert get_image_size(thumbnail.read()) == (64, 48)


def test_thumbnail_of_a_very_wide_image_is_one_pixel_high():
    thumbnail = create_thumbnail(BytesIO(create_jpeg(size=(60_000, 20))))

    assert get_image_size(thumbnail.read()) == (480, 1)


@pytest.mark.parametrize("mode", ["L", "CMYK"])
def test_thumbnail_of_another_color_mode_is_rgb(mode):
    thumbnail = create_thumbnail(BytesIO(encode_image(mode, (64, 48), "JPEG")))

    assert Image.open(thumbnail).mode == "RGB"


def test_validation_rewinds_the_file():
    file = BytesIO(create_jpeg())

    validate_jpeg(file)

    assert file.read() == create_jpeg()


@pytest.mark.parametrize(
    "content",
    [b"", b"<html>", encode_image("RGB", (8, 8), "PNG"), create_jpeg(size=(800, 600))[:-2000]],
    ids=["empty", "html", "png", "truncated"],
)
def test_file_that_is_not_a_complete_jpeg_is_rejected(content):
    with pytest.raises(ValidationError, match="not a complete JPEG"):
        validate_jpeg(BytesIO(content))


def test_image_over_the_pixel_limit_is_rejected():
    with pytest.raises(ValidationError, match="40 megapixels"):
        validate_jpeg(BytesIO(encode_image("L", (8000, 5001), "JPEG")))


@pytest.mark.filterwarnings("ignore")
@settings(derandomize=True, deadline=None, max_examples=300)
@given(st.dictionaries(st.integers(0, 700), st.integers(0, 255), min_size=1, max_size=4))
def test_corrupt_jpeg_is_rejected_or_has_a_thumbnail(bytes_by_offset):
    jpeg = bytearray(create_jpeg(orientation=6))
    for offset, value in bytes_by_offset.items():
        jpeg[offset] = value

    try:
        validate_jpeg(BytesIO(jpeg))
    except ValidationError:
        return
    assert Image.open(create_thumbnail(BytesIO(jpeg))).format == "JPEG"
