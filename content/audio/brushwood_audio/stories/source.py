"""The format of content/stories/*.yaml."""

from typing import Annotated, Literal, Self, get_args

from pydantic import Field, field_validator, model_validator

from brushwood_audio.narration.speakers import SPEAKERS
from brushwood_audio.pipeline.sources import SourceModel, SpokenText

OptionalDuration = Literal[75, 90, 105, 120]
EffectName = Literal[
    "splash", "wind", "thunder", "twinkle", "boing", "knock", "rustle", "wave", "bump", "whoosh"
]
ThemeName = Literal[
    "night",
    "pond",
    "mystery",
    "treehouse",
    "snow",
    "garden",
    "beach",
    "meadow",
    "mountain",
    "river",
]

OPTIONAL_DURATIONS: list[int] = list(get_args(OptionalDuration))
VARIANT_DURATIONS = [60, *OPTIONAL_DURATIONS]
PAGE_COUNT = 8
PAGES_PER_ACT = 2


class StorySentence(SourceModel):
    text: SpokenText
    speaker: str = "narrator"
    min_duration_sec: OptionalDuration | None = None
    effect: EffectName | None = None

    @field_validator("speaker")
    @classmethod
    def validate_speaker(cls, speaker: str) -> str:
        if speaker not in SPEAKERS:
            raise ValueError(f"unknown speaker {speaker!r}; expected one of {', '.join(SPEAKERS)}")
        return speaker


class Page(SourceModel):
    picture: str
    sentences: list[StorySentence]

    @model_validator(mode="after")
    def validate_core_sentence(self) -> Self:
        if all(sentence.min_duration_sec for sentence in self.sentences):
            raise ValueError("a page needs a sentence without minDurationSec")
        return self

    def select_variant(self, duration_sec: int) -> Self:
        """Return the page without the sentences that need more than `duration_sec`."""
        sentences = [
            sentence
            for sentence in self.sentences
            if (sentence.min_duration_sec or 0) <= duration_sec
        ]
        return self.model_copy(update={"sentences": sentences})


class Story(SourceModel):
    title: SpokenText
    order: int
    lesson: Annotated[str, Field(max_length=24)]
    question: str
    cover_page: Annotated[int, Field(ge=1, le=PAGE_COUNT)]
    theme: ThemeName
    pages: Annotated[list[Page], Field(min_length=PAGE_COUNT, max_length=PAGE_COUNT)]

    @property
    def acts(self) -> list[list[Page]]:
        first_indices = range(0, PAGE_COUNT, PAGES_PER_ACT)
        return [self.pages[index : index + PAGES_PER_ACT] for index in first_indices]

    @model_validator(mode="after")
    def validate_optional_sentences(self) -> Self:
        for act_number, pages in enumerate(self.acts, 1):
            durations = sorted(
                sentence.min_duration_sec
                for page in pages
                for sentence in page.sentences
                if sentence.min_duration_sec
            )
            if durations != OPTIONAL_DURATIONS:
                raise ValueError(
                    f"act {act_number} has minDurationSec {durations}, not {OPTIONAL_DURATIONS}"
                )
        return self
