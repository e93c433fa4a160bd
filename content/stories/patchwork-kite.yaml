title: The Kite with a Window
order: 8
lesson: Saying sorry
question: Why do you think “sorry” was so hard for Juniper to say? What else can we do to make things right?
coverPage: 8
theme: meadow
pages:
  - picture: In a field of tulips near a windmill, Willow the cat hands her yellow kite to Juniper the fox and raises a warning paw. Her speech bubble shows a crossed-out kite, and a colorful checked blanket lies on the grass.
    sentences:
      - text: Willow loved her new yellow kite.
      - text: She had made it all by herself.
        minDurationSec: 105
      - text: “Hold this, Juniper. But no flying.”
        speaker: cat
      - text: Then she went to get the sandwiches.
        minDurationSec: 120
  - picture: Juniper the fox holds the kite string and gasps. High above her, a sail of the windmill pokes right through the yellow kite.
    sentences:
      - text: But the wind was absolutely perfect.
        minDurationSec: 90
        effect: wind
      - text: Of course, Juniper did just a little flying.
        effect: whoosh
      - text: It was wonderful for about six seconds.
        minDurationSec: 75
      - text: The windmill put a hole right through the middle.
        effect: bump
  - picture: Juniper the fox holds up the torn kite and grins nervously through the big hole in its middle. Willow the cat stares in shock.
    sentences:
      - text: The fox knew what to say, but the word was stuck.
      - text: “Good news! Now it has a window!”
        speaker: fox
      - text: “And anyway, the windmill started it.”
        speaker: fox
        minDurationSec: 75
      - text: “Have you ever thought about playing soccer?”
        speaker: fox
        minDurationSec: 105
  - picture: Willow the cat walks away through the tulips in tears, carrying her torn kite. Far behind her, Juniper the fox stands alone by the windmill.
    sentences:
      - text: Her friend took the kite and left without a word.
      - text: Her tail dragged behind her through the flowers.
        minDurationSec: 90
      - text: She did not even take her sandwich.
        minDurationSec: 120
  - picture: Close up, Juniper the fox sits sadly hugging her colorful checked blanket, face to face with one red tulip. She thinks of Willow the cat crying over the torn kite.
    sentences:
      - text: Juniper hugged her favorite blanket. It did not help.
      - text: The stuck word felt as big as a melon.
        minDurationSec: 120
      - text: She tried saying the word to a flower.
        minDurationSec: 75
      - text: The flower took it very well.
        minDurationSec: 90
  - picture: Under a blossoming tree, Juniper the fox stands with a paw on her heart and her blanket under her arm. Willow the cat sits with the torn kite and pats the grass beside her.
    sentences:
      - text: So she went to find Willow.
      - text: “I broke your kite. I’m sorry.”
        speaker: fox
      - text: It was a small word, once it was out.
        minDurationSec: 105
      - text: “I’m still sad, but you can stay.”
        speaker: cat
  - picture: Juniper the fox snips squares from her checked blanket while Willow the cat sews them over the hole in the yellow kite.
    sentences:
      - text: Juniper cut up her own blanket to make a patch.
      - text: “Are you sure? You love that blanket.”
        speaker: cat
        minDurationSec: 75
      - text: “I am sure. You love that kite.”
        speaker: fox
        minDurationSec: 90
  - picture: Willow the cat and Juniper the fox fly the patchwork kite together over the flower fields, far from the windmill. A sunbeam shines through one tiny square window in the kite.
    sentences:
      - text: Willow’s kite went higher than ever.
        effect: wind
      - text: This time, the windmill was not invited.
        minDurationSec: 105
      - text: A spot of sunshine danced on the grass.
        minDurationSec: 120
      - text: “I kept one tiny window. I like it.”
        speaker: cat
