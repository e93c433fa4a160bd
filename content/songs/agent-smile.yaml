title: Agent Smile
style: Spy theme
order: 16
minAge: 7
maxAge: 12
slides:
  - Ziggy the raccoon, in a spy’s hat, holds a toothbrush in a circle of searchlight on a city rooftop at night.
  - Ziggy the raccoon uses a small mirror to spot a gang of germs plotting behind a rooftop chimney.
  - Ziggy the raccoon tiptoes between red laser beams toward a giant gleaming tooth under a glass dome on the roof.
  - Ziggy the raccoon and Olive the owl grin under a full moon, beside a jar full of captured germs.

lyrics:
  verse:
    - |
      The call came in at seven on the dot:
      A gang of germs is working on a plot.
      A brush is all the backup that I’ve got.
    - |
      They think that I will never look behind.
      They leave a film that’s very hard to find.
      But I have got a mirror and a mind.
    - |
      I never push, I never make a sound.
      I move in little circles, round and round,
      Till every single one of them is found.
    - |
      I spit them out, and that’s another case.
      No rinse. I leave a secret guard in place,
      And walk away, a smile upon my face.
  chorus:
    - |
      Nobody sees me come,
      Working along the gum.
      Look in the secret file:
      They call me Agent Smile.
