import pytest
from pydantic import ValidationError

from brushwood_audio.clips.clip import plan_clip
from brushwood_audio.clips.prompts import load_quadrant_cues
from brushwood_audio.stories.layout import plan_page, plan_variant
from brushwood_audio.stories.limits import find_violations
from brushwood_audio.stories.source import Story
from brushwood_audio.stories.timeline import create_timeline

CORE_SENTENCE = {"text": "The little bear walked home."}
OPTIONAL_TEXT = "It was a very long way."


def create_story(core_sentences=(CORE_SENTENCE,) * 2, optional_durations=(75, 90, 105, 120)):
    optional = [{"text": OPTIONAL_TEXT, "minDurationSec": value} for value in optional_durations]
    act_pages = [
        {"picture": "A bear.", "sentences": [*core_sentences, *optional]},
        {"picture": "A house.", "sentences": core_sentences},
    ]
    fields = {"title": "Home", "order": 1, "lesson": "Walking", "question": "Why?", "coverPage": 1}
    return Story.model_validate({**fields, "theme": "night", "pages": act_pages * 4})


def plan_acts(story, duration_sec):
    return plan_variant(story, duration_sec, [plan_clip(cue) for cue in load_quadrant_cues()])


def test_each_act_opens_with_its_cue_after_the_chime():
    cues = [act.segments[0] for act in plan_acts(create_story(), 75)]
    assert [(cue.utterance.text, cue.start_seconds) for cue in cues] == [
        ("Top left!", 0.25),
        ("Top right!", 19),
        ("Bottom left!", 37.75),
        ("Bottom right!", 56.5),
    ]


def test_odd_pages_start_with_their_quadrant():
    timeline = create_timeline(plan_acts(create_story(), 90))
    assert timeline["pageStartsMs"][::2] == [0, 22_500, 45_000, 67_500]


@pytest.mark.parametrize(("duration_sec", "expected"), [(60, 16), (75, 20), (120, 32)])
def test_longer_variants_add_optional_sentences(duration_sec, expected):
    assert len(create_timeline(plan_acts(create_story(), duration_sec))["lines"]) == expected


def test_ending_finishes_just_before_the_timer():
    ending = plan_acts(create_story(), 60)[-1].segments[-1]
    assert (ending.utterance.text, ending.end_seconds) == ("The End.", pytest.approx(59.2, abs=0.3))


def test_page_clip_has_the_full_text_and_no_cue():
    texts = [segment.utterance.text for segment in plan_page(create_story().pages[0])]
    assert texts == ["The little bear walked home."] * 2 + ["It was a very long way."] * 4


def test_fitting_story_has_no_violation():
    assert list(find_violations("stories/home/60", plan_acts(create_story(), 60))) == []


def test_overrun_names_story_act_and_seconds():
    acts = plan_acts(create_story([CORE_SENTENCE] * 5), 60)
    violation = next(find_violations("stories/home/60", acts))
    assert violation.startswith("stories/home/60: act 1 overruns its quadrant by 2.")


def test_silence_over_three_seconds_is_a_violation():
    acts = plan_acts(create_story([{"text": "Yes."}]), 60)
    violation = next(find_violations("stories/home/60", acts))
    assert violation.startswith("stories/home/60: act 1 is silent for 5.")


def test_act_needs_each_optional_duration_once():
    with pytest.raises(ValidationError, match=r"act 1 has minDurationSec \[75, 75\]"):
        create_story(optional_durations=(75, 75))


def test_page_needs_a_core_sentence():
    with pytest.raises(ValidationError, match="needs a sentence without minDurationSec"):
        create_story([])


def test_unknown_speaker_is_rejected():
    with pytest.raises(ValidationError, match="unknown speaker 'wolf'"):
        create_story([{"text": "Hello.", "speaker": "wolf"}])
