title: Agent Smile
style: Spy theme
order: 16
minAge: 7
maxAge: 12
slides:
  - Ziggy the raccoon, in a spy’s hat, holds a toothbrush in a circle of searchlight on a city rooftop at night.
  - Ziggy the raccoon uses a small mirror to spot a gang of germs plotting behind a rooftop chimney.
  - Ziggy the raccoon tiptoes between red laser beams toward a giant gleaming tooth under a glass dome on the roof.
  - Ziggy the raccoon and Olive the owl grin under a full moon, beside a jar full of captured germs.

lyrics:
  verse:
    - |
      The call came in at seven on the dot:
      A gang of germs is working on a plot.
      A brush is all the backup that I’ve got.
    - |
      They think that I will never look behind.
      They leave a film that’s very hard to find.
      But I have got a mirror and a mind.
    - |
      I never push, I never make a sound.
      I move in little circles, round and round,
      Till every single one of them is found.
    - |
      I spit them out, and that’s another case.
      No rinse. I leave a secret guard in place,
      And walk away, a smile upon my face.
  chorus:
    - |
      Nobody sees me come,
      Working along the gum.
      Look in the secret file:
      They call me Agent Smile.

tempo: 108
transpose: -12
leadInSeconds: 0.5
lead: muted trumpet
form: >-
  intro verse@1 chorus@3 turnaround verse@2 chorus@4 verse@3 turnaround chorus@1 turnaround
  verse@4 turnaround chorus@1

sections:
  intro:
    chords: Am | F7 E7
    melody:
      - <e ^de cB A | _e -c B .>
  verse:
    groove: light
    chords: Am | F7 | Am | Dm | Dm E7 | Am
    melody:
      - (.A) AB cA ee ^de | c -. <_ec A.>
      - (.A) AB cA ee ^de | f -. <a^g a.>
      - (.f) fe dc BB c^G | A -. <ce a>
  chorus:
    chords: Am | Dm | F7 | Am | Dm Dm Dm E7 | Am6
    melody:
      - e ^de cB A-.
      - f ef d A | c -. <f_e c>
      - e ^de cd e-.
      - . .e fe B^G | A -. <^f ->
  turnaround:
    chords: E7
    melody:
      - <e.e. .f e .>

grooves:
  main:
    kick: x .x . .
    snare: . x . x
    ride: x x--o x x--o
    pick bass: 1 .1 35 8a
    clean guitar: x -x . .
    vibraphone: . . 5 -
  light:
    rim: . x . x
    hi-hat: x o--o x o--o
    conga: . . .o .oo.
    pick bass: 1. 13 5. 3a
    tremolo strings: o - - -
fill:
  conga: . . xoox oxxo
