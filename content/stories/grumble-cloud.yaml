title: Bruno Is Not Mad
order: 7
lesson: Handling anger
question: How does your body feel when you are mad, and what helps your cloud get smaller?
coverPage: 5
theme: beach
pages:
  - picture: On a sunny beach with a striped lighthouse, Bruno the bear proudly sets a flag on a grand sandcastle. A little red crab admires it from beside his bucket.
    sentences:
      - text: Bruno had the best sand castle on the beach.
      - text: It had five towers and a guest room.
        minDurationSec: 75
      - text: One little crab had already started packing.
        minDurationSec: 120
  - picture: A wave slides away from a soggy lump of sand with a crooked flag. Bruno the bear stands stiff and frowning, with a tiny gray cloud over his head.
    sentences:
      - text: Then a wave sat on it.
        effect: wave
      - text: Now it was the best lump on the beach.
        minDurationSec: 90
      - text: A tiny cloud appeared over his head.
      - text: It was about the size of a muffin.
        minDurationSec: 105
      - text: “I am not mad.”
        speaker: bear
  - picture: Bruno the bear stomps on the sand and flings his bucket toward the sea. The gray cloud over his head is now as big as he is.
    sentences:
      - text: He kicked the sand. The cloud got bigger.
        effect: bump
      - text: He threw his bucket. Even bigger!
      - text: He told the ocean to go to its room.
        minDurationSec: 75
      - text: The ocean did not go. It just waved.
        minDurationSec: 90
  - picture: Bruno the bear roars under an enormous purple storm cloud that dwarfs the lighthouse. The little crab peeks out, trembling, from under the bucket.
    sentences:
      - text: By now, the cloud was taller than the lighthouse.
        minDurationSec: 120
      - text: “I am not mad!”
        speaker: bear
        effect: thunder
      - text: The thunder made a little crab run and hide.
      - text: Bruno had not meant to scare anyone.
        minDurationSec: 105
  - picture: Ripple the otter sits close to a sad Bruno the bear and holds a striped umbrella over them both. Rain pours from the big cloud, and nowhere else.
    sentences:
      - text: His friend Ripple came over with an umbrella.
      - text: “Nice cloud. I had one on Monday.”
        speaker: otter
        minDurationSec: 75
      - text: They sat and listened to the rain.
        minDurationSec: 105
      - text: “I think I might be mad.”
        speaker: bear
      - text: “I worked so hard on that castle.”
        speaker: bear
        minDurationSec: 90
  - picture: Bruno the bear and Ripple the otter blow long, slow breaths up at the cloud. It has shrunk to a small white puff, and the sun is coming out.
    sentences:
      - text: “It’s all right to be mad. Let’s take some slow breaths.”
        speaker: otter
      - text: The cloud got smaller and smaller.
        effect: wind
      - text: First a whale, then a sheep, then a muffin.
        minDurationSec: 120
  - picture: Under a clear sky, far from the water, Bruno the bear and Ripple the otter finish a new sandcastle. The little crab cheers from the top.
    sentences:
      - text: Bruno made another castle, just for the crab.
      - text: This one was a long way from the ocean.
        minDurationSec: 120
      - text: “I’m sorry about the thunder, little crab.”
        speaker: bear
        minDurationSec: 75
  - picture: Close up, the little crab scowls beside one fallen tower, with a very tiny gray cloud over its head. Bruno the bear smiles gently and holds the umbrella over it.
    sentences:
      - text: One tower fell. The crab got a tiny cloud.
        effect: bump
      - text: The little crab stomped all of its feet.
        minDurationSec: 90
      - text: For a crab, that takes a while.
        minDurationSec: 105
      - text: “I know the feeling. Let’s breathe.”
        speaker: bear
