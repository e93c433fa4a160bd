"""ITU-R BS.1770 loudness and the voice mastering chain."""

import numpy as np
from scipy import signal

from brushwood_audio.dsp.ffmpeg import apply_filter
from brushwood_audio.dsp.signals import FloatArray, to_gain, to_sample_count

TARGET_LUFS = -16.0
COMPRESSOR_INPUT_LUFS = -20.0
VOICE_FILTER = (
    "highpass=f=70,equalizer=f=220:t=q:w=1:g=1.5,equalizer=f=3200:t=q:w=1:g=2.5,"
    "acompressor=threshold=-20dB:ratio=2.5:attack=8:release=120"
)

# The standard's shelf and high-pass filters as second-order sections at 32 kHz.
K_WEIGHTING_FILTER = [
    [1.5111779, -2.46488941, 1.04163327, 1, -1.5390451, 0.62696686],
    [1, -2, 1, 1, -1.98508967, 0.98514532],
]
K_WEIGHTING_OFFSET_DB = -0.691
BLOCK_SIZE = to_sample_count(0.4)
BLOCK_STEP = to_sample_count(0.1)
ABSOLUTE_GATE_POWER = 10 ** ((-70 - K_WEIGHTING_OFFSET_DB) / 10)
RELATIVE_GATE_RATIO = 0.1


def measure_loudness(samples: FloatArray) -> float:
    """Return integrated loudness in LUFS; a clip shorter than one block is zero-padded."""
    padded = np.pad(samples, (0, max(0, BLOCK_SIZE - len(samples))))
    squares = signal.sosfilt(K_WEIGHTING_FILTER, padded) ** 2
    powers = np.lib.stride_tricks.sliding_window_view(squares, BLOCK_SIZE)[::BLOCK_STEP].mean(
        axis=1
    )
    powers = powers[powers > ABSOLUTE_GATE_POWER]
    powers = powers[powers > RELATIVE_GATE_RATIO * powers.mean()]
    return float(K_WEIGHTING_OFFSET_DB + 10 * np.log10(powers.mean()))


def normalize_loudness(samples: FloatArray, target_lufs: float = TARGET_LUFS) -> FloatArray:
    return samples * to_gain(target_lufs - measure_loudness(samples))


def master_voice(samples: FloatArray) -> FloatArray:
    """Equalize and compress a voice track, then normalize it to TARGET_LUFS."""
    compressor_input = normalize_loudness(samples, COMPRESSOR_INPUT_LUFS)
    return normalize_loudness(apply_filter(compressor_input, VOICE_FILTER))
