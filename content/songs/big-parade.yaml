title: The Big Brush Parade
style: March
order: 4
minAge: 1
maxAge: 6
slides:
  - Mabel the elephant leads a parade down a street hung with flags, raising a toothbrush like a baton, with Dottie the duck and Milo the mouse behind her.
  - Dottie the duck marches beside a line of smiling teeth in tall band hats, past colorful shops.
  - Milo the mouse beats a big parade drum while little sugar bugs hurry away with their suitcases.
  - Mabel the elephant and Dottie the duck cheer by the town square’s fountain under confetti and balloons.

lyrics:
  verse:
    - |
      The band is coming down the street,
      So come and get in line!
      We have a job for all your teeth:
      Stand up and start to shine!
    - |
      We march across the teeth on top,
      And then the teeth below.
      The sugar bugs can hear the drum.
      They pack their bags and go!
    - |
      We march when it is time for bed,
      We march to meet the sun.
      Two times a day, two minutes long,
      And that’s the way it’s done!
    - |
      And now we’re marching to the sink,
      So give a great big shout!
      We never wash the paste away,
      We only spit it out!
  chorus:
    - |
      Left, right, clean and bright,
      Here comes the big parade!
      Left, right, day and night,
      Look at the smile we made!

tempo: 120
transpose: -12
leadInSeconds: 0.47
lead: trumpet
form: >-
  intro verse@1 chorus@3 verse@2 chorus@4 verse@3 turnaround chorus@1 verse@4 chorus@1 ending

sections:
  intro:
    chords: C | G7
    melody:
      - <G GGG c e | d BBB G .>
  verse:
    groove: light
    chords: C | C | Dm | G | C | C F | C G | C
    melody:
      - (.G) c -G c d | e c G .
      - (.G) A -A d c | B - <GB d.>
      - (.G) c -G c d | e c f .
      - (.f) e -c d B | c--. . <GGG c>
  chorus:
    chords: C | Dm | G | C | G7 | C
    melody:
      - e c GA c-.
      - f fe d c | d - <GB dg>
      - e c GA c-.
      - f ed B d | c - <eg c.>
  turnaround:
    chords: G7
    melody:
      - <G GGG B d>
  ending:
    chords: C
    melody:
      - <c ccc c ->

grooves:
  main:
    kick: x . x .
    snare: x o-oo x oo
    crash: o . . . | . . . . | . . . .
    tuba: 1. 5. 1. 5.
    horns: .x .x .x .x
    glockenspiel: 8 . 5 .
  light:
    kick: x . x .
    snare: o o-oo o o
    tuba: 1 . 5 .
    horns: . x. . x.
fill:
  snare: x oooo xooo xx
