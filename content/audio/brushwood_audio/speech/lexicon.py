"""Pronunciations from content/lexicon/*.yaml that override the CMU lexicon."""

import re
from functools import cache
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from brushwood_audio.pipeline.sources import list_sources, load_source
from brushwood_audio.speech.phones import CONSONANTS, VOWELS

SYLLABLES_PATTERN = re.compile(r"\((\s*\(\([a-z ]+\) [012]\))+\s*\)")


def validate_syllables(syllables: str) -> str:
    if not SYLLABLES_PATTERN.fullmatch(syllables):
        raise ValueError('expected syllables such as "(((eh v) 1) ((r iy) 0))"')
    phones = set(re.findall("[a-z]+", syllables))
    if unknown_phones := phones - VOWELS - CONSONANTS:
        raise ValueError(f"unknown phones: {', '.join(sorted(unknown_phones))}")
    if not phones & VOWELS:
        raise ValueError("expected at least one vowel")
    return syllables


Headword = Annotated[str, StringConstraints(pattern=r"^[A-Za-z']+$", to_lower=True)]
Syllables = Annotated[str, AfterValidator(validate_syllables)]


@cache
def load_lexicon() -> dict[str, str]:
    """Merge the lexicon files in file name order; a later entry replaces an earlier one."""
    lexicon: dict[str, str] = {}
    for path in list_sources("lexicon"):
        lexicon |= load_source(path, dict[Headword, Syllables])
    return lexicon
