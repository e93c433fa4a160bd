"""Builds songs/<id> and songs.json."""

from brushwood_audio.pipeline.assets import write_asset
from brushwood_audio.pipeline.catalogs import update_list_catalog
from brushwood_audio.pipeline.request import BuildRequest
from brushwood_audio.singing.catalog import create_entry
from brushwood_audio.singing.mixing import render_song
from brushwood_audio.singing.plan import KEY_PREFIX, SongPlan, load_songs, plan_song


def build_songs(request: BuildRequest) -> list[str]:
    songs = load_songs()
    plans = {key: plan_song(key, song) for key, song in songs.items() if request.includes_key(key)}
    if not request.is_check:
        entries = request.run_jobs(_build_song, plans)
        update_list_catalog("songs", entries, [key.removeprefix(KEY_PREFIX) for key in songs])
    return list(plans)


def _build_song(key: str, plan: SongPlan) -> dict[str, object]:
    write_asset(key, render_song(plan))
    return create_entry(key.removeprefix(KEY_PREFIX), plan.score, plan.lines)
