"""Renders notes with FluidSynth and a General MIDI soundfont."""

import tempfile
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

import mido
import soundfile

from brushwood_audio.dsp.signals import SAMPLE_RATE, FloatArray, create_silence, mix_into
from brushwood_audio.programs import run_program
from brushwood_audio.settings import get_soundfont_path

# Pseudo program number that selects the percussion channel.
PERCUSSION = 128
PERCUSSION_CHANNEL = 9
MELODIC_CHANNELS = [channel for channel in range(16) if channel != PERCUSSION_CHANNEL]
# At MIDI's default tempo of 120 beats per minute, one tick lasts 1 ms.
TICKS_PER_BEAT = 500
TICKS_PER_SECOND = 1000


@dataclass(frozen=True)
class Note:
    """`program` is a zero-based General MIDI program number or PERCUSSION."""

    program: int
    pitch: int
    start_seconds: float
    duration_seconds: float
    velocity: int


def render_notes(notes: Sequence[Note], duration_seconds: float) -> FloatArray:
    """Return exactly `duration_seconds` of mono audio."""
    with tempfile.TemporaryDirectory() as directory:
        midi_path, wave_path = Path(directory, "notes.mid"), Path(directory, "notes.wav")
        _create_midi_file(notes, duration_seconds).save(midi_path)
        run_program(
            "fluidsynth",
            *("-ni", "-g", 0.5, "-r", SAMPLE_RATE, "-o", "synth.dynamic-sample-loading=1"),
            *("-O", "float", "-F", wave_path, get_soundfont_path(), midi_path),
        )
        stereo_samples, _ = soundfile.read(wave_path)
    track = create_silence(duration_seconds)
    mix_into(track, stereo_samples.mean(axis=1), 0)
    return track


def _create_midi_file(notes: Sequence[Note], duration_seconds: float) -> mido.MidiFile:
    programs = sorted({note.program for note in notes} - {PERCUSSION})
    channels = {program: MELODIC_CHANNELS[index] for index, program in enumerate(programs)}
    track = mido.MidiTrack(
        mido.Message("program_change", channel=channel, program=program)
        for program, channel in channels.items()
    )
    channels[PERCUSSION] = PERCUSSION_CHANNEL

    # FluidSynth stops at the last event, so the marker preserves release and reverb tails.
    events = [(_to_ticks(duration_seconds), mido.MetaMessage("marker"))]
    for note in notes:
        fields = {"channel": channels[note.program], "note": note.pitch, "velocity": note.velocity}
        end_seconds = note.start_seconds + note.duration_seconds
        events.append((_to_ticks(note.start_seconds), mido.Message("note_on", **fields)))
        events.append((_to_ticks(end_seconds), mido.Message("note_off", **fields)))

    # At equal ticks note_off comes first, or it would end the repetition of the same pitch.
    events.sort(key=lambda event: (event[0], event[1].type == "note_on"))
    previous_tick = 0
    for tick, message in events:
        track.append(message.copy(time=tick - previous_tick))
        previous_tick = tick
    return mido.MidiFile(tracks=[track], ticks_per_beat=TICKS_PER_BEAT)


def _to_ticks(seconds: float) -> int:
    return round(seconds * TICKS_PER_SECOND)
