title: Good Night, Little Teeth
style: Lullaby
order: 3
minAge: 1
maxAge: 5
slides:
  - Poppy the panda holds a toothbrush sleepily on a treehouse balcony under a big crescent moon, with Olive the owl beside her.
  - Poppy the panda brushes gently by lantern light while the windows of the town below the treehouse go dark.
  - Olive the owl watches over a row of little smiling teeth tucked under one quilt on a moonlit cloud.
  - Poppy the panda sleeps in her treehouse bed with a picture book, under a window full of stars.

lyrics:
  verse:
    - |
      The moon is up, the sun is down,
      The lights go out all over town.
      There’s one more thing for us to do:
      Your little teeth are sleepy too.
    - |
      They worked so hard for you today,
      Now gently brush the food away.
      The ones in front, the ones behind,
      And all the others you can find.
    - |
      We leave them feeling clean and bright,
      The last thing that we do at night.
      Then find your book and find your bed,
      And find a place to rest your head.
  chorus:
    - |
      Good night, little teeth, good night,
      You shine in the silver light.
      We brush you so soft and slow,
      Asleep in your little row.
  bridge:
    - |
      The stars are out, the sky is deep,
      And soon it will be time to sleep.
    - |
      Now spit the bubbles, one, two, three,
      And come and dream along with me.

tempo: 96
beatsPerBar: 3
transpose: -5
leadInSeconds: 0.55
lead: music box
form: >-
  intro verse@2 chorus@1 intro verse@3 bridge@4 chorus@3 verse@2 chorus@4 intro bridge@3 ending

sections:
  intro:
    groove: light
    chords: F | C
    melody:
      - <A - GF | GE E .>
  verse:
    groove: light
    chords: C | Am | F | G | C | F | G7 | C
    melody:
      - (.C) EF G -E | ED C <e>
      - (.C) FG A -F | GE D <B>
      - (.D) EF G -E | AG F <c>
      - (.E) FE D -G | ED C .
  chorus:
    chords: F | C | Dm | Am | F | A7 | G7 | C
    melody:
      - (.G) A - GF | GE E <ce>
      - (.E) F - ED | EC C <Ac>
      - (.C) A - GF | GE A <^ce>
      - (.G) F - ED | ED C .
  bridge:
    chords: Am | Dm | G7 | C
    melody:
      - (.E) AG E -C | FE D <A>
      - (.D) GF D -E | CD C .
  ending:
    groove: light
    chords: F | C
    melody:
      - <A - GF | E - ->

grooves:
  main:
    triangle: o . . | . . .
    acoustic bass: 1 - -
    harp: 15 85 35
    strings: o - -
  light:
    acoustic bass: 1 - -
    harp: 1 5 8
