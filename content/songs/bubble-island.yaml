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
      Mango cake is nice and sweet,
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

tempo: 104
transpose: -5
lead: steel drum
form: >-
  intro verse@1 turnaround chorus@3 intro verse@2 turnaround chorus@4 intro verse@3 turnaround
  chorus@1 intro verse@4 turnaround chorus@1

sections:
  intro:
    chords: F G7 | C
    melody:
      - <CF AA G--F --D- | ED -C -E Gc>
  verse:
    groove: light
    chords: C | Dm | G7 | C C G7 C
    melody:
      - EF GG EC E-.
      - FG AA FD F-.
      - GG FD DE F-.
      - GA GE DE C-.
  chorus:
    chords: F | C | G7 | C | F G7 | C
    melody:
      - CF AA A -F | GE -G -. <eg>
      - DE FF F -D | EC -E -. <ge>
      - CF AA G -F | ED -C -. <c>
  turnaround:
    chords: C7
    melody:
      - <c--G --E- G-_B- c>

grooves:
  main:
    kick: x . x .
    rim: ...x ..x. ...x ..x.
    shaker: xoox xoox xoox xoox
    conga: . .x . xx
    acoustic bass: 1--3 --5- 1--3 --5-
    nylon guitar: .x .xx. .x .xx.
  light:
    kick: x . x .
    shaker: xoox xoox xoox xoox
    claves: x..x ..x. .x x
    acoustic bass: 1 .5 1 .5
    nylon guitar: .x .x .x .x
fill:
  conga: . .x xoxo xxx.
