title: The Cat with the Grin
style: Swing
order: 10
minAge: 4
maxAge: 10
slides:
  - Willow the cat grins at a grand piano in the spotlight of a jazz club with red curtains and a city skyline in the window.
  - Willow the cat brushes her teeth while dancing along a wavy ribbon of black and white piano keys.
  - Biscuit the dog plays a tall double bass in blue light while Willow the cat offers him a soft toothbrush.
  - Willow the cat and Biscuit the dog cheer on the club’s stage as golden music notes and roses fly.

lyrics:
  verse:
    - |
      I know a cat who plays the keys downtown,
      The kind of cat who never wears a frown.
      She brushes up and then she brushes down.
    - |
      Piano keys look good in black and white,
      But on your teeth it doesn’t look so right,
      And so she brushes every day and night.
    - |
      The dog on bass was crying out the blues.
      She told him, “Friend, I have a bit of news:
      A nice soft brush is what you ought to use.”
    - |
      And when the band is packing up to go,
      She spits. A rinse? She tells the waiter no.
      And that’s the way a cat can steal the show.
  chorus:
    - |
      Who’s that cat with the great big grin?
      Brushes out, brushes in,
      Not a drop on her chin,
      That’s the cat with the great big grin!
