title: Ride the Foam
style: Surf rock
order: 12
minAge: 5
maxAge: 12
slides:
  - Maple the squirrel surfs a huge curling mint-green wave on a blue toothbrush, under a bright sun.
  - Maple the squirrel steers her toothbrush board past white tooth-shaped rocks, splashing plaque bugs off them.
  - Bruno the bear waves from a striped lifeguard tower as Maple the squirrel glides in on a gentle, foamy wave.
  - Maple the squirrel and Bruno the bear grin beside a beach van and a row of surfboards at sunset.

lyrics:
  verse:
    - |
      The waves are rolling in,
      They’re running down my chin.
      My board is small and blue,
      It has a handle too.
    - |
      I paddle to the back,
      And wipe out all the plaque.
      I lean to forty-five,
      And take another dive.
    - |
      I keep a gentle hand,
      Like water over sand.
      I catch it twice a day,
      The best wave in the bay.
    - |
      And when the ride is done,
      I spit, and then I run.
      No water cup for me,
      I’m fresher than the sea!
  chorus:
    - |
      Come on and ride the foam!
      The perfect wave is here at home!
      Take it from side to side,
      And open up, enjoy the ride!

tempo: 160
transpose: -5
lead: clean guitar
form: >-
  intro verse@1 turnaround chorus@3 intro verse@2 turnaround chorus@4 intro verse@3 turnaround
  chorus@1 intro verse@4 chorus@1 ending

sections:
  intro:
    chords: C Bb | F G
    melody:
      - <cccc GGGG _B_B_B_B FFFF | AAAA FFFF G .>
  verse:
    groove: light
    chords: C | C7 | C | Bb | F | F | G | G
    melody:
      - (C) E E G AG | - <._B GE .>
      - (C) E E G ED | - <._B FD .>
      - (C) F F A _BA | - <.c AF .>
      - (A) G G D ED | - <.G Bd g>
  chorus:
    chords: F | F C | Dm | Am | F | Bb F | C | G C
    melody:
      - . F F G | A AG -. .
      - (E) F E D F | E DC - <Ac>
      - F - F G | _B _BA -. .
      - (A) G E G A | G DC - .
  turnaround:
    chords: C | C7
    melody:
      - <CC EG -E GA | _B_B AG -E C>
  ending:
    chords: Bb G | C
    melody:
      - <_B_B_B_B FFFF GGGG BBBB | c - - ->

grooves:
  main:
    kick: x . xx .
    snare: . xx . x
    ride: xo xo xo xo
    pick bass: 11 33 55 33
    organ: x -. x -.
  light:
    kick: x . x .
    snare: . oo . o
    low tom: oo . oo .o
    pick bass: 11 11 55 11
    muted guitar: pp pp pp pp
fill:
  snare: . xx xoxo .
  low tom: . . . xoxo
