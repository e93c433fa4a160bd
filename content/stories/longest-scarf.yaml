title: The Longest Scarf
order: 5
lesson: Sharing
question: What made Pebble change his mind? What do you have that is more fun when you share it?
coverPage: 8
theme: snow
pages:
  - picture: Pebble the penguin stands proudly on a snowy hill, bundled in a rainbow-striped scarf so long that it loops away across the whole hillside.
    sentences:
      - text: Now, Pebble’s scarf was long and fine.
      - text: “And every inch of it is mine!”
        speaker: penguin
      - text: It tucked him in from tail to chin.
        minDurationSec: 75
      - text: It stretched a mile, in splendid style.
        minDurationSec: 105
  - picture: Willow the cat and Dottie the duck shiver in the falling snow and reach toward the scarf. Pebble the penguin hugs it tight and turns up his beak.
    sentences:
      - text: His friends were freezing in the snow.
        effect: wind
      - text: They asked to share, but he said no.
      - text: “Oh, pretty please, before we freeze?”
        speaker: cat
        minDurationSec: 120
      - text: “It’s much too small. I need it all.”
        speaker: penguin
        minDurationSec: 90
  - picture: Pebble the penguin zooms down the snowy hill on a red sled, his long scarf streaming behind him. A snowman with stick arms stands just ahead.
    sentences:
      - text: He jumped aboard his shiny sled.
      - text: And down the icy slope he sped.
        effect: whoosh
      - text: “Look out below! Just watch me go!”
        speaker: penguin
        minDurationSec: 90
      - text: He did not mind what dragged behind.
        minDurationSec: 120
  - picture: The scarf is hooked on the snowman’s stick hand. Pebble the penguin spins out of its other end, high into the sky, while the red sled slides on without him.
    sentences:
      - text: The scarf caught on a snowman’s hand.
      - text: Oh, where would little Pebble land?
        effect: boing
      - text: Around, around, he came unwound.
        minDurationSec: 75
      - text: He went so high! Can penguins fly?
        minDurationSec: 105
  - picture: At the bottom of the hill, Pebble the penguin is stuck in a big snowball, shivering, with no scarf. Only his head and feet poke out, and the red sled lies tipped over nearby.
    sentences:
      - text: He landed with a bump, and rolled.
        effect: bump
      - text: “So this is what they meant by cold!”
        speaker: penguin
      - text: A ball of snow, with feet below.
        minDurationSec: 75
      - text: His icy beak could hardly speak.
        minDurationSec: 105
  - picture: Willow the cat and Dottie the duck, still shivering, wrap the whole long scarf around a surprised Pebble the penguin in the swirling snow.
    sentences:
      - text: His friends came running through the storm.
        effect: wind
      - text: They wrapped him up till he was warm.
      - text: “We found one end, and then our friend!”
        speaker: duck
        minDurationSec: 120
      - text: But they were blue, and freezing, too.
        minDurationSec: 90
  - picture: Close up, Pebble the penguin smiles and holds out an end of his scarf on each side, one for Willow the cat and one for Dottie the duck.
    sentences:
      - text: He saw them shiver, and he knew.
      - text: “I have enough for both of you!”
        speaker: penguin
      - text: “It’s long, you see. It’s made for three.”
        speaker: penguin
        minDurationSec: 75
      - text: They pulled it snug, just like a hug.
        minDurationSec: 90
  - picture: At sunset on the hilltop, Pebble the penguin, Willow the cat and Dottie the duck snuggle on the red sled in one long scarf. The snowman smiles nearby, with no scarf at all.
    sentences:
      - text: They climbed the hill, together still.
        minDurationSec: 105
      - text: The sun sank low across the snow.
        minDurationSec: 120
      - text: How nice and cozy they all felt!
      - text: Except the snowman. He would melt.
