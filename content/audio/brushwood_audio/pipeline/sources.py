"""Loads and validates the YAML files under content/."""

from pathlib import Path
from typing import Annotated, TypeVar

import yaml
from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    StringConstraints,
    TypeAdapter,
    ValidationError,
)
from pydantic.alias_generators import to_camel

from brushwood_audio import settings
from brushwood_audio.errors import BuildError
from brushwood_audio.speech.text import normalize_text

MAX_TEXT_LENGTH = 400

Source = TypeVar("Source")
Identifier = Annotated[str, StringConstraints(pattern=r"^[a-z0-9]+(-[a-z0-9]+)*$")]
SpokenText = Annotated[
    str, StringConstraints(max_length=MAX_TEXT_LENGTH), AfterValidator(normalize_text)
]


class SourceModel(BaseModel):
    """An immutable record with camelCase YAML fields that rejects unknown fields."""

    model_config = ConfigDict(alias_generator=to_camel, extra="forbid", frozen=True)


def list_sources(directory_name: str) -> list[Path]:
    return sorted((settings.CONTENT_DIRECTORY / directory_name).glob("*.yaml"))


def get_source_name(path: Path) -> str:
    return f"{path.parent.name}/{path.name}"


def load_source(path: Path, source_type: type[Source]) -> Source:
    """Parse `path` as `source_type`; raise a BuildError that names the file and each bad field."""
    source_name = get_source_name(path)
    try:
        return TypeAdapter(source_type).validate_python(yaml.safe_load(path.read_bytes()))
    except yaml.YAMLError as error:
        raise BuildError(f"{source_name}: invalid YAML: {error}") from error
    except ValidationError as error:
        messages = [
            f"{source_name}: {'.'.join(map(str, detail['loc'])) or 'document'}: {detail['msg']}"
            for detail in error.errors()
        ]
        raise BuildError("\n".join(messages)) from error


def load_entries(directory_name: str, list_type: type[list[Source]]) -> list[tuple[Path, Source]]:
    """Parse each file in `directory_name` as `list_type`; pair every entry with its file."""
    return [
        (path, entry)
        for path in list_sources(directory_name)
        for entry in load_source(path, list_type)
    ]
