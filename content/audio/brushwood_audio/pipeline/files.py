"""Atomic file output, so that concurrent builds and readers never see a partial file."""

import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from brushwood_audio import settings


@contextmanager
def replace_atomically(path: Path) -> Iterator[Path]:
    """Yield a temporary path that is renamed to `path` if the block succeeds."""
    # The cache is on the repository's file system, and outside the directories that Metro watches.
    settings.CACHE_DIRECTORY.mkdir(parents=True, exist_ok=True)
    with tempfile.TemporaryDirectory(dir=settings.CACHE_DIRECTORY) as directory:
        temporary_path = Path(directory, path.name)
        yield temporary_path
        path.parent.mkdir(parents=True, exist_ok=True)
        temporary_path.replace(path)
