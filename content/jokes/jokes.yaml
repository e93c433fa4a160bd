- id: joke-001
  question: What do you call a bear with no teeth?
  answer: A gummy bear!
- id: joke-002
  question: When does a tooth visit the dentist?
  answer: At tooth-thirty!
- id: joke-003
  question: Why did the king see the dentist?
  answer: He wanted a shiny new crown!
- id: joke-004
  question: What do tubas brush with?
  answer: A tuba toothpaste!
- id: joke-005
  question: Why was the centipede late for soccer?
  answer: It was still putting on its socks!
- id: joke-006
  question: Where does a lamb get clean?
  answer: In the baaath!
- id: joke-007
  question: Why do octopus goodbyes take so long?
  answer: Every arm wants a turn to wave!
- id: joke-008
  question: What kind of soap do pigs use?
  answer: Hogwash!
- id: joke-009
  question: What do sea creatures wash their hair with?
  answer: Clam-poo!
- id: joke-010
  question: Which dinosaur has the cleanest teeth?
  answer: The flossiraptor!
- id: joke-011
  question: What did one tooth shout to the wiggly tooth?
  answer: Hang in there, buddy!
- id: joke-012
  question: Why is a bee’s hair always sticky?
  answer: It uses a honeycomb!
- id: joke-013
  question: Which dinosaur is the noisiest sleeper?
  answer: The dino-snore!
- id: joke-014
  question: Where do cows go on rainy days?
  answer: To the mooovies!
- id: joke-015
  question: Why did the teddy bear skip dessert?
  answer: It was already stuffed!
- id: joke-016
  question: Why did the banana stay in bed?
  answer: It wasn’t peeling well!
- id: joke-017
  question: Why did the cookie see the doctor?
  answer: It felt a little crummy!
- id: joke-018
  question: Which color do kittens like best?
  answer: Purrrple!
- id: joke-019
  question: What do cats eat on hot days?
  answer: Mice cream cones!
- id: joke-020
  question: What do frogs drink on snowy days?
  answer: Hot croak-o!
- id: joke-021
  question: Which class do snakes like best?
  answer: Hissstory!
- id: joke-022
  question: How do little bees get to class?
  answer: They ride the school buzz!
- id: joke-023
  question: Why did the bicycle lie down?
  answer: It was two tired!
- id: joke-024
  question: How does the ocean say hello?
  answer: It gives a big wave!
- id: joke-025
  question: What do clouds wear under their pants?
  answer: Thunderwear!
- id: joke-026
  question: How do you get a tissue to dance?
  answer: Put a little boogie in it!
- id: joke-027
  question: What did the baby corn ask its mom?
  answer: Where is Pop Corn?
- id: joke-028
  question: How do you help a space baby sleep?
  answer: You rocket!
- id: joke-029
  question: When do astronauts eat their sandwiches?
  answer: At launch time!
- id: joke-030
  question: Why did the Moon stop eating?
  answer: It was a full moon!
- id: joke-031
  question: What do you call a snowman in July?
  answer: A puddle!
- id: joke-032
  question: How do snowmen ride to school?
  answer: On their icicles!
- id: joke-033
  question: What do you call a train with a cold?
  answer: An achoo-choo train!
- id: joke-034
  question: What do you call a cow on a trampoline?
  answer: A milkshake!
- id: joke-035
  question: What do ducks put in their soup?
  answer: Quackers!
- id: joke-036
  question: Why did the pony whisper?
  answer: It was a little hoarse!
- id: joke-037
  question: Why are fish so clever?
  answer: They spend all day in schools!
- id: joke-038
  question: Why can’t leopards sneak a cookie?
  answer: They always get spotted!
- id: joke-039
  question: What do elephants wear to the pool?
  answer: Their swimming trunks!
- id: joke-040
  question: Why did the chicken cross the playground?
  answer: To get to the other slide!
- id: joke-041
  question: Why should you never tickle an egg?
  answer: It might crack up!
- id: joke-042
  question: What do you call a napping bull?
  answer: A bulldozer!
- id: joke-043
  question: What music do bunnies dance to?
  answer: Hip-hop!
- id: joke-044
  question: Which game do mice play at recess?
  answer: Hide-and-squeak!
- id: joke-045
  question: What do you call a pig doing karate?
  answer: A pork chop!
- id: joke-046
  question: How does a puppy stop a movie?
  answer: It presses the paws button!
- id: joke-047
  question: What did the dog say about sandpaper?
  answer: Rough! Rough!
- id: joke-048
  question: Why do hummingbirds hum?
  answer: They forgot the words!
- id: joke-049
  question: What do you call a fly with no wings?
  answer: A walk!
- id: joke-050
  question: What did the snail say while riding a turtle?
  answer: Whee! Slow down!
- id: joke-051
  question: What do you call a sad strawberry?
  answer: A blueberry!
- id: joke-052
  question: Which fruit loves the playground slide?
  answer: A kiwheee!
- id: joke-053
  question: What shoes do bananas wear?
  answer: Slippers!
- id: joke-054
  question: What do you call a pretend noodle?
  answer: An impasta!
- id: joke-055
  question: What did one plate tell the other?
  answer: Dinner is on me!
- id: joke-056
  question: What did one wall tell the other?
  answer: Meet you at the corner!
- id: joke-057
  question: What did zero say to eight?
  answer: Hey, I like your belt!
- id: joke-058
  question: Why did the math book need a hug?
  answer: It had so many problems!
- id: joke-059
  question: Which letter do pirates like best?
  answer: Arrr!
- id: joke-060
  question: What did the volcano tell its baby?
  answer: I lava you!
- id: joke-061
  question: What did one snowman ask the other?
  answer: Do you smell carrots, too?
- id: joke-062
  question: Why did the girl run around her bed?
  answer: To catch up on her sleep!
- id: joke-063
  question: Why did the boy toss the butter?
  answer: To see a butterfly!
- id: joke-064
  question: What makes an octopus laugh?
  answer: Ten tickles!
- id: joke-065
  question: Why do seals swim in salt water?
  answer: Pepper water makes them sneeze!
- id: joke-066
  question: Which side of a duck has more feathers?
  answer: The outside!
- id: joke-067
  question: What goes tick, tock, woof, woof?
  answer: A watchdog!
- id: joke-068
  question: What says oom, oom?
  answer: A cow walking backward!
- id: joke-069
  question: Can a frog jump higher than a house?
  answer: Of course! Houses can’t jump!
- id: joke-070
  question: Why do birds fly south for winter?
  answer: It’s much too far to walk!
