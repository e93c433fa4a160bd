"""The pitch contour of a sung line: score pitch, portamento and delayed vibrato."""

from collections.abc import Sequence

import numpy as np
from scipy import ndimage

from brushwood_audio.dsp.signals import FRAME_RATE, FloatArray
from brushwood_audio.singing.notation import OCTAVE

A4_PITCH = 69
A4_HZ = 440
# The pitch changes during the consonant, so that the vowel starts in tune.
PORTAMENTO_LEAD_SECONDS = 0.04
PORTAMENTO_SIGMA_FRAMES = 3
VIBRATO_HZ = 5.5
VIBRATO_SEMITONES = 0.2
VIBRATO_DELAY_SECONDS = 0.25
VIBRATO_RAMP_SECONDS = 0.25


def compute_contour(
    pitches: Sequence[int], onset_seconds: FloatArray, frame_count: int
) -> FloatArray:
    """Return F0 in Hz per frame, for MIDI `pitches` that start at `onset_seconds`."""
    times = np.arange(frame_count) / FRAME_RATE
    note_indices = np.searchsorted(onset_seconds[1:], times + PORTAMENTO_LEAD_SECONDS)
    steps = np.array(pitches, np.float64)[note_indices]
    contour = ndimage.gaussian_filter1d(steps, PORTAMENTO_SIGMA_FRAMES)
    vibrato_seconds = times - onset_seconds[note_indices] - VIBRATO_DELAY_SECONDS
    vibrato_depth = VIBRATO_SEMITONES * np.clip(vibrato_seconds / VIBRATO_RAMP_SECONDS, 0, 1)
    contour += vibrato_depth * np.sin(2 * np.pi * VIBRATO_HZ * vibrato_seconds)
    return np.asarray(A4_HZ * 2 ** ((contour - A4_PITCH) / OCTAVE))
