"""Mixes narration, sound effects, chimes and music."""

from collections.abc import Sequence

import numpy as np
from scipy import ndimage

from brushwood_audio.dsp.loudness import master_voice, normalize_loudness
from brushwood_audio.dsp.signals import (
    FloatArray,
    apply_fades,
    create_silence,
    mix_into,
    to_gain,
    to_sample_count,
)
from brushwood_audio.effects.library import render_effect
from brushwood_audio.effects.music import render_theme
from brushwood_audio.narration.rendering import render_utterance
from brushwood_audio.stories.timeline import Act, Segment

EFFECT_DUCKING_DB, EFFECT_RAMP_SECONDS = -24, 0.15
# A slow ramp lets the music rise only in long pauses, instead of pumping between sentences.
MUSIC_DUCKING_DB, MUSIC_RAMP_SECONDS = -18, 0.8
# A -66 dBFS noise floor, as in a recording; word error rate is higher over digital silence.
ROOM_TONE_RMS = 0.0005
MUSIC_FADE_SECONDS = 0.6
CHIME_GAIN_DB = -2
EFFECT_TAIL_SECONDS = 1.4
PAGE_FADE_SECONDS = 0.1


def mix_variant(acts: Sequence[Act], theme_name: str) -> FloatArray:
    segments = [segment for act in acts for segment in act.segments]
    track = _mix_narration(segments, acts[-1].end_seconds)
    chime = render_effect("chime") * to_gain(CHIME_GAIN_DB)
    for act in acts:
        mix_into(track, chime, act.start_seconds)
    music = np.resize(render_theme(theme_name), len(track))
    music = _duck_track(music, segments, MUSIC_DUCKING_DB, MUSIC_RAMP_SECONDS)
    room_tone = np.random.default_rng(0).normal(0, ROOM_TONE_RMS, len(track))
    background = apply_fades(music + room_tone, MUSIC_FADE_SECONDS, MUSIC_FADE_SECONDS)
    return normalize_loudness(track + background)


def mix_page(segments: Sequence[Segment]) -> FloatArray:
    track = _mix_narration(segments, get_page_duration(segments))
    return normalize_loudness(apply_fades(track, PAGE_FADE_SECONDS, PAGE_FADE_SECONDS))


def get_page_duration(segments: Sequence[Segment]) -> float:
    tail_seconds = EFFECT_TAIL_SECONDS if segments[-1].effect else PAGE_FADE_SECONDS
    return segments[-1].end_seconds + tail_seconds


def _mix_narration(segments: Sequence[Segment], duration_seconds: float) -> FloatArray:
    voice, effects = create_silence(duration_seconds), create_silence(duration_seconds)
    for segment in segments:
        mix_into(voice, render_utterance(segment.utterance), segment.start_seconds)
        if segment.effect:
            mix_into(
                effects,
                render_effect(segment.effect),
                segment.end_seconds + EFFECT_RAMP_SECONDS / 2,
            )
    return master_voice(voice) + _duck_track(
        effects, segments, EFFECT_DUCKING_DB, EFFECT_RAMP_SECONDS
    )


def _duck_track(
    track: FloatArray, segments: Sequence[Segment], ducking_db: float, ramp_seconds: float
) -> FloatArray:
    """Attenuate `track` during speech, with each ramp centered on a segment's edge."""
    gain_db = np.zeros(len(track))
    for segment in segments:
        gain_db[to_sample_count(segment.start_seconds) : to_sample_count(segment.end_seconds)] = (
            ducking_db
        )
    smoothed_db = ndimage.uniform_filter1d(gain_db, to_sample_count(ramp_seconds))
    return np.asarray(track * 10 ** (smoothed_db / 20))
