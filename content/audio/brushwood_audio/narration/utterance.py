"""Plans an utterance's exact timing without synthesizing it."""

from dataclasses import dataclass, replace

import numpy as np

from brushwood_audio.dsp.signals import FRAME_RATE, IntArray
from brushwood_audio.narration.pace import Pace
from brushwood_audio.narration.sentences import SentenceType, classify_sentence, split_sentences
from brushwood_audio.narration.speakers import NARRATOR, Speaker
from brushwood_audio.speech.festival import analyze_text
from brushwood_audio.speech.phones import Phone
from brushwood_audio.speech.timestamps import Line, create_line

# An HTS phone has five states of at least one frame each.
MIN_PHONE_FRAMES = 5
# Silence at each end, which holds the first onset and the last release.
PADDING_SECONDS = 0.05


@dataclass(frozen=True)
class Sentence:
    sentence_type: SentenceType
    phone_indices: range


@dataclass(frozen=True)
class Utterance:
    """One or more sentences in one voice; `boundaries` has len(phones) + 1 frame indices."""

    text: str
    speaker: Speaker
    phones: list[Phone]
    sentences: list[Sentence]
    boundaries: IntArray

    @property
    def duration_seconds(self) -> float:
        return int(self.boundaries[-1]) / FRAME_RATE

    def to_line(self, start_seconds: float) -> Line:
        return create_line(self.text, self.phones, self.boundaries / FRAME_RATE + start_seconds)


def plan_utterance(text: str, pace: Pace, speaker: Speaker = NARRATOR) -> Utterance:
    phones: list[Phone] = []
    sentences: list[Sentence] = []
    durations: list[float] = []
    token_offset = 0
    for sentence_text in split_sentences(text):
        sentence_phones = analyze_text(sentence_text)
        phone_indices = range(len(phones), len(phones) + len(sentence_phones))
        sentences.append(Sentence(classify_sentence(sentence_text), phone_indices))
        phones += [_offset_token_index(phone, token_offset) for phone in sentence_phones]
        durations += [
            PADDING_SECONDS,
            *(_get_phone_duration(phone, pace, speaker) for phone in sentence_phones[1:-1]),
            pace.sentence_pause_seconds - PADDING_SECONDS,
        ]
        token_offset += len(sentence_text.split())
    durations[-1] = PADDING_SECONDS
    frame_counts = [max(MIN_PHONE_FRAMES, round(seconds * FRAME_RATE)) for seconds in durations]
    return Utterance(text, speaker, phones, sentences, np.cumsum([0, *frame_counts]))


def _offset_token_index(phone: Phone, token_offset: int) -> Phone:
    if phone.token_index is None:
        return phone
    return replace(phone, token_index=phone.token_index + token_offset)


def _get_phone_duration(phone: Phone, pace: Pace, speaker: Speaker) -> float:
    if phone.is_pause:
        return pace.clause_pause_seconds
    pace_scale = pace.vowel_scale if phone.is_vowel else pace.consonant_scale
    return phone.duration * pace_scale * speaker.duration_scale
