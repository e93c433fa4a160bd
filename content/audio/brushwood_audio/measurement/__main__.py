"""Command line: python -m brushwood_audio.measurement METRIC [KEY_PATTERN ...]."""

import argparse
from collections.abc import Mapping
from fnmatch import fnmatchcase

import numpy as np

from brushwood_audio.measurement.alignment import measure_timestamp_errors
from brushwood_audio.measurement.recognition import get_word_error_rate, recognize_lines
from brushwood_audio.measurement.references import load_clip_lines, load_story_lines
from brushwood_audio.speech.timestamps import Line

DEFAULT_KEY_PATTERN = "stories/*/120"
TIMESTAMP_TOLERANCE_MS = 150


def print_word_error_rates(lines_by_key: Mapping[str, list[Line]]) -> None:
    all_transcripts = []
    for key, lines in lines_by_key.items():
        transcripts = recognize_lines(key, lines)
        all_transcripts += transcripts
        print(f"{key}: {get_word_error_rate(transcripts):.1%}", flush=True)
        for transcript in transcripts:
            if transcript.error_count:
                print("   ", *transcript.expected_words, "=>", *transcript.recognized_words)
    word_count = sum(len(transcript.expected_words) for transcript in all_transcripts)
    print(f"overall: {get_word_error_rate(all_transcripts):.1%} of {word_count} words")


def print_timestamp_errors(lines_by_key: Mapping[str, list[Line]]) -> None:
    errors_ms = [
        error
        for key, lines in lines_by_key.items()
        for error in measure_timestamp_errors(key, lines)
    ]
    token_count = sum(
        len(line["wordStartsMs"]) for lines in lines_by_key.values() for line in lines
    )
    outlier_count = sum(error > TIMESTAMP_TOLERANCE_MS for error in errors_ms)
    median, percentile_99, maximum = np.percentile(errors_ms, [50, 99, 100])
    print(f"aligned {len(errors_ms)} of {token_count} words")
    print(
        f"median {median:.0f} ms, 99th percentile {percentile_99:.0f} ms, maximum {maximum:.0f} ms"
    )
    print(f"over {TIMESTAMP_TOLERANCE_MS} ms: {outlier_count}")


def main() -> None:
    parser = argparse.ArgumentParser(
        prog="brushwood_audio.measurement", description="Measure the encoded narration."
    )
    parser.add_argument("metric", choices=["words", "timestamps"])
    parser.add_argument(
        "key_patterns",
        nargs="*",
        default=[DEFAULT_KEY_PATTERN],
        metavar="KEY_PATTERN",
        help=f"glob pattern of audio keys (default: {DEFAULT_KEY_PATTERN})",
    )
    options = parser.parse_args()
    is_word_metric = options.metric == "words"
    candidates = load_story_lines() | (load_clip_lines() if is_word_metric else {})
    lines_by_key = {
        key: lines
        for key, lines in candidates.items()
        if any(fnmatchcase(key, pattern) for pattern in options.key_patterns)
    }
    if not lines_by_key:
        parser.error(f"no key with reference {options.metric} matches {options.key_patterns}")
    print_metric = print_word_error_rates if is_word_metric else print_timestamp_errors
    print_metric(lines_by_key)


if __name__ == "__main__":
    main()
