title: Nice and Easy
style: Reggae
order: 8
minAge: 2
maxAge: 12
slides:
  - Moss the turtle relaxes with a toothbrush on a bamboo raft, drifting down a jungle river past big leaves and bright flowers.
  - Clover the rabbit brushes in a wild spray of foam on the riverbank while Moss the turtle calmly waves to her.
  - Moss the turtle brushes softly under a giant leaf in light rain, with a rainbow over the river.
  - Clover the rabbit and Moss the turtle sway on the raft beside a pair of drums, near a golden waterfall.

lyrics:
  verse:
    - |
      Rabbit likes to brush so fast,
      Half her teeth go flying past.
      Turtle says, “Now, what’s the rush?
      Take your time and love your brush.”
    - |
      You’re not cleaning off a wall,
      You don’t need to push at all.
      Light as rain and soft as sand,
      Let it dance inside your hand.
    - |
      Visit every tooth you know,
      Stop a while and say hello.
      Front and back and on the top,
      Till the song says you can stop.
    - |
      Rabbit has the rhythm now,
      Turtle went and showed her how.
      Spit it out and leave the rest.
      Slow and steady is the best.
  chorus:
    - |
      Take it nice and easy,
      Take it nice and slow.
      Keep it light and breezy,
      That’s the way to go.

tempo: 80
transpose: -4
lead: trombone
form: >-
  intro verse@1 turnaround chorus@3 intro verse@2 turnaround chorus@4 intro verse@3 turnaround
  chorus@1 intro verse@4 chorus@1 ending

sections:
  intro:
    chords: F C
    melody:
      - <AG AF G--E -.>
  verse:
    groove: light
    chords: C Dm | C Dm | F C | Dm G
    melody:
      - EG GE F-ED -.
      - EG GE F-GA -.
      - AA FA G-EC -.
      - DE FA G-ED -.
  chorus:
    chords: F C | Dm Am | F C | G7 C
    melody:
      - AG AF G--E -.
      - FE FD E <.AEC>
      - AG AF G--E -.
      - FE DD C <.CEG>
  turnaround:
    chords: Em G
    melody:
      - <G--E -E D-DE G>
  ending:
    chords: C
    melody:
      - <G--E C - ->

grooves:
  main:
    kick: . x . x
    rim: . x . x
    hi-hat: xo x-oo xo x-oo
    finger bass: 1-.1 35 1-.1 5.
    clean guitar: ..x. ..x. ..x. ..x.
    organ: .o.o .o.o .o.o .o.o
  light:
    kick: . x . x
    rim: . x . x
    hi-hat: xo xo xo xo
    finger bass: 1-.1 5. 1-.1 3.
    clean guitar: ..x. ..xo ..x. ..xo
fill:
  conga: . . ..xo xoxx
