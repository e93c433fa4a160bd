"""Converts a score's grooves and lead notes to MIDI notes, grouped by stem."""

import math
from collections import defaultdict
from dataclasses import replace
from fractions import Fraction
from itertools import pairwise

from brushwood_audio.dsp.midi import PERCUSSION, Note
from brushwood_audio.singing.instruments import DRUM_PITCHES, INSTRUMENTS, Instrument, Stem
from brushwood_audio.singing.notation import OCTAVE, Step, parse_pattern
from brushwood_audio.singing.score import MelodyNote, Score
from brushwood_audio.singing.voicing import get_pitches

SOFT_SYMBOL = "o"
DRUM_SYMBOLS = ("x", SOFT_SYMBOL)
ON_BEAT_VELOCITY = 96
OFF_BEAT_VELOCITY = 86
SOFT_VELOCITY = 62
# The fraction of its written length for which a note sounds.
GATE_RATIO = 0.92

Arrangement = dict[Stem, list[Note]]


def arrange_score(score: Score) -> Arrangement:
    """Raise ValueError if a groove pattern is invalid."""
    stems: Arrangement = defaultdict(list)
    for bar_index, bar in enumerate(score.bars):
        for name in bar.groove:
            stem = Stem.DRUMS if name in DRUM_PITCHES else INSTRUMENTS[name].groove_stem
            try:
                for step in _get_bar_steps(score, bar_index, name, stem):
                    stems[stem] += _create_step_notes(score, step, name)
            except ValueError as error:
                raise ValueError(f"instrument {name}: {error}") from error
    lead_program = INSTRUMENTS[score.song.lead].program
    for note in score.lead_notes:
        stems[Stem.LEAD].append(_create_note(score, note, lead_program, note.pitch + OCTAVE))
    return dict(stems)


def _get_bar_steps(score: Score, bar_index: int, name: str, stem: Stem) -> list[Step]:
    """In the last bar of the song, each instrument plays one sustained step."""
    beats_per_bar = score.song.beats_per_bar
    if bar_index == len(score.bars) - 1:
        symbol = "1" if stem is Stem.BASS else "x"
        return [Step(symbol, Fraction(bar_index * beats_per_bar), Fraction(score.beat_count))]
    bar = score.bars[bar_index]
    pattern = parse_pattern(bar.groove[name], beats_per_bar)
    pattern_bar_index = bar.index_in_section % pattern.bar_count
    return [
        step.shift_beats((bar_index - pattern_bar_index) * beats_per_bar)
        for step in pattern.steps
        if step.start_beat // beats_per_bar == pattern_bar_index
    ]


def _create_step_notes(score: Score, step: Step, name: str) -> list[Note]:
    if name in INSTRUMENTS:
        notes = _create_pitched_notes(score, step, INSTRUMENTS[name])
    elif step.symbol in DRUM_SYMBOLS:
        notes = [_create_note(score, step, PERCUSSION, DRUM_PITCHES[name])]
    else:
        raise ValueError(f"unknown drum symbol {step.symbol!r}")
    if step.symbol == SOFT_SYMBOL:
        return [replace(note, velocity=SOFT_VELOCITY) for note in notes]
    return notes


def _create_pitched_notes(score: Score, step: Step, instrument: Instrument) -> list[Note]:
    notes = []
    for part in _split_at_chord_changes(score, step):
        chord, next_chord = (
            score.get_chord(part.start_beat),
            score.get_chord(part.end_beat % score.beat_count),
        )
        pitches = get_pitches(part.symbol, chord, next_chord, instrument.lowest_pitch)
        notes += [_create_note(score, part, instrument.program, pitch) for pitch in pitches]
    return notes


def _split_at_chord_changes(score: Score, step: Step) -> list[Step]:
    inner_beats = map(Fraction, range(math.floor(step.start_beat) + 1, math.ceil(step.end_beat)))
    changes = [beat for beat in inner_beats if score.get_chord(beat) != score.get_chord(beat - 1)]
    boundaries = [step.start_beat, *changes, step.end_beat]
    return [Step(step.symbol, start, end) for start, end in pairwise(boundaries)]


def _create_note(score: Score, span: Step | MelodyNote, program: int, pitch: int) -> Note:
    start_seconds = score.to_seconds(span.start_beat)
    duration_seconds = (score.to_seconds(span.end_beat) - start_seconds) * GATE_RATIO
    velocity = ON_BEAT_VELOCITY if span.start_beat.denominator == 1 else OFF_BEAT_VELOCITY
    return Note(program, pitch, start_seconds, duration_seconds, velocity)
