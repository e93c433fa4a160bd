"""The timing, harmony and prosody rules that every song must satisfy."""

from collections.abc import Iterator, Sequence
from fractions import Fraction

from brushwood_audio.dsp.signals import to_milliseconds
from brushwood_audio.singing.alignment import PADDING_SECONDS, SungLine
from brushwood_audio.singing.catalog import HOOK_SECTION, create_slides
from brushwood_audio.singing.score import Score
from brushwood_audio.singing.source import SLIDE_COUNT, SONG_SECONDS
from brushwood_audio.speech.timestamps import Line

SESSION_DURATIONS = (60, 75, 90, 105, SONG_SECONDS)
MAX_INSTRUMENTAL_TAIL_MS = 5500
# G3 to G4; the voice loses intelligibility outside this range.
VOCAL_RANGE = range(55, 68)


def find_violations(score: Score, lines: Sequence[SungLine]) -> list[str]:
    violations = [
        *_find_form_violations(score),
        *find_timing_violations([line.to_line() for line in lines]),
        *(violation for line in lines for violation in _find_note_violations(score, line)),
    ]
    # A repeated chorus reports the same violation more than once.
    return list(dict.fromkeys(violations))


def find_timing_violations(lines: Sequence[Line]) -> Iterator[str]:
    previous_end_ms = to_milliseconds(PADDING_SECONDS)
    for line in lines:
        if (overlap_ms := previous_end_ms - line["wordStartsMs"][0]) > 0:
            yield f"line {line['text']!r} needs {overlap_ms} ms more rest before it"
        previous_end_ms = line["endMs"]
    for seconds in SESSION_DURATIONS:
        stop_ms = to_milliseconds(seconds)
        started_lines = [line for line in lines if line["wordStartsMs"][0] < stop_ms]
        if not started_lines:
            yield f"no line starts before {seconds} s"
        elif not 0 <= stop_ms - started_lines[-1]["endMs"] <= MAX_INSTRUMENTAL_TAIL_MS:
            yield (
                f"line {started_lines[-1]['text']!r} ends at {started_lines[-1]['endMs']} ms,"
                f" expected {stop_ms - MAX_INSTRUMENTAL_TAIL_MS} to {stop_ms} ms"
            )


def _find_form_violations(score: Score) -> Iterator[str]:
    seconds = score.beat_count * 60 / score.song.tempo
    if seconds != SONG_SECONDS:
        yield f"form lasts {seconds:.2f} s ({len(score.bars)} bars), expected {SONG_SECONDS} s"
    if all(phrase.section_name != HOOK_SECTION for phrase in score.phrases):
        yield f"form has no sung section named {HOOK_SECTION}"
    stop_ms = to_milliseconds(SESSION_DURATIONS[0])
    shown_numbers = {
        slide["number"] for slide in create_slides(score) if slide["startMs"] < stop_ms
    }
    for number in range(1, SLIDE_COUNT + 1):
        if number not in shown_numbers:
            yield f"slide {number} does not appear before {SESSION_DURATIONS[0]} s"


def _find_note_violations(score: Score, line: SungLine) -> Iterator[str]:
    vowels = [phone for phone in line.phones if phone.is_vowel]
    stressed_tokens = {vowel.token_index for vowel in vowels if vowel.is_stressed}
    for number, (note, vowel) in enumerate(zip(line.phrase.notes, vowels, strict=True), 1):
        location = f"line {line.phrase.text!r}, note {number}"
        if note.pitch not in VOCAL_RANGE:
            yield f"{location}: pitch {note.pitch} is outside {VOCAL_RANGE[0]} to {VOCAL_RANGE[-1]}"
        if not _is_strong_beat(note.start_beat, score.song.beats_per_bar):
            continue
        if not score.get_chord(note.start_beat).contains_pitch(note.pitch):
            yield f"{location}: non-chord tone on a strong beat"
        if not vowel.is_stressed and vowel.token_index in stressed_tokens:
            yield f"{location}: unstressed syllable on a strong beat"


def _is_strong_beat(beat: Fraction, beats_per_bar: int) -> bool:
    """The first beat of a bar is strong, and so is the third beat in 4/4."""
    return beat % (2 if beats_per_bar == 4 else beats_per_bar) == 0
