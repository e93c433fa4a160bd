title: The Very Blue Clue
order: 3
lesson: Telling the truth
question: Nobody knew that Olive ate the berries. Why do you think she told the truth anyway?
coverPage: 3
theme: mystery
pages:
  - picture: In her cozy kitchen, Poppy the panda stares in dismay at an empty basket and remembers it full of blueberries. An empty pie crust and a rolling pin wait on the table.
    sentences:
      - text: When Poppy went to make a pie, her basket was empty.
      - text: She looked again. It was still empty.
        minDurationSec: 120
      - text: Without berries, a pie is just a hat.
        minDurationSec: 90
      - text: “Who ate all my blueberries?”
        speaker: panda
        effect: knock
  - picture: Olive the owl stands grandly in the kitchen doorway in a detective’s hat, holding up a magnifying glass and hiding her other wing behind her back. Poppy the panda shows her the empty basket.
    sentences:
      - text: Detective Olive arrived, with one wing behind her back.
      - text: “But I have not called you yet!”
        speaker: panda
        minDurationSec: 75
      - text: “I was nearby, for no reason at all.”
        speaker: owl
        minDurationSec: 105
  - picture: Olive the owl, one wing behind her back, peers through her magnifying glass at blue paw prints on the kitchen floor. They lead to a curtain with a striped tail poking out.
    sentences:
      - text: The floor was covered with tiny blue footprints.
      - text: “A clue? Really? I mean, of course!”
        speaker: owl
        minDurationSec: 75
      - text: The detective followed them to the curtains.
        effect: rustle
      - text: The curtains had a long, striped tail.
        minDurationSec: 105
  - picture: The curtain is open on Ziggy the raccoon, who shrugs innocently with bright blue paws and a blue chin. Olive the owl, one wing behind her back, inspects him through her magnifying glass.
    sentences:
      - text: “Ziggy, did you eat the berries?”
        speaker: owl
      - text: His hands were blue. His chin was blue.
        minDurationSec: 90
      - text: “Not me. I was always this blue.”
        speaker: raccoon
      - text: “I come from a very blue family.”
        speaker: raccoon
        minDurationSec: 120
  - picture: Close up, Ziggy the raccoon holds his tummy with a blue paw and sadly owns up to Poppy the panda. His speech bubble holds three blueberries.
    sentences:
      - text: But telling a lie made his stomach feel heavy.
      - text: It felt like he had swallowed a boot.
        minDurationSec: 105
      - text: “I took three. I’m sorry.”
        speaker: raccoon
  - picture: Poppy the panda puts an arm around Ziggy the raccoon and puzzles over the big empty basket. Olive the owl edges toward the door, looking nervous, with one wing behind her back.
    sentences:
      - text: “Thank you for telling me. But I had twenty.”
        speaker: panda
      - text: Ziggy counted on his fingers and toes.
        minDurationSec: 90
      - text: The detective got very quiet.
      - text: She took a great interest in the ceiling.
        minDurationSec: 120
      - text: She could fly home. Nobody would ever know.
        minDurationSec: 75
  - picture: Olive the owl sheepishly holds out her hidden wing, which drips with blue juice. Poppy the panda and Ziggy the raccoon gape at it.
    sentences:
      - text: But if Ziggy could say it, so could she.
        minDurationSec: 90
      - text: Slowly, Olive held out one blue wing.
      - text: “I took seventeen. I’m sorry. Case closed.”
        speaker: owl
      - text: “Wow. She really is a good detective.”
        speaker: raccoon
        minDurationSec: 75
  - picture: Out among the berry bushes, Poppy the panda, Olive the owl and Ziggy the raccoon laugh around a blueberry pie, all three with blue mouths. The basket beside them is full again.
    sentences:
      - text: They picked new berries, and the pie turned everyone blue.
        effect: twinkle
      - text: “Who took the last piece? I did!”
        speaker: panda
        minDurationSec: 105
      - text: And that was the shortest mystery ever.
        minDurationSec: 120
