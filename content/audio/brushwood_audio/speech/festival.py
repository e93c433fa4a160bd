"""Text analysis: Festival converts display text to phones with full-context labels."""

import json
import re
from collections.abc import Sequence
from pathlib import Path

from brushwood_audio.errors import BuildError
from brushwood_audio.pipeline.cache import get_or_compute
from brushwood_audio.programs import run_program
from brushwood_audio.speech.hts import LABEL_UNITS_PER_SECOND
from brushwood_audio.speech.lexicon import load_lexicon
from brushwood_audio.speech.phones import PAUSE, Phone
from brushwood_audio.speech.text import SpokenToken, get_spoken_tokens

PREAMBLE = Path(__file__).with_name("analysis.scm").read_text(encoding="ascii")
END_MARKER = "<END>\n"


def analyze_text(display_text: str) -> list[Phone]:
    """Return the phones of one utterance, which starts and ends with a pause."""
    tokens = get_spoken_tokens(display_text)
    script = _create_script(" ".join(token.text for token in tokens))
    output = get_or_compute("phones", script.encode(), lambda: _run_festival(script, display_text))
    return [_parse_phone(line, tokens) for line in output.decode().splitlines()]


def _create_script(spoken_text: str) -> str:
    # Only the entries that the text uses are added, so that other edits keep the cache valid.
    lowercase_text = spoken_text.lower()
    words = {*re.findall("[a-z']+", lowercase_text), *re.findall("[a-z]+", lowercase_text)}
    entries = "".join(
        f'(lex.add.entry \'("{word}" nil {syllables}))\n'
        for word, syllables in sorted(load_lexicon().items())
        if word in words
    )
    return f"{PREAMBLE}{entries}(print_phones (Utterance Text {json.dumps(spoken_text)}))\n"


def _run_festival(script: str, display_text: str) -> bytes:
    result = run_program("festival", "--heap", 1_000_000, "--pipe", stdin=script.encode())
    # Festival exits with status 0 after a Scheme error.
    if result.stderr or not result.stdout.endswith(END_MARKER.encode()):
        raise BuildError(f"festival failed on {display_text!r}: {result.stderr.decode().strip()}")
    return result.stdout.removesuffix(END_MARKER.encode())


def _parse_phone(line: str, tokens: Sequence[SpokenToken]) -> Phone:
    name, token_number, stress, word_class, start, end, label = line.split()
    return Phone(
        name=name,
        token_index=None if name == PAUSE else tokens[int(token_number) - 1].display_index,
        is_stressed=stress != "0",
        is_content_word=word_class == "content",
        duration=(int(end) - int(start)) / LABEL_UNITS_PER_SECOND,
        label=label,
    )
