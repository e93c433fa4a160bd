title: Mirror Ball Smile
style: Disco
order: 11
minAge: 5
maxAge: 12
slides:
  - Juniper the fox strikes a disco pose with a toothbrush under a mirror ball, in a purple bathroom with a glowing checkered floor.
  - Juniper the fox and Mabel the elephant slide across the glowing tiles with two dancing teeth.
  - Mabel the elephant stops a sugar cube and a slice of cake at a velvet rope by the bathroom door.
  - Juniper the fox grins beside a bubbling bathtub, and her smile throws colored spots of light across the wall.

lyrics:
  verse:
    - |
      The bathroom floor is lighting up,
      My brush is dancing in the cup.
      I’ve got my best pajamas on,
      I’ll move until the plaque is gone.
    - |
      I take it left, I take it right,
      I keep it slow, I keep it light.
      The teeth in back all want a chance,
      So take them out and let them dance.
    - |
      Now Sugar’s waiting at the door.
      He can’t come in here anymore.
      He says, “But I’m a friend of Cake!”
      I say, “There must be some mistake.”
  chorus:
    - |
      Shine, shine, shine like a mirror ball,
      Throw that light on the bathroom wall,
      You’ve got the greatest smile of all!
