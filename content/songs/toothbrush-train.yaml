title: The Toothbrush Train
style: Boogie
order: 2
minAge: 1
maxAge: 5
slides:
  - Timber the beaver drives a red steam train with a toothbrush on its roof through green hills, puffing bubbles from the chimney.
  - Timber the beaver waves as the little train climbs a hill on a track laid over a row of big white teeth.
  - Dottie the duck collects tickets at a country station, where an apple and a wedge of cheese ride in the train’s wagons.
  - Timber the beaver and Dottie the duck wave goodbye at sunset at the last stop, a fountain shaped like a sink.

lyrics:
  verse:
    - |
      Here comes the little train,
      In sunshine and in rain.
      Your teeth can be the track.
      It goes from front to back.
    - |
      It climbs up to the top,
      And there it makes a stop.
      It rolls along below,
      So gentle and so slow.
    - |
      Who wants to take a ride?
      The food can get inside.
      Some apple and some cheese,
      Now show your tickets, please!
    - |
      We finish at the sink.
      We do not need a drink.
      Just spit and say goodbye,
      And leave the train to dry.
  chorus:
    - |
      Choo, choo, coming through!
      Cleaning all the teeth for you!
      Choo, choo, clear the way!
      Here we come, two times a day!

tempo: 152
transpose: -11
swing: 0.6
lead: harmonica
form: >-
  intro verse@1 turnaround chorus@3 intro verse@2 turnaround chorus@4 turnaround verse@3
  turnaround chorus@1 intro verse@4 turnaround chorus@1 ending

sections:
  intro:
    chords: C | G7
    melody:
      - <e - c . | gf dB G .>
  verse:
    groove: light
    chords: C | C | C | C7 | F | F | G | C
    melody:
      - (G) c A G A | c - <eg .>
      - (G) c A G c | e - <g_b .>
      - (e) c A c d | c - <fa .>
      - (c) d d B G | c - <ge c>
  chorus:
    chords: Am | F | C | C G | Am | F | C | G C
    melody:
      - e - c - | c d A <fa>
      - G A c d | e e d .
      - e - c - | c d A <af>
      - G A c e | d B c .
  turnaround:
    chords: G7
    melody:
      - <g. g - .>
  ending:
    chords: C
    melody:
      - <eg - - ->

grooves:
  main:
    kick: x . x .
    snare: oo xo oo xo
    acoustic bass: 1 3 5 6
    piano: .x .x .x .x
  light:
    kick: x . x .
    shaker: xo xo xo xo
    rim: . x . x
    acoustic bass: 1 3 5 3
    piano: . x. . x.
fill:
  snare: oo xo xx xx
