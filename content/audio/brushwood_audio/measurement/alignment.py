"""Compares catalog timestamps with pocketsphinx's forced alignment of the encoded audio."""

from collections.abc import Sequence

from pocketsphinx import Decoder

from brushwood_audio.measurement.recognition import decode_excerpt, extract_excerpts, split_words
from brushwood_audio.speech.timestamps import Line

RECOGNIZER_FRAME_MS = 10


def measure_timestamp_errors(key: str, lines: Sequence[Line]) -> list[int]:
    """Return the absolute start error in ms per token.

    A line is omitted if the recognizer's dictionary lacks one of its words or alignment fails.
    """
    decoder = Decoder(lm=None, bestpath=False, loglevel="FATAL")
    errors_ms = []
    for excerpt in extract_excerpts(key, lines):
        token_words = [split_words(token) for token in excerpt.line["text"].split()]
        words = [word for group in token_words for word in group]
        if not all(decoder.lookup_word(word) for word in words):
            continue
        decoder.set_align_text(" ".join(words))
        decode_excerpt(decoder, excerpt)
        aligned_starts_ms = [
            excerpt.start_ms + segment.start_frame * RECOGNIZER_FRAME_MS
            for segment in decoder.seg() or []
            if segment.word[0].isalpha()
        ]
        if len(aligned_starts_ms) != len(words):
            continue
        word_index = 0
        for group, start_ms in zip(token_words, excerpt.line["wordStartsMs"], strict=True):
            if group:
                errors_ms.append(abs(aligned_starts_ms[word_index] - start_ms))
            word_index += len(group)
    return errors_ms
