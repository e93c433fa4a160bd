from fractions import Fraction

import pytest

from brushwood_audio.singing.notation import parse_pattern, parse_pitch


def get_spans(text):
    return [(step.symbol, step.start_beat, step.end_beat) for step in parse_pattern(text, 2).steps]


def test_symbols_divide_a_beat_equally():
    assert get_spans("CE G..") == [("C", 0, 0.5), ("E", 0.5, 1), ("G", 1, Fraction(4, 3))]


def test_tie_extends_a_note_across_a_bar_line():
    assert get_spans(". C | -. .") == [("C", 1, 2.5)]


def test_pickup_has_negative_beats():
    assert get_spans("(.G) c .") == [("G", -0.5, 0), ("c", 0, 1)]


def test_accidental_belongs_to_the_following_note():
    assert get_spans("^F_B .") == [("^F", 0, 0.5), ("_B", 0.5, 1)]


def test_angle_brackets_mark_instrumental_steps():
    steps = parse_pattern("C <E G> c", 4).steps
    assert [step.is_instrumental for step in steps] == [False, True, True, False]


def test_bar_with_wrong_beat_count_is_rejected():
    with pytest.raises(ValueError, match="bar 'C E G' has 3 beats, expected 4"):
        parse_pattern("C E G", 4)


def test_leading_tie_is_rejected():
    with pytest.raises(ValueError, match="starts with a tie"):
        parse_pattern("- C", 2)


@pytest.mark.parametrize(("symbol", "expected"), [("C", 60), ("c", 72), ("^F", 66), ("_b", 82)])
def test_note_symbol_maps_to_midi_pitch(symbol, expected):
    assert parse_pitch(symbol) == expected
