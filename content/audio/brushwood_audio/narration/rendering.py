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
from brushwood_audio.speech.carrier import CARRIER_TEXT
from brushwood_audio.speech.festival import analyze_text

SYNTHESIZER_MODULES = (
    "dsp/signals.py",
    "narration/intonation.py",
    "narration/synthesis.py",
    "speech/carrier.py",
    "speech/hts.py",
    "speech/vocoder.py",
)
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
    """Hash the voice, the carrier and the synthesis code, which every utterance depends on."""
    package_directory = Path(__file__).parents[1]
    digest = hashlib.sha256(get_voice_path().read_bytes())
    digest.update(repr(analyze_text(CARRIER_TEXT)).encode())
    for module_path in SYNTHESIZER_MODULES:
        digest.update((package_directory / module_path).read_bytes())
    return digest.digest()
