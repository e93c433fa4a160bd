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
