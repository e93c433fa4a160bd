title: Boss Level
style: Chiptune
order: 15
minAge: 6
maxAge: 12
slides:
  - Milo the mouse leaps between floating blocks in a pixel video game world, holding a glowing toothbrush above a row of pixel bugs.
  - Milo the mouse finds a secret door full of gold coins behind a giant pixel tooth.
  - Milo the mouse faces the King of Plaque, a huge green pixel blob with a crown and a health bar.
  - Milo the mouse cheers on top of a pixel castle with a mint-green shield, a trophy and square fireworks.

lyrics:
  verse:
    - |
      Player one, get ready, here we go,
      Little monsters standing in a row.
      Got my power up, it’s cool and green,
      Time to clear them all right off the screen.
    - |
      Level two is harder than before,
      Way in back I found a secret door.
      There’s another side to every tooth.
      Extra points in there, and that’s the truth.
    - |
      Here he comes, the mighty King of Plaque.
      Beat him every night, but he comes back.
      There’s no code to skip ahead and win,
      Only little circles and a grin.
    - |
      Now his health is down to almost none,
      Spit him in the sink and he is done.
      Never rinse, you want to keep your shield.
      That’s the final secret, now revealed.
  chorus:
    - |
      Level up, level up, here I come!
      Every tooth, all the way to the gum!
      Level up, level up, beat my score!
      Twice a day I come back for some more!

tempo: 144
transpose: -9
lead: square wave
form: >-
  intro verse@1 chorus@3 intro verse@2 chorus@4 turnaround verse@3 turnaround chorus@1 turnaround
  verse@4 turnaround chorus@1

sections:
  intro:
    chords: C | F G
    melody:
      - <CEGc e.c. Gceg e. | FAcf a.f. GBdg .>
  verse:
    groove: light
    chords: C | G | F | G | C | E7 Am | F | G
    melody:
      - cG EG c c | B A G <gdBG>
      - AF FA c c | d c B <GBdg>
      - cG EG c c | B B A <aecA>
      - AF FA c A | G B d-. .
  chorus:
    chords: F G | C | F G | Am | F G | Bb | F G | C
    melody:
      - (FG) A GA B AB | c - <Gceg .>
      - (cB) A cA B AG | E - <EAce .>
      - (FG) A GA B Bc | d - <F_Bdf .>
      - (dc) A Ac d cB | c - <Gceg c>
  turnaround:
    chords: G
    melody:
      - <g.d. B.d. GBdg .>

grooves:
  main:
    kick: x . xx .
    electric snare: . x . x
    hi-hat: oo oo oo oo
    synth bass: 18 58 18 58
    square wave: 1358 1358 1358 1358
  light:
    kick: x . x .
    electric snare: . o . o
    hi-hat: .o .o .o .o
    synth bass: 1. 11 5. 15
    square wave: .5 .8 .5 .8
fill:
  electric snare: . x oooo xxxx
