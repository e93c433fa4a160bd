"""Builds facts/<id> and facts.json from content/facts/<categoryId>.yaml."""

from brushwood_audio.clips.clip import Clip, build_clips, index_clips
from brushwood_audio.pipeline.assets import remove_stale_assets
from brushwood_audio.pipeline.catalogs import update_list_catalog
from brushwood_audio.pipeline.request import BuildRequest
from brushwood_audio.pipeline.sources import (
    Identifier,
    SourceModel,
    SpokenText,
    get_source_name,
    load_entries,
)

MAX_FACT_MS = 11_500


class Fact(SourceModel):
    id: Identifier
    text: SpokenText

    @property
    def key(self) -> str:
        return f"facts/{self.id}"


def build_facts(request: BuildRequest) -> list[str]:
    facts = load_entries("facts", list[Fact])
    clips = index_clips(
        Clip(fact.key, fact.text, MAX_FACT_MS, get_source_name(path)) for path, fact in facts
    )
    durations_ms = build_clips(request, request.select_sources(clips))
    if not request.is_check:
        entries = [
            {
                "id": fact.id,
                "categoryId": path.stem,
                "text": fact.text,
                "durationMs": durations_ms[fact.key],
            }
            for path, fact in facts
            if fact.key in durations_ms
        ]
        update_list_catalog("facts", entries, [fact.id for _, fact in facts])
        remove_stale_assets("facts", clips)
    return list(durations_ms)
