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


def test_long_inner_word_is_detached_without_moving_the_next_vowel(create_phones):
    phones, boundaries = detach_words(
        create_phones("ah p", "ay"), np.array([0, 20, 80, 100, 200, 220])
    )
    assert [phone.name for phone in phones] == ["pau", "ah", "p", "pau", "ay", "pau"]
    assert boundaries.tolist() == [0, 20, 58, 78, 100, 200, 220]


def test_short_inner_word_stays_legato(create_phones):
    _, boundaries = detach_words(create_phones("ah p", "ay"), np.array([0, 20, 50, 70, 200, 220]))
    assert boundaries.tolist() == [0, 20, 50, 70, 200, 220]
