import re

import pytest

from brushwood_audio.errors import BuildError
from brushwood_audio.singing.plan import plan_song
from brushwood_audio.singing.validation import find_timing_violations


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"melody": "CE GG . ."}, "line 'Brush your teeth' has 3 syllables and 4 notes"),
        ({"melody": "DE G . ."}, "line 'Brush your teeth', note 1: non-chord tone"),
        ({"melody": "CE g . ."}, "line 'Brush your teeth', note 3: pitch 76 is outside 55 to 67"),
        ({"lyric": "Banana"}, "line 'Banana', note 1: unstressed syllable on a strong beat"),
        ({"tempo": 101}, "line 'Brush your teeth' ends at 60695 ms, expected 54500 to 60000 ms"),
        ({"form": "chorus"}, "form lasts 7.50 s (3 bars), expected 120 s"),
        ({"form": "chorus " * 16}, "slide 2 does not appear before 60 s"),
        ({"melody": "CE H . ."}, "section chorus: unknown note 'H'"),
        ({"chords": "C | C | Gsus"}, "section chorus: unknown chord 'Gsus'"),
        ({"chords": "C | C"}, "section chorus: chords has 2 bars, melody has 3"),
        ({"lyric": "One\nTwo"}, "section chorus: stanza has 2 lines, melody has 1 sung lines"),
        ({"fill": {"kick": "1 . . ."}}, "instrument kick: unknown drum symbol '1'"),
    ],
)
def test_invalid_score_error_names_the_song_and_the_cause(create_song, fields, expected_message):
    with pytest.raises(BuildError, match=re.escape(f"songs/test.yaml: {expected_message}")):
        plan_song("songs/test", create_song(**fields))


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"lyric": "a" * 45}, "at most 44 characters"),
        ({"lead": "kazoo"}, "unknown lead instrument 'kazoo'"),
        ({"form": "solo"}, "unknown section 'solo'"),
        ({"form": "chorus@5"}, "less than or equal to 4"),
        ({"minAge": 8, "maxAge": 3}, "maxAge 3 is less than minAge 8"),
    ],
)
def test_schema_rejects_an_invalid_field(create_song, fields, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        create_song(**fields)


def test_overlapping_lines_are_reported():
    lines = [
        {"text": "First", "wordStartsMs": [1000], "endMs": 2000},
        {"text": "Second", "wordStartsMs": [1950], "endMs": 3000},
    ]
    assert next(find_timing_violations(lines)) == "line 'Second' needs 50 ms more rest before it"
