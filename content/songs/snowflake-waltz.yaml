title: The Snowflake Waltz
style: Waltz
order: 5
minAge: 1
maxAge: 7
slides:
  - Pebble the penguin and Fern the deer skate on a frozen pond among snowy pines, under big sparkling snowflakes.
  - Pebble the penguin traces a figure eight on the ice with a giant toothbrush.
  - Fern the deer leaps lightly over the pond at night, under green and pink northern lights.
  - Pebble the penguin and Fern the deer finish their dance beside a grinning snowman and strings of lanterns.

lyrics:
  verse:
    - |
      Out on the ice where the winter winds blow,
      All of my friends go around in a row,
      Wearing a smile that is bright as the snow.
    - |
      Now let your toothbrush go out for a skate,
      Making a circle and then a big eight,
      Sweeping away what was once on your plate.
    - |
      Glide on the inner side, glide on the top,
      Light as a feather, a skip and a hop,
      While there is music, we don’t want to stop.
    - |
      Now that the dancing is just about through,
      Spit out the bubbles, the way that I do,
      Bow to your grown-up, who bows back to you.
  chorus:
    - |
      Round and around,
      Hardly a sound,
      Once in the morning and once more at night,
      Dancing in circles, so gentle and light.

tempo: 168
beatsPerBar: 3
transpose: -12
lead: flute
form: >-
  intro verse@1 turnaround chorus@3 intro verse@2 turnaround chorus@4 intro verse@3 turnaround
  chorus@1 intro verse@4 chorus@1 ending

sections:
  intro:
    chords: C | G7
    melody:
      - <e -d e | G B d>
  verse:
    groove: light
    chords: C | C | Dm7 | C | Dm | Dm | C | G | C | F | G7 | C
    melody:
      - G c e | e -d c | d c A | G - <eg>
      - A d f | f -e d | e d c | d - <gf>
      - G c e | f -c A | B e d | c - .
  chorus:
    chords: C | C | F | F | G | Am | Dm | G | C | F | G7 | C
    melody:
      - e -d e | G - <ce>
      - f -e f | A - <cf>
      - B c d | e c A | d e f | d - <gf>
      - e -d e | f c A | G B d | c - .
  turnaround:
    chords: Dm | G7
    melody:
      - <fe dc BA | GA Bc d>
  ending:
    chords: G7 | C
    melody:
      - <gf ed cB | c - ->

grooves:
  main:
    triangle: x . . | . . .
    sleigh bells: . x o
    pizzicato bass: 1 - . | 5 - .
    strings: . x. x.
    celesta: 8 . . | . 5 3
  light:
    sleigh bells: . o o
    pizzicato bass: 1 - .
    harp: . x x
