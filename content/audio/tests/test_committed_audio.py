"""Checks the committed files against their catalogs and sources."""

import struct

import numpy as np
import pytest

from brushwood_audio.clips.facts import Fact
from brushwood_audio.clips.jokes import Joke
from brushwood_audio.clips.prompts import load_prompts
from brushwood_audio.dsp.ffmpeg import decode_audio
from brushwood_audio.dsp.loudness import measure_loudness
from brushwood_audio.measurement.alignment import measure_timestamp_errors
from brushwood_audio.measurement.references import load_story_lines
from brushwood_audio.pipeline.assets import get_asset_path
from brushwood_audio.pipeline.catalogs import read_catalog
from brushwood_audio.pipeline.sources import list_sources, load_entries, load_source
from brushwood_audio.stories.source import Story

STORY_IDS = [path.stem for path in list_sources("stories")]


def read_duration_ms(key):
    """Read the MP4 movie header, since one ffprobe process per file would take minutes."""
    data = get_asset_path(key).read_bytes()
    time_scale, duration = struct.unpack_from(">II", data, data.index(b"mvhd") + 16)
    return 1000 * duration / time_scale


def assert_durations(expected_ms):
    assert {key: read_duration_ms(key) for key in expected_ms} == pytest.approx(expected_ms, abs=40)


def test_story_variants_last_their_session_length():
    durations_sec = (60, 75, 90, 105, 120)
    assert_durations(
        {f"stories/{name}/{value}": 1000 * value for name in STORY_IDS for value in durations_sec}
    )


def test_page_durations_match_the_catalog():
    assert_durations(
        {
            f"stories/{story['id']}/page-{number}": page["durationMs"]
            for story in read_catalog("stories")
            for number, page in enumerate(story["pages"], 1)
        }
    )


def test_fact_durations_match_the_catalog():
    assert_durations({f"facts/{fact['id']}": fact["durationMs"] for fact in read_catalog("facts")})


@pytest.mark.parametrize("part", ["question", "answer"])
def test_joke_durations_match_the_catalog(part):
    jokes = read_catalog("jokes")
    assert_durations({f"jokes/{joke['id']}-{part}": joke[f"{part}Ms"] for joke in jokes})


def test_every_prompt_has_a_file_of_its_catalog_duration():
    durations_ms = read_catalog("promptDurations")
    assert_durations({key: durations_ms[key.removeprefix("prompts/")] for key in load_prompts()})


def test_prompt_catalog_has_the_source_text():
    expected = {key.removeprefix("prompts/"): clip.text for key, clip in load_prompts().items()}
    assert read_catalog("promptTexts") == expected


def test_fact_catalog_has_the_source_text():
    expected = [fact.text for _, fact in load_entries("facts", list[Fact])]
    assert [fact["text"] for fact in read_catalog("facts")] == expected


def test_joke_catalog_has_the_source_text():
    expected = [(joke.question, joke.answer) for _, joke in load_entries("jokes", list[Joke])]
    assert [(joke["question"], joke["answer"]) for joke in read_catalog("jokes")] == expected


@pytest.mark.parametrize("path", list_sources("stories"), ids=STORY_IDS)
def test_story_timeline_has_the_source_text(path):
    pages = load_source(path, Story).pages
    expected = [sentence.text for page in pages for sentence in page.sentences]
    assert [line["text"] for line in load_story_lines()[f"stories/{path.stem}/120"]] == expected


@pytest.mark.parametrize("path", list_sources("stories"), ids=STORY_IDS)
def test_story_catalog_has_the_source_picture_descriptions(path):
    entry = next(story for story in read_catalog("stories") if story["id"] == path.stem)
    expected = [page.picture for page in load_source(path, Story).pages]
    assert [page["picture"] for page in entry["pages"]] == expected


@pytest.mark.parametrize("story_id", STORY_IDS)
def test_story_is_at_minus_16_lufs(story_id):
    samples = decode_audio(get_asset_path(f"stories/{story_id}/60"))
    assert measure_loudness(samples) == pytest.approx(-16, abs=0.5)


def test_word_timestamps_are_within_150_ms_at_the_end_of_a_story():
    key = "stories/lantern-walk/120"
    assert max(measure_timestamp_errors(key, load_story_lines()[key][-4:])) <= 150


def test_chime_lasts_at_most_500_ms():
    assert read_duration_ms("effects/chime") <= 500


def test_reveals_lengthen_with_rarity():
    rarities = ("common", "rare", "epic", "legendary")
    durations_ms = [read_duration_ms(f"effects/reveal-{rarity}") for rarity in rarities]
    assert min(np.diff(durations_ms)) > 0


def test_star_effects_rise_in_pitch():
    clips = [decode_audio(get_asset_path(f"effects/star-{number}")) for number in (1, 2, 3)]
    peak_frequencies = [np.argmax(np.abs(np.fft.rfft(clip))) / len(clip) for clip in clips]
    assert min(np.diff(peak_frequencies)) > 0
