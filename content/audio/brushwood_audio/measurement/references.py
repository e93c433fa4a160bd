"""The expected lines of each narrated file, read from the generated catalogs."""

from brushwood_audio.pipeline.catalogs import read_catalog
from brushwood_audio.speech.timestamps import Line


def load_story_lines() -> dict[str, list[Line]]:
    variant_lines = {
        f"stories/{story_id}/{duration_sec}": timeline["lines"]
        for story_id, timelines in read_catalog("storyTimelines").items()
        for duration_sec, timeline in timelines.items()
    }
    page_lines = {
        f"stories/{story['id']}/page-{page_number}": page["lines"]
        for story in read_catalog("stories")
        for page_number, page in enumerate(story["pages"], 1)
    }
    return variant_lines | page_lines


def load_clip_lines() -> dict[str, list[Line]]:
    """Facts and jokes have no word timestamps, so one line spans each file."""
    clips = [
        (f"facts/{fact['id']}", fact["text"], fact["durationMs"]) for fact in read_catalog("facts")
    ]
    clips += [
        (f"jokes/{joke['id']}-{part}", joke[part], joke[f"{part}Ms"])
        for joke in read_catalog("jokes")
        for part in ("question", "answer")
    ]
    return {key: [Line(text=text, wordStartsMs=[0], endMs=end_ms)] for key, text, end_ms in clips}
