"""Renders the scores: jingles end in silence and themes loop."""

from functools import cache

from scipy import signal

from brushwood_audio.dsp.loudness import normalize_loudness
from brushwood_audio.dsp.midi import render_notes
from brushwood_audio.dsp.signals import (
    SAMPLE_RATE,
    FloatArray,
    apply_fades,
    mix_into,
    to_sample_count,
)
from brushwood_audio.effects.scores import create_notes, load_scores

JINGLES = load_scores("jingles.yaml")
THEMES = load_scores("themes.yaml")

JINGLE_FADE_IN_SECONDS = 0.003
JINGLE_FADE_OUT_FRACTION = 0.4
THEME_TAIL_SECONDS = 4
# Keeps the music out of the band that carries consonants.
THEME_FILTER = signal.butter(2, 2200, fs=SAMPLE_RATE, output="sos")


def render_jingle(name: str) -> FloatArray:
    score = JINGLES[name]
    samples = render_notes(create_notes(score), score.duration_sec)
    fade_out_seconds = score.duration_sec * JINGLE_FADE_OUT_FRACTION
    return normalize_loudness(
        apply_fades(samples, JINGLE_FADE_IN_SECONDS, fade_out_seconds), score.lufs
    )


@cache
def render_theme(name: str) -> FloatArray:
    """Return one period of the loop, with the reverb tail wrapped around to its start."""
    score = THEMES[name]
    samples = render_notes(create_notes(score), score.duration_sec + THEME_TAIL_SECONDS)
    filtered = signal.sosfilt(THEME_FILTER, samples)
    period = to_sample_count(score.duration_sec)
    loop = filtered[:period]
    mix_into(loop, filtered[period:], 0)
    return normalize_loudness(loop, score.lufs)
