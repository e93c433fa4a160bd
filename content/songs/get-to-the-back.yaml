title: Get to the Back
style: Funk
order: 13
minAge: 6
maxAge: 12
slides:
  - Pip the frog plays a star-shaped bass guitar at a block party, in front of an orange brick wall and a giant boom box.
  - Pip the frog points past two front teeth posing for cameras on the sidewalk to a big back tooth crunching a carrot.
  - Timber the beaver sweeps sleeping crackers off the top of a giant back tooth on the street corner.
  - Pip the frog and Timber the beaver dance between stacks of speakers under swirling rainbow stripes.

lyrics:
  verse:
    - |
      Front teeth always get the fame,
      Everybody knows their name.
      Who does all the work at lunch?
      Back teeth, baby, hear them crunch!
    - |
      They’ve got grooves, and they run deep,
      That’s where crackers go to sleep.
      Wake them up and move them on,
      Keep it up until they’re gone.
    - |
      Do the outside, by the cheek,
      Do the inside, take a peek.
      Do the places where you chew.
      Now the funk is coming through!
    - |
      Funk is good when it’s a beat,
      Not so good on teeth or feet.
      Spit it out, don’t rinse, just go.
      Fresh is how we end the show!
  chorus:
    - |
      Get to the back! Way back!
      That’s where you find the plaque.
      Get to the back! That’s right!
      Every day and night!
