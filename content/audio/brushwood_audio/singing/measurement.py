"""Command line: python -m brushwood_audio.singing.measurement [--lines N] [SONG_ID ...]."""

import argparse
from collections.abc import Mapping, Sequence

import librosa
import numpy as np
from scipy import signal

from brushwood_audio.dsp.ffmpeg import decode_audio
from brushwood_audio.dsp.signals import FRAME_RATE, FloatArray
from brushwood_audio.measurement.recognition import Transcript, get_word_error_rate, recognize_lines
from brushwood_audio.pipeline.assets import get_asset_path
from brushwood_audio.singing.alignment import SungLine
from brushwood_audio.singing.plan import KEY_PREFIX, load_songs, plan_song
from brushwood_audio.singing.source import Song

TRACKER_SAMPLE_RATE = 16_000
TRACKER_WINDOW_SIZE = 1024
MIN_F0_HZ = 165
MAX_F0_HZ = 520
# Without this filter the tracker follows the bass line.
BASS_REJECTION_FILTER = signal.butter(
    4, MIN_F0_HZ, "highpass", fs=TRACKER_SAMPLE_RATE, output="sos"
)
CENTS_PER_SEMITONE = 100


def measure_pitch_errors(samples: FloatArray, lines: Sequence[SungLine]) -> list[float]:
    """Return each vowel frame's absolute error in cents; `samples` is at TRACKER_SAMPLE_RATE."""
    f0_hz = librosa.yin(
        signal.sosfiltfilt(BASS_REJECTION_FILTER, samples),
        fmin=MIN_F0_HZ,
        fmax=MAX_F0_HZ,
        sr=TRACKER_SAMPLE_RATE,
        frame_length=TRACKER_WINDOW_SIZE,
        hop_length=TRACKER_SAMPLE_RATE // FRAME_RATE,
    )
    pitches = librosa.hz_to_midi(f0_hz)
    errors: list[float] = []
    for line in lines:
        vowel_indices = [index for index, phone in enumerate(line.phones) if phone.is_vowel]
        for index, note in zip(vowel_indices, line.phrase.notes, strict=True):
            vowel_pitches = pitches[line.boundaries[index] : line.boundaries[index + 1]]
            errors.extend(np.abs(vowel_pitches - note.pitch) * CENTS_PER_SEMITONE)
    return errors


def print_measurements(songs: Mapping[str, Song], line_count: int | None) -> None:
    all_errors: list[float] = []
    all_transcripts: list[Transcript] = []
    for key, song in songs.items():
        lines = plan_song(key, song).lines
        errors = measure_pitch_errors(decode_audio(get_asset_path(key), TRACKER_SAMPLE_RATE), lines)
        distinct_lines = {line.phrase.text: line.to_line() for line in lines[:line_count]}
        transcripts = recognize_lines(key, list(distinct_lines.values()))
        _print_row(key, errors, transcripts)
        all_errors += errors
        all_transcripts += transcripts
    _print_row("overall", all_errors, all_transcripts)


def _print_row(name: str, errors: Sequence[float], transcripts: Sequence[Transcript]) -> None:
    word_count = sum(len(transcript.expected_words) for transcript in transcripts)
    print(
        f"{name}: median pitch error {np.median(errors):.1f} cents;"
        f" word error rate {get_word_error_rate(transcripts):.1%} of {word_count} words",
        flush=True,
    )


def main() -> None:
    parser = argparse.ArgumentParser(
        prog="brushwood_audio.singing.measurement", description="Measure the encoded songs."
    )
    parser.add_argument("song_ids", nargs="*", metavar="SONG_ID", help="default: all")
    parser.add_argument(
        "--lines", type=int, help="recognize only the first N lines of each song", metavar="N"
    )
    options = parser.parse_args()
    if options.lines is not None and options.lines < 1:
        parser.error(f"--lines must be at least 1, not {options.lines}")
    songs = load_songs()
    keys = [f"{KEY_PREFIX}{song_id}" for song_id in options.song_ids] or list(songs)
    if unknown_keys := [key for key in keys if key not in songs]:
        parser.error(f"no source for {', '.join(unknown_keys)}")
    print_measurements({key: songs[key] for key in keys}, options.lines)


if __name__ == "__main__":
    main()
