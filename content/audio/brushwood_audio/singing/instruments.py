"""The instrument names of a score and their General MIDI numbers."""

from dataclasses import dataclass
from enum import Enum


class Stem(Enum):
    """A group of instruments that is rendered and normalized together."""

    DRUMS = "drums"
    BASS = "bass"
    CHORDS = "chords"
    LEAD = "lead"


@dataclass(frozen=True)
class Instrument:
    """In a groove, chord tones are voiced in the octave that starts at `lowest_pitch`."""

    program: int
    lowest_pitch: int

    @property
    def groove_stem(self) -> Stem:
        return Stem.BASS if self.lowest_pitch == BASS_REGISTER else Stem.CHORDS


# Phone speakers do not reproduce a bass line below A1.
BASS_REGISTER = 33
CHORD_REGISTER = 48
HIGH_REGISTER = 67

BASS_PROGRAMS = {
    "acoustic bass": 32,
    "finger bass": 33,
    "pick bass": 34,
    "slap bass": 36,
    "synth bass": 38,
    "pizzicato bass": 45,
    "tuba": 58,
}
CHORD_PROGRAMS = {
    "piano": 0,
    "electric piano": 4,
    "clavinet": 7,
    "organ": 16,
    "accordion": 21,
    "harmonica": 22,
    "nylon guitar": 24,
    "steel guitar": 25,
    "clean guitar": 27,
    "muted guitar": 28,
    "overdriven guitar": 29,
    "distortion guitar": 30,
    "tremolo strings": 44,
    "harp": 46,
    "strings": 48,
    "trumpet": 56,
    "trombone": 57,
    "muted trumpet": 59,
    "horns": 60,
    "brass": 61,
    "clarinet": 71,
    "square wave": 80,
    "saw wave": 81,
    "synth pad": 90,
    "banjo": 105,
    "steel drum": 114,
}
HIGH_PROGRAMS = {
    "celesta": 8,
    "glockenspiel": 9,
    "music box": 10,
    "vibraphone": 11,
    "xylophone": 13,
    "flute": 73,
    "fiddle": 110,
}
INSTRUMENTS = {
    name: Instrument(program, lowest_pitch)
    for programs, lowest_pitch in [
        (BASS_PROGRAMS, BASS_REGISTER),
        (CHORD_PROGRAMS, CHORD_REGISTER),
        (HIGH_PROGRAMS, HIGH_REGISTER),
    ]
    for name, program in programs.items()
}
DRUM_PITCHES = {
    "kick": 36,
    "rim": 37,
    "snare": 38,
    "claps": 39,
    "electric snare": 40,
    "hi-hat": 42,
    "low tom": 45,
    "open hi-hat": 46,
    "crash": 49,
    "ride": 51,
    "tambourine": 54,
    "conga": 63,
    "claves": 75,
    "wood block": 76,
    "triangle": 81,
    "shaker": 82,
    "sleigh bells": 83,
}
