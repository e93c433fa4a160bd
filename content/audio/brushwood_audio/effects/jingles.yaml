# The notation is described in scores.py. Every jingle is in C major, so that overlapping ones agree.
tap:
  durationSec: 0.14
  lufs: -32
  parts:
    - { instrument: marimba, velocity: 55, steps: G5 }
select:
  durationSec: 0.36
  lufs: -25
  parts:
    - { instrument: marimba, velocity: 68, stepSec: 0.07, steps: G5 C6 - - }
    - { instrument: celesta, velocity: 40, stepSec: 0.07, steps: . C6 - - }
count:
  durationSec: 0.1
  lufs: -33
  parts:
    - { instrument: celesta, velocity: 60, steps: E6 }
equip:
  durationSec: 0.6
  lufs: -23
  parts:
    - { instrument: kalimba, velocity: 72, stepSec: 0.06, steps: E5 C5 G5 - - - }
    - { instrument: celesta, velocity: 52, stepSec: 0.06, steps: . . . C6+G6 - - - }
chime:
  durationSec: 0.48
  lufs: -20
  parts:
    - { instrument: celesta, velocity: 76, stepSec: 0.09, steps: G5 C6 - - }
    - { instrument: vibraphone, velocity: 56, stepSec: 0.09, steps: G5 E6 - - }
twinkle:
  durationSec: 1.1
  lufs: -25
  parts:
    - { instrument: celesta, velocity: 58, stepSec: 0.07, steps: E6 C7 G6 D7 A6 E7 - - }
    - { instrument: harp, velocity: 48, stepSec: 0.07, steps: C5 E5 G5 A5 C6 - - - }
star-1:
  durationSec: 0.7
  lufs: -22
  parts:
    - { instrument: celesta, velocity: 74, stepSec: 0.05, steps: G5 C6 - - - - - - }
    - { instrument: marimba, velocity: 54, stepSec: 0.05, steps: . C5 - - - - }
star-2:
  durationSec: 0.7
  lufs: -21
  parts:
    - { instrument: celesta, velocity: 74, stepSec: 0.05, steps: C6 E6 - - - - - - }
    - { instrument: marimba, velocity: 54, stepSec: 0.05, steps: . E5 - - - - }
star-3:
  durationSec: 1.1
  lufs: -20
  parts:
    - { instrument: celesta, velocity: 74, stepSec: 0.05, steps: E6 G6 - - C7 - - - - - - - }
    - { instrument: marimba, velocity: 54, stepSec: 0.05, steps: . G5 - - C6 - - - }
reveal-common:
  durationSec: 1.1
  lufs: -22
  parts:
    - { instrument: marimba, velocity: 70, stepSec: 0.09, steps: C5 E5 G5+C6 - - - }
    - { instrument: celesta, velocity: 52, stepSec: 0.09, steps: . . E6 - - - - }
reveal-rare:
  durationSec: 1.6
  lufs: -21
  parts:
    - { instrument: harp, velocity: 72, stepSec: 0.07, steps: C4 G4 C5 E5 G5 C5+C6 - - - - - - }
    - { instrument: celesta, velocity: 62, stepSec: 0.12, startSec: 0.35, steps: E6 D6 E6+G6 - - - }
reveal-epic:
  durationSec: 2.3
  lufs: -20
  parts:
    - { instrument: harp, velocity: 72, stepSec: 0.06, steps: F4 A4 C5 F5 G4 B4 D5 G5 C6 - - - }
    - { instrument: strings, velocity: 52, stepSec: 0.24, steps: F4+A4 G4+B4 C4+G4+C5+E5 - - - }
    - { instrument: celesta, velocity: 66, stepSec: 0.12, startSec: 0.48, steps: E6 G6 E6 C7 - - - }
reveal-legendary:
  durationSec: 3.4
  lufs: -19
  parts:
    - instrument: harp
      velocity: 74
      stepSec: 0.06
      steps: Ab3 C4 Eb4 Ab4 C5 Eb5 Ab5 C6 | Bb3 D4 F4 Bb4 D5 F5 Bb5 D6 | C5+G5+E6 - - - - - - -
    - { instrument: horn, velocity: 62, stepSec: 0.48, steps: C4+Eb4 D4+F4 E4+G4 - - }
    - { instrument: strings, velocity: 58, stepSec: 0.48, steps: Ab3+Ab4 Bb3+Bb4 C4+C5+E5 - - }
    - { instrument: timpani, velocity: 62, stepSec: 0.48, steps: . . C3 - }
    - {
        instrument: celesta,
        velocity: 70,
        stepSec: 0.12,
        startSec: 0.96,
        steps: C6 E6 G6 C7 G6 C7 E7 - - -,
      }
badge:
  durationSec: 1.9
  lufs: -20
  parts:
    - { instrument: horn, velocity: 68, stepSec: 0.12, steps: E4+G4 . E4+G4 E4+C5 - - - - - }
    - { instrument: vibraphone, velocity: 70, stepSec: 0.12, steps: G5 . G5 C6+E6 - - - - - }
    - { instrument: pizzicato, velocity: 60, stepSec: 0.36, steps: G3 C3+C4 }
level-up:
  durationSec: 2.5
  lufs: -19
  parts:
    - {
        instrument: marimba,
        velocity: 76,
        stepSec: 0.1,
        steps: C5 E5 G5 | F5 A5 C6 | G5 B5 D6 | C6+E6 - -,
      }
    - { instrument: strings, velocity: 54, stepSec: 0.3, steps: E4+G4 F4+A4 G4+B4 E4+G4+C5 - - }
    - { instrument: pizzicato, velocity: 62, stepSec: 0.3, steps: C3 F3 G3 C4 }
    - { instrument: celesta, velocity: 62, stepSec: 0.1, startSec: 0.9, steps: E6 G6 C7 - - - - }
finish:
  durationSec: 2.3
  lufs: -19
  parts:
    - {
        instrument: vibraphone,
        velocity: 78,
        stepSec: 0.13,
        steps: E5 G5 A5 - G5 D6 E5+C6 - - - - -,
      }
    - { instrument: celesta, velocity: 50, stepSec: 0.13, steps: E6 G6 A6 - G6 B6 C7 - - - - - }
    - { instrument: harp, velocity: 62, stepSec: 0.26, steps: C4+G4 F4+C5 G4+B4 C4+G4+C5 - - }
rimshot:
  durationSec: 1.3
  lufs: -24
  parts:
    # General MIDI percussion: D2 is the snare, B2 a tom, C2 the kick and G3 the splash cymbal.
    - { instrument: drums, velocity: 68, stepSec: 0.13, steps: D2 B2 . C2+G3 - - - - }
