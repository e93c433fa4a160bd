"""Assigns a time to each phone of a phrase, without synthesizing it."""

import re
from dataclasses import dataclass
from itertools import pairwise

import numpy as np

from brushwood_audio.dsp.signals import FRAME_RATE, FloatArray, IntArray
from brushwood_audio.singing.articulation import detach_words
from brushwood_audio.singing.score import Phrase, Score
from brushwood_audio.speech.festival import analyze_text
from brushwood_audio.speech.phones import SONORANTS, Phone
from brushwood_audio.speech.timestamps import Line, create_line

CONSONANT_STRETCH = 1.4
MIN_CONSONANT_SECONDS = 0.05
# The consonants that follow a vowel take at most this fraction of its note.
MAX_CONSONANT_FRACTION = 0.65
MAX_ONSET_SECONDS = 0.17
# A stretched flap splits its word: "little" is recognized as "lead to all".
FLAP_SECONDS = 0.03
# After a longer vowel, the stop or fricative that ends a line is recognized as another word.
MAX_CLOSED_FINAL_VOWEL_SECONDS = 0.22
PADDING_SECONDS = 0.1
# Festival inserts a pause at punctuation, which would interrupt the melody.
INNER_PUNCTUATION_PATTERN = re.compile(r"[.,!?;:](?=.*\w)")


@dataclass(frozen=True)
class SungLine:
    """`boundaries` has len(phones) + 1 frame indices, counted from the start of the song."""

    phrase: Phrase
    phones: list[Phone]
    boundaries: IntArray

    def to_line(self) -> Line:
        return create_line(self.phrase.text, self.phones, self.boundaries / FRAME_RATE)


def align_phrase(score: Score, phrase: Phrase) -> SungLine:
    """Raise ValueError unless the phrase has one note per syllable."""
    phones = analyze_text(INNER_PUNCTUATION_PATTERN.sub("", phrase.text))
    syllable_count = sum(phone.is_vowel for phone in phones)
    if syllable_count != len(phrase.notes):
        phone_names = " ".join(phone.name for phone in phones[1:-1])
        raise ValueError(
            f"line {phrase.text!r} has {syllable_count} syllables and {len(phrase.notes)} notes"
            f" ({phone_names})"
        )
    beats = [*(note.start_beat for note in phrase.notes), phrase.notes[-1].end_beat]
    note_seconds = np.array([score.to_seconds(beat) for beat in beats])
    # Rounding relative to the first note gives a repeated line the same durations and cache key.
    relative_seconds = align_phones(phones, np.diff(note_seconds).round(6))
    boundaries = np.round(relative_seconds * FRAME_RATE) + round(note_seconds[0] * FRAME_RATE)
    return SungLine(phrase, *detach_words(phones, boundaries.astype(np.int64)))


def align_phones(phones: list[Phone], note_durations: FloatArray) -> FloatArray:
    """Return phone boundaries in seconds from the first note; each vowel starts on its note."""
    durations = np.array(
        [max(phone.duration * CONSONANT_STRETCH, MIN_CONSONANT_SECONDS) for phone in phones]
    )
    durations[[0, -1]] = PADDING_SECONDS
    durations[_find_flap_indices(phones)] = FLAP_SECONDS
    vowel_indices = [index for index, phone in enumerate(phones) if phone.is_vowel]
    onset = slice(1, vowel_indices[0])
    durations[onset] = _limit_total(durations[onset], MAX_ONSET_SECONDS)
    spans = pairwise([*vowel_indices, len(phones) - 1])
    for (vowel_index, end_index), note_duration in zip(spans, note_durations, strict=True):
        consonants = slice(vowel_index + 1, end_index)
        durations[consonants] = _limit_total(
            durations[consonants], MAX_CONSONANT_FRACTION * note_duration
        )
        durations[vowel_index] = note_duration - durations[consonants].sum()
    final_index = vowel_indices[-1]
    if any(phone.name not in SONORANTS for phone in phones[final_index:-1]):
        durations[final_index] = min(durations[final_index], MAX_CLOSED_FINAL_VOWEL_SECONDS)
    boundaries = np.cumsum([0, *durations])
    return np.asarray(boundaries - boundaries[vowel_indices[0]])


def _find_flap_indices(phones: list[Phone]) -> list[int]:
    """Find each t or d that American English flaps, as in "little" and "get up"."""
    neighborhoods = zip(phones, phones[1:], phones[2:], strict=False)
    return [
        index
        for index, (previous, phone, following) in enumerate(neighborhoods, 1)
        if phone.name in ("t", "d")
        and (previous.is_vowel or previous.name == "r")
        and previous.token_index == phone.token_index
        and following.is_vowel
        and not (following.is_stressed and following.token_index == phone.token_index)
    ]


def _limit_total(durations: FloatArray, max_seconds: float) -> FloatArray:
    return durations * max_seconds / max(float(durations.sum()), max_seconds)
