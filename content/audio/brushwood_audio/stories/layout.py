"""Chooses the pace and the pauses that make each act fill its quadrant."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import zip_longest

from brushwood_audio.narration.pace import FASTEST_PACE, STORY_PACES, STORYTELLING_PACE, Pace
from brushwood_audio.narration.speakers import SPEAKERS
from brushwood_audio.narration.utterance import PADDING_SECONDS, Utterance, plan_utterance
from brushwood_audio.stories.source import Page, Story
from brushwood_audio.stories.timeline import Act, Segment

ENDING_TEXT = "The End."
ENDING_PACE = replace(STORYTELLING_PACE, vowel_scale=1.5, consonant_scale=1.25)
# The chime's attack precedes the cue.
CUE_DELAY_SECONDS = 0.25
PAGE_CLIP_DELAY_SECONDS = 0.15
PAGE_CLIP_GAP_EXTENSION_SECONDS = 0.25


@dataclass(frozen=True)
class Gap:
    """The silence after a segment, which receives spare time in proportion to `weight`."""

    min_seconds: float
    weight: float

    def __add__(self, other: "Gap") -> "Gap":
        return Gap(self.min_seconds + other.min_seconds, self.weight + other.weight)


PAGE_TURN_GAP = Gap(0.15, 0.5)
EFFECT_GAP = Gap(0.35, 1)
ENDING_GAP = Gap(0.5, 0.5)


def plan_variant(story: Story, duration_sec: int, cues: Sequence[Utterance]) -> list[Act]:
    quadrant_seconds = duration_sec / len(cues)
    return [
        _plan_act(
            [page.select_variant(duration_sec) for page in pages],
            cue,
            start_seconds=index * quadrant_seconds,
            end_seconds=(index + 1) * quadrant_seconds,
            has_ending=index == len(cues) - 1,
        )
        for index, (pages, cue) in enumerate(zip(story.acts, cues, strict=True))
    ]


def plan_page(page: Page) -> list[Segment]:
    """Plan the page's full text for the bedtime book."""
    segments = _plan_sentences([page], STORYTELLING_PACE)
    gaps = _get_gaps(segments, STORYTELLING_PACE)
    return _schedule_segments(
        segments, gaps, PAGE_CLIP_DELAY_SECONDS, PAGE_CLIP_GAP_EXTENSION_SECONDS
    )


def _plan_act(
    pages: Sequence[Page],
    cue: Utterance,
    start_seconds: float,
    end_seconds: float,
    has_ending: bool,
) -> Act:
    def plan_at_pace(pace: Pace) -> tuple[list[Segment], float]:
        segments = [Segment(cue), *_plan_sentences(pages, pace)]
        if has_ending:
            segments.append(Segment(plan_utterance(ENDING_TEXT, ENDING_PACE)))
        gaps = _get_gaps(segments, pace)
        if has_ending:
            gaps[-1] = ENDING_GAP
        cue_start = start_seconds + CUE_DELAY_SECONDS
        speech_seconds = sum(segment.utterance.duration_seconds for segment in segments)
        spare_seconds = (
            end_seconds - cue_start - speech_seconds - sum(gap.min_seconds for gap in gaps)
        )
        seconds_per_weight = max(0, spare_seconds) / sum(gap.weight for gap in gaps)
        return _schedule_segments(segments, gaps, cue_start, seconds_per_weight), spare_seconds

    fastest_segments, max_spare_seconds = plan_at_pace(FASTEST_PACE)
    fitting_plans = (segments for segments, spare in map(plan_at_pace, STORY_PACES) if spare >= 0)
    return Act(start_seconds, end_seconds, next(fitting_plans, fastest_segments), max_spare_seconds)


def _plan_sentences(pages: Sequence[Page], pace: Pace) -> list[Segment]:
    return [
        Segment(
            plan_utterance(sentence.text, pace, SPEAKERS[sentence.speaker]), index, sentence.effect
        )
        for index, page in enumerate(pages)
        for sentence in page.sentences
    ]


def _get_gaps(segments: Sequence[Segment], pace: Pace) -> list[Gap]:
    gaps = []
    for segment, following in zip_longest(segments, segments[1:]):
        gap = Gap(pace.sentence_pause_seconds - PADDING_SECONDS, 1)
        is_same_page = following is not None and following.page_index == segment.page_index
        if segment.page_index is not None and not is_same_page:
            gap += PAGE_TURN_GAP
        if segment.effect:
            gap += EFFECT_GAP
        gaps.append(gap)
    return gaps


def _schedule_segments(
    segments: Sequence[Segment],
    gaps: Sequence[Gap],
    start_seconds: float,
    seconds_per_weight: float,
) -> list[Segment]:
    scheduled = []
    for segment, gap in zip(segments, gaps, strict=True):
        scheduled.append(replace(segment, start_seconds=start_seconds))
        start_seconds = (
            scheduled[-1].end_seconds + gap.min_seconds + gap.weight * seconds_per_weight
        )
    return scheduled
