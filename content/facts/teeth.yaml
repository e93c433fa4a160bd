- id: teeth-01
  text: The shiny enamel on your teeth is the hardest thing in your body, even harder than bone!
- id: teeth-02
  text: Your baby teeth started growing inside your gums before you were even born.
- id: teeth-03
  text: Children grow twenty baby teeth. That is one for every finger and every toe!
- id: teeth-04
  text: A garden snail has thousands of teeny teeth, lined up on a tongue like a ribbon.
- id: teeth-05
  text: Sharks keep growing new teeth. Some go through thousands, which would keep a tooth fairy very busy!
- id: teeth-06
  text: A beaver’s front teeth are bright orange, and they have iron in them to make them tough.
- id: teeth-07
  text: A narwhal looks like a swimming unicorn, but its horn is really one very long tooth.
- id: teeth-08
  text: A rabbit’s teeth never stop growing. Chewing grass and hay keeps them just the right length.
- id: teeth-09
  text: Just one of an elephant’s chewing teeth can be as big and heavy as a brick.
- id: teeth-10
  text: Your teeth have roots, like trees. More than half of a grown-up tooth hides under the gum.
- id: teeth-11
  text: Cows and giraffes have no top front teeth. They have a tough, rubbery pad there instead.
- id: teeth-12
  text: Blue whales have no teeth. They catch their food with bristles, like a giant toothbrush!
- id: teeth-13
  text: Long ago, people cleaned their teeth with chewed twigs. In many places, people still do!
- id: teeth-14
  text: Hundreds of years ago, people in China made toothbrushes with stiff hairs from pigs.
- id: teeth-15
  text: Astronauts brush their teeth in space. With no sink, some spit their toothpaste into a towel!
- id: teeth-16
  text: Your spit is a tooth helper! It washes away crumbs and carries minerals that keep teeth strong.
- id: teeth-17
  text: Some monkeys floss! They slide feathers or coconut threads between their teeth.
- id: teeth-18
  text: Turtles have no teeth to brush. They snip their food with a beak, like a bird.
- id: teeth-19
  text: Puppies lose their baby teeth, just like children. Then they grow forty-two big dog teeth.
- id: teeth-20
  text: Goldfish have teeth, but you will never see a toothy grin. Their teeth are down in their throats!
