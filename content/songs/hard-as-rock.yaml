title: Hard as Rock
style: Rock
order: 14
minAge: 6
maxAge: 12
slides:
  - Sunny the lion plays a red electric guitar on a stadium stage, under spotlights and a giant tooth with a lightning bolt.
  - Sunny the lion points a toothbrush at plaque bugs, who scramble out of rows of white stadium seats.
  - Hazel the hedgehog plays a big drum kit with two toothbrushes for drumsticks.
  - Sunny the lion and Hazel the hedgehog cheer between tall amplifiers as fireworks burst over the stadium.

lyrics:
  verse:
    - |
      Turn it up and hit the lights,
      I play mornings, I play nights.
      Got a toothbrush in my hand,
      Newest member of the band.
    - |
      Plaque showed up to steal the show,
      Took a seat in every row.
      Got no ticket? That’s a shame.
      Go back out the way you came!
    - |
      I go heavy on the drums,
      I go easy on my gums.
      Even legends know it’s true:
      Soft and steady gets you through.
    - |
      One more number, one more shout,
      Find the sink and spit it out.
      Skip the rinse and take a bow.
      Not a thing can stop me now!
  chorus:
    - |
      These teeth are hard as rock!
      Two minutes on the clock!
      These teeth are here to stay,
      And I rock them twice a day!
