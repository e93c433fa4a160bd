"""Builds stories/<id>/*, stories.json and storyTimelines.json."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from brushwood_audio.clips.clip import plan_clip
from brushwood_audio.clips.prompts import load_quadrant_cues
from brushwood_audio.dsp.signals import to_milliseconds
from brushwood_audio.errors import raise_violations
from brushwood_audio.pipeline.assets import remove_stale_assets, write_asset
from brushwood_audio.pipeline.catalogs import update_list_catalog, update_mapping_catalog
from brushwood_audio.pipeline.request import BuildRequest
from brushwood_audio.pipeline.sources import list_sources, load_source
from brushwood_audio.stories.layout import plan_page, plan_variant
from brushwood_audio.stories.limits import find_violations, format_remaining_time
from brushwood_audio.stories.mixing import get_page_duration, mix_page, mix_variant
from brushwood_audio.stories.source import PAGE_COUNT, VARIANT_DURATIONS, Story
from brushwood_audio.stories.timeline import Act, Segment, create_lines, create_timeline

PAGE_CLIP_NAMES = [f"page-{number}" for number in range(1, PAGE_COUNT + 1)]


@dataclass(frozen=True)
class StoryPlan:
    id: str
    story: Story
    variants: dict[int, list[Act]]
    pages: list[list[Segment]]


def build_stories(request: BuildRequest) -> list[str]:
    """A story's clips share catalog entries, so selecting any of them rebuilds all."""
    stories = {path.stem: load_source(path, Story) for path in list_sources("stories")}
    plans = {
        f"stories/{story_id}": _plan_story(story_id, story)
        for story_id, story in stories.items()
        if request.includes_directory(f"stories/{story_id}")
    }
    violations: list[str] = []
    for directory_key, plan in plans.items():
        for duration_sec, acts in plan.variants.items():
            violations += find_violations(f"{directory_key}/{duration_sec}", acts)
            if request.is_check:
                print(format_remaining_time(f"{directory_key}/{duration_sec}", acts))
    raise_violations(violations)

    if not request.is_check:
        request.run_jobs(_write_story, plans)
        _update_catalogs(list(plans.values()), stories)
        remove_stale_assets("stories", _list_keys(list(stories)))
    return _list_keys([plan.id for plan in plans.values()])


def _list_keys(story_ids: Sequence[str]) -> list[str]:
    clip_names = [*VARIANT_DURATIONS, *PAGE_CLIP_NAMES]
    return [f"stories/{story_id}/{name}" for story_id in story_ids for name in clip_names]


def _plan_story(story_id: str, story: Story) -> StoryPlan:
    cues = [plan_clip(cue) for cue in load_quadrant_cues()]
    variants = {duration: plan_variant(story, duration, cues) for duration in VARIANT_DURATIONS}
    return StoryPlan(story_id, story, variants, [plan_page(page) for page in story.pages])


def _write_story(directory_key: str, plan: StoryPlan) -> None:
    for duration_sec, acts in plan.variants.items():
        write_asset(f"{directory_key}/{duration_sec}", mix_variant(acts, plan.story.theme))
    for clip_name, segments in zip(PAGE_CLIP_NAMES, plan.pages, strict=True):
        write_asset(f"{directory_key}/{clip_name}", mix_page(segments))


def _update_catalogs(plans: Sequence[StoryPlan], stories: Mapping[str, Story]) -> None:
    story_ids = sorted(stories, key=lambda story_id: stories[story_id].order)
    timelines = {
        plan.id: {str(duration): create_timeline(acts) for duration, acts in plan.variants.items()}
        for plan in plans
    }
    update_list_catalog("stories", [_create_entry(plan) for plan in plans], story_ids)
    update_mapping_catalog("storyTimelines", timelines, story_ids)


def _create_entry(plan: StoryPlan) -> dict[str, object]:
    return {
        "id": plan.id,
        "title": plan.story.title,
        "lesson": plan.story.lesson,
        "question": plan.story.question,
        "coverPage": plan.story.cover_page,
        "pages": [
            {
                "picture": page.picture,
                "durationMs": to_milliseconds(get_page_duration(segments)),
                "lines": create_lines(segments),
            }
            for page, segments in zip(plan.story.pages, plan.pages, strict=True)
        ],
    }
