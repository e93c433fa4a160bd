- id: dinosaurs-01
  text: Birds are living dinosaurs. If you have ever seen a chicken, you have seen a dinosaur!
- id: dinosaurs-02
  text: The biggest teeth of Tyrannosaurus rex were as long as bananas, counting the roots.
- id: dinosaurs-03
  text: Stegosaurus was longer than a minivan, but its brain was only about the size of a lime.
- id: dinosaurs-04
  text: The real Velociraptor had feathers and stood about as tall as a big turkey.
- id: dinosaurs-05
  text: Argentinosaurus may have weighed as much as ten elephants, and it grew that big by eating plants.
- id: dinosaurs-06
  text: Brachiosaurus was so tall that it could have peeked over the roof of a two-story house.
- id: dinosaurs-07
  text: Some dinosaur poop has turned to stone! Scientists study it to learn what dinosaurs ate.
- id: dinosaurs-08
  text: Even the biggest dinosaurs hatched from eggs no larger than a basketball.
- id: dinosaurs-09
  text: The head of a Triceratops, with its great bony frill, could be longer than your bed.
- id: dinosaurs-10
  text: Some dinosaurs wore a suit of bony armor. A few even had armor on their eyelids!
- id: dinosaurs-11
  text: Dinosaur fossils have been found on every continent, even icy Antarctica.
- id: dinosaurs-12
  text: Little Microraptor had four wings, two on its arms and two on its legs.
- id: dinosaurs-13
  text: Some duck-billed dinosaurs had hollow crests on their heads. Scientists think they tooted them like trombones.
- id: dinosaurs-14
  text: Tyrannosaurus rex lived closer in time to you than to Stegosaurus!
- id: dinosaurs-15
  text: From its nose to the tip of its tail, Diplodocus was as long as two school buses.
- id: dinosaurs-16
  text: Some dinosaur footprints are so big that you could lie down inside one, like a bathtub.
- id: dinosaurs-17
  text: Some feathered dinosaurs sat on their nests and spread their arms over their eggs, much like hens.
- id: dinosaurs-18
  text: Therizinosaurus had claws as long as your whole arm, yet it munched on leaves.
- id: dinosaurs-19
  text: Spinosaurus loved to eat fish, and the sail on its back was as tall as a grown-up.
- id: dinosaurs-20
  text: Dinosaur bones have growth rings, like trees. Counting them helps tell how many birthdays a dinosaur had.
