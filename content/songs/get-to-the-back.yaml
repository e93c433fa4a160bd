title: Get to the Back
style: Funk
order: 13
minAge: 6
maxAge: 12
slides:
  - Pip the frog plays a star-shaped bass guitar at a block party, in front of an orange brick wall and a giant boom box.
  - Pip the frog points past two front teeth posing for cameras on the sidewalk to a big back tooth crunching a carrot.
  - Timber the beaver sweeps sleeping crackers off the top of a giant back tooth on the street corner.
  - Pip the frog and Timber the beaver dance between stacks of speakers under swirling rainbow stripes.

lyrics:
  verse:
    - |
      Front teeth always get the fame,
      Everybody knows their name.
      Who does all the work at lunch?
      Back teeth, baby, hear them crunch!
    - |
      They’ve got grooves, and they run deep,
      That’s where crackers go to sleep.
      Wake them up and move them on,
      Keep it up until they’re gone.
    - |
      Do the outside, by the cheek,
      Do the inside, take a peek.
      Do the places where you chew.
      Now the funk is coming through!
    - |
      Funk is good when it’s a beat,
      Not so good on teeth or feet.
      Spit it out, don’t rinse, just go.
      Fresh is how we end the show!
  chorus:
    - |
      Get to the back! Way back!
      That’s where you find the plaque.
      Get to the back! That’s right!
      Every day and night!

tempo: 92
transpose: -11
lead: brass
form: >-
  intro verse@1 turnaround chorus@3 intro verse@2 turnaround chorus@4 intro verse@3 turnaround
  chorus@1 intro verse@4 intro chorus@1 ending

sections:
  intro:
    chords: Am7 | D9
    melody:
      - <e.dd e. .c A. | .A.c d.e. .gec d.>
  verse:
    groove: light
    chords: Am7 | Am7 D7 | Am7 | Am7 D7
    melody:
      - Ac AG A-cA -.
      - Ac AG A-cd -.
      - ee dc A-cA -.
      - ee dc d-cA -.
  chorus:
    chords: D9 | D9 Am7 | Fmaj7 | Em7 Am7
    melody:
      - e-dd e .c A-.
      - d-cc dc A <.gag>
      - e-dd e .d e-.
      - ed BG A <.ega>
  turnaround:
    chords: E7
    melody:
      - <e..e ..d. e.g^g .>
  ending:
    chords: Am7
    melody:
      - <a.ga - - ->

grooves:
  main:
    kick: x..x . ..x. .x..
    snare: . x..o .o.. x
    hi-hat: xoxo xoxo xoxo xoxo
    slap bass: 1-.8 ..1. .57. 8.5a
    clavinet: x..x .x.. x..x .x..
  light:
    kick: x..x . ..x. .
    snare: . x . x
    hi-hat: xo xo xo xo
    slap bass: 1-.1 . 1.78 .
    muted guitar: ..xo .o.x ..xo .o.x
fill:
  snare: . x .oxo xxox
