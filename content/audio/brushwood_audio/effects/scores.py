"""The step notation of jingles.yaml and themes.yaml."""

import re
from pathlib import Path

from brushwood_audio.dsp.midi import PERCUSSION, Note
from brushwood_audio.pipeline.sources import Identifier, SourceModel, load_source

PROGRAMS = {
    "electric-piano": 4,
    "celesta": 8,
    "music-box": 10,
    "vibraphone": 11,
    "marimba": 12,
    "guitar": 24,
    "bass": 32,
    "pizzicato": 45,
    "harp": 46,
    "timpani": 47,
    "strings": 48,
    "horn": 60,
    "flute": 73,
    "kalimba": 108,
    "steel-drum": 114,
    "drums": PERCUSSION,
}
PITCH_PATTERN = re.compile(r"([A-G])([#b]?)(\d)")
SEMITONES = {"C": 0, "D": 2, "E": 4, "F": 5, "G": 7, "A": 9, "B": 11, "#": 1, "b": -1, "": 0}


class Part(SourceModel):
    """`steps` has one token per step: a pitch (C4), a chord (C4+E4), a tie (-) or a rest (.).

    Bar lines (|) are ignored. Without `step_sec`, the steps divide the score's duration evenly.
    """

    instrument: str
    velocity: int
    steps: str
    step_sec: float | None = None
    start_sec: float = 0


class Score(SourceModel):
    duration_sec: float
    lufs: float
    parts: list[Part]


def load_scores(file_name: str) -> dict[str, Score]:
    return load_source(Path(__file__).with_name(file_name), dict[Identifier, Score])


def create_notes(score: Score) -> list[Note]:
    notes = []
    for part in score.parts:
        tokens = part.steps.replace("|", " ").split()
        step_seconds = part.step_sec or score.duration_sec / len(tokens)
        onsets = [index for index, token in enumerate(tokens) if token != "-"]
        for onset, next_onset in zip(onsets, [*onsets[1:], len(tokens)], strict=True):
            start_seconds = part.start_sec + onset * step_seconds
            duration_seconds = (next_onset - onset) * step_seconds
            notes += [
                Note(
                    PROGRAMS[part.instrument], pitch, start_seconds, duration_seconds, part.velocity
                )
                for pitch in _parse_pitches(tokens[onset])
            ]
    return notes


def _parse_pitches(token: str) -> list[int]:
    return [
        12 * (int(octave) + 1) + SEMITONES[letter] + SEMITONES[accidental]
        for letter, accidental, octave in PITCH_PATTERN.findall(token)
    ]
