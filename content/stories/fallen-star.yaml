title: The Very Heavy Star
order: 9
lesson: Asking for help
question: What do you like to do all by yourself, and when does it feel good to ask for help?
coverPage: 2
theme: mountain
pages:
  - picture: At twilight, at the foot of a purple mountain, Hazel the hedgehog comforts a big, glowing, teary-eyed star that has landed in her cabbage patch.
    sentences:
      - text: One evening, Hazel found a star in her yard.
        effect: twinkle
      - text: It had landed right on top of the cabbages.
        minDurationSec: 90
      - text: It looked up at the sky and sniffed.
        minDurationSec: 120
      - text: “Don’t worry. I’ll get you back up there.”
        speaker: hedgehog
  - picture: Tiny Hazel the hedgehog strains to push the glowing star, twice her size, up a steep mountain path.
    sentences:
      - text: She pushed it up the mountain, all by herself.
      - text: Stars are heavy.
      - text: They only look small from far away.
        minDurationSec: 75
      - text: A hedgehog looks small from anywhere.
        minDurationSec: 105
  - picture: High on the path, Hazel the hedgehog wobbles under the star with a stubborn smile. Fern the deer and Dottie the duck reach out to help.
    sentences:
      - text: Her friends Fern and Dottie offered to help.
      - text: “No thanks. I can do it myself.”
        speaker: hedgehog
      - text: “But you seem to be underneath it.”
        speaker: duck
        minDurationSec: 75
      - text: “Yes. That is part of the plan.”
        speaker: hedgehog
        minDurationSec: 90
  - picture: Hazel the hedgehog and the star tumble head over heels down the mountain in a trail of sparkles, toward the cabbage patch.
    sentences:
      - text: She could not do it herself.
      - text: Down the mountain they rolled.
        effect: whoosh
      - text: They passed every rock she had just climbed.
        minDurationSec: 105
      - text: It was a bad night for the cabbages.
        minDurationSec: 120
        effect: bump
  - picture: Among the squashed cabbages, Hazel the hedgehog sits beside the star, which has turned pale and dim, and calls out. Behind her, antlers, two pairs of eyes and a beak poke out of a very small bush.
    sentences:
      - text: Now the star was starting to fade.
      - text: Hazel pushed and pulled. It did not move.
        minDurationSec: 75
      - text: She took a breath, and tried something harder.
        minDurationSec: 105
      - text: “I can’t do it myself. Can somebody help?”
        speaker: hedgehog
  - picture: Fern the deer and Dottie the duck spring joyfully out of the very small bush in a shower of leaves. Hazel the hedgehog and the star look amazed.
    sentences:
      - text: Her friends jumped out of a tiny bush.
        effect: rustle
      - text: “We thought you’d never ask!”
        speaker: deer
      - text: “We just happened to be in there.”
        speaker: duck
        minDurationSec: 90
      - text: “For about an hour and a half.”
        speaker: deer
        minDurationSec: 120
  - picture: On the mountaintop, Dottie the duck stands on Fern the deer, and Hazel the hedgehog stands on Dottie, lifting the brightening star into the night sky.
    sentences:
      - text: Up on the mountain, they stood three friends high.
        minDurationSec: 75
      - text: “I’m glad the prickly one is on top.”
        speaker: duck
        minDurationSec: 90
      - text: Together, they lifted the star into the sky.
        effect: twinkle
  - picture: The star beams in the sky among its family, with Hazel the hedgehog dangling happily from its lowest point. Just below, Fern the deer and Dottie the duck hold out their arms to catch her.
    sentences:
      - text: The whole sky lit up to say hello.
        minDurationSec: 105
      - text: It was all perfect, except for one thing.
        minDurationSec: 120
      - text: Hazel forgot to let go.
      - text: “Help, please! That’s getting easier.”
        speaker: hedgehog
      - text: “We’ve got you, Hazel.”
        speaker: deer
