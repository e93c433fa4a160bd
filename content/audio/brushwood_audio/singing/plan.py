"""Compiles and validates a song, without rendering audio."""

from dataclasses import dataclass

from brushwood_audio.errors import BuildError, raise_violations
from brushwood_audio.pipeline.sources import list_sources, load_source
from brushwood_audio.singing.alignment import SungLine, align_phrase
from brushwood_audio.singing.arrangement import Arrangement, arrange_score
from brushwood_audio.singing.score import Score, compile_score
from brushwood_audio.singing.source import Song
from brushwood_audio.singing.validation import find_violations

KEY_PREFIX = "songs/"


@dataclass(frozen=True)
class SongPlan:
    score: Score
    lines: list[SungLine]
    arrangement: Arrangement


def load_songs() -> dict[str, Song]:
    """Return the songs by audio key, sorted by their `order`."""
    songs = [
        (f"{KEY_PREFIX}{path.stem}", load_source(path, Song)) for path in list_sources("songs")
    ]
    return dict(sorted(songs, key=lambda item: item[1].order))


def plan_song(key: str, song: Song) -> SongPlan:
    """Raise a BuildError that names the source file and the invalid section or line."""
    try:
        score = compile_score(song)
        lines = [align_phrase(score, phrase) for phrase in score.phrases]
        arrangement = arrange_score(score)
    except ValueError as error:
        raise BuildError(f"{key}.yaml: {error}") from error
    raise_violations([f"{key}.yaml: {violation}" for violation in find_violations(score, lines)])
    return SongPlan(score, lines, arrangement)
