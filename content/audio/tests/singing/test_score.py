from fractions import Fraction

import pytest

from brushwood_audio.singing.score import compile_score


def test_repeated_section_cycles_through_its_stanzas(create_song):
    song = create_song(lyrics={"chorus": ["Up we go", "Down we go"]}, form="chorus chorus chorus")
    texts = [phrase.text for phrase in compile_score(song).phrases]
    assert texts == ["Up we go", "Down we go", "Up we go"]


def test_transpose_shifts_sung_notes(create_song):
    phrase = compile_score(create_song()).phrases[0]
    assert [note.pitch for note in phrase.notes] == [57, 61, 64]


@pytest.mark.parametrize(
    ("beat", "expected_seconds"), [(1, 0.85), (Fraction(1, 2), 0.61), (Fraction(1, 3), 0.45)]
)
def test_swing_delays_eighth_notes_but_not_triplets(create_song, beat, expected_seconds):
    score = compile_score(create_song(tempo=100, swing=0.6))
    assert score.to_seconds(beat) == pytest.approx(expected_seconds)
