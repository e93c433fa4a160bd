"""Speaking rates and the pauses that go with them."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Pace:
    vowel_scale: float
    consonant_scale: float
    clause_pause_seconds: float
    sentence_pause_seconds: float


STORYTELLING_PACE = Pace(1.2, 1.1, 0.3, 0.6)
CONVERSATIONAL_PACE = Pace(1.12, 1.05, 0.22, 0.45)
FASTEST_PACE = Pace(0.97, 0.98, 0.12, 0.26)

# A few fixed steps, slowest first, let the variants of a story share cached sentences.
CLIP_PACES = (CONVERSATIONAL_PACE, Pace(1.04, 1.01, 0.16, 0.34), FASTEST_PACE)
STORY_PACES = (STORYTELLING_PACE, *CLIP_PACES)
