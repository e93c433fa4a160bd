"""The sample format (mono floats at SAMPLE_RATE) and basic editing."""

import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.float64]
IntArray = NDArray[np.int64]
BoolArray = NDArray[np.bool_]

# The HTS voice fixes the sample rate and the frame size.
SAMPLE_RATE = 32_000
FRAME_SIZE = 160
FRAME_RATE = SAMPLE_RATE // FRAME_SIZE


def to_sample_count(seconds: float) -> int:
    return round(seconds * SAMPLE_RATE)


def to_milliseconds(seconds: float) -> int:
    return round(seconds * 1000)


def to_gain(decibels: float) -> float:
    return float(10 ** (decibels / 20))


def create_silence(seconds: float) -> FloatArray:
    return np.zeros(to_sample_count(seconds))


def mix_into(track: FloatArray, clip: FloatArray, start_seconds: float) -> None:
    """Add `clip` to `track` in place, truncating it at the end of `track`."""
    destination = track[to_sample_count(start_seconds) :][: len(clip)]
    destination += clip[: len(destination)]


def apply_fades(samples: FloatArray, in_seconds: float, out_seconds: float) -> FloatArray:
    """Return `samples` with raised-cosine fades; both durations must be positive."""
    times = np.arange(len(samples)) / SAMPLE_RATE
    ramp = np.minimum(np.minimum(times / in_seconds, times[::-1] / out_seconds), 1)
    return np.asarray(samples * np.sin(ramp * np.pi / 2) ** 2)


def upsample_frames(values: FloatArray) -> FloatArray:
    """Interpolate one value per frame to one value per sample."""
    positions = np.arange(len(values) * FRAME_SIZE) / FRAME_SIZE
    return np.asarray(np.interp(positions, np.arange(len(values)), values))
