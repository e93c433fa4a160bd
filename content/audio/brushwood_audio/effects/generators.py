"""Noise and tone generators. A curve is a list of values spaced evenly over the sound."""

from collections.abc import Sequence

import numpy as np
from scipy import interpolate, signal

from brushwood_audio.dsp.signals import (
    SAMPLE_RATE,
    FloatArray,
    apply_fades,
    create_silence,
    mix_into,
    to_sample_count,
)

STFT = signal.ShortTimeFFT.from_window("hann", SAMPLE_RATE, nperseg=512, noverlap=384)
NOISE_BANDWIDTH_OCTAVES = 0.7
ATTACK_SECONDS = 0.003


def interpolate_curve(curve: Sequence[float], point_count: int) -> FloatArray:
    spline = interpolate.PchipInterpolator(np.linspace(0, 1, len(curve)), curve)
    return np.asarray(spline(np.linspace(0, 1, point_count)))


def create_noise(
    seconds: float,
    center_curve_hz: Sequence[float],
    gain_curve: Sequence[float],
    bandwidth_octaves: float = NOISE_BANDWIDTH_OCTAVES,
) -> FloatArray:
    """Return noise in a moving frequency band."""
    sample_count = to_sample_count(seconds)
    spectrum = STFT.stft(np.random.default_rng(sample_count).standard_normal(sample_count))
    centers_hz = interpolate_curve(center_curve_hz, spectrum.shape[1])
    distance_octaves = np.log2(np.maximum(STFT.f, 1)[:, np.newaxis] / centers_hz)
    band = np.exp(-0.5 * (distance_octaves / bandwidth_octaves) ** 2) / np.sqrt(centers_hz)
    noise = STFT.istft(spectrum * band, k1=sample_count)
    return _apply_envelope(noise / noise.std(), gain_curve)


def create_tone(
    seconds: float, pitch_curve_hz: Sequence[float], gain_curve: Sequence[float]
) -> FloatArray:
    """Return a gliding tone, with two overtones that keep it audible on a phone's speaker."""
    frequency_hz = interpolate_curve(pitch_curve_hz, to_sample_count(seconds))
    phase = 2 * np.pi * np.cumsum(frequency_hz) / SAMPLE_RATE
    tone = np.sin(phase) + 0.25 * np.sin(2 * phase) + 0.08 * np.sin(3 * phase)
    return _apply_envelope(tone, gain_curve)


def mix_layers(*layers: tuple[float, FloatArray]) -> FloatArray:
    """Mix (start in seconds, samples) pairs."""
    track = create_silence(max(start + len(samples) / SAMPLE_RATE for start, samples in layers))
    for start_seconds, samples in layers:
        mix_into(track, samples, start_seconds)
    return track


def _apply_envelope(samples: FloatArray, gain_curve: Sequence[float]) -> FloatArray:
    shaped = samples * interpolate_curve(gain_curve, len(samples))
    return apply_fades(shaped, ATTACK_SECONDS, ATTACK_SECONDS)
