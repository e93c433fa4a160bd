"""Wordless and crowd sounds made with the narration voice."""

from collections.abc import Sequence

import numpy as np

from brushwood_audio.dsp.signals import FloatArray, apply_fades
from brushwood_audio.effects.generators import interpolate_curve, mix_layers
from brushwood_audio.speech.festival import analyze_text
from brushwood_audio.speech.hts import generate_parameters
from brushwood_audio.speech.phones import PAUSE
from brushwood_audio.speech.vocoder import synthesize_waveform

PAUSE_SECONDS = 0.03
# Start in seconds, base pitch in Hz and alpha of each voice in the crowd.
CROWD_VOICES = [
    (0, 262, 0.41),
    (0.03, 196, 0.45),
    (0.05, 330, 0.39),
    (0.08, 220, 0.43),
    (0.11, 294, 0.4),
]


def create_giggle() -> FloatArray:
    pitch_curve_hz = [360, 450, 380, 430, 350, 400, 320, 370, 300]
    return _synthesize_vocal("Hee hee hee hee", 0.09, pitch_curve_hz, alpha=0.4, breathiness=0.25)


def create_yawn() -> FloatArray:
    pitch_curve_hz = [250, 330, 310, 230, 185, 170]
    return _synthesize_vocal("Hum", 1.1, pitch_curve_hz, alpha=0.44, breathiness=0.45)


def create_cheer() -> FloatArray:
    voices = []
    for start_seconds, pitch_hz, alpha in CROWD_VOICES:
        pitch_curve_hz = [pitch_hz * ratio for ratio in (0.9, 1.3, 1.33, 1.25, 1.05)]
        samples = _synthesize_vocal("Yay", 0.9, pitch_curve_hz, alpha, breathiness=0.15)
        voices.append((start_seconds, samples))
    return mix_layers(*voices)


def _synthesize_vocal(
    text: str,
    vowel_seconds: float,
    pitch_curve_hz: Sequence[float],
    alpha: float,
    breathiness: float,
) -> FloatArray:
    """`breathiness` is the gain of a whispered copy that is added to the voice."""
    phones = analyze_text(text)
    durations = [vowel_seconds if phone.is_vowel else phone.duration for phone in phones]
    durations[0] = durations[-1] = PAUSE_SECONDS
    parameters = generate_parameters(phones, durations)
    f0_hz = interpolate_curve(pitch_curve_hz, len(parameters.log_f0))
    is_voiced = np.repeat(
        [phone.name not in ("hh", PAUSE) for phone in phones], np.diff(parameters.boundaries)
    )
    voice = synthesize_waveform(parameters.cepstrum, f0_hz, is_voiced, alpha)
    whisper = synthesize_waveform(parameters.cepstrum, f0_hz, np.zeros_like(is_voiced), alpha)
    samples = voice + breathiness * whisper
    return apply_fades(samples / samples.std(), 2 * PAUSE_SECONDS, sum(durations) / 3)
