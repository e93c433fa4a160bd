import numpy as np
import pytest

from brushwood_audio.singing.alignment import align_phones
from brushwood_audio.singing.articulation import detach_words


def test_vowels_start_on_their_notes(create_phones):
    boundaries = align_phones(create_phones("w iy", "g ow"), np.array([0.3, 0.5]))
    assert boundaries == pytest.approx([-0.24, -0.14, 0, 0.16, 0.3, 0.8, 0.9])


def test_consonant_cluster_leaves_35_percent_of_a_note_to_the_vowel(create_phones):
    boundaries = align_phones(create_phones("ae s k s"), np.array([0.2]))
    assert boundaries[2] - boundaries[1] == pytest.approx(0.07)


@pytest.mark.parametrize(("word", "expected_seconds"), [("r aa k", 0.22), ("r ow", 1)])
def test_final_vowel_is_shortened_only_before_an_obstruent(create_phones, word, expected_seconds):
    boundaries = align_phones(create_phones(word), np.array([1.0]))
    assert boundaries[3] - boundaries[2] == pytest.approx(expected_seconds)


@pytest.mark.parametrize(
    ("words", "expected_seconds"), [(("ih t", "ah p"), 0.03), (("ax", "t aa p"), 0.14)]
)
def test_t_between_vowels_is_a_flap_unless_it_starts_a_word(create_phones, words, expected_seconds):
    boundaries = align_phones(create_phones(*words), np.array([0.3, 0.3]))
    assert boundaries[3] - boundaries[2] == pytest.approx(expected_seconds)


def test_long_inner_word_is_detached_without_moving_the_next_vowel(create_phones):
    phones, boundaries = detach_words(
        create_phones("ah p", "ay"), np.array([0, 20, 80, 100, 200, 220])
    )
    assert [phone.name for phone in phones] == ["pau", "ah", "p", "pau", "ay", "pau"]
    assert boundaries.tolist() == [0, 20, 50, 70, 100, 200, 220]


def test_short_inner_word_stays_legato(create_phones):
    _, boundaries = detach_words(create_phones("ah p", "ay"), np.array([0, 20, 50, 70, 200, 220]))
    assert boundaries.tolist() == [0, 20, 50, 70, 200, 220]
