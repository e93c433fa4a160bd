import shutil

import pytest

from brushwood_audio import settings


@pytest.fixture
def workspace(tmp_path, monkeypatch):
    """Redirect sources and output to a temporary directory with the real cues and lexicon."""
    shutil.copytree(settings.CONTENT_DIRECTORY / "lexicon", tmp_path / "content/lexicon")
    (tmp_path / "content/prompts").mkdir()
    shutil.copy(settings.CONTENT_DIRECTORY / "prompts/cues.yaml", tmp_path / "content/prompts")
    monkeypatch.setattr(settings, "CONTENT_DIRECTORY", tmp_path / "content")
    monkeypatch.setattr(settings, "CACHE_DIRECTORY", tmp_path / "cache")
    monkeypatch.setattr(settings, "AUDIO_DIRECTORY", tmp_path / "audio")
    monkeypatch.setattr(settings, "GENERATED_CATALOG_DIRECTORY", tmp_path / "generated")
    return tmp_path


@pytest.fixture
def write_source(workspace):
    def write_file(relative_path, text):
        path = workspace / "content" / relative_path
        path.parent.mkdir(exist_ok=True)
        path.write_text(text, encoding="utf-8")
        return path

    return write_file
