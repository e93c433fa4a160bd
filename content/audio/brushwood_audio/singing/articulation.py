"""Diction: detached long notes and even vowels."""

from collections.abc import Sequence

import numpy as np

from brushwood_audio.dsp.signals import (
    FRAME_RATE,
    FRAME_SIZE,
    FloatArray,
    IntArray,
)
from brushwood_audio.speech.phones import Phone

# A sustained vowel inside a line is recognized as two syllables; a detached one is not.
MIN_DETACHED_VOWEL_FRAMES = round(0.15 * FRAME_RATE)
MIN_GAP_FRAMES = round(0.04 * FRAME_RATE)
MAX_GAP_FRAMES = round(0.3 * FRAME_RATE)

LEVELING_EXPONENT = 0.7
LEVELING_GAIN_RANGE = (0.4, 2.5)


def detach_words(phones: Sequence[Phone], boundaries: IntArray) -> tuple[list[Phone], IntArray]:
    """Shorten each word's last vowel, if it is long, and insert a pause of equal length.

    No vowel onset moves, and the last word of the line keeps its full length.
    """
    pause, last_token_index = phones[-1], phones[-2].token_index
    last_vowel_indices = {
        phone.token_index: index for index, phone in enumerate(phones) if phone.is_vowel
    }
    end_indices = {phone.token_index: index + 1 for index, phone in enumerate(phones)}
    detached_phones, frame_counts = list(phones), list(np.diff(boundaries))
    # Inserting from the end keeps the remaining indices valid.
    for token_index, vowel_index in reversed(last_vowel_indices.items()):
        gap_frames = min(frame_counts[vowel_index] - MIN_DETACHED_VOWEL_FRAMES, MAX_GAP_FRAMES)
        if gap_frames >= MIN_GAP_FRAMES and token_index != last_token_index:
            frame_counts[vowel_index] -= gap_frames
            frame_counts.insert(end_indices[token_index], gap_frames)
            detached_phones.insert(end_indices[token_index], pause)
    return detached_phones, np.cumsum([boundaries[0], *frame_counts])


def level_vowels(samples: FloatArray, phones: Sequence[Phone], boundaries: IntArray) -> FloatArray:
    """Reduce the loudness differences that speech stress causes between vowels."""
    is_vowel = [phone.is_vowel for phone in phones]
    spans = np.column_stack([boundaries[:-1], boundaries[1:]])[is_vowel] * FRAME_SIZE
    levels = np.array([samples[start:end].std() for start, end in spans])
    gains = np.clip((np.median(levels) / levels) ** LEVELING_EXPONENT, *LEVELING_GAIN_RANGE)
    return np.asarray(
        samples * np.interp(np.arange(len(samples)), spans.ravel(), np.repeat(gains, 2))
    )
