"""The phone set of the CMU lexicon."""

from dataclasses import dataclass

PAUSE = "pau"
VOWELS = frozenset(
    ["aa", "ae", "ah", "ao", "aw", "ax", "ay", "eh", "er", "ey", "ih", "iy", "ow", "oy", "uh", "uw"]
)
CONSONANTS = frozenset([*"bdfgklmnprstvwyz", "ch", "dh", "hh", "jh", "ng", "sh", "th", "zh"])
SONORANTS = VOWELS | {"l", "m", "n", "ng", "r", "w", "y"}


@dataclass(frozen=True)
class Phone:
    """One segment of an utterance.

    `token_index` is the index in the space-separated display text (None for a pause), `duration`
    is the voice's natural duration in seconds, and `label` is the HTS full-context label.
    """

    name: str
    token_index: int | None
    is_stressed: bool
    is_content_word: bool
    duration: float
    label: str

    @property
    def is_vowel(self) -> bool:
        return self.name in VOWELS

    @property
    def is_pause(self) -> bool:
        return self.name == PAUSE
