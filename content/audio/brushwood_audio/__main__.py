"""Command line: python -m brushwood_audio [--check] [--jobs N] [KEY_PREFIX ...]."""

import argparse
import sys
from collections.abc import Callable, Sequence

from brushwood_audio.clips.facts import build_facts
from brushwood_audio.clips.jokes import build_jokes
from brushwood_audio.clips.prompts import build_prompts
from brushwood_audio.effects.builder import build_effects
from brushwood_audio.errors import BuildError, raise_violations
from brushwood_audio.pipeline.request import BuildRequest
from brushwood_audio.singing.builder import build_songs
from brushwood_audio.stories.builder import build_stories

# Maps a directory of mobile/assets/audio to its builder, which returns the keys that it selected.
BUILDERS: dict[str, Callable[[BuildRequest], list[str]]] = {
    "effects": build_effects,
    "prompts": build_prompts,
    "facts": build_facts,
    "jokes": build_jokes,
    "stories": build_stories,
    "songs": build_songs,
}


def parse_arguments(arguments: Sequence[str]) -> BuildRequest:
    parser = argparse.ArgumentParser(
        prog="brushwood_audio", description="Render mobile/assets/audio and its catalogs."
    )
    parser.add_argument(
        "key_prefixes", nargs="*", metavar="KEY_PREFIX", help="such as facts/space (default: all)"
    )
    parser.add_argument(
        "--check", action="store_true", help="validate sources and durations without rendering"
    )
    parser.add_argument("--jobs", type=int, default=1, help="parallel jobs (default: 1)")
    options = parser.parse_args(arguments)
    if options.jobs < 1:
        parser.error(f"--jobs must be at least 1, not {options.jobs}")
    return BuildRequest(tuple(options.key_prefixes), options.check, options.jobs)


def run_builders(request: BuildRequest) -> None:
    selected_keys = [
        key
        for directory_key, build_directory in BUILDERS.items()
        if request.includes_directory(directory_key)
        for key in build_directory(request)
    ]
    raise_violations(
        [
            f"no audio key starts with {prefix!r}; the directories are {', '.join(BUILDERS)}"
            for prefix in request.key_prefixes
            if not any(key.startswith(prefix) for key in selected_keys)
        ]
    )


if __name__ == "__main__":
    try:
        run_builders(parse_arguments(sys.argv[1:]))
    except BuildError as error:
        sys.exit(f"error: {error}")
