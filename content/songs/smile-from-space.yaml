title: Smile from Space
style: Synth-pop
order: 17
minAge: 7
maxAge: 12
slides:
  - Clover the rabbit floats in a space helmet beside a neon rocket above the blue Earth, her smile shining like a star.
  - Clover the rabbit chases a floating swirl of toothpaste past the round windows of her spaceship.
  - Clover the rabbit and Pip the frog fly with toothbrushes along a curved row of white tooth-shaped moons.
  - Clover the rabbit and Pip the frog wave from a cratered moon, under stars that form a smile across the pink Milky Way.

lyrics:
  verse:
    - |
      I am floating high above the blue,
      And my toothpaste likes to do it too.
      So I chase it all around the ship,
      And I catch it with a double flip.
    - |
      There are moons in orbit, row on row,
      With a dark side where I need to go.
      I will land on each and every one,
      Till they’re shining brighter than the sun.
    - |
      There’s no dentist for a million miles,
      So we take good care of all our smiles.
      On the moon a crater looks just fine,
      But I don’t want any holes in mine.
  chorus:
    - |
      You can see my smile from space,
      Like a star across my face.
      All across the Milky Way,
      I light it up two times a day.
  bridge:
    - |
      Calling Earth, do you read me tonight?
      Every tooth is all clear and all right.
    - |
      Calling Earth, I am ready to land.
      I will spit and not rinse, just as planned.

tempo: 128
transpose: -11
lead: saw wave
form: >-
  intro verse@2 chorus@1 intro verse@3 bridge@4 chorus@1 verse@4 chorus@2 intro bridge@1 ending

sections:
  intro:
    chords: C | Em F
    melody:
      - <cd e -g ed | e GA -c A>
  verse:
    groove: light
    chords: Am | F G | Am | F C | Am | F G | F | G
    melody:
      - . AB cB AG | A cB - <dg>
      - . AB cB AG | A AG - <ec>
      - . AB cB AG | A cB - <dg>
      - . AB cB Ac | d ed -. .
  chorus:
    chords: C | Em F | Am | F G | C | Em F | Am | G C
    melody:
      - cd e - d | e GA - <fa>
      - cd e - d | c AG - <dg>
      - cd e - d | e GA - .
      - (.A) cd e - c | d Bc - .
  bridge:
    groove: light
    chords: Dm7 | Em | Dm G | C
    melody:
      - (AA) d dd c AA | G - <gb .>
      - (AA) d dd d cB | c - <eg ec>
  ending:
    chords: F G | C
    melody:
      - <cd a -g ed | c - - ->

grooves:
  main:
    kick: x x x x
    electric snare: . x . x
    hi-hat: ooxo ooxo ooxo ooxo
    synth bass: 11 11 11 18
    synth pad: x - - -
    celesta: 85 35 85 35
  light:
    kick: x . x .
    claps: . o . o
    hi-hat: oo oo oo oo
    synth bass: 1.11 1.11 1.11 1.11
    synth pad: o - - -
fill:
  low tom: . . x.xx x.x.
