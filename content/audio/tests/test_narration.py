import json

import numpy as np
import pytest

from brushwood_audio import settings
from brushwood_audio.dsp.signals import FRAME_RATE, SAMPLE_RATE
from brushwood_audio.narration.intonation import compute_f0
from brushwood_audio.narration.pace import STORYTELLING_PACE
from brushwood_audio.narration.speakers import SPEAKERS
from brushwood_audio.narration.synthesis import synthesize_utterance
from brushwood_audio.narration.utterance import plan_utterance
from brushwood_audio.speech.carrier import generate_with_carrier
from brushwood_audio.speech.festival import analyze_text


def get_voiced_f0(text, speaker_id="narrator"):
    utterance = plan_utterance(text, STORYTELLING_PACE, SPEAKERS[speaker_id])
    parameters = generate_with_carrier(utterance.phones, np.diff(utterance.boundaries) / FRAME_RATE)
    return compute_f0(utterance, parameters)[parameters.is_voiced]


def test_planned_duration_equals_synthesized_duration():
    utterance = plan_utterance("Oh no! Where is it, Milo?", STORYTELLING_PACE)
    assert len(synthesize_utterance(utterance)) / SAMPLE_RATE == utterance.duration_seconds


def test_utterance_starts_and_ends_in_silence():
    samples = synthesize_utterance(plan_utterance("Stop it!", STORYTELLING_PACE))
    assert samples[[0, -1]] == pytest.approx([0, 0], abs=1e-6)


def test_each_display_token_gets_an_increasing_start():
    line = plan_utterance("“Clover’s café — wow! It has 32 seats.”", STORYTELLING_PACE).to_line(0)
    assert list(np.sign(np.diff([*line["wordStartsMs"], line["endMs"]]))) == [1] * 8


def test_lexicon_overrides_the_pronunciation():
    names = [phone.name for phone in analyze_text("Sapling")]
    assert names == ["pau", "s", "ae", "p", "l", "ih", "ng", "pau"]


def test_yes_no_question_ends_higher_than_the_statement():
    assert get_voiced_f0("You are ready?")[-1] > 1.25 * get_voiced_f0("You are ready.")[-1]


def test_exclamation_is_higher_than_the_statement():
    assert get_voiced_f0("You are ready!").mean() > 1.04 * get_voiced_f0("You are ready.").mean()


def test_bear_speaks_six_semitones_below_the_narrator():
    assert np.median(get_voiced_f0("You are ready.", "bear")) == pytest.approx(122, abs=5)


def test_every_avatar_has_a_distinct_voice():
    avatars = json.loads((settings.DATA_CATALOG_DIRECTORY / "avatars.json").read_bytes())
    assert len({SPEAKERS[avatar["id"]] for avatar in avatars}) == 20
