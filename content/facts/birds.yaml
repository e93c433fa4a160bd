- id: birds-01
  text: Hummingbirds can hover in one spot, zip sideways, and even fly backward!
- id: birds-02
  text: Flamingo chicks are gray or white. They slowly turn pink because of the food they eat.
- id: birds-03
  text: One ostrich egg weighs about as much as twenty-four chicken eggs.
- id: birds-04
  text: An owl cannot roll its eyes, but it can turn its head to look straight behind itself.
- id: birds-05
  text: An emperor penguin dad keeps his egg warm on top of his feet for two whole months.
- id: birds-06
  text: The lyrebird is a champion copycat. It can sing the songs of twenty other kinds of birds.
- id: birds-07
  text: A woodpecker’s tongue is so long that it wraps around the back of its skull.
- id: birds-08
  text: The smallest bird, the bee hummingbird, weighs less than a penny and lays eggs the size of peas.
- id: birds-09
  text: Some clever crows make hooks out of twigs and use them to fish for snacks.
- id: birds-10
  text: A wandering albatross has wings that stretch wider than your bedroom door is tall.
- id: birds-11
  text: Some swifts stay up in the sky for ten months without landing once!
- id: birds-12
  text: A big pelican can scoop up more than two gallons of water in its stretchy throat pouch.
- id: birds-13
  text: The satin bowerbird collects blue treasures, like berries, feathers, and bottle caps, to decorate his dance floor.
- id: birds-14
  text: The tailorbird stitches leaves together to hold its nest, using its beak as a needle.
- id: birds-15
  text: Chicks start peeping while they are still inside their eggs, and their mother clucks back.
- id: birds-16
  text: Every year, Arctic terns fly from the top of the world to the bottom, and back again.
- id: birds-17
  text: A puffin can carry ten little fish in its beak and still catch another one.
- id: birds-18
  text: Pigeons can find their way home from hundreds of miles away. They once delivered mail!
- id: birds-19
  text: Ducks take care of their feathery raincoats by combing oil through them with their bills.
- id: birds-20
  text: Bald eagles add sticks to their nests every year. Some nests get as heavy as a small car!
