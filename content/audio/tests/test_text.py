import pytest

from brushwood_audio.narration.sentences import SentenceType, classify_sentence, split_sentences
from brushwood_audio.speech.text import get_spoken_tokens, normalize_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("\ufeffHello.", "Hello."),
        (" Two  spaces,\u00a0a\ttab.\r\n", "Two spaces, a tab."),
        ("cafe\u0301", "café"),
        ("“Wait…”", "“Wait…”"),
    ],
)
def test_display_text_has_single_spaces_and_no_invisible_characters(text, expected):
    assert normalize_text(text) == expected


def test_unsupported_character_is_named():
    with pytest.raises(ValueError, match=r"U\+1F600"):
        normalize_text("Smile 😀")


def test_text_without_a_word_is_rejected():
    with pytest.raises(ValueError, match="no word"):
        normalize_text("“…”")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("“Don’t go!”", [("Don't", 0), ("go!", 1)]),
        ("Wait—no", [("Wait,", 0), ("no", 0)]),
        ("Wait — no", [("Wait,", 0), ("no", 2)]),
        ("Well… maybe...", [("Well,", 0), ("maybe,", 1)]),
        ("piñata café", [("pinata", 0), ("cafe", 1)]),
        ("2–3 bees’ wings", [("2", 0), ("to", 0), ("3", 0), ("bees", 1), ("wings", 2)]),
    ],
)
def test_spoken_tokens_are_ascii_and_keep_their_display_index(text, expected):
    assert [(token.text, token.display_index) for token in get_spoken_tokens(text)] == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("“Oh no! Who is it?”", ["“Oh no!", "Who is it?”"]),
        ("A T. Rex ran. So did I. Yes.", ["A T. Rex ran.", "So did I.", "Yes."]),
        ("“Help!” she said.", ["“Help!” she said."]),
        ("Well... Maybe.", ["Well... Maybe."]),
    ],
)
def test_text_is_split_only_at_sentence_ends(text, expected):
    assert split_sentences(text) == expected


@pytest.mark.parametrize(
    ("sentence", "expected"),
    [
        ("It rained.", SentenceType.STATEMENT),
        ("“What a day!”", SentenceType.EXCLAMATION),
        ("“But who’s there?”", SentenceType.OPEN_QUESTION),
        ("Do you know who it is?", SentenceType.YES_NO_QUESTION),
    ],
)
def test_sentence_type_follows_punctuation_and_question_word(sentence, expected):
    assert classify_sentence(sentence) is expected
