- id: ocean-01
  text: An octopus has three hearts, and its blood is blue!
- id: ocean-02
  text: A blue whale is so enormous that its tongue alone can weigh as much as a car.
- id: ocean-03
  text: Seahorse dads carry their babies in a pouch until they are ready to be born.
- id: ocean-04
  text: Many sea stars can lose an arm and slowly grow a brand new one.
- id: ocean-05
  text: Dolphins sleep with half of their brain at a time, and often keep one eye open.
- id: ocean-06
  text: Sea otters often wrap themselves in seaweed at nap time, so they do not drift away.
- id: ocean-07
  text: A giant squid has eyes as big as dinner plates, for seeing in the deep sea.
- id: ocean-08
  text: Parrotfish nibble coral and poop out sand. They help make beautiful white beaches!
- id: ocean-09
  text: Jellyfish have no brain, heart, or bones, and they were here long before the dinosaurs.
- id: ocean-10
  text: Sharks have no bones. Their skeletons are made of bendy cartilage, like the tip of your nose.
- id: ocean-11
  text: Hermit crabs sometimes line up from biggest to smallest, then swap shells so each gets a roomier home.
- id: ocean-12
  text: A mother sea turtle can cross a whole ocean to lay eggs near the beach where she hatched.
- id: ocean-13
  text: One little pufferfish draws giant, fancy circles in the sand, using only its body and fins.
- id: ocean-14
  text: A cuttlefish can change the color and pattern of its skin in less than a second.
- id: ocean-15
  text: The Great Barrier Reef is longer than California, and tiny animals called corals built it.
- id: ocean-16
  text: The deepest part of the ocean could hide Mount Everest, with a mile of water on top.
- id: ocean-17
  text: A scallop can have two hundred tiny eyes, peeking out along the edge of its shell.
- id: ocean-18
  text: As a baby flounder grows, one eye moves over its head to join the other eye.
- id: ocean-19
  text: Some anglerfish carry their own night-light, dangling from a little fishing pole on their head.
- id: ocean-20
  text: Humpback whales work together to catch their dinner by blowing a giant net of bubbles.
