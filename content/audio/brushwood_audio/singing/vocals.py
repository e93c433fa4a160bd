"""Renders a song's vocal track from cached lines."""

from functools import cache
from pathlib import Path

import numpy as np

from brushwood_audio.dsp.loudness import master_voice
from brushwood_audio.dsp.signals import FRAME_RATE, FloatArray, create_silence, mix_into
from brushwood_audio.pipeline.cache import get_or_compute
from brushwood_audio.settings import get_voice_path
from brushwood_audio.singing.alignment import SungLine
from brushwood_audio.singing.source import SONG_SECONDS
from brushwood_audio.singing.synthesis import synthesize_line

PACKAGE_DIRECTORY = Path(__file__).parents[1]
# These sources are part of the cache key, so that an edit to them renders the lines again.
SYNTHESIS_SOURCES = (
    "singing/contour.py",
    "singing/synthesis.py",
    "singing/articulation.py",
    "speech/carrier.py",
    "speech/hts.py",
    "speech/vocoder.py",
)


def render_vocals(lines: list[SungLine]) -> FloatArray:
    track = create_silence(SONG_SECONDS)
    for line in lines:
        mix_into(track, _render_line(line), line.boundaries[0] / FRAME_RATE)
    return master_voice(track)


def _render_line(line: SungLine) -> FloatArray:
    boundaries = line.boundaries - line.boundaries[0]
    pitches = [note.pitch for note in line.phrase.notes]
    inputs = repr((line.phones, boundaries.tolist(), pitches, get_voice_path()))
    data = get_or_compute(
        "sung-lines",
        inputs.encode() + _read_synthesis_sources(),
        lambda: synthesize_line(line.phones, boundaries, pitches).astype(np.float32).tobytes(),
    )
    return np.frombuffer(data, np.float32).astype(np.float64)


@cache
def _read_synthesis_sources() -> bytes:
    return b"".join((PACKAGE_DIRECTORY / name).read_bytes() for name in SYNTHESIS_SOURCES)
