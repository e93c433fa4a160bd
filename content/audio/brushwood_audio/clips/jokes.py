"""Builds jokes/<id>-question, jokes/<id>-answer and jokes.json from content/jokes/*.yaml."""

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

MAX_QUESTION_MS = 3_500
MAX_ANSWER_MS = 6_000


class Joke(SourceModel):
    id: Identifier
    question: SpokenText
    answer: SpokenText

    @property
    def question_key(self) -> str:
        return f"jokes/{self.id}-question"

    @property
    def answer_key(self) -> str:
        return f"jokes/{self.id}-answer"


def build_jokes(request: BuildRequest) -> list[str]:
    jokes = load_entries("jokes", list[Joke])
    clips = index_clips(
        clip
        for path, joke in jokes
        for clip in (
            Clip(joke.question_key, joke.question, MAX_QUESTION_MS, get_source_name(path)),
            Clip(joke.answer_key, joke.answer, MAX_ANSWER_MS, get_source_name(path)),
        )
    )
    # One catalog entry describes both clips of a joke, so selecting either rebuilds both.
    selected_jokes = [
        joke
        for _, joke in jokes
        if request.includes_key(joke.question_key) or request.includes_key(joke.answer_key)
    ]
    selected_clips = {
        key: clips[key] for joke in selected_jokes for key in (joke.question_key, joke.answer_key)
    }
    durations_ms = build_clips(request, selected_clips)
    if not request.is_check:
        entries = [
            {
                **joke.model_dump(),
                "questionMs": durations_ms[joke.question_key],
                "answerMs": durations_ms[joke.answer_key],
            }
            for joke in selected_jokes
        ]
        update_list_catalog("jokes", entries, [joke.id for _, joke in jokes])
        remove_stale_assets("jokes", clips)
    return list(durations_ms)
