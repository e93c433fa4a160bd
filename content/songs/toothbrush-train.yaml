title: The Toothbrush Train
style: Boogie
order: 2
minAge: 1
maxAge: 5
slides:
  - Timber the beaver drives a red steam train with a toothbrush on its roof through green hills, puffing bubbles from the chimney.
  - Timber the beaver waves as the little train climbs a hill on a track laid over a row of big white teeth.
  - Dottie the duck collects tickets at a country station, where an apple and a wedge of cheese ride in the train’s wagons.
  - Timber the beaver and Dottie the duck wave goodbye at sunset at the last stop, a fountain shaped like a sink.

lyrics:
  verse:
    - |
      Here comes the little train,
      In sunshine and in rain.
      Your teeth can be the track.
      It goes from front to back.
    - |
      It climbs up to the top,
      And there it makes a stop.
      It rolls along below,
      So gentle and so slow.
    - |
      Who wants to take a ride?
      The food can get inside.
      Some apple and some cheese,
      Now show your tickets, please!
    - |
      We finish at the sink.
      We do not need a drink.
      Just spit and say goodbye,
      And leave the train to dry.
  chorus:
    - |
      Choo, choo, coming through!
      Cleaning all the teeth for you!
      Choo, choo, clear the way!
      Here we come, two times a day!
