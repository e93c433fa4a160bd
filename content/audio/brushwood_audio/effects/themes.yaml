# Looping background music, in the notation of scores.py. A story theme lasts 15 s, which divides
# every session length, so that each variant ends on the theme's final chord.

# A lullaby in 3/4.
night:
  durationSec: 15
  lufs: -34
  parts:
    - instrument: music-box
      velocity: 62
      steps: A5 - C6 | G5 - E5 | F5 G5 A5 | D5 - - | Bb5 - A5 | G5 D5 E5 | F5 - - | - - .
    - instrument: harp
      velocity: 48
      steps: >-
        F3 C4 A4 | C3 G3 E4 |
        D3 A3 F4 | Bb2 F3 D4 |
        G3 D4 Bb4 | C3 G3 Bb3 |
        F3 A3 C4 | F4 - - |

# Hopping figures.
pond:
  durationSec: 15
  lufs: -34
  parts:
    - instrument: marimba
      velocity: 68
      steps: >-
        D5 G5 . D5 B5 . G5 . | E5 G5 . E5 C6 . G5 . |
        F#5 A5 . D6 C6 . A5 F#5 | G5 . D5 . G5 - - . |
    - instrument: pizzicato
      velocity: 48
      steps: G3 B3+D4 D3 B3+D4 | C3 C4+E4 G3 C4+E4 | D3 A3+C4 F#3 A3+D4 | G3 D3 G3+B3 .

# Staccato in a minor key.
mystery:
  durationSec: 15
  lufs: -34
  parts:
    - instrument: pizzicato
      velocity: 62
      steps: >-
        D4 . F4 . A4 . G#4 A4 | Bb4 . G4 . D4 . . . |
        C#4 . E4 . G4 . F4 E4 | D4 . A3 . D4 . . . |
    - instrument: vibraphone
      velocity: 42
      steps: . . . F5+A5 | - . G5+Bb5 - | . . . E5+G5 | F5+A5 - D5+B5 -
    - instrument: bass
      velocity: 50
      steps: D3 A2 | G2 Bb2 | A2 C#3 | D3 .

# A swung campfire tune.
treehouse:
  durationSec: 15
  lufs: -34
  parts:
    - instrument: kalimba
      velocity: 66
      steps: >-
        E5 - G5 A5 - G5 | E5 - - C5 - - |
        F5 - A5 C6 - A5 | G5 - - - - . |
        A5 - G5 E5 - C5 | D5 - E5 F5 - D5 |
        C5 - - G4 - - | C5 - - - - . |
    - instrument: guitar
      velocity: 48
      steps: >-
        C3 G3+E4 | A2 A3+E4 |
        F3 A3+C4 | E3 G3+C4 |
        A2 A3+C4 | G2 G3+B3 |
        C3 G3+E4 | C3+G3+E4 - |

# Falling bell figures.
snow:
  durationSec: 15
  lufs: -34
  parts:
    - instrument: celesta
      velocity: 58
      steps: >-
        A6 F#6 D6 F#6 A5 - - . | B6 G6 D6 G6 B5 - - . |
        A6 G6 E6 C#6 A5 B5 C#6 E6 | D6 - A5 - D6 - - . |
    - instrument: harp
      velocity: 46
      steps: D3 A3 F#4 A3 | G3 B3 D4 B3 | A2 E3 C#4 G3 | D3 A3 D4+F#4 -

# A slow waltz that climbs.
garden:
  durationSec: 15
  lufs: -34
  parts:
    - instrument: flute
      velocity: 46
      steps: G4 - A4 | B4 - - | A4 - B4 | C5 - - | B4 D5 G5 | E5 - F#5 | G5 - - | . . .
    - instrument: guitar
      velocity: 52
      steps: >-
        G3 B3 D4 | E3 G3 B3 |
        D3 F#3 A3 | C3 G3 E4 |
        B2 G3 D4 | C3 A3 D4 |
        G3 B3 D4 | G3+B3+G4 - - |

# A calypso.
beach:
  durationSec: 15
  lufs: -34
  parts:
    - instrument: steel-drum
      velocity: 54
      steps: >-
        A4 - - C5 - - F5 - | E5 - D5 C5 - - . . |
        Bb4 - - D5 - - F5 - | G5 - F5 D5 - - . . |
        C5 - - E5 - - G5 E5 | F5 - - - - - . . |
    - instrument: guitar
      velocity: 46
      steps: >-
        F3 - . A3+C4 . . A3+C4 . | C3 - . G3+E4 . . G3+E4 . |
        Bb2 - . Bb3+D4 . . Bb3+D4 . | G3 - . Bb3+D4 . . Bb3+D4 . |
        C3 - . Bb3+E4 . . Bb3+E4 . | F3 - . A3+C4 - - . . |

# A lilting air in 6/8.
meadow:
  durationSec: 15
  lufs: -34
  parts:
    - instrument: flute
      velocity: 46
      steps: >-
        F#5 - A5 B5 - A5 | F#5 - E5 D5 - . |
        G5 - B5 A5 - F#5 | E5 - - - - . |
        G5 F#5 E5 A5 - C#5 | D5 - - - - . |
    - instrument: harp
      velocity: 50
      steps: >-
        D3 A3 D4 F#4 - - | B2 F#3 B3 D4 - - |
        G3 B3 D4 F#4 - - | A2 E3 A3 C#4 - - |
        E3 B3 G4 A3 E4 G4 | D3 A3 F#4 D4 - - |

# A horn call and its echo.
mountain:
  durationSec: 15
  lufs: -34
  parts:
    - instrument: horn
      velocity: 48
      steps: Bb3 Eb4 G4 - | . . . . | C4 Eb4 Ab4 - | . . . . | G4 F4 Eb4 -
    - instrument: celesta
      velocity: 52
      steps: . . . . | Bb5 Eb6 G6 - | . . . . | C6 Eb6 Ab6 - | . . G5+Eb6 -
    - instrument: harp
      velocity: 48
      steps: Eb3+Bb3 - | G3+Eb4 - | Ab2+Eb3 - | F3+C4 - | Bb2+F3 Eb3+Bb3

# Flowing arpeggios.
river:
  durationSec: 15
  lufs: -34
  parts:
    - instrument: vibraphone
      velocity: 54
      steps: E5 - C#5 E5 | F#5 - - A5 | F#5 D5 E5 G#5 | A5 - - .
    - instrument: harp
      velocity: 46
      steps: >-
        A3 C#4 E4 A4 E4 C#4 A3 C#4 E4 A4 E4 C#4 | F#3 A3 C#4 F#4 C#4 A3 F#3 A3 C#4 F#4 C#4 A3 |
        D3 A3 D4 F#4 D4 A3 E3 B3 E4 G#4 E4 B3 | A3 C#4 E4 A4 E4 C#4 A3 - - - - - |

# Curious and unhurried.
music-facts:
  durationSec: 24
  lufs: -33
  parts:
    - instrument: vibraphone
      velocity: 52
      steps: >-
        E5 - G5 - D5 - - . | C5 - E5 B5 A5 - - . |
        A5 - C6 - G5 - E5 - | D5 - - - . . . . |
        E5 - G5 - B5 - - . | C6 - B5 G5 E5 - - . |
        F5 - A5 - E5 - C5 - | D5 - - - . . G4 - |
    - instrument: electric-piano
      velocity: 40
      steps: >-
        C3 G3+B3+E4 - - | A2 G3+C4+E4 - - |
        F3 A3+C4+E4 - - | G2 G3+B3+D4 - - |
        E3 G3+B3+D4 - - | A2 G3+C4+E4 - - |
        D3 A3+C4+F4 - - | G2 G3+B3+F4 - - |

# Bouncy and swung.
music-fun:
  durationSec: 24
  lufs: -33
  parts:
    - instrument: marimba
      velocity: 58
      steps: >-
        E5 . G5 . . E5 C5 . . . . . | A4 . C5 . . D#5 E5 . . . . . |
        F5 . A5 . . F5 D5 . . . . . | G5 . F#5 G5 . A5 G5 . . . . . |
        E5 . G5 . . E5 C6 . . . . . | Bb5 . G5 . . E5 C5 . . . . . |
        A5 . F5 . . C5 A4 . . . . . | Ab4 . C5 . . F5 Ab5 . . . . . |
        G5 . E5 C5 . . D5 . F5 B4 . . | C5 . . . . . G4 . A4 B4 . . |
    - instrument: pizzicato
      velocity: 46
      steps: >-
        C3 G3+E4 G2 G3+E4 | A2 A3+E4 E3 A3+C4 |
        D3 A3+F4 A2 A3+F4 | G2 B3+F4 D3 B3+D4 |
        C3 G3+E4 G2 G3+E4 | C3 Bb3+E4 E3 Bb3+C4 |
        F3 A3+C4 C3 A3+F4 | F3 Ab3+C4 C3 Ab3+F4 |
        C3 G3+E4 G2 B3+F4 | C3 G3+E4 G2 . |
