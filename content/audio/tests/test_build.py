import shutil

import pytest

from brushwood_audio.__main__ import parse_arguments, run_builders
from brushwood_audio.errors import BuildError
from brushwood_audio.pipeline.assets import get_asset_path
from brushwood_audio.pipeline.catalogs import read_catalog
from brushwood_audio.speech.lexicon import validate_syllables

FIRST_FACT = "- {id: bugs-01, text: Bees dance.}\n"
SECOND_FACT = "- {id: bugs-02, text: Ants dig.}\n"


def run_build(*arguments):
    run_builders(parse_arguments(arguments))


def test_file_with_bom_and_crlf_is_built(write_source):
    write_source("facts/bugs.yaml", "\ufeff- id: bugs-01\r\n  text: “Bees  dance…”\r\n")
    run_build("facts")
    assert read_catalog("facts")[0]["text"] == "“Bees dance…”"


def test_output_is_identical_after_clearing_the_cache(write_source, workspace):
    write_source("facts/bugs.yaml", FIRST_FACT)
    run_build("facts")
    first_output = get_asset_path("facts/bugs-01").read_bytes()
    shutil.rmtree(workspace / "cache")
    run_build("facts")
    assert get_asset_path("facts/bugs-01").read_bytes() == first_output


def test_partial_builds_merge_into_the_catalog_in_source_order(write_source):
    write_source("facts/bugs.yaml", FIRST_FACT + SECOND_FACT)
    run_build("facts/bugs-02")
    run_build("facts/bugs-01")
    assert [fact["id"] for fact in read_catalog("facts")] == ["bugs-01", "bugs-02"]


def test_audio_of_a_deleted_source_is_removed(write_source, workspace):
    write_source("facts/bugs.yaml", FIRST_FACT)
    run_build("facts")
    write_source("facts/bugs.yaml", SECOND_FACT)
    run_build("facts")
    assert [path.name for path in (workspace / "audio/facts").iterdir()] == ["bugs-02.m4a"]


def test_check_writes_no_output(write_source, workspace):
    write_source("facts/bugs.yaml", FIRST_FACT)
    run_build("--check", "facts")
    assert sorted(path.name for path in workspace.iterdir()) == ["cache", "content"]


def test_question_over_its_limit_fails(write_source):
    question = "What has " + "many tiny teeth and " * 4 + "no mouth?"
    write_source("jokes/jokes.yaml", f"- id: joke-001\n  question: {question}\n  answer: A comb!")
    with pytest.raises(BuildError, match=r"joke-001-question lasts \d+ ms; the limit is 3500 ms"):
        run_build("jokes")


def test_fact_over_its_limit_fails(write_source):
    write_source("facts/bugs.yaml", f"- id: bugs-01\n  text: {'Bees dance. ' * 15}")
    with pytest.raises(BuildError, match=r"bugs-01 lasts \d+ ms; the limit is 11500 ms"):
        run_build("facts")


@pytest.mark.parametrize(
    ("source", "expected"),
    [
        ("- {id: bugs-01}", "facts/bugs.yaml: 0.text: Field required"),
        ("- {id: bugs-01, text: Hi, txt: Hi}", "facts/bugs.yaml: 0.txt: Extra inputs"),
        ("- {id: ../bugs, text: Hi}", "facts/bugs.yaml: 0.id: String should match"),
        (f"- {{id: bugs-01, text: {'a' * 401}}}", "0.text: String should have at most 400"),
        ("- {id: bugs-01", "facts/bugs.yaml: invalid YAML"),
        ("", "facts/bugs.yaml: document: Input should be a valid list"),
        (FIRST_FACT * 2, "facts/bugs-01 is also in facts/bugs.yaml"),
    ],
    ids=["missing", "unknown", "path", "oversized", "syntax", "empty", "duplicate"],
)
def test_invalid_source_names_file_and_field(write_source, source, expected):
    write_source("facts/bugs.yaml", source)
    with pytest.raises(BuildError, match=expected):
        run_build("facts")


def test_unknown_key_prefix_fails():
    with pytest.raises(BuildError, match="no audio key starts with 'story'"):
        run_build("story")


def test_missing_program_is_named(write_source, workspace, monkeypatch):
    write_source("facts/bugs.yaml", FIRST_FACT)
    monkeypatch.setenv("PATH", str(workspace))
    with pytest.raises(BuildError, match="festival is not on PATH"):
        run_build("facts")


def test_missing_voice_names_its_setting(write_source, workspace, monkeypatch):
    write_source("facts/bugs.yaml", FIRST_FACT)
    monkeypatch.setenv("HTS_VOICE_PATH", str(workspace / "missing.htsvoice"))
    with pytest.raises(BuildError, match="set HTS_VOICE_PATH"):
        run_build("facts")


def test_lexicon_rejects_an_unknown_phone():
    with pytest.raises(ValueError, match="unknown phones: ee"):
        validate_syllables("(((n ee v) 1))")


def test_lexicon_rejects_a_word_without_a_vowel():
    with pytest.raises(ValueError, match="at least one vowel"):
        validate_syllables("(((sh) 1))")
