import numpy as np
import pytest

from brushwood_audio.dsp.ffmpeg import decode_audio, encode_aac
from brushwood_audio.dsp.loudness import measure_loudness
from brushwood_audio.dsp.midi import Note, render_notes
from brushwood_audio.dsp.signals import SAMPLE_RATE, create_silence, mix_into


def create_sine(seconds):
    return np.sin(2 * np.pi * 997 * np.arange(seconds * SAMPLE_RATE) / SAMPLE_RATE)


def test_full_scale_sine_has_the_reference_loudness_of_bs_1770():
    assert measure_loudness(create_sine(2)) == pytest.approx(-3.01, abs=0.05)


def test_silence_is_excluded_from_loudness():
    samples = np.concatenate([create_sine(10), create_silence(10)])
    assert measure_loudness(samples) == pytest.approx(-3.01, abs=0.15)


def test_aac_priming_does_not_delay_the_decoded_audio(tmp_path):
    samples = np.concatenate([create_silence(0.5), 0.5 * create_sine(0.5)])
    encode_aac(samples, tmp_path / "onset.m4a")
    onset_index = np.argmax(decode_audio(tmp_path / "onset.m4a") > 0.25)
    assert onset_index / SAMPLE_RATE == pytest.approx(0.5, abs=0.002)


def test_mixing_truncates_a_clip_at_the_end_of_the_track():
    track = np.ones(3)
    mix_into(track, np.ones(5), 1 / SAMPLE_RATE)
    assert list(track) == [1, 2, 2]


def test_midi_pitch_69_renders_at_440_hz():
    samples = render_notes([Note(11, 69, 0, 1, 80)], duration_seconds=1)
    assert np.argmax(np.abs(np.fft.rfft(samples))) == pytest.approx(440, abs=3)
