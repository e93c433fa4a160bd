- id: joke-001
  question: Why is Timber the beaver’s toothbrush so short?
  answer: The handle was delicious!
- id: joke-002
  question: Why does Mabel the elephant love bath time?
  answer: Her nose is the shower!
- id: joke-003
  question: When does Moss the turtle leave for Friday’s party?
  answer: On Monday!
- id: joke-004
  question: What does Olive the owl yell on the slide?
  answer: Woo, hoo, hoo!
- id: joke-005
  question: Why does Hazel the hedgehog need more balloons?
  answer: She keeps hugging them! Pop!
- id: joke-006
  question: Where does Maple the squirrel keep her toothbrush?
  answer: She buried it somewhere. Have you seen it?
- id: joke-007
  question: How does Pebble the penguin like his soup?
  answer: Frozen, on a stick!
- id: joke-008
  question: Why is Biscuit the dog so dizzy?
  answer: He almost caught his tail!
- id: joke-009
  question: What does Milo the mouse say for photos?
  answer: Cheese! Wait, where is it?
- id: joke-010
  question: Why does Clover the rabbit wear two hats?
  answer: One for each ear!
- id: joke-011
  question: How long is Bruno the bear’s little nap?
  answer: Only until spring!
- id: joke-012
  question: What does Pip the frog dip in ketchup?
  answer: His French flies!
- id: joke-013
  question: Why is Poppy the panda so quick to color?
  answer: You only need one crayon!
- id: joke-014
  question: Does Willow the cat like her fancy new bed?
  answer: No, but she loves the box!
- id: joke-015
  question: Why does Sunny the lion brush for so long?
  answer: First his teeth, then all that hair!
- id: joke-016
  question: What does Ziggy the raccoon call a trash can?
  answer: His lunch box!
- id: joke-017
  question: Why did Dottie the duck move her picnic inside?
  answer: It stopped raining!
- id: joke-018
  question: How does Ripple the otter get dry?
  answer: Dry? He has never heard of it!
- id: joke-019
  question: Why did Fern the deer bring Mom only stems?
  answer: The flowers were too tasty!
- id: joke-020
  question: Why do octopus goodbyes take so long?
  answer: Every arm wants a turn to wave!
- id: joke-021
  question: How do you cheer for a wiggly tooth?
  answer: Hang in there, little buddy!
- id: joke-022
  question: Why does a shark start brushing at lunch?
  answer: To finish all those teeth by bedtime!
- id: joke-023
  question: What does a giraffe’s dentist need most?
  answer: A very tall ladder!
- id: joke-024
  question: What does a hippo brush its teeth with?
  answer: The kitchen broom!
- id: joke-025
  question: Why is the dragon’s toothbrush all melted?
  answer: He had the hiccups!
- id: joke-026
  question: Why do dragon birthdays take so long?
  answer: Blowing on the candles lights them again!
- id: joke-027
  question: How many socks does a snake need?
  answer: Just one, but a really long one!
- id: joke-028
  question: Why is the giraffe still hungry after lunch?
  answer: Lunch is only halfway down!
- id: joke-029
  question: Why are fireflies so easy to find?
  answer: Their bottoms keep lighting up!
- id: joke-030
  question: Why did the little bat spill her milk?
  answer: She was drinking upside down again!
- id: joke-031
  question: What did the kangaroo find in her pocket?
  answer: Two keys, one button, and a baby!
- id: joke-032
  question: What did the worm say to its own tail?
  answer: Hello! Are you new here?
- id: joke-033
  question: What does a baby snail ask all day?
  answer: Are we there yet?
- id: joke-034
  question: Why did the fish return its umbrella?
  answer: It still got wet!
- id: joke-035
  question: Why won’t the snowman take a warm bath?
  answer: He would turn into the bath!
- id: joke-036
  question: Why do bunnies love to kiss snowmen?
  answer: Every kiss comes with a carrot!
- id: joke-037
  question: Why are zebras always ready for bed?
  answer: They never take off their striped pajamas!
- id: joke-038
  question: What does Mama Pig say to clean piglets?
  answer: Go get dirty right now!
- id: joke-039
  question: How does a rooster say good night?
  answer: Cockadoodle-snooze!
- id: joke-040
  question: What does a train squeeze on its toothbrush?
  answer: Toot-toot-paste!
- id: joke-041
  question: What does Papa Train say at dinner?
  answer: Small bites, and chew, chew, chew!
- id: joke-042
  question: What makes a little ghost’s hair so shiny?
  answer: Lots of bubbly sham-boo!
- id: joke-043
  question: Which dinosaur cleans between its teeth?
  answer: The mighty flossiraptor!
- id: joke-044
  question: What is that rumble in the dinosaur’s bed?
  answer: Just a great big dino-snore!
- id: joke-045
  question: What does a muddy lamb need before bed?
  answer: A nice warm baaath!
- id: joke-046
  question: What does a storm cloud put on first?
  answer: A clean pair of thunderwear!
- id: joke-047
  question: Who tucks baby corn into bed?
  answer: Mom Corn and Pop Corn!
- id: joke-048
  question: What picks up little bees every morning?
  answer: The big yellow school buzz!
- id: joke-049
  question: What comes down the track needing a tissue?
  answer: A little achoo-choo!
- id: joke-050
  question: Which crayon does a happy kitten pick?
  answer: The purrrple one!
- id: joke-051
  question: What crunches in a duckling’s lunch box?
  answer: Peanut butter quackers!
- id: joke-052
  question: What does a cow watch with her popcorn?
  answer: Funny mooovies!
- id: joke-053
  question: Why won’t your teddy bear finish his peas?
  answer: His tummy is stuffed all the time!
- id: joke-054
  question: What does a banana wear with pajamas?
  answer: Very slippery slippers!
- id: joke-055
  question: What is in a centipede’s laundry basket?
  answer: Socks, socks, socks, and more socks!
- id: joke-056
  question: What does a puddle say to new boots?
  answer: Come on in, the mud is great!
- id: joke-057
  question: Why did the sock hide under the bed?
  answer: It smelled the foot coming!
- id: joke-058
  question: What does your toothbrush say after dinner?
  answer: Ooh, I see we had spinach!
- id: joke-059
  question: Why does toothpaste feel so loved?
  answer: It gets a squeeze twice a day!
- id: joke-060
  question: Why did the back tooth start to giggle?
  answer: The toothbrush found its ticklish spot!
- id: joke-061
  question: Why did the Tooth Fairy borrow a truck?
  answer: She is visiting the crocodiles tonight!
- id: joke-062
  question: What does your pillow say at bedtime?
  answer: Look out, here comes that head again!
- id: joke-063
  question: What does a chicken beg for at bedtime?
  answer: One more book, book, book!
- id: joke-064
  question: Why did the flamingo buy just one shoe?
  answer: The other foot never comes down!
- id: joke-065
  question: Who won the big race between the sloths?
  answer: Ask me next week. They are still going!
- id: joke-066
  question: What happens when a whale hops in the tub?
  answer: The whole street gets a bath!
- id: joke-067
  question: How did the goat like his birthday card?
  answer: It was yummy! So was the envelope!
- id: joke-068
  question: What did the parrot say?
  answer: Squawk! What did the parrot say?
- id: joke-069
  question: What did the skunk say about stinky socks?
  answer: Ooh, they smell just like home!
- id: joke-070
  question: Why can’t a woodpecker finish a knock-knock joke?
  answer: It never stops knocking!
