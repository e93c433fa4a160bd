"""Generates vocoder parameters with hts_engine."""

import tempfile
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

import numpy as np

from brushwood_audio.dsp.signals import FRAME_RATE, BoolArray, FloatArray, IntArray
from brushwood_audio.programs import run_program
from brushwood_audio.settings import get_voice_path
from brushwood_audio.speech.phones import Phone

CEPSTRUM_ORDER = 44
LABEL_UNITS_PER_SECOND = 10_000_000
LABEL_UNITS_PER_FRAME = LABEL_UNITS_PER_SECOND // FRAME_RATE


@dataclass(frozen=True)
class VoiceParameters:
    """Mel-cepstrum and log F0 per frame, and len(phones) + 1 phone boundaries in frames."""

    cepstrum: FloatArray
    log_f0: FloatArray
    boundaries: IntArray

    @property
    def is_voiced(self) -> BoolArray:
        # hts_engine writes -1e10 for unvoiced frames.
        return self.log_f0 > 0


def generate_parameters(phones: Sequence[Phone], durations: Sequence[float]) -> VoiceParameters:
    """`durations` are in seconds; hts_engine extends a phone shorter than 5 frames."""
    frames = np.round(np.cumsum([0, *durations]) * FRAME_RATE).astype(int)
    times = frames * LABEL_UNITS_PER_FRAME
    labels = "".join(
        f"{start} {end} {phone.label}\n"
        for start, end, phone in zip(times[:-1], times[1:], phones, strict=True)
    )
    with tempfile.TemporaryDirectory() as directory_name:
        directory = Path(directory_name)
        (directory / "labels").write_text(labels)
        run_program(
            "hts_engine",
            *("-m", get_voice_path(), "-vp"),
            # hts_engine always runs its own vocoder; one sample per frame minimizes that cost.
            *("-s", FRAME_RATE, "-p", 1),
            *("-om", directory / "mgc", "-of", directory / "lf0", "-od", directory / "durations"),
            directory / "labels",
        )
        cepstrum = np.fromfile(directory / "mgc", np.float32).astype(np.float64)
        log_f0 = np.fromfile(directory / "lf0", np.float32).astype(np.float64)
        ends = np.loadtxt(directory / "durations", usecols=1, comments=None)
    boundaries = np.round(np.r_[0, ends] / LABEL_UNITS_PER_FRAME).astype(np.int64)
    return VoiceParameters(cepstrum.reshape(-1, CEPSTRUM_ORDER + 1), log_f0, boundaries)
