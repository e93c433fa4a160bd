"""Shapes pitch. The HTS voice reads every sentence as a flat statement."""

from dataclasses import dataclass

import numpy as np
from scipy import ndimage

from brushwood_audio.dsp.signals import FloatArray
from brushwood_audio.narration.sentences import SentenceType
from brushwood_audio.narration.utterance import Sentence, Utterance
from brushwood_audio.speech.hts import VoiceParameters

VOICE_MEDIAN_HZ = 172
SMOOTHING_FRAMES = 3
ACCENT_WIDTH_FRAMES = 20
MAX_EXCURSION_SEMITONES = 10
QUESTION_START_SEMITONES = -1
QUESTION_RISE_SEMITONES = 7


@dataclass(frozen=True)
class Emphasis:
    """Pitch offsets of the whole sentence and of its last accented vowel (the nucleus)."""

    register_semitones: float
    nucleus_semitones: float


EMPHASES = {
    SentenceType.STATEMENT: Emphasis(0, 0.8),
    SentenceType.EXCLAMATION: Emphasis(0.8, 3.5),
    SentenceType.OPEN_QUESTION: Emphasis(0.6, 2.5),
    SentenceType.YES_NO_QUESTION: Emphasis(0.5, 0),
}


def compute_f0(utterance: Utterance, parameters: VoiceParameters) -> FloatArray:
    """Return F0 in Hz for every frame, interpolated across unvoiced frames."""
    frames = np.arange(len(parameters.log_f0))
    voiced_frames = frames[parameters.is_voiced]
    log_f0 = np.interp(frames, voiced_frames, parameters.log_f0[voiced_frames])
    semitones = 12 * np.log2(np.exp(log_f0) / VOICE_MEDIAN_HZ) * utterance.speaker.pitch_range

    for sentence in utterance.sentences:
        start, end = utterance.boundaries[
            [sentence.phone_indices.start, sentence.phone_indices.stop]
        ]
        sentence_voiced_frames = voiced_frames[(voiced_frames >= start) & (voiced_frames < end)]
        if not sentence_voiced_frames.size:
            continue
        nucleus = _find_nucleus_frame(utterance, sentence)
        emphasis = EMPHASES[sentence.sentence_type]
        accent = np.exp(-0.5 * ((frames[start:end] - nucleus) / ACCENT_WIDTH_FRAMES) ** 2)
        semitones[start:end] -= np.median(semitones[sentence_voiced_frames])
        semitones[start:end] += emphasis.register_semitones + emphasis.nucleus_semitones * accent
        if sentence.sentence_type is SentenceType.YES_NO_QUESTION:
            rise_frame_count = max(1, sentence_voiced_frames[-1] - nucleus)
            progress = np.minimum(np.arange(end - nucleus) / rise_frame_count, 1)
            semitones[nucleus:end] = QUESTION_START_SEMITONES + QUESTION_RISE_SEMITONES * progress

    smoothed = ndimage.gaussian_filter1d(semitones, SMOOTHING_FRAMES)
    limited = MAX_EXCURSION_SEMITONES * np.tanh(smoothed / MAX_EXCURSION_SEMITONES)
    return np.asarray(VOICE_MEDIAN_HZ * 2 ** ((limited + utterance.speaker.shift_semitones) / 12))


def _find_nucleus_frame(utterance: Utterance, sentence: Sentence) -> int:
    """Return a frame early in the last stressed vowel, preferring one in a content word."""

    def rank_phone(index: int) -> tuple[bool, bool, bool, int]:
        phone = utterance.phones[index]
        return phone.is_vowel, phone.is_stressed, phone.is_content_word, index

    nucleus_index = max(sentence.phone_indices, key=rank_phone)
    start, end = utterance.boundaries[nucleus_index : nucleus_index + 2]
    return int(start + (end - start) // 4)
