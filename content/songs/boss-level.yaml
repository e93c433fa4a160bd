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
