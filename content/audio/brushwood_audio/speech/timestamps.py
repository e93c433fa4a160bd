"""The caption line of the generated catalogs."""

from collections.abc import Sequence
from typing import TypedDict

from brushwood_audio.dsp.signals import FloatArray, to_milliseconds
from brushwood_audio.speech.phones import Phone


class Line(TypedDict):
    text: str
    wordStartsMs: list[int]
    endMs: int


def create_line(display_text: str, phones: Sequence[Phone], boundary_seconds: FloatArray) -> Line:
    """Map len(phones) + 1 boundaries to one start per space-separated token of `display_text`.

    A token without phones, such as a lone dash, starts where the preceding word ends.
    """
    starts_ms: dict[int, int] = {}
    ends_ms: dict[int, int] = {}
    for index, phone in enumerate(phones):
        if phone.token_index is not None:
            starts_ms.setdefault(phone.token_index, to_milliseconds(boundary_seconds[index]))
            ends_ms[phone.token_index] = to_milliseconds(boundary_seconds[index + 1])

    word_starts_ms = []
    previous_end_ms = min(starts_ms.values())
    for token_index in range(len(display_text.split())):
        word_starts_ms.append(starts_ms.get(token_index, previous_end_ms))
        previous_end_ms = ends_ms.get(token_index, previous_end_ms)
    return Line(text=display_text, wordStartsMs=word_starts_ms, endMs=previous_end_ms)
