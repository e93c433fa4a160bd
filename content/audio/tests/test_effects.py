from typing import get_args

import numpy as np
import pytest

from brushwood_audio.dsp.midi import Note
from brushwood_audio.effects.library import render_effect
from brushwood_audio.effects.music import THEMES
from brushwood_audio.effects.scores import Score, create_notes
from brushwood_audio.stories.source import EffectName, ThemeName


def test_step_notation_has_chords_ties_and_rests():
    part = {"instrument": "harp", "velocity": 60, "steps": "C4 - | . Eb4+F#4"}
    score = Score.model_validate({"durationSec": 4, "lufs": -20, "parts": [part]})
    assert create_notes(score) == [
        Note(46, 60, 0, 2, 60),
        Note(46, 63, 3, 1, 60),
        Note(46, 66, 3, 1, 60),
    ]


@pytest.mark.parametrize("name", get_args(EffectName))
def test_story_effect_starts_and_ends_at_zero(name):
    assert render_effect(name)[[0, -1]] == pytest.approx([0, 0], abs=1e-4)


def test_every_story_theme_lasts_15_seconds():
    assert {THEMES[name].duration_sec for name in get_args(ThemeName)} == {15}


def test_music_is_continuous_across_the_loop_point():
    samples = render_effect("music-facts")
    assert abs(samples[0] - samples[-1]) <= np.abs(np.diff(samples[-1000:])).max()
