import pytest

from brushwood_audio.pipeline.catalogs import read_catalog
from brushwood_audio.singing.catalog import create_entry, create_slides
from brushwood_audio.singing.plan import load_songs, plan_song
from brushwood_audio.singing.score import compile_score


def test_preview_starts_at_the_whole_second_before_the_first_chorus_word(create_song):
    plan = plan_song("songs/test", create_song())
    assert create_entry("test", plan.score, plan.lines)["previewStartSec"] == 2


def test_slides_start_with_the_cover_and_omit_repeats(create_song):
    score = compile_score(create_song(form="chorus@1 chorus@3 chorus@3"))
    assert create_slides(score) == [{"number": 1, "startMs": 0}, {"number": 3, "startMs": 7750}]


@pytest.mark.parametrize("age", range(1, 13))
def test_every_age_has_at_least_five_songs(age):
    assert sum(song["minAge"] <= age <= song["maxAge"] for song in read_catalog("songs")) >= 5


def test_generated_catalog_has_the_lyrics_and_slides_of_the_sources():
    scores = [compile_score(song) for song in load_songs().values()]
    for entry, score in zip(read_catalog("songs"), scores, strict=True):
        assert [line["text"] for line in entry["lines"]] == [
            phrase.text for phrase in score.phrases
        ]
        assert entry["slides"] == create_slides(score)
