"""Filtering, AAC encoding and decoding through FFmpeg."""

from pathlib import Path

import numpy as np

from brushwood_audio.dsp.signals import SAMPLE_RATE, FloatArray
from brushwood_audio.programs import run_program

RAW_FORMAT = ("-f", "f64le", "-ar", SAMPLE_RATE, "-ac", 1)
# Word error rate rises at lower bit rates.
AAC_OPTIONS = ("-c:a", "aac", "-b:a", "48k", "-movflags", "+faststart")
BIT_EXACT_OPTIONS = ("-fflags", "+bitexact", "-flags:a", "+bitexact")
# -2 dBFS leaves headroom for the encoder's overshoot; latency=1 compensates the lookahead delay.
LIMITER_FILTER = "alimiter=limit=0.79:level=0:latency=1"


def apply_filter(samples: FloatArray, filter_graph: str) -> FloatArray:
    output = _run_ffmpeg(
        *RAW_FORMAT, "-i", "-", "-af", filter_graph, *RAW_FORMAT, "-", stdin=_to_bytes(samples)
    )
    return _to_samples(output)


def encode_aac(samples: FloatArray, path: Path) -> None:
    """Limit peaks and write an M4A file, whose edit list excludes the AAC priming samples."""
    options = ("-af", LIMITER_FILTER, *AAC_OPTIONS, *BIT_EXACT_OPTIONS)
    _run_ffmpeg(*RAW_FORMAT, "-i", "-", *options, "-y", path, stdin=_to_bytes(samples))


def decode_audio(path: Path, sample_rate: int = SAMPLE_RATE) -> FloatArray:
    return _to_samples(_run_ffmpeg("-i", path, "-f", "f64le", "-ar", sample_rate, "-ac", 1, "-"))


def _run_ffmpeg(*arguments: object, stdin: bytes = b"") -> bytes:
    return run_program("ffmpeg", "-loglevel", "error", *arguments, stdin=stdin).stdout


def _to_bytes(samples: FloatArray) -> bytes:
    return samples.astype("<f8").tobytes()


def _to_samples(data: bytes) -> FloatArray:
    return np.frombuffer(data, "<f8").astype(np.float64)
