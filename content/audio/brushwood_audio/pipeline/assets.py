"""Audio files by key: the path under mobile/assets/audio without the extension."""

from collections.abc import Iterable
from pathlib import Path

from brushwood_audio import settings
from brushwood_audio.dsp.ffmpeg import encode_aac
from brushwood_audio.dsp.signals import FloatArray
from brushwood_audio.pipeline.files import replace_atomically


def get_asset_path(key: str) -> Path:
    return settings.AUDIO_DIRECTORY / f"{key}.m4a"


def write_asset(key: str, samples: FloatArray) -> None:
    """Encode `samples` at their current loudness."""
    with replace_atomically(get_asset_path(key)) as temporary_path:
        encode_aac(samples, temporary_path)


def remove_stale_assets(directory_key: str, current_keys: Iterable[str]) -> None:
    """Delete the files under `directory_key` that no longer have a source."""
    existing_paths = set((settings.AUDIO_DIRECTORY / directory_key).rglob("*.m4a"))
    for path in existing_paths - {get_asset_path(key) for key in current_keys}:
        path.unlink(missing_ok=True)
