- id: bugs-01
  text: Butterflies taste with their feet. Imagine tasting your dinner by standing on it!
- id: bugs-02
  text: Many ants can carry ten times their own weight. That is like you carrying ten friends!
- id: bugs-03
  text: Honeybees do a waggle dance to tell each other where the best flowers are.
- id: bugs-04
  text: A cricket’s ears are on its front legs, just below the knees.
- id: bugs-05
  text: A dragonfly can move each of its four wings separately, and hover like a helicopter.
- id: bugs-06
  text: Fireflies send messages by blinking their lights. Different kinds have their own secret codes.
- id: bugs-07
  text: A monarch butterfly is as light as a paper clip, yet some fly two thousand miles to Mexico for winter.
- id: bugs-08
  text: Some dung beetles steer by the starry Milky Way as they roll their balls of poop.
- id: bugs-09
  text: A flea can jump fifty times its own length. That is like you leaping past four school buses!
- id: bugs-10
  text: Baby spiders can fly without wings. They let out silk threads and float away like kites.
- id: bugs-11
  text: Stick insects look just like twigs. With their legs stretched out, the biggest are as long as a grown-up’s arm!
- id: bugs-12
  text: One kind of millipede can have more than a thousand legs. Imagine tying all those shoes!
- id: bugs-13
  text: Leafcutter ants are farmers. They carry leaves home to grow gardens of fungus for dinner.
- id: bugs-14
  text: Termites are about as small as rice, but some build mud towers as tall as a giraffe.
- id: bugs-15
  text: Insects have no noses. Most of them breathe through tiny holes along their sides.
- id: bugs-16
  text: A housefly flaps its wings about two hundred times every second. That is what makes the buzz!
- id: bugs-17
  text: A silkworm spins its cocoon from a single thread that can be half a mile long.
- id: bugs-18
  text: The diving bell spider makes its home underwater, inside a bubble of air.
- id: bugs-19
  text: The pill bugs that curl into little balls in your garden are cousins of crabs and lobsters.
- id: bugs-20
  text: With its wings spread out, an atlas moth is about as wide as a dinner plate.
