title: The Cat with the Grin
style: Swing
order: 10
minAge: 4
maxAge: 10
slides:
  - Willow the cat grins at a grand piano in the spotlight of a jazz club with red curtains and a city skyline in the window.
  - Willow the cat brushes her teeth while dancing along a wavy ribbon of black and white piano keys.
  - Biscuit the dog plays a tall double bass in blue light while Willow the cat offers him a soft toothbrush.
  - Willow the cat and Biscuit the dog cheer on the club’s stage as golden music notes and roses fly.

lyrics:
  verse:
    - |
      I know a cat who plays the keys downtown,
      The kind of cat who never wears a frown.
      She brushes up and then she brushes down.
    - |
      Piano keys look good in black and white,
      But on your teeth it doesn’t look so right,
      And so she brushes every day and night.
    - |
      The dog on bass was crying out the blues.
      She told him, “Friend, I have a bit of news:
      A nice soft brush is what you ought to use.”
    - |
      And when the band is packing up to go,
      She spits. A rinse? She tells the waiter no.
      And that’s the way a cat can steal the show.
  chorus:
    - |
      Who’s that cat with the great big grin?
      Brushes out, brushes in,
      Not a drop on her chin,
      That’s the cat with the great big grin!

tempo: 116
transpose: -4
swing: 0.62
lead: clarinet
form: >-
  intro verse@1 turnaround chorus@3 intro verse@2 chorus@4 turnaround verse@3 turnaround chorus@1
  turnaround verse@4 turnaround chorus@1 ending

sections:
  intro:
    chords: C6 A7 | Dm7 G7
    melody:
      - <A G A EE | FA cB -G .>
  verse:
    groove: light
    chords: C6 | F7 | C6 | A7 | Dm7 G7 | C6
    melody:
      - (.C) EG AG E C | _E DC - <A.>
      - (.C) EG AG E G | A GE - <^c.>
      - (.E) FA AF G F | E DC - <Gc>
  chorus:
    chords: F | C6 | Dm7 | Em7 A7 | Dm7 G7 | C6
    melody:
      - A G A FF | G _EC - <GA>
      - DE F DE F-.
      - EF G EF G-.
      - A G F DD | G EC - <Gc>
  turnaround:
    chords: Dm7 G7
    melody:
      - <dcA FA G .>
  ending:
    chords: C6
    melody:
      - <cA Gc - ->

grooves:
  main:
    ride: x xo x xo
    hi-hat: . x . x
    kick: o . o .
    acoustic bass: 1 3 5 a
    piano: x. .x . .
    horns: . . . . | . . .x .
  light:
    ride: x xo x xo
    hi-hat: . x . x
    acoustic bass: 1 5 8 a
    piano: x. .x . . | . x. .x .
fill:
  snare: . .o .x oox
