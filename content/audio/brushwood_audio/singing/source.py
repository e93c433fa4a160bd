"""The schema of content/songs/<id>.yaml, which docs/songs.md describes."""

from collections.abc import Collection, Iterable
from typing import Annotated, Self

from pydantic import AfterValidator, BeforeValidator, Field, StringConstraints, model_validator

from brushwood_audio.pipeline.sources import SourceModel, SpokenText
from brushwood_audio.singing.instruments import DRUM_PITCHES, INSTRUMENTS
from brushwood_audio.speech.text import normalize_text

SONG_SECONDS = 120
SLIDE_COUNT = 4
MAX_LYRIC_LENGTH = 44


def _split_stanza(stanza: object) -> list[str]:
    if not isinstance(stanza, str):
        raise ValueError("expected a block string with one lyric per line")
    return stanza.splitlines()


def _split_form(form: object) -> list[dict[str, str]]:
    if not isinstance(form, str):
        raise ValueError('expected a string such as "intro verse@1 chorus@2"')
    return [
        dict(zip(("section", "slide"), entry.split("@", 1), strict=False)) for entry in form.split()
    ]


Lyric = Annotated[
    str, StringConstraints(max_length=MAX_LYRIC_LENGTH), AfterValidator(normalize_text)
]
Stanza = Annotated[list[Lyric], BeforeValidator(_split_stanza)]
# Maps an instrument name to its pattern.
Groove = dict[str, str]


class FormEntry(SourceModel):
    section: str
    slide: int | None = Field(default=None, ge=1, le=SLIDE_COUNT)


class Section(SourceModel):
    groove: str = "main"
    chords: str
    melody: list[str] = Field(min_length=1)


class Song(SourceModel):
    title: SpokenText
    style: str
    order: int
    min_age: int = Field(ge=1)
    max_age: int
    slides: list[str] = Field(min_length=SLIDE_COUNT, max_length=SLIDE_COUNT)
    lyrics: dict[str, Annotated[list[Stanza], Field(min_length=1)]]
    tempo: int = Field(ge=40, le=240)
    beats_per_bar: int = Field(default=4, ge=2, le=4)
    transpose: int = Field(ge=-24, le=12)
    swing: float = Field(default=0.5, ge=0.5, le=0.75)
    lead_in_seconds: float = Field(default=0.25, ge=0, le=1)
    lead: str
    form: Annotated[list[FormEntry], BeforeValidator(_split_form), Field(min_length=1)]
    sections: dict[str, Section]
    grooves: dict[str, Groove]
    fill: Groove = Field(default_factory=dict)

    @model_validator(mode="after")
    def validate_age_range(self) -> Self:
        if self.max_age < self.min_age:
            raise ValueError(f"maxAge {self.max_age} is less than minAge {self.min_age}")
        return self

    @model_validator(mode="after")
    def validate_references(self) -> Self:
        section_names = [*self.lyrics, *(entry.section for entry in self.form)]
        _require_names("section", section_names, self.sections)
        _require_names(
            "groove", [section.groove for section in self.sections.values()], self.grooves
        )
        _require_names("lead instrument", [self.lead], INSTRUMENTS)
        for groove in [*self.grooves.values(), self.fill]:
            _require_names("instrument", groove, [*INSTRUMENTS, *DRUM_PITCHES])
        return self


def _require_names(kind: str, names: Iterable[str], defined_names: Collection[str]) -> None:
    for name in names:
        if name not in defined_names:
            raise ValueError(f"unknown {kind} {name!r}; expected one of {', '.join(defined_names)}")
