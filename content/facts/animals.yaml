- id: animals-01
  text: Wombats are furry diggers from Australia, and their poop is shaped like little cubes!
- id: animals-02
  text: A giraffe’s long neck has seven bones. Your neck has exactly the same number!
- id: animals-03
  text: A newborn kangaroo is about the size of a jelly bean.
- id: animals-04
  text: Elephants can swim, and they poke their trunks out of the water like snorkels.
- id: animals-05
  text: Under all that snowy-looking fur, a polar bear’s skin is black.
- id: animals-06
  text: Frogs do not sip water. They soak it up through the skin on their bellies and legs.
- id: animals-07
  text: Some sloths look green, because a tiny garden of algae grows in their fur.
- id: animals-08
  text: A tiger has stripes on its skin as well as its fur, and no two tigers match.
- id: animals-09
  text: A chameleon can look forward with one eye and backward with the other.
- id: animals-10
  text: Hippos make their own sunscreen. It oozes out of their skin and turns reddish orange!
- id: animals-11
  text: For a few seconds, a cheetah can run as fast as a car on the highway.
- id: animals-12
  text: Rats giggle when they are tickled, in squeaks too high for our ears to hear.
- id: animals-13
  text: A wood frog can freeze in winter, then thaw out in spring and hop away.
- id: animals-14
  text: Cats cannot taste sweet things. To a cat, sugar is nothing special!
- id: animals-15
  text: The basilisk lizard runs so fast on its back legs that it can dash across water.
- id: animals-16
  text: A snake flicks out its tongue to smell the air. Imagine sniffing cookies with your tongue!
- id: animals-17
  text: Many bats find their way in the dark by squeaking and listening for the echoes.
- id: animals-18
  text: A camel’s hump is full of fat, like a packed lunch for long trips across the desert.
- id: animals-19
  text: A newborn panda is pink, and about the size of a stick of butter.
- id: animals-20
  text: The dark spot in the middle of your eye is round, but a goat’s is a rectangle!
