title: Mirror Ball Smile
style: Disco
order: 11
minAge: 5
maxAge: 12
slides:
  - Juniper the fox strikes a disco pose with a toothbrush under a mirror ball, in a purple bathroom with a glowing checkered floor.
  - Juniper the fox and Mabel the elephant slide across the glowing tiles with two dancing teeth.
  - Mabel the elephant stops a sugar cube and a slice of cake at a velvet rope by the bathroom door.
  - Juniper the fox grins beside a bubbling bathtub, and her smile throws colored spots of light across the wall.

lyrics:
  verse:
    - |
      The bathroom floor is lighting up,
      My brush is dancing in the cup.
      I’ve got my best pajamas on,
      I’ll move until the plaque is gone.
    - |
      I take it left, I take it right,
      I keep it slow, I keep it light.
      The teeth in back all want a chance,
      So take them out and let them dance.
    - |
      Now Sugar’s waiting at the door.
      He can’t come in here anymore.
      He says, “But I’m a friend of Cake!”
      I say, “There must be some mistake.”
  chorus:
    - |
      Shine, shine, shine like a mirror ball,
      Throw that light on the bathroom wall,
      You’ve got the greatest smile of all!
  bridge:
    - |
      Two minutes flat is the length of my song,
      Two times a day I am dancing along.
      Spit, never rinse, and you never go wrong.

tempo: 124
transpose: -12
leadInSeconds: 0.45
lead: strings
form: >-
  intro verse@1 chorus@3 turnaround verse@2 chorus@4 verse@3 turnaround chorus@4 turnaround
  bridge@2 intro chorus@1 ending

sections:
  intro:
    chords: Dm7 | E7
    melody:
      - <f e d de | B-cd e^g b .>
  verse:
    groove: light
    chords: Am7 | Am7 | Dm7 | Dm7 | Fmaj7 | Fmaj7 | E7 | E7
    melody:
      - (.A) c A c de | -d c <.a ge>
      - (.A) d A d ef | -e d <.a fd>
      - (.A) c A c de | -d c <.a fe>
      - (.A) B B d cB | -A B-. <.e ^gb>
  chorus:
    chords: Dm7 | Am7 | G | C | Dm7 | Em7 Am7 Am7 Am7
    melody:
      - f e d de | ec A - <ea>
      - d c B Bc | ec G - <eg>
      - f fe d c | BG A - <ea>
  bridge:
    groove: light
    chords: F | G | Em7 | Am7 | Dm7 | E7
    melody:
      - A AB c cA | d dc B .
      - B Bc d dB | e ed c .
      - f fe d dc | B Bd e .
  turnaround:
    chords: Am7
    melody:
      - <ABcd e.a. g.e. .>
  ending:
    chords: Am7
    melody:
      - <a.a. a - ->

grooves:
  main:
    kick: x x x x
    claps: . x . x
    open hi-hat: .x .x .x .x
    finger bass: 18 18 18 18
    clean guitar: ..xo ..x. .ox. ..xo
    electric piano: x - - -
  light:
    kick: x x x x
    snare: . o . o
    hi-hat: ooxo ooxo ooxo ooxo
    finger bass: 1 .8 1-.1 58
    electric piano: x .x . .
fill:
  snare: . x .x xoxx
