"""Splits display text into sentences and classifies their intonation."""

import re
from enum import Enum, auto

CLOSING_MARKS = "”’\"')"
# The lookbehinds exclude an initial ("T. rex") and an ellipsis.
SENTENCE_END_PATTERN = re.compile(
    rf"((?:[!?]|(?<!\b[A-HJ-Z])(?<!\.)\.)[{CLOSING_MARKS}]*) (?=\W*[A-Z0-9])"
)
OPEN_QUESTION_PATTERN = re.compile(
    r"(^\W*|, )((and|but|so|now) )?(who|whose|what|when|where|which|why|how)\b", re.IGNORECASE
)


class SentenceType(Enum):
    STATEMENT = auto()
    EXCLAMATION = auto()
    OPEN_QUESTION = auto()
    YES_NO_QUESTION = auto()


def split_sentences(display_text: str) -> list[str]:
    return SENTENCE_END_PATTERN.sub("\\1\n", display_text).splitlines()


def classify_sentence(sentence: str) -> SentenceType:
    unquoted = sentence.rstrip(CLOSING_MARKS)
    if unquoted.endswith("!"):
        return SentenceType.EXCLAMATION
    if not unquoted.endswith("?"):
        return SentenceType.STATEMENT
    if OPEN_QUESTION_PATTERN.search(unquoted):
        return SentenceType.OPEN_QUESTION
    return SentenceType.YES_NO_QUESTION
