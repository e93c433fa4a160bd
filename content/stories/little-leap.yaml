title: Not Yet, Just Wet
order: 2
lesson: Trying again
question: Pip kept saying “not yet.” What is something you can’t do yet, and how could you try it next?
coverPage: 7
theme: pond
pages:
  - picture: Pip the frog stands on a stone at the edge of a sunny pond and points across the water at a big lily pad with a pink flower.
    sentences:
      - text: Pip the frog wanted to jump to the big lily pad.
      - text: It had the best flower in the pond.
        minDurationSec: 75
      - text: He had loved it since he was an egg.
        minDurationSec: 105
  - picture: Pip the frog lands on his belly with a huge splash, right beside his stone. The big lily pad is still far away.
    sentences:
      - text: “Stand back, everyone. This will be easy.”
        speaker: frog
        minDurationSec: 90
      - text: One, two, three, and jump!
        effect: boing
      - text: He went up a little, and down a lot.
        minDurationSec: 120
      - text: Did he get there?
        effect: splash
      - text: “Not yet. Just wet.”
        speaker: frog
  - picture: Back on his stone, Pip the frog proudly holds out two green leaves like wings. A blue dragonfly hovers beside him.
    sentences:
      - text: He saw a dragonfly, and made some wings out of leaves.
      - text: “Of course! I forgot to have wings!”
        speaker: frog
        minDurationSec: 75
      - text: Nobody in the pond could bear to look.
        minDurationSec: 120
  - picture: Pip the frog sits up to his chin in the pond, halfway to the big lily pad, with one soggy leaf on his head. A goldfish and the dragonfly stare at him.
    sentences:
      - text: One, two, three, and flap!
        effect: whoosh
      - text: He flew about as well as a potato.
        minDurationSec: 90
      - text: He just missed a very surprised goldfish.
        minDurationSec: 105
      - text: Did he get there?
        effect: splash
      - text: “Not yet. Just wet.”
        speaker: frog
  - picture: Close up, an orange goldfish tickles the foot of Pip the frog, who sits on his stone. Pip laughs and kicks up a great spray of water.
    sentences:
      - text: “Maybe I will be a rock instead.”
        speaker: frog
        minDurationSec: 75
      - text: “Nobody expects a rock to jump.”
        speaker: frog
        minDurationSec: 105
      - text: He almost gave up, until a goldfish tickled his feet.
      - text: “Hey, I can kick!”
        speaker: frog
  - picture: Pip the frog splashes down just short of the big lily pad, grinning, with one hand almost touching its edge. The goldfish leaps for joy.
    sentences:
      - text: The goldfish moved to a safe distance.
        minDurationSec: 120
      - text: One, two, three, and kick! Did he get there?
        effect: splash
      - text: “Not yet. Just wet.”
        speaker: frog
      - text: “But I got wet a lot closer!”
        speaker: frog
        minDurationSec: 90
  - picture: Pip the frog sails down onto the big lily pad with his arms up in triumph. The long arc of his leap passes high over the dragonfly and the goldfish.
    sentences:
      - text: He tried again, and again, and again.
        minDurationSec: 90
      - text: One, two, three, and fly!
        effect: boing
      - text: Over the goldfish! Over the dragonfly!
        minDurationSec: 75
      - text: Over every place he had ever splashed!
        minDurationSec: 105
      - text: Did he get there?
      - text: “You bet! Not wet!”
        speaker: frog
  - picture: Pip the frog cannonballs off the big lily pad into the sparkling pond, laughing, as the goldfish and the dragonfly play in the splash.
    sentences:
      - text: He sat there, very proud and very dry.
        minDurationSec: 120
      - text: But frogs like being wet. So he jumped in.
        effect: splash
