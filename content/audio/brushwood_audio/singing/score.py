"""Expands a song's form into bars, sung phrases and lead notes on one beat axis."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from fractions import Fraction
from itertools import cycle

import numpy as np

from brushwood_audio.singing.chords import Chord, parse_progression
from brushwood_audio.singing.notation import Step, parse_pattern, parse_pitch
from brushwood_audio.singing.source import FormEntry, Groove, Song

SIXTEENTH_NOTE = Fraction(1, 4)


@dataclass(frozen=True)
class MelodyNote:
    pitch: int
    start_beat: Fraction
    end_beat: Fraction


@dataclass(frozen=True)
class Phrase:
    text: str
    section_name: str
    notes: list[MelodyNote]


@dataclass(frozen=True)
class Bar:
    chords: list[Chord]
    groove: Groove
    index_in_section: int


@dataclass(frozen=True)
class Score:
    song: Song
    bars: list[Bar] = field(default_factory=list)
    phrases: list[Phrase] = field(default_factory=list)
    lead_notes: list[MelodyNote] = field(default_factory=list)
    slide_numbers_by_beat: dict[int, int] = field(default_factory=dict)

    @property
    def beat_count(self) -> int:
        return len(self.bars) * self.song.beats_per_bar

    def get_chord(self, beat: Fraction) -> Chord:
        bar_index, beat_in_bar = divmod(beat, self.song.beats_per_bar)
        chords = self.bars[bar_index].chords
        return chords[beat_in_bar * len(chords) // self.song.beats_per_bar]

    def to_seconds(self, beat: Fraction | int) -> float:
        """Apply tempo, lead-in and swing; swing does not move triplets."""
        whole_beats, remainder = divmod(beat, 1)
        offset = float(remainder)
        if remainder % SIXTEENTH_NOTE == 0:
            offset = float(np.interp(offset, [0, 0.5, 1], [0, self.song.swing, 1]))
        return self.song.lead_in_seconds + (whole_beats + offset) * 60 / self.song.tempo


def compile_score(song: Song) -> Score:
    """Each occurrence of a section takes its next stanza. Raise ValueError on invalid notation."""
    score = Score(song)
    stanzas = {name: cycle(song.lyrics.get(name, [[]])) for name in song.sections}
    for entry in song.form:
        try:
            _append_section(score, entry, next(stanzas[entry.section]))
        except ValueError as error:
            raise ValueError(f"section {entry.section}: {error}") from error
    return score


def _append_section(score: Score, entry: FormEntry, stanza: Sequence[str]) -> None:
    song = score.song
    section = song.sections[entry.section]
    if entry.slide:
        score.slide_numbers_by_beat[score.beat_count] = entry.slide
    bar_count = _append_melody(score, entry.section, stanza)
    progression = parse_progression(section.chords, song.transpose)
    if len(progression) != bar_count:
        raise ValueError(f"chords has {len(progression)} bars, melody has {bar_count}")
    for index, chords in enumerate(progression):
        fill = song.fill if index == bar_count - 1 else {}
        score.bars.append(Bar(chords, song.grooves[section.groove] | fill, index))


def _append_melody(score: Score, section_name: str, stanza: Sequence[str]) -> int:
    """Append phrases and lead notes after the last bar of `score`; return their bar count."""
    song = score.song
    bar_count = 0
    sung_lines = []
    for text in song.sections[section_name].melody:
        pattern = parse_pattern(text, song.beats_per_bar)
        start_beat = score.beat_count + bar_count * song.beats_per_bar
        steps = [step.shift_beats(start_beat) for step in pattern.steps]
        score.lead_notes.extend(_create_note(step, song) for step in steps if step.is_instrumental)
        if sung_notes := [_create_note(step, song) for step in steps if not step.is_instrumental]:
            sung_lines.append(sung_notes)
        bar_count += pattern.bar_count
    if len(stanza) != len(sung_lines):
        raise ValueError(f"stanza has {len(stanza)} lines, melody has {len(sung_lines)} sung lines")
    score.phrases.extend(
        Phrase(text, section_name, notes) for text, notes in zip(stanza, sung_lines, strict=True)
    )
    return bar_count


def _create_note(step: Step, song: Song) -> MelodyNote:
    return MelodyNote(parse_pitch(step.symbol) + song.transpose, step.start_beat, step.end_beat)
