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
