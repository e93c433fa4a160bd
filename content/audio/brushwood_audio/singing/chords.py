"""Parses chord symbols and progressions."""

import re
from dataclasses import dataclass

from brushwood_audio.singing.notation import OCTAVE, PITCH_CLASSES

# Semitones above the root, starting with the root, the third and the fifth.
QUALITY_INTERVALS = {
    "": (0, 4, 7),
    "m": (0, 3, 7),
    "6": (0, 4, 7, 9),
    "m6": (0, 3, 7, 9),
    "7": (0, 4, 7, 10),
    "m7": (0, 3, 7, 10),
    "maj7": (0, 4, 7, 11),
    "9": (0, 4, 7, 10, 2),
}
ROOT_ACCIDENTALS = {"": 0, "#": 1, "b": -1}
CHORD_PATTERN = re.compile(rf"([A-G])([#b]?)({'|'.join(QUALITY_INTERVALS)})")


@dataclass(frozen=True)
class Chord:
    root_pitch_class: int
    intervals: tuple[int, ...]

    def contains_pitch(self, pitch: int) -> bool:
        return (pitch - self.root_pitch_class) % OCTAVE in self.intervals


def parse_progression(text: str, transpose: int) -> list[list[Chord]]:
    """Return the chords of each bar, shifted by `transpose` semitones."""
    bars = [[_parse_chord(symbol, transpose) for symbol in bar.split()] for bar in text.split("|")]
    if not all(bars):
        raise ValueError(f"{text!r} has a bar without a chord")
    return bars


def _parse_chord(symbol: str, transpose: int) -> Chord:
    match = CHORD_PATTERN.fullmatch(symbol)
    if not match:
        raise ValueError(f"unknown chord {symbol!r}")
    letter, accidental, quality = match.groups()
    root = PITCH_CLASSES[letter] + ROOT_ACCIDENTALS[accidental] + transpose
    return Chord(root % OCTAVE, QUALITY_INTERVALS[quality])
