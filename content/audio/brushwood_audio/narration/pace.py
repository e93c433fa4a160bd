"""Speaking rates and the pauses that go with them."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Pace:
    vowel_scale: float
    consonant_scale: float
    clause_pause_seconds: float
    sentence_pause_seconds: float


FASTEST_PACE = Pace(0.97, 0.98, 0.12, 0.26)
CONVERSATIONAL_PACE = Pace(1.06, 1.02, 0.2, 0.42)
STORYTELLING_PACE = Pace(1.12, 1.05, 0.28, 0.56)

# A few fixed steps, slowest first, let the variants of a story share cached sentences.
PACES = (
    Pace(1.18, 1.08, 0.34, 0.7),
    STORYTELLING_PACE,
    CONVERSATIONAL_PACE,
    Pace(1.01, 1, 0.16, 0.33),
    FASTEST_PACE,
)
CLIP_PACES = PACES[PACES.index(CONVERSATIONAL_PACE) :]
