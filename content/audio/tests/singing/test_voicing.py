import pytest

from brushwood_audio.singing.chords import parse_progression
from brushwood_audio.singing.voicing import get_pitches


@pytest.mark.parametrize(
    ("symbol", "expected"),
    [("x", [57, 48, 52]), ("p", [57, 52]), ("1", [57]), ("3", [60]), ("8", [69]), ("a", [52])],
)
def test_groove_symbol_voices_a_minor_before_f(symbol, expected):
    [[chord, next_chord]] = parse_progression("Am F", transpose=0)
    assert get_pitches(symbol, chord, next_chord, lowest_pitch=48) == expected


def test_transpose_shifts_chord_roots():
    [chords] = parse_progression("C Bb F#m7", transpose=-3)
    assert [chord.root_pitch_class for chord in chords] == [9, 7, 3]
