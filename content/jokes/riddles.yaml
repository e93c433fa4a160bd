- id: riddle-001
  question: What has a tail and flies without wings?
  answer: A kite!
- id: riddle-002
  question: What has tiny teeth and climbs your coat?
  answer: A zipper!
- id: riddle-003
  question: What has bristles and tickles your teeth?
  answer: Your toothbrush!
- id: riddle-004
  question: What comes out when you hug its tube?
  answer: Toothpaste!
- id: riddle-005
  question: What wiggles, then hides under your pillow?
  answer: A baby tooth!
- id: riddle-006
  question: What gets wetter while you get drier?
  answer: Your towel!
- id: riddle-007
  question: What shrinks every time it takes a bath?
  answer: A bar of soap!
- id: riddle-008
  question: Which duck loves baths but has no feathers?
  answer: A rubber duck!
- id: riddle-009
  question: What is full of holes but holds water?
  answer: A sponge!
- id: riddle-010
  question: What floats, shines, and pops when you poke it?
  answer: A bubble!
- id: riddle-011
  question: What can you give away and still wear?
  answer: A smile!
- id: riddle-012
  question: Who brushes with you but makes no sound?
  answer: You, in the mirror!
- id: riddle-013
  question: What has two hands but cannot clap?
  answer: A clock!
- id: riddle-014
  question: What has four legs but never goes walking?
  answer: A table!
- id: riddle-015
  question: What has a tongue but never licks?
  answer: Your shoe!
- id: riddle-016
  question: What has a neck and wears a cap?
  answer: A bottle!
- id: riddle-017
  question: What has two arms but no hands?
  answer: Your sweater!
- id: riddle-018
  question: What can run while stuck on your face?
  answer: Your nose!
- id: riddle-019
  question: Which keys make music but open no doors?
  answer: Piano keys!
- id: riddle-020
  question: Which key swings from trees?
  answer: A monkey!
- id: riddle-021
  question: Which key says gobble, gobble?
  answer: A turkey!
- id: riddle-022
  question: Which room has no doors or windows?
  answer: A mushroom!
- id: riddle-023
  question: What wears stripes and comes out after rain?
  answer: A rainbow!
- id: riddle-024
  question: Which ant is bigger than a car?
  answer: An elephant!
- id: riddle-025
  question: Which pet lies on the floor all day?
  answer: The carpet!
- id: riddle-026
  question: Which nut has a hole and sprinkles?
  answer: A doughnut!
- id: riddle-027
  question: Which cup can you eat at a party?
  answer: A cupcake!
- id: riddle-028
  question: Which fish goes best with peanut butter?
  answer: A jellyfish!
- id: riddle-029
  question: Which fish belongs in the night sky?
  answer: A starfish!
- id: riddle-030
  question: Which dog wears mustard and never barks?
  answer: A hot dog!
- id: riddle-031
  question: Which dragon could sit on your finger?
  answer: A dragonfly!
- id: riddle-032
  question: Which horse never needs to dry off?
  answer: A seahorse!
- id: riddle-033
  question: What has a bark but never woofs?
  answer: A tree!
- id: riddle-034
  question: What has ears but cannot hear?
  answer: A field of corn!
- id: riddle-035
  question: What has a horn but is not an animal?
  answer: A car! Beep, beep!
- id: riddle-036
  question: What falls all day and never gets hurt?
  answer: The rain!
- id: riddle-037
  question: What goes up when the rain comes down?
  answer: An umbrella!
- id: riddle-038
  question: What goes up each year but never down?
  answer: Your age!
- id: riddle-039
  question: Who copies you on sunny days?
  answer: Your shadow!
- id: riddle-040
  question: Who shouts back but never shouts first?
  answer: An echo!
- id: riddle-041
  question: What is yours, but friends say it more?
  answer: Your name!
- id: riddle-042
  question: What can you catch but never throw?
  answer: A cold! Achoo!
- id: riddle-043
  question: What grows bigger the more you dig out?
  answer: A hole!
- id: riddle-044
  question: What disappears when you stand up?
  answer: Your lap!
- id: riddle-045
  question: What has five fingers but no bones?
  answer: A glove!
- id: riddle-046
  question: What tells stories without a mouth?
  answer: A book!
- id: riddle-047
  question: Who goes out but never leaves home?
  answer: A snail!
- id: riddle-048
  question: What is orange and sounds like a parrot?
  answer: A carrot!
- id: riddle-049
  question: What is long, brown, and sticky?
  answer: A stick!
- id: riddle-050
  question: What do you leave behind with each step?
  answer: A footprint!
