title: The Monster with the Ears
order: 1
lesson: Being brave together
question: Clover was still scared when she took Milo’s hand. What helps you when you feel scared?
coverPage: 6
theme: night
pages:
  - picture: Clover the rabbit clutches a glowing lantern and tiptoes, wide-eyed, into a dark blue forest. Far down the winding path shines the window of her stump house.
    sentences:
      - text: Clover had to walk home, and the forest was dark.
      - text: It had not been dark this morning.
        minDurationSec: 90
      - text: She held her little lantern very tight.
        minDurationSec: 105
      - text: “I am not scared. I just like shaking.”
        speaker: rabbit
  - picture: Clover the rabbit jumps in surprise, her lantern swinging. On a big rock lit by fireflies looms a giant shadow with two round mouse ears.
    sentences:
      - text: Some fireflies came blinking through the trees.
        minDurationSec: 120
        effect: twinkle
      - text: Suddenly, she saw a monster. Its ears were round!
        effect: rustle
      - text: It was taller than ten rabbits in a pile.
        minDurationSec: 75
  - picture: Clover the rabbit dives behind a fallen log with her lantern and finds little Milo the mouse already hiding there.
    sentences:
      - text: She found a place to hide, but Milo was in it.
        effect: whoosh
      - text: “Excuse me, but you’re sitting on me.”
        speaker: mouse
        minDurationSec: 90
      - text: “There’s a monster with long ears!”
        speaker: mouse
      - text: “And it has a terrible, fluffy little tail!”
        speaker: mouse
        minDurationSec: 105
  - picture: Close up behind the log, Milo the mouse and Clover the rabbit stare at each other in the lantern light. His thought bubble holds a long-eared shadow, and hers a round-eared one.
    sentences:
      - text: “My monster’s ears were round.”
        speaker: rabbit
      - text: Milo scratched his own round ears.
        minDurationSec: 75
      - text: Clover pulled on her long ears and thought.
        minDurationSec: 120
      - text: “That means there are two monsters!”
        speaker: mouse
  - picture: Clover the rabbit has set her lantern on the log. Worried but kind, she takes the hand of Milo the mouse, who has a tear on his cheek.
    sentences:
      - text: “I guess we just live here now.”
        speaker: mouse
        minDurationSec: 90
      - text: Milo began to cry. Clover was just as scared.
      - text: Her knees were scared. Her nose was scared.
        minDurationSec: 105
      - text: But she put down her lantern and took his hand.
      - text: “Come on. We can be scared together.”
        speaker: rabbit
        minDurationSec: 75
  - picture: Clover the rabbit and Milo the mouse stand hand in hand, the lantern glowing behind them. On the big rock tower two shadows, one long-eared and one round-eared, also hand in hand.
    sentences:
      - text: They took one very small step together.
        minDurationSec: 120
      - text: And there were the monsters.
      - text: They were holding hands.
        effect: twinkle
  - picture: Clover the rabbit waves and Milo the mouse dances, both laughing among the fireflies. Their giant shadows on the rock wave and dance, too.
    sentences:
      - text: Clover waved. So did her monster.
      - text: “Those are our shadows!”
        speaker: rabbit
      - text: “I had no idea I was enormous!”
        speaker: mouse
        minDurationSec: 75
      - text: Milo made his monster do a little dance.
        minDurationSec: 105
  - picture: Clover the rabbit hangs her lantern by the round door of her cozy stump house while Milo the mouse yawns. Their two shadows sleep side by side on its wall.
    sentences:
      - text: The fireflies lit up the path to her door.
        minDurationSec: 120
      - text: So all four went home together.
      - text: Two of them were too tall to come in.
        minDurationSec: 90
      - text: Clover left the light on for the monsters.
