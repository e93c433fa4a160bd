title: The Everyone Club
order: 4
lesson: Including others
question: How could you change a game you love so that someone who is left out can play, too?
coverPage: 2
theme: treehouse
pages:
  - picture: Maple the squirrel waves a little flag from the porch of a tiny treehouse in an orange autumn tree. Milo the mouse and Hazel the hedgehog cheer beside her.
    sentences:
      - text: Maple the squirrel started a club in her tree house.
      - text: It had a flag and a secret knock.
        minDurationSec: 120
      - text: “Welcome to the Everyone Club!”
        speaker: squirrel
      - text: So far, everyone was very small.
        minDurationSec: 90
  - picture: Big Mabel the elephant stands at the foot of a thin ladder with a plate of cookies, looking up hopefully. Maple the squirrel peers down from the porch, beside a tiny door.
    sentences:
      - text: Then along came an elephant named Mabel.
      - text: She had brought cookies, just in case.
        minDurationSec: 75
      - text: “Does everyone mean me?”
        speaker: elephant
      - text: Maple looked at the tiny little door.
        minDurationSec: 105
  - picture: Mabel the elephant sits beside a ladder snapped in two, holding a rope that runs over a branch. Maple the squirrel, Milo the mouse and Hazel the hedgehog dangle from its other end.
    sentences:
      - text: “I will try to think light thoughts.”
        speaker: elephant
        minDurationSec: 105
      - text: Mabel tried the ladder. Now it was two ladders.
        effect: bump
      - text: They tried a rope. The wrong end went up.
      - text: “Am I in the tree house yet?”
        speaker: elephant
        minDurationSec: 75
  - picture: Mabel the elephant walks away through the falling leaves, ears and trunk drooping. Behind her, Maple the squirrel shrugs under the treehouse, next to the cookies.
    sentences:
      - text: “Sorry, you’re just too big.”
        speaker: squirrel
      - text: “That’s all right. I hear that a lot.”
        speaker: elephant
        minDurationSec: 90
      - text: Mabel turned and went away.
      - text: She left them the cookies anyway.
        minDurationSec: 120
  - picture: Mabel the elephant sits all alone on the low end of a log seesaw, beside a flag made from a stick and a leaf. One leaf sits on the high end.
    sentences:
      - text: Mabel started her own club. It was very quiet.
      - text: She told a joke, but she already knew it.
        minDurationSec: 75
      - text: She tried the seesaw. That did not take long.
        minDurationSec: 105
  - picture: Close up on the treehouse porch, Maple the squirrel leans on the rail with Milo the mouse and Hazel the hedgehog. They gaze sadly at Mabel the elephant, alone far below.
    sentences:
      - text: Up in the tree, nobody wanted a cookie.
        minDurationSec: 120
      - text: “Are we the Almost Everyone Club now?”
        speaker: hedgehog
        minDurationSec: 90
      - text: For a long, long time, Maple looked down.
      - text: “She’s not too big. Our club is too small!”
        speaker: squirrel
  - picture: On the ground, Maple the squirrel, Milo the mouse and Hazel the hedgehog look up hopefully and offer their flag. Mabel the elephant bends toward them, beginning to smile.
    sentences:
      - text: They all came down and asked to join her club.
      - text: She looked them over from top to bottom.
        minDurationSec: 75
      - text: There was not very far to look.
        minDurationSec: 105
      - text: “You’re very small. But we’ll make it work.”
        speaker: elephant
  - picture: Mabel the elephant, Maple the squirrel, Milo the mouse and Hazel the hedgehog burst, laughing, out of one enormous pile of autumn leaves with the club flag on top.
    sentences:
      - text: They planted the flag and passed the cookies.
        minDurationSec: 90
      - text: Mabel told her joke, and it was new!
        minDurationSec: 120
      - text: And everyone fit in the pile of leaves.
        effect: rustle
