import pytest

from brushwood_audio.singing.arrangement import arrange_score
from brushwood_audio.singing.instruments import Stem
from brushwood_audio.singing.score import compile_score


@pytest.fixture
def arrange_groove(create_song):
    """Arrange two sections of three bars, at one beat per second."""

    def arrange_song(groove, **fields):
        song = create_song(
            form="chorus chorus",
            tempo=60,
            leadInSeconds=0,
            transpose=0,
            grooves={"main": groove},
            **fields,
        )
        return arrange_score(compile_score(song))

    return arrange_song


def test_two_bar_pattern_restarts_with_each_section(arrange_groove):
    notes = arrange_groove({"kick": "x . . . | . x . ."})[Stem.DRUMS]
    assert [note.start_seconds for note in notes] == [0, 5, 8, 12, 17, 20]


def test_fill_replaces_the_pattern_in_the_last_bar_of_a_section(arrange_groove):
    notes = arrange_groove({"snare": "x . . ."}, fill={"snare": ". . . xx"})[Stem.DRUMS]
    assert [note.start_seconds for note in notes[:4]] == [0, 4, 11, 11.5]


def test_sustained_note_follows_a_chord_change(arrange_groove):
    notes = arrange_groove({"tuba": "1 - - -"})[Stem.BASS]
    assert [(note.start_seconds, note.pitch) for note in notes[2:4]] == [(8, 41), (10, 43)]


def test_last_bar_has_only_a_downbeat(arrange_groove):
    notes = arrange_groove({"kick": "x x x x"})[Stem.DRUMS]
    assert notes[-1].start_seconds == 20


def test_lead_sounds_an_octave_above_its_notation(arrange_groove):
    assert [note.pitch for note in arrange_groove({})[Stem.LEAD]] == [84, 84]
