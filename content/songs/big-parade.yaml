title: The Big Brush Parade
style: March
order: 4
minAge: 1
maxAge: 6
slides:
  - Mabel the elephant leads a parade down a street hung with flags, raising a toothbrush like a baton, with Dottie the duck and Milo the mouse behind her.
  - Dottie the duck marches beside a line of smiling teeth in tall band hats, past colorful shops.
  - Milo the mouse beats a big parade drum while little sugar bugs hurry away with their suitcases.
  - Mabel the elephant and Dottie the duck cheer by the town square’s fountain under confetti and balloons.

lyrics:
  verse:
    - |
      The band is coming down the street,
      So come and get in line!
      We have a job for all your teeth:
      Stand up and start to shine!
    - |
      We march across the teeth on top,
      And then the teeth below.
      The sugar bugs can hear the drum.
      They pack their bags and go!
    - |
      We march when it is time for bed,
      We march to meet the sun.
      Two times a day, two minutes long,
      And that’s the way it’s done!
    - |
      And now we’re marching to the sink,
      So give a great big shout!
      We never wash the paste away,
      We only spit it out!
  chorus:
    - |
      Left, right, clean and bright,
      Here comes the big parade!
      Left, right, day and night,
      Look at the smile we made!
