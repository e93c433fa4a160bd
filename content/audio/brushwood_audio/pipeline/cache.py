"""A content-addressed disk cache that concurrent builds can share."""

import hashlib
from collections.abc import Callable

from brushwood_audio import settings
from brushwood_audio.pipeline.files import replace_atomically


def get_or_compute(namespace: str, key: bytes, compute_value: Callable[[], bytes]) -> bytes:
    """`key` must contain every input of `compute_value`."""
    path = settings.CACHE_DIRECTORY / namespace / hashlib.sha256(key).hexdigest()
    if not path.exists():
        with replace_atomically(path) as temporary_path:
            temporary_path.write_bytes(compute_value())
    return path.read_bytes()
