"""Utterances at their start times, and the catalog entry that describes them."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import TypedDict

from brushwood_audio.dsp.signals import to_milliseconds
from brushwood_audio.narration.utterance import Utterance
from brushwood_audio.speech.timestamps import Line
from brushwood_audio.stories.source import EffectName

# A page appears this long before its first sentence.
PAGE_LEAD_SECONDS = 0.25


@dataclass(frozen=True)
class Segment:
    """An utterance and the sound effect that follows it. Cues and the ending have no page."""

    utterance: Utterance
    page_index: int | None = None
    effect: EffectName | None = None
    start_seconds: float = 0

    @property
    def end_seconds(self) -> float:
        return self.start_seconds + self.utterance.duration_seconds


@dataclass(frozen=True)
class Act:
    """`spare_seconds` is the time left at the fastest pace; a negative value is an overrun."""

    start_seconds: float
    end_seconds: float
    segments: list[Segment]
    spare_seconds: float


class Timeline(TypedDict):
    pageStartsMs: list[int]
    endCardMs: int
    lines: list[Line]


def create_lines(segments: Sequence[Segment]) -> list[Line]:
    return [
        segment.utterance.to_line(segment.start_seconds)
        for segment in segments
        if segment.page_index is not None
    ]


def create_timeline(acts: Sequence[Act]) -> Timeline:
    page_starts_seconds = []
    for act in acts:
        second_page = next(segment for segment in act.segments if segment.page_index == 1)
        page_starts_seconds += [act.start_seconds, second_page.start_seconds - PAGE_LEAD_SECONDS]
    return Timeline(
        pageStartsMs=[to_milliseconds(seconds) for seconds in page_starts_seconds],
        endCardMs=to_milliseconds(acts[-1].segments[-1].start_seconds),
        lines=[line for act in acts for line in create_lines(act.segments)],
    )
