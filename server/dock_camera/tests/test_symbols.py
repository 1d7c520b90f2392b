import cv2
import numpy as np
import pytest
import zxingcpp

from dock_camera.vision.candidates import find_candidates
from dock_camera.vision.enhancements import (
    enlarge_and_sharpen,
    remove_highlights,
    remove_motion_blur,
)
from dock_camera.vision.frames import Region, build_pyramid
from dock_camera.vision.symbols import RETRIES, SymbolReader, decode_region

SSCC = "00395201230000010424"
QR = zxingcpp.BarcodeFormat.QRCode
DATA_MATRIX = zxingcpp.BarcodeFormat.DataMatrix


def draw_symbol(pixels_per_module, text=SSCC, barcode_format=QR, margin=60, **options):
    barcode = zxingcpp.create_barcode(text, barcode_format, **options)
    modules = np.clip(barcode.to_image(scale=20, add_quiet_zones=False), 40, 200)
    scale = pixels_per_module / 20
    symbol = cv2.resize(modules, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
    return np.pad(symbol, margin, constant_values=200)


def read_symbols(image, frame_count=1):
    reader = SymbolReader(travel_direction=np.array([1, 0]))
    candidates = list(find_candidates(build_pyramid(image, 0)))
    return [symbol for _ in range(frame_count) for symbol in reader.read_symbols(image, candidates)]


def assert_readable_only_with(enhance, image):
    region = Region(np.array(image.shape) / 2, size=len(image) - 120)
    assert decode_region(image, region) is None
    assert decode_region(image, region, enhance).text == SSCC


@pytest.mark.parametrize("barcode_format", [QR, DATA_MATRIX])
@pytest.mark.parametrize("pixels_per_module", [3, 4, 8, 13, 20])
def test_symbol_is_found_and_measured_at_any_size(barcode_format, pixels_per_module):
    image = draw_symbol(pixels_per_module, barcode_format=barcode_format, force_square=True)

    (symbol,) = read_symbols(image)

    assert symbol.pixels_per_module == pytest.approx(pixels_per_module, rel=0.05)


@pytest.mark.parametrize("pixels_per_module", [3, 20])
def test_rectangular_data_matrix_is_found_within_one_cycle_of_retries(pixels_per_module):
    image = draw_symbol(pixels_per_module, barcode_format=DATA_MATRIX)

    assert image.shape[0] < image.shape[1]
    assert {symbol.text for symbol in read_symbols(image, frame_count=len(RETRIES))} == {SSCC}


def test_gs1_text_has_no_brackets():
    image = draw_symbol(5, "(00)395201230000010424", DATA_MATRIX, gs1=True)

    assert [symbol.text for symbol in read_symbols(image)] == [SSCC]


def test_marker_is_found_among_many_carton_codes():
    carton, marker = draw_symbol(5, "CARTON"), draw_symbol(5)
    image = np.block([[carton] * 5, [carton] * 5, [carton] * 4 + [marker]])

    assert SSCC in [symbol.text for symbol in read_symbols(image)]


def test_region_outside_the_frame_is_not_decoded():
    assert decode_region(draw_symbol(5), Region(np.array([-200, 50]), size=100)) is None


def test_small_soft_symbol_is_recovered():
    assert_readable_only_with(enlarge_and_sharpen, cv2.GaussianBlur(draw_symbol(1.9), (0, 0), 0.8))


def test_symbol_under_creased_wrap_is_recovered():
    image = draw_symbol(7)
    for offset in range(-200, 260, 12):
        cv2.line(image, (0, offset), (len(image), offset + 200), 255)

    assert_readable_only_with(remove_highlights, image)


@pytest.mark.parametrize(("kernel_size", "direction"), [((11, 1), (1, 0)), ((1, 11), (0, -1))])
def test_motion_blur_of_two_modules_is_recovered(kernel_size, direction):
    image = cv2.blur(draw_symbol(5), kernel_size)

    assert_readable_only_with(lambda crop: remove_motion_blur(crop, np.array(direction)), image)
