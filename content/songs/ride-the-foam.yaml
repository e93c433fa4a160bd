title: Ride the Foam
style: Surf rock
order: 12
minAge: 5
maxAge: 12
slides:
  - Maple the squirrel surfs a huge curling mint-green wave on a blue toothbrush, under a bright sun.
  - Maple the squirrel steers her toothbrush board past white tooth-shaped rocks, splashing plaque bugs off them.
  - Bruno the bear waves from a striped lifeguard tower as Maple the squirrel glides in on a gentle, foamy wave.
  - Maple the squirrel and Bruno the bear grin beside a beach van and a row of surfboards at sunset.

lyrics:
  verse:
    - |
      The waves are rolling in,
      They’re running down my chin.
      My board is small and blue,
      It has a handle too.
    - |
      I paddle to the back,
      And wipe out all the plaque.
      I lean to forty-five,
      And take another dive.
    - |
      I keep a gentle hand,
      Like water over sand.
      I catch it twice a day,
      The best wave in the bay.
    - |
      And when the ride is done,
      I spit, and then I run.
      No water cup for me,
      I’m fresher than the sea!
  chorus:
    - |
      Come on and ride the foam!
      The perfect wave is here at home!
      Take it from side to side,
      And open up, enjoy the ride!
