"""Writes the JSON catalogs in mobile/src/catalog/generated."""

import json
from collections.abc import Callable, Mapping, Sequence
from typing import Any

from filelock import FileLock

from brushwood_audio import settings
from brushwood_audio.pipeline.files import replace_atomically


def read_catalog(name: str) -> Any:
    return json.loads((settings.GENERATED_CATALOG_DIRECTORY / f"{name}.json").read_bytes())


def update_list_catalog(
    name: str, entries: Sequence[Mapping[str, Any]], source_ids: Sequence[str]
) -> None:
    """Merge `entries` by their "id"; keep only `source_ids`, in that order."""

    def merge_entries(existing: Any) -> object:
        merged = {entry["id"]: entry for entry in [*(existing or []), *entries]}
        return [merged[source_id] for source_id in source_ids if source_id in merged]

    _rewrite_catalog(name, merge_entries)


def update_mapping_catalog(
    name: str, entries: Mapping[str, object], source_ids: Sequence[str]
) -> None:
    """Merge `entries` by their key; keep only `source_ids`, in that order."""

    def merge_entries(existing: Any) -> object:
        merged = {**(existing or {}), **entries}
        return {source_id: merged[source_id] for source_id in source_ids if source_id in merged}

    _rewrite_catalog(name, merge_entries)


def _rewrite_catalog(name: str, merge_entries: Callable[[Any], object]) -> None:
    path = settings.GENERATED_CATALOG_DIRECTORY / f"{name}.json"
    lock = FileLock(settings.CACHE_DIRECTORY / f"{name}.lock")
    with lock, replace_atomically(path) as temporary_path:
        catalog = merge_entries(read_catalog(name) if path.exists() else None)
        text = json.dumps(catalog, ensure_ascii=False, separators=(",", ":"))
        temporary_path.write_text(f"{text}\n", encoding="utf-8")
