title: Open Wide, Sunny!
order: 10
lesson: Visiting the dentist
question: What would you like to tell the dentist, or ask, when it is your turn in the moving chair?
coverPage: 6
theme: river
pages:
  - picture: On a riverbank, Sunny the lion opens his mouth wide and lets out a roar by accident. The gust sends leaves and a surprised Dottie the duck sailing through the air.
    sentences:
      - text: Every time Sunny opened wide, a giant roar came out.
      - text: It had happened twice at the library.
        minDurationSec: 105
      - text: Last week, he blew a duck across the river.
        minDurationSec: 75
        effect: whoosh
      - text: Luckily, she was going that way.
        minDurationSec: 120
  - picture: Sunny the lion, his lips pressed shut, walks up to a cheerful log clinic by the river with a tooth on its sign. Doctor Timber the beaver waves from the door in a white coat.
    sentences:
      - text: Today was his very first visit to the dentist.
      - text: It was a nice, quiet place by the river.
        minDurationSec: 90
      - text: “I will just keep my mouth shut.”
        speaker: lion
  - picture: Inside the bright clinic, Sunny the lion rides high on the moving chair with his arms up and a closed-mouth smile. Doctor Timber the beaver presses the button, beside a neat stack of towels.
    sentences:
      - text: Doctor Timber had a chair that went up, down, and back.
        effect: boing
      - text: Sunny tried it four times, just to be sure.
        minDurationSec: 75
      - text: It was hard not to shout for joy.
        minDurationSec: 120
  - picture: Close up, Doctor Timber the beaver smiles and shows a tiny round mirror on a handle. Sunny the lion sits in the chair with both paws over his mouth.
    sentences:
      - text: “This tiny mirror helps me count your teeth. Open wide!”
        speaker: beaver
      - text: “Look, I will go first. One, two!”
        speaker: beaver
        minDurationSec: 90
      - text: The little lion politely shook his head.
      - text: He could feel another roar coming.
        minDurationSec: 105
  - picture: Sunny the lion leans over and whispers behind his paw; his speech bubble shows him roaring. Doctor Timber the beaver listens kindly and takes hold of the arm of the chair.
    sentences:
      - text: “There’s no hurry. You can tell me anything.”
        speaker: beaver
        minDurationSec: 75
      - text: “If I open wide, I might be loud.”
        speaker: lion
      - text: “Thanks for telling me. I’ll hold on tight.”
        speaker: beaver
      - text: He opened up a little, and then a lot.
        minDurationSec: 120
  - picture: Sunny the lion happily roars in the chair, showing his clean white teeth, as towels fly everywhere. Doctor Timber the beaver streams sideways like a flag, holding on with one paw and calmly peering in with his tiny mirror.
    sentences:
      - text: The roar sent every towel flying!
        effect: wind
      - text: Across the river, the duck grabbed a tree.
        minDurationSec: 90
      - text: The dentist just smiled and went on counting.
        minDurationSec: 105
  - picture: In the towel-strewn clinic, Doctor Timber the beaver cheers with a towel on his head and the tiny mirror in his paw. Sunny the lion grins a proud, sparkling grin.
    sentences:
      - text: “Best view I ever had! I counted every tooth.”
        speaker: beaver
      - text: “My last patient was a clam.”
        speaker: beaver
        minDurationSec: 75
      - text: “That was it? But that was fun!”
        speaker: lion
        minDurationSec: 105
  - picture: Outside the riverside clinic, Sunny the lion skips away, waving a new toothbrush. In the doorway, Doctor Timber the beaver waves back with very wide eyes, under his crooked tooth sign.
    sentences:
      - text: Sunny got a brand new toothbrush.
        effect: twinkle
      - text: “Brush for two minutes, twice a day.”
        speaker: beaver
        minDurationSec: 90
      - text: “And please come back and see me soon.”
        speaker: beaver
        minDurationSec: 120
      - text: “Next time, I’ll show you my big roar!”
        speaker: lion
