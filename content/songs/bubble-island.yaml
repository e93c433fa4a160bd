title: Bubble Island
style: Calypso
order: 6
minAge: 1
maxAge: 8
slides:
  - Ripple the otter plays a steel drum on a tiny palm island while Dottie the duck dances among rainbow bubbles.
  - Dottie the duck holds up a toothbrush at a straw-roofed fruit stand piled with mangoes.
  - Ripple the otter meets a friendly shark with a huge shiny smile in the moonlit lagoon.
  - Ripple the otter and Dottie the duck sit under a palm tree and watch bubbles float over the bay at sunset.

lyrics:
  verse:
    - |
      There’s an island in the sea,
      Where the bubbles all run free.
      Even fish come up to say,
      “Did you brush your teeth today?”
    - |
      Mango juice is nice and sweet,
      Now it’s on my hands and feet.
      I don’t worry, I don’t rush,
      I just go and get my brush.
    - |
      Met a shark the other night,
      Seven rows of shiny white.
      “Takes all day,” he said, “it’s true.
      Wish that I had teeth like you!”
    - |
      When the sun is getting low,
      Spit, and watch the bubbles go.
      Leave the water in the bay.
      Do not wash the shine away!
  chorus:
    - |
      Come to Bubble Island, stay a while,
      Everybody’s brushing island style,
      Everybody’s leaving with a smile!
