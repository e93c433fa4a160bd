"""Word error rate of encoded audio, with pocketsphinx's bundled US English models."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

import numpy as np
from pocketsphinx import Decoder
from rapidfuzz.distance import Levenshtein

from brushwood_audio.dsp.ffmpeg import decode_audio
from brushwood_audio.pipeline.assets import get_asset_path
from brushwood_audio.speech.text import get_spoken_tokens
from brushwood_audio.speech.timestamps import Line

RECOGNIZER_SAMPLE_RATE = 16_000
SAMPLES_PER_MS = RECOGNIZER_SAMPLE_RATE // 1000
MARGIN_MS = 150


@dataclass(frozen=True)
class Excerpt:
    """The 16-bit PCM of one line, which begins `start_ms` into its file."""

    line: Line
    start_ms: int
    pcm: bytes


@dataclass(frozen=True)
class Transcript:
    expected_words: list[str]
    recognized_words: list[str]

    @property
    def error_count(self) -> int:
        return Levenshtein.distance(self.expected_words, self.recognized_words)


def get_word_error_rate(transcripts: Sequence[Transcript]) -> float:
    word_count = sum(len(transcript.expected_words) for transcript in transcripts)
    return sum(transcript.error_count for transcript in transcripts) / word_count


def recognize_lines(key: str, lines: Sequence[Line]) -> list[Transcript]:
    """Recognize each line of the audio file `key` as a separate utterance."""
    decoder = Decoder(loglevel="FATAL")
    transcripts = []
    for excerpt in extract_excerpts(key, lines):
        decode_excerpt(decoder, excerpt)
        hypothesis = decoder.hyp()
        recognized_words = split_words(hypothesis.hypstr) if hypothesis else []
        transcripts.append(Transcript(split_words(excerpt.line["text"]), recognized_words))
    return transcripts


def extract_excerpts(key: str, lines: Sequence[Line]) -> Iterator[Excerpt]:
    samples = decode_audio(get_asset_path(key), RECOGNIZER_SAMPLE_RATE)
    pcm = (np.clip(samples, -1, 1) * np.iinfo(np.int16).max).astype(np.int16)
    for line in lines:
        start_ms = max(0, line["wordStartsMs"][0] - MARGIN_MS)
        end_ms = line["endMs"] + MARGIN_MS
        yield Excerpt(
            line, start_ms, pcm[start_ms * SAMPLES_PER_MS : end_ms * SAMPLES_PER_MS].tobytes()
        )


def decode_excerpt(decoder: Decoder, excerpt: Excerpt) -> None:
    decoder.start_utt()
    decoder.process_raw(excerpt.pcm, full_utt=True)
    decoder.end_utt()


def split_words(text: str) -> list[str]:
    """Return lowercase words; a hyphen separates words."""
    tokens = get_spoken_tokens(text.lower())
    return [word for token in tokens for word in re.findall(r"[\w']+", token.text)]
