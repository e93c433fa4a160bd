"""A song's entry in songs.json."""

import math
from collections.abc import Sequence
from typing import TypedDict

from brushwood_audio.dsp.signals import to_milliseconds
from brushwood_audio.singing.alignment import SungLine
from brushwood_audio.singing.score import Score

HOOK_SECTION = "chorus"
COVER_SLIDE_NUMBER = 1


class Slide(TypedDict):
    number: int
    startMs: int


def create_entry(song_id: str, score: Score, lines: Sequence[SungLine]) -> dict[str, object]:
    song = score.song
    hook = next(line for line in lines if line.phrase.section_name == HOOK_SECTION)
    return {
        "id": song_id,
        "title": song.title,
        "style": song.style,
        "minAge": song.min_age,
        "maxAge": song.max_age,
        "previewStartSec": math.floor(hook.to_line()["wordStartsMs"][0] / 1000),
        "slidePictures": song.slides,
        "slides": create_slides(score),
        "lines": [line.to_line() for line in lines],
    }


def create_slides(score: Score) -> list[Slide]:
    slides = [Slide(number=COVER_SLIDE_NUMBER, startMs=0)]
    for beat, number in score.slide_numbers_by_beat.items():
        if number != slides[-1]["number"]:
            slides.append(Slide(number=number, startMs=to_milliseconds(score.to_seconds(beat))))
    return slides
