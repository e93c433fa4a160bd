title: Sit, Stay, Grow
order: 6
lesson: Being patient
question: What is the hardest thing for you to wait for, and what could we do while we wait?
coverPage: 8
theme: garden
pages:
  - picture: In a sunny garden with a brick wall, Biscuit the dog points firmly at a big striped seed in a little hole. A watering can stands beside him.
    sentences:
      - text: One morning, Biscuit planted a seed in the garden.
      - text: He picked a sunny spot next to the wall.
        minDurationSec: 120
      - text: “Sit. Stay. Now be a flower!”
        speaker: dog
      - text: The seed was very good at sitting.
        minDurationSec: 90
  - picture: Close up, Biscuit the dog holds the dug-up seed to his muddy face and stares at it eagerly. Dirt is still flying behind him.
    sentences:
      - text: The puppy waited for three whole seconds.
      - text: Then he dug it up.
        effect: rustle
      - text: “Excuse me. Are you a flower yet?”
        speaker: dog
        minDurationSec: 75
      - text: It was not a flower yet.
        minDurationSec: 105
  - picture: Biscuit the dog digs wildly in a garden full of holes and dirt piles. The striped seed flies through the air above him.
    sentences:
      - text: He dug it up eleven times before lunch.
        effect: rustle
      - text: He even took it for a walk.
        minDurationSec: 75
      - text: Before long, the garden was mostly holes.
        minDurationSec: 105
  - picture: Moss the turtle calmly pats the earth over the seed, which sleeps underground. Muddy Biscuit the dog listens with his head tilted.
    sentences:
      - text: Along came an old turtle named Moss.
      - text: He had been coming along since Tuesday.
        minDurationSec: 90
      - text: “Your seed is trying to stay. Can you show it how?”
        speaker: turtle
      - text: “But that is my very worst trick!”
        speaker: dog
        minDurationSec: 120
  - picture: Biscuit the dog sits on his paws in the rain, looking determined, beside a tiny green sprout. Moss the turtle holds a big leaf over him, and a snail creeps by.
    sentences:
      - text: So the puppy stayed, in sun and wind and rain.
        effect: wind
      - text: His paws wanted to dig. He sat on them.
      - text: He even stayed when a squirrel went by.
        minDurationSec: 75
      - text: He learned the names of all the snails.
        minDurationSec: 105
  - picture: A tall vine with heart-shaped leaves climbs the garden wall and holds one white bud, shut tight. Biscuit the dog and Moss the turtle gaze up at it in the sunshine.
    sentences:
      - text: One leaf came up, and then another.
        minDurationSec: 120
      - text: Weeks later, one white bud appeared.
      - text: His tail wagged, but the rest of him stayed.
        minDurationSec: 90
  - picture: Under an orange sunset, Biscuit the dog sits peacefully on the wall beside the closed bud while Moss the turtle yawns.
    sentences:
      - text: The sun went down. Still no flower.
      - text: All the roses had gone to sleep.
        minDurationSec: 120
      - text: “This is slow, and I am a turtle.”
        speaker: turtle
        minDurationSec: 75
      - text: “That’s okay. I’ll stay.”
        speaker: dog
  - picture: Under a full moon, a huge white moonflower glows wide open on the garden wall. Biscuit the dog pats one of its leaves, beaming, and Moss the turtle looks on in wonder.
    sentences:
      - text: Then the full moon rose, and the flower opened.
        effect: twinkle
      - text: It was even bigger than his dinner bowl.
        minDurationSec: 90
      - text: It smelled better than his favorite sock.
        minDurationSec: 105
      - text: “Good flower! Now, roll over.”
        speaker: dog
