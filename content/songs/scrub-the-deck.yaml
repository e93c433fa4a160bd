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
