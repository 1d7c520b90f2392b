"""Image corrections for a crop that the decoder could not read as it is."""

import math

import cv2
import numpy as np

MAX_ENLARGEMENT = 2.5
ENLARGED_EDGE = 280

MAX_BLURRED_GRADIENT_RATIO = 0.7
SPECTRUM_LENGTH = 256
CEPSTRUM_SAMPLES_PER_PIXEL = 4
BLUR_LENGTH_RANGE = (4, 24)
WIENER_KERNEL_LENGTH = 48
NOISE_TO_SIGNAL_RATIO = 0.015


def enlarge_and_sharpen(crop: np.ndarray) -> np.ndarray:
    """Recovers modules of under 3 pixels, and soft focus."""
    sharpened = cv2.addWeighted(crop, 2.5, cv2.GaussianBlur(crop, (0, 0), 1.5), -1.5, 0)
    scale = min(MAX_ENLARGEMENT, ENLARGED_EDGE / max(crop.shape))
    return cv2.resize(sharpened, None, fx=scale, fy=scale, interpolation=cv2.INTER_CUBIC)


def remove_highlights(crop: np.ndarray) -> np.ndarray:
    """Removes the thin bright lines that creases in stretch wrap reflect."""
    return cv2.morphologyEx(crop, cv2.MORPH_OPEN, np.ones((3, 3), np.uint8))


def has_motion_blur(image: np.ndarray, direction: np.ndarray) -> bool:
    """A sharp symbol has as much gradient energy along direction as across it."""
    x, y = direction.tolist()
    horizontal, vertical = cv2.spatialGradient(image)
    along = cv2.norm(cv2.addWeighted(horizontal, x, vertical, y, 0))
    across = cv2.norm(cv2.addWeighted(horizontal, -y, vertical, x, 0))
    return along < across * MAX_BLURRED_GRADIENT_RATIO


def compute_row_cepstrum(image: np.ndarray) -> np.ndarray:
    gradients = np.diff(image[::4, :SPECTRUM_LENGTH].astype(np.float32))
    spectra = np.fft.rfft(gradients * np.hanning(gradients.shape[1]), SPECTRUM_LENGTH)
    log_power = np.log1p((np.abs(spectra) ** 2).mean(axis=0))
    return np.fft.irfft(log_power, SPECTRUM_LENGTH * CEPSTRUM_SAMPLES_PER_PIXEL)


def estimate_blur_length(image: np.ndarray) -> float:
    """Returns the length in pixels of the horizontal motion blur in image.

    The blur leaves a negative cepstral peak at its length. So does the module size, but along
    both axes, which subtracting the columns' cepstrum cancels.
    """
    cepstrum = compute_row_cepstrum(image) - 0.75 * compute_row_cepstrum(image.T)
    start, end = (length * CEPSTRUM_SAMPLES_PER_PIXEL for length in BLUR_LENGTH_RANGE)
    return (start + int(cepstrum[start:end].argmin())) / CEPSTRUM_SAMPLES_PER_PIXEL


def remove_motion_blur(crop: np.ndarray, direction: np.ndarray) -> np.ndarray:
    """Applies a Wiener filter along direction."""
    size = crop.shape[1], crop.shape[0]
    angle_deg = math.degrees(math.atan2(direction[1], direction[0]))
    rotation = cv2.getRotationMatrix2D((size[0] // 2, size[1] // 2), angle_deg, 1)
    aligned = cv2.warpAffine(crop, rotation, size, borderMode=cv2.BORDER_REPLICATE)

    response = np.sinc(np.fft.rfftfreq(WIENER_KERNEL_LENGTH) * estimate_blur_length(aligned))
    kernel = np.fft.fftshift(np.fft.irfft(response / (response**2 + NOISE_TO_SIGNAL_RATIO)))
    restored = cv2.sepFilter2D(aligned, -1, kernel, np.array([0.2, 0.6, 0.2]))
    flags = cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP
    return cv2.warpAffine(restored, rotation, size, flags=flags, borderMode=cv2.BORDER_REPLICATE)
