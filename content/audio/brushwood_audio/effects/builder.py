"""Builds effects/<name>."""

from brushwood_audio.effects.library import render_effect
from brushwood_audio.pipeline.assets import remove_stale_assets, write_asset
from brushwood_audio.pipeline.request import BuildRequest

# The library's other effects and themes occur only inside story files.
APP_EFFECT_NAMES = [
    *("tap", "select", "equip", "pop", "page-turn", "chime", "count", "unwrap"),
    *("star-1", "star-2", "star-3", "badge", "level-up", "finish", "cheer"),
    *("reveal-common", "reveal-rare", "reveal-epic", "reveal-legendary"),
    *("munch", "bounce", "giggle", "yawn", "rimshot", "music-facts", "music-fun"),
]


def build_effects(request: BuildRequest) -> list[str]:
    names_by_key = {f"effects/{name}": name for name in APP_EFFECT_NAMES}
    selected_names = request.select_sources(names_by_key)
    if not request.is_check:
        request.run_jobs(lambda key, name: write_asset(key, render_effect(name)), selected_names)
        remove_stale_assets("effects", names_by_key)
    return list(selected_names)
