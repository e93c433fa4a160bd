"""Converts mel-cepstra and a pitch contour to a waveform with SPTK's MLSA filter."""

import tempfile

import numpy as np
from scipy import signal

from brushwood_audio.dsp.signals import (
    FRAME_SIZE,
    SAMPLE_RATE,
    BoolArray,
    FloatArray,
    upsample_frames,
)
from brushwood_audio.programs import run_program
from brushwood_audio.speech.hts import CEPSTRUM_ORDER

# The voice's own frequency warping. A larger alpha lowers the formants.
NEUTRAL_ALPHA = 0.45
PADE_ORDER = 5
INT16_FULL_SCALE = 32_768
# Harmonics appear and disappear at this frequency, in the stopband of PULSE_FILTER.
MAX_HARMONIC_HZ = 12_000
PULSE_FILTER = signal.firwin2(129, [0, 5000, 8000, SAMPLE_RATE / 2], [1, 1, 0, 0], fs=SAMPLE_RATE)
ASPIRATION_FILTER = signal.butter(6, 6500, "highpass", fs=SAMPLE_RATE, output="sos")
ASPIRATION_GAIN = 0.7


def synthesize_waveform(
    cepstrum: FloatArray, f0_hz: FloatArray, is_voiced: BoolArray, alpha: float = NEUTRAL_ALPHA
) -> FloatArray:
    """Return FRAME_SIZE samples per frame; `f0_hz` must also be positive in unvoiced frames."""
    excitation = _create_excitation(f0_hz, is_voiced)
    with tempfile.NamedTemporaryFile() as cepstrum_file:
        cepstrum.astype(np.float32).tofile(cepstrum_file.name)
        result = run_program(
            "sptk",
            *("mlsadf", "-m", CEPSTRUM_ORDER, "-a", alpha, "-p", FRAME_SIZE, "-P", PADE_ORDER),
            cepstrum_file.name,
            stdin=excitation.astype(np.float32).tobytes(),
        )
    samples = np.frombuffer(result.stdout, np.float32).astype(np.float64) / INT16_FULL_SCALE
    # mlsadf omits the last frame.
    return np.pad(samples, (0, len(excitation) - len(samples)))


def _create_excitation(f0_hz: FloatArray, is_voiced: BoolArray) -> FloatArray:
    pulses = _create_pulse_train(upsample_frames(f0_hz))
    noise = np.random.default_rng(0).standard_normal(len(pulses))
    aspiration = ASPIRATION_GAIN * signal.sosfilt(ASPIRATION_FILTER, noise)
    voicing = upsample_frames(is_voiced.astype(np.float64))
    return np.asarray(voicing * (pulses + aspiration) + (1 - voicing) * noise)


def _create_pulse_train(frequency_hz: FloatArray) -> FloatArray:
    """Sum equal-amplitude harmonics in closed form (the Dirichlet kernel), then low-pass them."""
    phase_cycles = (np.cumsum(frequency_hz) / SAMPLE_RATE + 0.5) % 1 - 0.5
    order = 2 * (MAX_HARMONIC_HZ // frequency_hz) + 1
    harmonics = (order * np.sinc(order * phase_cycles) / np.sinc(phase_cycles) - 1) / 2
    unit_power_pulses = harmonics * 2 * np.sqrt(frequency_hz / SAMPLE_RATE)
    return np.asarray(signal.oaconvolve(unit_power_pulses, PULSE_FILTER, "same"))
