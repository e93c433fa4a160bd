"""Generates a short utterance's parameters with the variance of a long one."""

from collections.abc import Sequence

from brushwood_audio.speech.festival import analyze_text
from brushwood_audio.speech.hts import VoiceParameters, generate_parameters
from brushwood_audio.speech.phones import Phone

# hts_engine scales its output to the variance of a long sentence, which distorts a short one.
# Generating this text after each utterance, and discarding it, keeps the variance typical.
CARRIER_TEXT = (
    "Every morning she would walk along the shore and watch the small fishing boats go out."
)


def generate_with_carrier(phones: Sequence[Phone], durations: Sequence[float]) -> VoiceParameters:
    """`durations` are in seconds."""
    carrier_phones = analyze_text(CARRIER_TEXT)
    parameters = generate_parameters(
        [*phones, *carrier_phones], [*durations, *(phone.duration for phone in carrier_phones)]
    )
    boundaries = parameters.boundaries[: len(phones) + 1]
    frame_count = boundaries[-1]
    return VoiceParameters(
        parameters.cepstrum[:frame_count], parameters.log_f0[:frame_count], boundaries
    )
