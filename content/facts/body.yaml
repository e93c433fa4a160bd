- id: body-01
  text: You were born with more bones than a grown-up has! Many of them join together as you grow.
- id: body-02
  text: Your heart is about the size of your fist, and it beats over one hundred thousand times a day.
- id: body-03
  text: Your smallest bone is deep inside your ear. It is tinier than a grain of rice.
- id: body-04
  text: You are a little taller when you wake up than when you go to bed.
- id: body-05
  text: Nobody else in the world has your fingerprints. Even identical twins have different ones!
- id: body-06
  text: More than half of your body is water. Even your bones have water in them!
- id: body-07
  text: Your food travels through a coiled tube in your belly that is much longer than your bed.
- id: body-08
  text: You blink thousands of times a day. Your eyelids wash your eyes like little windshield wipers.
- id: body-09
  text: Some messages zoom from your brain to your muscles as fast as a race car.
- id: body-10
  text: You grow a whole new outer layer of skin every month or two, without even noticing.
- id: body-11
  text: Your fingernails grow about twice as fast as your toenails.
- id: body-12
  text: Your tongue is a team of eight muscles. It bends without any bones, just like an elephant’s trunk.
- id: body-13
  text: Your funny bone is not a bone at all. It is a tingly nerve in your elbow.
- id: body-14
  text: About one hundred thousand hairs grow on a person’s head. Counting them would take all day and night!
- id: body-15
  text: Your nose helps you enjoy flavors. That is why food seems plain when your nose is stuffy.
- id: body-16
  text: About half of a grown-up’s bones are in the hands and feet.
- id: body-17
  text: Goose bumps pop up when teeny muscles in your skin pull your hairs up straight.
- id: body-18
  text: While you sleep, your brain is busy saving the new things you learned that day.
- id: body-19
  text: The picture inside your eye is upside down, but your brain sees the world right side up.
- id: body-20
  text: It is almost impossible to tickle yourself, because your brain knows the tickle is coming.
