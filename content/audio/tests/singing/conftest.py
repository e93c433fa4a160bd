import pytest

from brushwood_audio.singing.source import Song
from brushwood_audio.speech.phones import Phone

# One chorus lasts 7.5 s, so 16 of them make a valid song.
SONG_FIELDS = {
    "title": "Test Song",
    "style": "March",
    "order": 1,
    "minAge": 1,
    "maxAge": 12,
    "slides": ["First", "Second", "Third", "Fourth"],
    "tempo": 96,
    "transpose": -3,
    "lead": "flute",
    "form": "chorus@1 chorus@2 chorus@3 chorus@4" + " chorus" * 12,
    "grooves": {"main": {"kick": "x . x .", "tuba": "1 . 5 .", "piano": "x - - -"}},
}


@pytest.fixture
def create_song():
    def build_song(lyric="Brush your teeth", melody="CE G . .", chords="C | C | F G", **fields):
        section = {"chords": chords, "melody": ["<c . . .>", f"{melody} | . . . ."]}
        content = {"lyrics": {"chorus": [lyric]}, "sections": {"chorus": section}}
        return Song.model_validate(SONG_FIELDS | content | fields)

    return build_song


@pytest.fixture
def create_phones():
    """Build an utterance from one string of phone names per word; each phone lasts 0.1 s."""

    def build_phones(*words):
        pause = Phone("pau", None, False, False, 0.1, "")
        phones = [
            Phone(name, token_index, True, True, 0.1, "")
            for token_index, word in enumerate(words)
            for name in word.split()
        ]
        return [pause, *phones, pause]

    return build_phones
