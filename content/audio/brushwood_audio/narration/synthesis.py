"""Synthesizes a planned utterance."""

import numpy as np
from scipy import ndimage

from brushwood_audio.dsp.signals import FRAME_RATE, FRAME_SIZE, FloatArray, upsample_frames
from brushwood_audio.narration.intonation import compute_f0
from brushwood_audio.narration.utterance import Utterance
from brushwood_audio.speech.carrier import generate_with_carrier
from brushwood_audio.speech.vocoder import synthesize_waveform

# Multiplies cepstral coefficients 2 and above, which sharpens the formants.
POSTFILTER_SCALE = 1.05
VOICED_RMS = 0.1
GATE_HOLD_FRAMES = 9
GATE_RAMP_FRAMES = 7


def synthesize_utterance(utterance: Utterance) -> FloatArray:
    durations = list(np.diff(utterance.boundaries) / FRAME_RATE)
    parameters = generate_with_carrier(utterance.phones, durations)
    cepstrum = parameters.cepstrum.copy()
    cepstrum[:, 2:] *= POSTFILTER_SCALE
    f0_hz = compute_f0(utterance, parameters)
    samples = synthesize_waveform(cepstrum, f0_hz, parameters.is_voiced, utterance.speaker.alpha)
    gain = VOICED_RMS / samples[np.repeat(parameters.is_voiced, FRAME_SIZE)].std()
    return np.asarray(samples * gain * _create_pause_gate(utterance))


def _create_pause_gate(utterance: Utterance) -> FloatArray:
    """Return a gain per sample that mutes the room noise that the voice models in pauses."""
    is_speech = [float(not phone.is_pause) for phone in utterance.phones]
    gate = np.repeat(is_speech, np.diff(utterance.boundaries))
    held_gate = ndimage.maximum_filter1d(gate, GATE_HOLD_FRAMES)
    return upsample_frames(ndimage.uniform_filter1d(held_gate, GATE_RAMP_FRAMES))
