"""Builds prompts/<id> and the prompt catalogs from prompt files, titles and catalog names."""

from collections.abc import Iterator, Mapping, Sequence
from pathlib import Path

from pydantic import BaseModel

from brushwood_audio import settings
from brushwood_audio.clips.clip import Clip, build_clips, index_clips
from brushwood_audio.errors import raise_violations
from brushwood_audio.narration.speakers import NARRATOR, SPEAKERS
from brushwood_audio.pipeline.assets import remove_stale_assets
from brushwood_audio.pipeline.catalogs import update_mapping_catalog
from brushwood_audio.pipeline.request import BuildRequest
from brushwood_audio.pipeline.sources import (
    Identifier,
    SpokenText,
    get_source_name,
    list_sources,
    load_source,
)

KEY_PREFIX = "prompts/"
CUES_FILE_NAME = "cues.yaml"
QUADRANTS = ("upper-left", "upper-right", "lower-left", "lower-right")
MAX_CUE_MS = 1_100
MAX_PROMPT_MS = 15_000
CATALOG_NAMES_BY_ID_PREFIX = {
    "avatar": "avatars",
    "background": "backgrounds",
    "badge": "badges",
    "category": "categories",
    "cosmetic": "cosmetics",
    "sticker": "stickers",
}


class NamedItem(BaseModel):
    id: Identifier
    name: SpokenText


class TitledSource(BaseModel):
    title: SpokenText


def build_prompts(request: BuildRequest) -> list[str]:
    clips = request.select_sources(load_prompts())
    durations_ms = build_clips(request, clips)
    if not request.is_check:
        # Reloading keeps the prompts that a concurrent build added in the meantime.
        current_keys = list(load_prompts())
        _update_catalog("promptDurations", durations_ms, current_keys)
        # A test compares the rendered texts with the sources to detect a stale clip.
        _update_catalog("promptTexts", {key: clips[key].text for key in clips}, current_keys)
        remove_stale_assets("prompts", current_keys)
    return list(durations_ms)


def load_quadrant_cues() -> list[Clip]:
    """Return the cues in brushing order."""
    clips = index_clips(_load_prompt_file(settings.CONTENT_DIRECTORY / "prompts" / CUES_FILE_NAME))
    keys = [f"{KEY_PREFIX}quadrant-{quadrant}" for quadrant in QUADRANTS]
    raise_violations([f"{CUES_FILE_NAME}: {key} is missing" for key in keys if key not in clips])
    return [clips[key] for key in keys]


def load_prompts() -> dict[str, Clip]:
    prompts = [clip for path in list_sources("prompts") for clip in _load_prompt_file(path)]
    # A prompt file may replace a name, for example to respell a homograph.
    return index_clips([*_load_catalog_names(), *_load_titles()]) | index_clips(prompts)


def _update_catalog(name: str, values: Mapping[str, object], current_keys: Sequence[str]) -> None:
    update_mapping_catalog(
        name,
        {key.removeprefix(KEY_PREFIX): value for key, value in values.items()},
        sorted(key.removeprefix(KEY_PREFIX) for key in current_keys),
    )


def _load_prompt_file(path: Path) -> Iterator[Clip]:
    max_duration_ms = MAX_CUE_MS if path.name == CUES_FILE_NAME else MAX_PROMPT_MS
    for prompt_id, text in load_source(path, dict[Identifier, SpokenText]).items():
        yield Clip(KEY_PREFIX + prompt_id, text, max_duration_ms, get_source_name(path))


def _load_titles() -> Iterator[Clip]:
    for id_prefix, directory_name in (("story", "stories"), ("song", "songs")):
        for path in list_sources(directory_name):
            key = f"{KEY_PREFIX}{id_prefix}-{path.stem}"
            title = load_source(path, TitledSource).title
            yield Clip(key, title, MAX_PROMPT_MS, get_source_name(path))


def _load_catalog_names() -> Iterator[Clip]:
    for id_prefix, catalog_name in CATALOG_NAMES_BY_ID_PREFIX.items():
        path = settings.DATA_CATALOG_DIRECTORY / f"{catalog_name}.json"
        for item in load_source(path, list[NamedItem]):
            key = f"{KEY_PREFIX}{id_prefix}-{item.id}"
            speaker = SPEAKERS.get(item.id, NARRATOR) if id_prefix == "avatar" else NARRATOR
            yield Clip(key, f"{item.name}!", MAX_PROMPT_MS, get_source_name(path), speaker)
