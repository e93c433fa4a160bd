title: Hard as Rock
style: Rock
order: 14
minAge: 6
maxAge: 12
slides:
  - Sunny the lion plays a red electric guitar on a stadium stage, under spotlights and a giant tooth with a lightning bolt.
  - Sunny the lion points a toothbrush at plaque bugs, who scramble out of rows of white stadium seats.
  - Hazel the hedgehog plays a big drum kit with two toothbrushes for drumsticks.
  - Sunny the lion and Hazel the hedgehog cheer between tall amplifiers as fireworks burst over the stadium.

lyrics:
  verse:
    - |
      Turn it up and hit the lights,
      I play mornings, I play nights.
      Got a toothbrush in my hand,
      Newest member of the band.
    - |
      Plaque showed up to steal the show,
      Took a seat in every row.
      Got no ticket? That’s a shame.
      Go back out the way you came!
    - |
      I go heavy on the drums,
      I go easy on my gums.
      Even legends know it’s true:
      Soft and steady gets you through.
    - |
      One more number, one more shout,
      Find the sink and spit it out.
      Skip the rinse and take a bow.
      Not a thing can stop me now!
  chorus:
    - |
      These teeth are hard as rock!
      Two minutes on the clock!
      These teeth are here to stay,
      And I rock them twice a day!

tempo: 136
transpose: -6
lead: overdriven guitar
form: >-
  intro verse@1 chorus@3 verse@2 chorus@4 verse@3 turnaround chorus@1 verse@4 turnaround chorus@1

sections:
  intro:
    chords: Em | C D
    melody:
      - <EE BE dB AB | G EG A ^FD>
  verse:
    groove: light
    chords: Em | D Em | Em | D G | Em | D Em | C | D Bm
    melody:
      - E E G E | A GE - <DE>
      - E E G E | A GB - <dB>
      - E E G E | A GE - <DE>
      - G G E G | A AB -. .
  chorus:
    chords: G D | Em | G D | C | G D | Em | C D | Em
    melody:
      - (G) B B A GB | - <.e dB .>
      - (G) B B A GE | - <.c GE .>
      - (G) B B A GB | - <.e ge .>
      - (EE) G G A DE | - -. <e ->
  turnaround:
    chords: C D
    melody:
      - <cG Ec d .>

grooves:
  main:
    kick: x .x x .
    snare: . x . x
    open hi-hat: o o o o
    crash: x . . . | . . . . | . . . . | . . . .
    pick bass: 11 11 11 11
    distortion guitar: p -p p -p
  light:
    kick: x . xx .
    snare: . x . x
    hi-hat: xo xo xo xo
    pick bass: 11 11 11 11
    muted guitar: pp pp pp pp
fill:
  snare: . x xoxo .
  low tom: . . . xxxx
