"""Balances the instrument stems and ducks them under the vocals."""

from collections.abc import Sequence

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
DUCKING_FILTER = signal.firwin2(
    1025,
    list(DUCKING_RESPONSE),
    [to_gain(gain) for gain in DUCKING_RESPONSE.values()],
    fs=SAMPLE_RATE,
)
DUCKING_RAMP_FRAMES = round(0.12 * FRAME_RATE)
# The backing stays ducked across shorter rests, which prevents pumping.
MIN_RELEASE_FRAMES = round(0.35 * FRAME_RATE)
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
    """Crossfade to DUCKING_RESPONSE during `lines`; `backing` lasts SONG_SECONDS."""
    is_sung = np.zeros(SONG_SECONDS * FRAME_RATE)
    for line in lines:
        is_sung[line.boundaries[0] : line.boundaries[-2]] = 1
    is_ducked = ndimage.grey_closing(is_sung, MIN_RELEASE_FRAMES)
    amount = upsample_frames(ndimage.uniform_filter1d(is_ducked, DUCKING_RAMP_FRAMES))
    ducked = signal.oaconvolve(backing, DUCKING_FILTER, "same")
    return np.asarray(amount * ducked + (1 - amount) * backing)
