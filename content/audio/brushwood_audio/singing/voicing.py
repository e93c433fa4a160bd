"""Converts a groove symbol to the pitches that an instrument plays."""

from brushwood_audio.singing.chords import Chord
from brushwood_audio.singing.notation import OCTAVE

FIFTH = 7
DEGREE_INTERVALS = {"1": 0, "5": FIFTH, "6": 9, "7": 10, "8": OCTAVE}


def get_pitches(symbol: str, chord: Chord, next_chord: Chord, lowest_pitch: int) -> list[int]:
    """Roots and chord inversions are in the octave that starts at `lowest_pitch`."""
    root = _fold_into_octave(chord.root_pitch_class, lowest_pitch)
    match symbol:
        case "x" | "o":
            return [
                _fold_into_octave(root + interval, lowest_pitch) for interval in chord.intervals
            ]
        case "p":
            return [root, _fold_into_octave(root + FIFTH, lowest_pitch)]
        case "3":
            return [root + chord.intervals[1]]
        case "a":
            return [_fold_into_octave(next_chord.root_pitch_class, lowest_pitch) - 1]
        case _ if symbol in DEGREE_INTERVALS:
            return [root + DEGREE_INTERVALS[symbol]]
    raise ValueError(f"unknown groove symbol {symbol!r}")


def _fold_into_octave(pitch: int, lowest_pitch: int) -> int:
    return lowest_pitch + (pitch - lowest_pitch) % OCTAVE
