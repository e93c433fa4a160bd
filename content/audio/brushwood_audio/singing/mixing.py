"""Balances the instrument stems and ducks them under the vocals."""

from collections.abc import Mapping, Sequence
from itertools import pairwise

import numpy as np
from scipy import ndimage, signal

from brushwood_audio.dsp.loudness import normalize_loudness
from brushwood_audio.dsp.midi import render_notes
from brushwood_audio.dsp.signals import (
    FRAME_RATE,
    SAMPLE_RATE,
    FloatArray,
    apply_fades,
    create_silence,
    to_gain,
    upsample_frames,
)
from brushwood_audio.singing.alignment import SungLine
from brushwood_audio.singing.instruments import Stem
from brushwood_audio.singing.plan import SongPlan
from brushwood_audio.singing.source import SONG_SECONDS
from brushwood_audio.singing.vocals import render_vocals
from brushwood_audio.speech.phones import CONSONANTS

# Levels between sung lines; the vocal track is at -16 LUFS.
STEM_LUFS = {Stem.DRUMS: -28.0, Stem.BASS: -25.0, Stem.CHORDS: -26.0, Stem.LEAD: -20.0}
# Gain in dB by frequency in Hz while a line is sung. The band below the voice keeps its level.
DUCKING_RESPONSE = {
    0: 0,
    150: 0,
    300: -4,
    800: -7,
    2000: -10,
    6000: -10,
    8000: -3,
    SAMPLE_RATE // 2: -3,
}
DUCKING_RAMP_FRAMES = round(0.12 * FRAME_RATE)
# The backing stays ducked across shorter rests, which prevents pumping.
MIN_RELEASE_FRAMES = round(0.35 * FRAME_RATE)
# Additional gain in dB during consonants, which are quieter than vowels and are masked first.
CONSONANT_DUCKING_RESPONSE = {0: 0, 120: 0, 300: -8, SAMPLE_RATE // 2: -8}
CONSONANT_HOLD_FRAMES = 5
CONSONANT_RAMP_FRAMES = 7
FILTER_TAP_COUNT = 1025
FADE_IN_SECONDS = 0.01
FADE_OUT_SECONDS = 0.4


def render_song(plan: SongPlan) -> FloatArray:
    mix = render_vocals(plan.lines) + _render_backing(plan)
    return normalize_loudness(apply_fades(mix, FADE_IN_SECONDS, FADE_OUT_SECONDS))


def _render_backing(plan: SongPlan) -> FloatArray:
    backing = create_silence(SONG_SECONDS)
    for stem, notes in plan.arrangement.items():
        backing += normalize_loudness(render_notes(notes, SONG_SECONDS), STEM_LUFS[stem])
    return duck_backing(backing, plan.lines)


def duck_backing(backing: FloatArray, lines: Sequence[SungLine]) -> FloatArray:
    """Attenuate `backing`, which lasts SONG_SECONDS, during `lines` and more during consonants."""
    is_sung, is_consonant = np.zeros((2, SONG_SECONDS * FRAME_RATE))
    for line in lines:
        is_sung[line.boundaries[0] : line.boundaries[-2]] = 1
        for phone, (start, end) in zip(line.phones, pairwise(line.boundaries), strict=True):
            if phone.name in CONSONANTS:
                is_consonant[start:end] = 1
    line_gate = ndimage.grey_closing(is_sung, MIN_RELEASE_FRAMES)
    consonant_gate = ndimage.maximum_filter1d(is_consonant, CONSONANT_HOLD_FRAMES)
    ducked = _apply_response(backing, DUCKING_RESPONSE, line_gate, DUCKING_RAMP_FRAMES)
    return _apply_response(
        ducked, CONSONANT_DUCKING_RESPONSE, consonant_gate, CONSONANT_RAMP_FRAMES
    )


def _apply_response(
    samples: FloatArray, response: Mapping[int, int], gate: FloatArray, ramp_frames: int
) -> FloatArray:
    """Crossfade to `response` (gain in dB by frequency in Hz) in the frames where `gate` is 1."""
    gains = [to_gain(gain_db) for gain_db in response.values()]
    taps = signal.firwin2(FILTER_TAP_COUNT, list(response), gains, fs=SAMPLE_RATE)
    amount = upsample_frames(ndimage.uniform_filter1d(gate, ramp_frames))
    return np.asarray(amount * signal.oaconvolve(samples, taps, "same") + (1 - amount) * samples)
