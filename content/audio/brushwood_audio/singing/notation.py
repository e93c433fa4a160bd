"""Parses the beat grid that melodies and grooves share."""

import re
from dataclasses import dataclass, replace
from fractions import Fraction

REST = "."
TIE = "-"
PICKUP_PATTERN = re.compile(r"\((.*?)\)")
SYMBOL_PATTERN = re.compile(r"(<?)([\^_]?.)(>?)")
PITCH_PATTERN = re.compile(r"([\^_]?)([A-Ga-g])")

OCTAVE = 12
MIDDLE_C = 60
PITCH_CLASSES = {"C": 0, "D": 2, "E": 4, "F": 5, "G": 7, "A": 9, "B": 11}
ACCIDENTALS = {"": 0, "^": 1, "_": -1}


@dataclass(frozen=True)
class Step:
    """A symbol with its ties. `is_instrumental` is true between angle brackets."""

    symbol: str
    start_beat: Fraction
    end_beat: Fraction
    is_instrumental: bool = False

    def shift_beats(self, beat_count: int) -> "Step":
        return replace(
            self, start_beat=self.start_beat + beat_count, end_beat=self.end_beat + beat_count
        )


@dataclass(frozen=True)
class Pattern:
    """The steps of a pickup have negative beats and do not count toward `bar_count`."""

    steps: list[Step]
    bar_count: int


def parse_pattern(text: str, beats_per_bar: int) -> Pattern:
    pickup = PICKUP_PATTERN.match(text)
    pickup_beats = pickup[1].split() if pickup else []
    bars = [bar.split() for bar in text[pickup.end() if pickup else 0 :].split("|")]
    for bar in bars:
        if len(bar) != beats_per_bar:
            raise ValueError(
                f"bar {' '.join(bar)!r} has {len(bar)} beats, expected {beats_per_bar}"
            )
    steps = _parse_beats([*pickup_beats, *(beat for bar in bars for beat in bar)])
    return Pattern([step.shift_beats(-len(pickup_beats)) for step in steps], len(bars))


def parse_pitch(symbol: str) -> int:
    """Return the MIDI pitch of a note in ABC notation: C is middle C and c is an octave higher."""
    match = PITCH_PATTERN.fullmatch(symbol)
    if not match:
        raise ValueError(f"unknown note {symbol!r}")
    accidental, letter = match.groups()
    octave_offset = OCTAVE if letter.islower() else 0
    return MIDDLE_C + PITCH_CLASSES[letter.upper()] + ACCIDENTALS[accidental] + octave_offset


def _parse_beats(beats: list[str]) -> list[Step]:
    steps: list[Step] = []
    is_instrumental = False
    for beat_index, beat in enumerate(beats):
        matches = SYMBOL_PATTERN.findall(beat)
        step_length = Fraction(1, len(matches))
        for step_index, (opening_bracket, symbol, closing_bracket) in enumerate(matches):
            start_beat = beat_index + step_index * step_length
            is_instrumental |= bool(opening_bracket)
            if symbol != TIE:
                steps.append(Step(symbol, start_beat, start_beat + step_length, is_instrumental))
            elif steps:
                steps[-1] = replace(steps[-1], end_beat=start_beat + step_length)
            else:
                raise ValueError(f"{' '.join(beats)!r} starts with a tie")
            is_instrumental &= not closing_bracket
    return [step for step in steps if step.symbol != REST]
