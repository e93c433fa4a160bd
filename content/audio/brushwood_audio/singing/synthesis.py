"""Synthesizes one sung line."""

from collections.abc import Sequence

import numpy as np

from brushwood_audio.dsp.signals import FRAME_RATE, FloatArray, IntArray, apply_fades
from brushwood_audio.singing.articulation import level_vowels
from brushwood_audio.singing.contour import compute_contour
from brushwood_audio.speech.carrier import generate_with_carrier
from brushwood_audio.speech.phones import SONORANTS, Phone
from brushwood_audio.speech.vocoder import synthesize_waveform

# hts_engine smears longer vowels, so compute_time_warp extends them instead.
MAX_VOWEL_SECONDS = 0.3
# The steady part of a vowel, as fractions of its length. A diphthong glides after it.
SUSTAIN_START = 0.3
SUSTAIN_END = 0.55
LINE_RMS = 0.1
FADE_SECONDS = 0.08
# Slightly lower formants than the speaking voice's keep vowels distinct at singing pitch.
FORMANT_ALPHA = 0.47


def synthesize_line(
    phones: Sequence[Phone], boundaries: IntArray, pitches: Sequence[int]
) -> FloatArray:
    """`boundaries` are frame indices that start at 0; `pitches` has one MIDI pitch per vowel."""
    is_vowel = np.array([phone.is_vowel for phone in phones])
    frame_counts = np.diff(boundaries)
    durations = np.minimum(frame_counts / FRAME_RATE, np.where(is_vowel, MAX_VOWEL_SECONDS, np.inf))
    parameters = generate_with_carrier(phones, list(durations))

    positions = compute_time_warp(phones, parameters.boundaries, boundaries)
    source_frames = np.arange(len(parameters.cepstrum))
    cepstrum = np.column_stack(
        [np.interp(positions, source_frames, column) for column in parameters.cepstrum.T]
    )
    is_sonorant = np.repeat([phone.name in SONORANTS for phone in phones], frame_counts)
    is_voiced = is_sonorant | parameters.is_voiced[positions.astype(int)]
    f0_hz = compute_contour(pitches, boundaries[:-1][is_vowel] / FRAME_RATE, len(positions))

    samples = synthesize_waveform(cepstrum, f0_hz, is_voiced, FORMANT_ALPHA)
    samples = level_vowels(samples, phones, boundaries)
    return apply_fades(samples * LINE_RMS / samples.std(), FADE_SECONDS, FADE_SECONDS)


def compute_time_warp(
    phones: Sequence[Phone], source_boundaries: IntArray, target_boundaries: IntArray
) -> FloatArray:
    """Return a source frame position per target frame, stretching only a vowel's steady part."""
    target_knots, source_knots = [0.0], [0.0]
    for index, phone in enumerate(phones):
        source_start, source_end = source_boundaries[index : index + 2]
        target_start, target_end = target_boundaries[index : index + 2]
        length = source_end - source_start
        if phone.is_vowel and target_end - target_start > length:
            attack, release = SUSTAIN_START * length, (1 - SUSTAIN_END) * length
            target_knots += [target_start + attack, target_end - release]
            source_knots += [source_start + attack, source_end - release]
        target_knots.append(target_end)
        source_knots.append(source_end)
    return np.asarray(np.interp(np.arange(target_boundaries[-1]), target_knots, source_knots))
