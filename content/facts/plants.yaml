- id: plants-01
  text: Some bamboo can grow nearly three feet in one day. That is about as tall as a toddler!
- id: plants-02
  text: Young sunflowers turn to follow the Sun all day, then turn back at night to wait for morning.
- id: plants-03
  text: The tallest redwood trees are taller than the Statue of Liberty.
- id: plants-04
  text: Some bristlecone pine trees have been alive for more than four thousand years. Imagine the birthday candles!
- id: plants-05
  text: One rainforest flower grows as wide as a hula hoop, and it smells worse than stinky socks.
- id: plants-06
  text: The Venus flytrap can count! It snaps shut when a bug tickles its tiny hairs twice.
- id: plants-07
  text: One shy little plant folds up its leaves when you touch it, then opens them again later.
- id: plants-08
  text: The biggest seed in the world comes from a palm tree and can weigh as much as a four-year-old.
- id: plants-09
  text: Giant water lilies grow floating leaves that are wider than your bed is long.
- id: plants-10
  text: A saguaro cactus may be more than fifty years old before it grows its first arm.
- id: plants-11
  text: Squirrels plant trees by accident! Some of the acorns they bury grow into mighty oaks.
- id: plants-12
  text: A coconut is its own little boat. It can float to a faraway island and sprout there.
- id: plants-13
  text: One yellow dandelion is really a bunch of tiny flowers, often more than a hundred.
- id: plants-14
  text: Plants make their own food out of water and air, using sunshine for power.
- id: plants-15
  text: In Utah, a whole forest with thousands of tree trunks grew from just one tiny seed.
- id: plants-16
  text: The bee orchid plays dress-up. Its flower looks just like a fuzzy little bee.
- id: plants-17
  text: Maple seeds have wings, and they twirl down from the tree like tiny helicopters.
- id: plants-18
  text: The squirting cucumber shoots out its seeds in a jet of goo, farther than a car is long.
- id: plants-19
  text: Many flowers have secret patterns on their petals that bees can see but people cannot.
- id: plants-20
  text: Plant a seed upside down, and its root will still turn around and grow downward. Plants can feel gravity!
