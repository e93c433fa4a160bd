title: Scrub the Deck
style: Sea shanty
order: 9
minAge: 4
maxAge: 11
slides:
  - Pebble the penguin and Ripple the otter scrub the deck of a sailing ship with giant toothbrushes, under a flag with a tooth on it.
  - Sunny the lion, in a pirate hat, sits among heaps of gold on the deck with only a bowl of soup.
  - Ripple the otter grins beside an open treasure chest that holds two rows of white pearls.
  - Pebble the penguin steers the ship over foamy waves while Ripple the otter and Sunny the lion cheer.

lyrics:
  verse:
    - |
      Once there was a pirate king
      On the ocean blue.
      Never brushed a single thing,
      Now he cannot chew!
    - |
      He has silver, he has gold,
      Piled up on his sloop.
      All he eats, or so I’m told,
      Is a bowl of soup!
    - |
      I have treasure of my own,
      Pearls in two white rows.
      Best the world has ever known,
      Right below my nose!
    - |
      When the foam is running high,
      Spit, and let it be.
      Keep the water bucket dry.
      Not a rinse for me!
  chorus:
    - |
      Hey, ho, here we go,
      Scrub the deck with me!
      Up top, down below,
      Cleanest crew at sea!

tempo: 100
transpose: -12
swing: 0.6
lead: accordion
form: >-
  intro verse@2 chorus@1 turnaround verse@2 chorus@4 intro verse@3 intro chorus@1 intro verse@4
  turnaround chorus@1 intro chorus@4 ending

sections:
  intro:
    chords: Am | F G Am Am
    melody:
      - <e A cde a | fed BG A .>
  verse:
    groove: light
    chords: Am G | Am G Am Am | Am Am Dm Am | Dm Em Am Am
    melody:
      - AA ce dc B-.
      - cA GG A <ce>
      - AA ce ff e-.
      - dc BG A <eA>
  chorus:
    chords: Am | Dm Am | F C | F G Am Am
    melody:
      - e A cd e-.
      - ff ed e <ae>
      - c f ec G-.
      - Ac BG A <EA>
  turnaround:
    chords: Am Em
    melody:
      - <ABc ec BAG E>
  ending:
    chords: F G | Am
    melody:
      - <fed cA def gB | A - - ->

grooves:
  main:
    kick: x x x x
    claps: . x . x
    tambourine: xo xo xo xo
    acoustic bass: 1 5 1 5
    steel guitar: xo xo xo xo
  light:
    low tom: x . x .
    tambourine: . x . x
    acoustic bass: 1 . 1 .
    steel guitar: . x . x
fill:
  low tom: x . xoo xx
