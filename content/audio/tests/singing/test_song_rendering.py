import numpy as np
import pytest
from scipy import signal

from brushwood_audio.dsp.signals import FRAME_SIZE, SAMPLE_RATE
from brushwood_audio.singing.contour import compute_contour
from brushwood_audio.singing.measurement import TRACKER_SAMPLE_RATE, measure_pitch_errors
from brushwood_audio.singing.mixing import duck_backing, render_song
from brushwood_audio.singing.plan import plan_song
from brushwood_audio.singing.synthesis import compute_time_warp


def test_contour_is_in_tune_at_each_note_onset():
    f0_hz = compute_contour([57, 69], np.array([0, 0.25]), frame_count=100)
    assert f0_hz[[0, 50]] == pytest.approx([220, 440], rel=0.005)


def test_vibrato_of_a_long_note_reaches_20_cents():
    f0_hz = compute_contour([57], np.array([0.0]), frame_count=200)
    assert 1200 * np.log2(f0_hz.max() / 220) == pytest.approx(20, abs=0.5)


def test_time_warp_keeps_the_speed_of_a_vowel_attack_and_release(create_phones):
    positions = compute_time_warp(
        create_phones("ay"), np.array([0, 10, 30, 40]), np.array([0, 10, 110, 120])
    )
    assert positions[[10, 16, 101, 110]] == pytest.approx([10, 16, 21, 30])


def measure_ducking_db(lines, frequency_hz, start_sample, end_sample):
    tone = np.sin(2 * np.pi * frequency_hz * np.arange(120 * SAMPLE_RATE) / SAMPLE_RATE)
    return 20 * np.log10(duck_backing(tone, lines)[start_sample:end_sample].max())


@pytest.mark.parametrize(
    ("frequency_hz", "start_seconds", "expected_db"), [(3000, 3, -10), (3000, 6, 0), (80, 3, 0)]
)
def test_ducking_attenuates_only_the_voice_band_during_a_line(
    create_song, frequency_hz, start_seconds, expected_db
):
    lines = plan_song("songs/test", create_song()).lines
    start_sample = start_seconds * SAMPLE_RATE
    gain_db = measure_ducking_db(lines, frequency_hz, start_sample, start_sample + SAMPLE_RATE // 2)
    assert gain_db == pytest.approx(expected_db, abs=0.5)


def test_ducking_reaches_18_db_during_a_consonant(create_song):
    lines = plan_song("songs/test", create_song()).lines
    start_sample, end_sample = lines[0].boundaries[-3:-1] * FRAME_SIZE
    center_sample = (start_sample + end_sample) // 2
    gain_db = measure_ducking_db(lines, 3000, center_sample, center_sample + FRAME_SIZE)
    assert gain_db == pytest.approx(-18, abs=0.5)


def test_rendered_mix_has_a_median_pitch_error_under_20_cents(create_song):
    plan = plan_song("songs/test", create_song())
    samples = signal.resample_poly(render_song(plan), TRACKER_SAMPLE_RATE, SAMPLE_RATE)
    assert np.median(measure_pitch_errors(samples, plan.lines)) < 20
