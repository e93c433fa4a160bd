title: Open Wide
style: Nursery tune
order: 1
minAge: 1
maxAge: 4
slides:
  - Bruno the bear, Sunny the lion and Milo the mouse hold up toothbrushes with their mouths open wide, in a sunny playroom full of giant toy blocks.
  - Bruno the bear opens wide in front of a round playroom mirror, surprised by all his sparkling teeth.
  - Sunny the lion roars from the top of a tower of toy blocks, waving a toothbrush as balloons drift by.
  - Milo the mouse shows a shining smile beside a dollhouse, with bubbles floating all around the playroom.

lyrics:
  verse:
    - |
      Can you open like a bear?
      Look at all the teeth in there!
      Some are big and some are small.
      Here we go, let’s brush them all!
    - |
      Can you do a lion roar?
      Open up a little more!
      Brush up high and brush down low.
      Round and round and round we go!
    - |
      Can you smile just like a mouse?
      Biggest smile in all the house!
      First it’s me and then it’s you.
      Let your grown-up help you too!
    - |
      Can you make a happy face?
      Bubbles all around the place!
      Spit them out and we are done.
      Show your teeth to everyone!
  chorus:
    - |
      Open, open, open wide!
      Let the little brush inside.
      Count them with me, one, two, three,
      Happy teeth for you and me!

tempo: 88
transpose: -4
swing: 0.56
leadInSeconds: 0.15
lead: xylophone
form: >-
  intro verse@2 turnaround chorus@4 intro verse@3 turnaround chorus@1 turnaround verse@4
  turnaround chorus@1 intro verse@4 turnaround chorus@1 ending

sections:
  intro:
    chords: C C F C | C C G C
    melody:
      - <EG EG AF G | GE CE DD C>
  verse:
    groove: light
    chords: C | F C | Dm C | Dm G
    melody:
      - CD EC EF G--.
      - AA FA GE C-.
      - FE DD EG E-.
      - DF AF GD G--.
  chorus:
    chords: C C F C | Dm G | C F | C C G C
    melody:
      - EG EG AF G--.
      - FE DC DE D--.
      - EG EG FG A--.
      - GE CE DD C-.
  turnaround:
    chords: C G7
    melody:
      - <cG EG FD G>
  ending:
    chords: C
    melody:
      - <CE Gc - ->

grooves:
  main:
    kick: x . x .
    claps: . x . x
    shaker: xo xo xo xo
    acoustic bass: 1 . 1 5
    nylon guitar: x xo .o xo
  light:
    wood block: . x . x
    shaker: xo xo xo xo
    acoustic bass: 1 . 1 .
    nylon guitar: x o x o
fill:
  wood block: . x xo xx
