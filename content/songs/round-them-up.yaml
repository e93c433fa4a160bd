title: Round Them Up
style: Country
order: 7
minAge: 3
maxAge: 9
slides:
  - Biscuit the dog, in a cowboy hat, twirls a lasso and holds a toothbrush on a desert ranch with cactuses and red cliffs.
  - Biscuit the dog finds a gang of corn, beans and cheese hiding behind a barrel outside the ranch’s barn.
  - Biscuit the dog and Hazel the hedgehog gently brush a long ranch fence whose white posts look like teeth.
  - Biscuit the dog and Hazel the hedgehog grin beside a campfire and a guitar as the sun sets behind the cliffs.

lyrics:
  verse:
    - |
      Woke up early, got my hat,
      There was trouble way out west.
      Little bits of this and that,
      And they would not let me rest.
    - |
      Corn was hiding in the back,
      With a gang of beans and cheese.
      I said, “Partner, time to pack,”
      And I even told them “please.”
    - |
      Ride the fence from end to end,
      Where the teeth and gums all meet.
      Take it easy round the bend,
      Like a horse with tender feet.
    - |
      Now the sun is going down,
      So I spit, and I am through.
      I’m the sheriff in this town,
      And I work the mornings too.
  chorus:
    - |
      Round them up, send them out,
      That’s what brushing is all about!
      Twice a day, rain or shine,
      I take care of these teeth of mine!

tempo: 112
transpose: -12
swing: 0.55
lead: fiddle
form: >-
  intro verse@1 chorus@3 turnaround verse@2 turnaround chorus@4 turnaround verse@3 turnaround
  chorus@1 turnaround verse@4 chorus@1 ending

sections:
  intro:
    chords: C F | G C
    melody:
      - <cd e cd A | GA Bd c .>
  verse:
    groove: light
    chords: C | F | C | C Am | D7 | G
    melody:
      - GA cc ed c-.
      - . AB cc dc | G - <GA ce>
      - GA cc ed c-.
      - . AA dd ec | d - <GA Bd>
  chorus:
    chords: C | F | G | C F | G | C
    melody:
      - cd e cA G-.
      - A c cA c | de d -. <Bd>
      - cd e cd A-.
      - G A B Bd | ed c -. <Gc>
  turnaround:
    chords: G7
    melody:
      - <gf d_e dB G>
  ending:
    chords: C
    melody:
      - <Bc - - ->

grooves:
  main:
    kick: x . x .
    snare: oo xo oo xo
    acoustic bass: 1 . 5 .
    steel guitar: . xo . xo
    banjo: 1585 3585 1585 35
  light:
    kick: x . x .
    wood block: o xo o xo
    acoustic bass: 1 . 5 .
    steel guitar: . xo . xo
fill:
  acoustic bass: 1 1 3 5
