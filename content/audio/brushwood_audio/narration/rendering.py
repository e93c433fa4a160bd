"""Caches synthesized utterances."""

import hashlib
from functools import cache
from pathlib import Path

import numpy as np

from brushwood_audio.dsp.signals import FloatArray
from brushwood_audio.narration.synthesis import synthesize_utterance
from brushwood_audio.narration.utterance import Utterance
from brushwood_audio.pipeline.cache import get_or_compute
from brushwood_audio.settings import get_voice_path

SYNTHESIZER_PACKAGES = ("dsp", "narration", "speech")
# Half precision halves the cache; its rounding error is 66 dB below the signal.
CACHED_SAMPLE_TYPE = np.float16


def render_utterance(utterance: Utterance) -> FloatArray:
    inputs = (
        utterance.speaker,
        utterance.phones,
        utterance.sentences,
        utterance.boundaries.tolist(),
    )
    data = get_or_compute(
        "utterances",
        _hash_synthesizer() + repr(inputs).encode(),
        lambda: synthesize_utterance(utterance).astype(CACHED_SAMPLE_TYPE).tobytes(),
    )
    return np.frombuffer(data, CACHED_SAMPLE_TYPE).astype(np.float64)


@cache
def _hash_synthesizer() -> bytes:
    """Hash the voice and the synthesis code, so that a change to either invalidates the cache."""
    package_directory = Path(__file__).parents[1]
    digest = hashlib.sha256(get_voice_path().read_bytes())
    for package_name in SYNTHESIZER_PACKAGES:
        for path in sorted((package_directory / package_name).glob("*.py")):
            digest.update(path.read_bytes())
    return digest.digest()
