"""Repository paths and the settings read from environment variables."""

import os
from pathlib import Path

from brushwood_audio.errors import BuildError

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[3]
CONTENT_DIRECTORY = REPOSITORY_DIRECTORY / "content"
CACHE_DIRECTORY = CONTENT_DIRECTORY / "audio/.cache"
AUDIO_DIRECTORY = REPOSITORY_DIRECTORY / "mobile/assets/audio"
DATA_CATALOG_DIRECTORY = REPOSITORY_DIRECTORY / "mobile/src/catalog/data"
GENERATED_CATALOG_DIRECTORY = REPOSITORY_DIRECTORY / "mobile/src/catalog/generated"

DEBIAN_VOICE_PATH = (
    "/usr/share/festival/voices/us/cmu_us_slt_arctic_hts/hts/cmu_us_slt_arctic_hts.htsvoice"
)
DEBIAN_SOUNDFONT_PATH = "/usr/share/sounds/sf2/FluidR3_GM.sf2"


def get_voice_path() -> Path:
    return _get_file_setting("HTS_VOICE_PATH", DEBIAN_VOICE_PATH)


def get_soundfont_path() -> Path:
    return _get_file_setting("SOUNDFONT_PATH", DEBIAN_SOUNDFONT_PATH)


def _get_file_setting(variable_name: str, default: str) -> Path:
    path = Path(os.environ.get(variable_name, default))
    if not path.is_file():
        raise BuildError(f"{path} is not a file; install it (docs/audio.md) or set {variable_name}")
    return path
