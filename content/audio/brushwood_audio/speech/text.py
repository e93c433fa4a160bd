"""Converts typed text to display text, and display tokens to the ASCII that Festival reads."""

import re
import unicodedata
from dataclasses import dataclass

PAUSE_MARK_PATTERN = re.compile(r"—|–|…|\.{2,}|-{2,}|^-$")
NUMBER_RANGE_PATTERN = re.compile(r"(?<=\d)–(?=\d)")
# Double quotes, brackets, emphasis marks and every apostrophe that is not inside a word.
SILENT_MARK_PATTERN = re.compile(r"""["()\[\]*_]|(?<!\w)'|'(?!\w)""")
SUPPORTED_PATTERN = re.compile(r"""[A-Za-z0-9 .,!?;:'"()\[\]*_&%$/—–-]+""")
ASCII_EQUIVALENTS = str.maketrans("“”„«»‘’\u2010", '"""""\'\'-')


@dataclass(frozen=True)
class SpokenToken:
    """`display_index` is the index of the source token in the space-separated display text."""

    text: str
    display_index: int


def normalize_text(text: str) -> str:
    """Return NFC text with single spaces; raise ValueError if it cannot be spoken."""
    visible_text = "".join(
        character for character in text if unicodedata.category(character) != "Cf"
    )
    display_text = " ".join(unicodedata.normalize("NFC", visible_text).split())
    for character in display_text:
        if not SUPPORTED_PATTERN.fullmatch(_transliterate(character)):
            raise ValueError(f"unsupported character {character!r} (U+{ord(character):04X})")
    if not _has_word(display_text):
        raise ValueError("text contains no word")
    return display_text


def get_spoken_tokens(display_text: str) -> list[SpokenToken]:
    """Split `display_text` into ASCII words; dashes and ellipses become commas."""
    tokens: list[SpokenToken] = []
    for display_index, display_token in enumerate(display_text.split()):
        separated = PAUSE_MARK_PATTERN.sub(", ", NUMBER_RANGE_PATTERN.sub(" to ", display_token))
        for part in (
            SILENT_MARK_PATTERN.sub("", _transliterate(separated)).replace("&", " and ").split()
        ):
            if _has_word(part):
                tokens.append(SpokenToken(part, display_index))
            elif tokens:
                previous = tokens.pop()
                tokens.append(SpokenToken(previous.text.rstrip(",") + part, previous.display_index))
    return tokens


def _has_word(text: str) -> bool:
    return any(character.isalnum() for character in text)


def _transliterate(text: str) -> str:
    """Remove accents and replace typographic quotes and hyphens."""
    decomposed = unicodedata.normalize("NFKD", text).translate(ASCII_EQUIVALENTS)
    return "".join(character for character in decomposed if not unicodedata.combining(character))
